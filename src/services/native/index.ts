import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../package.json';
import type { Services } from '../Services';
import { nativeDeviceLocale } from './deviceLocale';
import { nativeSecureStorage } from './secureStorage';

export function createNativeServices(apiUrl: string): Services {
  return {
    config: { apiUrl, appVersion: version },
    locale: nativeDeviceLocale,
    secureStorage: nativeSecureStorage,
    storage: createAsyncStorage('tallywell'),
  };
}
