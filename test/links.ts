import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Makes the next start of the app come from a tap on `url`. */
export function setLaunchUrl(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Delivers `url` to the running app. */
export async function openLink(url: string): Promise<void> {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));
