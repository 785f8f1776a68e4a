import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../../package.json';
import type { Services } from '../Services';
import { nativeDatePicker } from './datePicker';
import { nativeDeviceLocale } from './deviceLocale';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharing } from './fileSharing';
import { nativeSecureStorage } from './secureStorage';
import { nativeTextSharing } from './textSharing';

export function createNativeServices(apiUrl: string): Services {
  return {
    config: { apiUrl, appVersion: version },
    datePicker: nativeDatePicker,
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    locale: nativeDeviceLocale,
    secureStorage: nativeSecureStorage,
    storage: createAsyncStorage('tallywell'),
    textSharing: nativeTextSharing,
  };
}
