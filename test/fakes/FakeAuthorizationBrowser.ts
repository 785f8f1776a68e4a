import type { AuthorizationBrowser } from '../../src/services/AuthorizationBrowser';

export class FakeAuthorizationBrowser implements AuthorizationBrowser {
  readonly openedUrls: string[] = [];
  private readonly listeners = new Set<(url: string) => void>();

  async open(authorizationUrl: string): Promise<void> {
    this.openedUrls.push(authorizationUrl);
  }

  onRedirect(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitRedirect(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
