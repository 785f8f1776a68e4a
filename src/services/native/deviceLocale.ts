import { getLocales, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
  getTimeZone,
};
