const spies: jest.SpyInstance[] = [];

/** Suppresses output that the current test expects, until that test ends. */
export function suppressConsole(method: 'error' | 'warn'): void {
  spies.push(jest.spyOn(console, method).mockImplementation());
}

afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));
