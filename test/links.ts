import { Linking } from 'react-native';

/** Makes the next start of the app come from a tap on `url`. */
export function setLaunchUrl(url: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));
