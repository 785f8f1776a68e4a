import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

const urlListeners = new Set<(event: { url: string }) => void>();

/** Makes the next start of the app come from a tap on `url`. */
export function setLaunchUrl(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Delivers `url` to the running app. */
export async function openLink(url: string): Promise<void> {
  await act(async () => urlListeners.forEach(listener => listener({ url })));
}

beforeEach(() => {
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((_type, listener) => {
      urlListeners.add(listener);
      return { remove: () => urlListeners.delete(listener) } as never;
    });
});

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));
