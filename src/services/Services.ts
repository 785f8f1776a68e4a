import type { DatePicker } from './DatePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { KeyValueStorage } from './KeyValueStorage';
import type { TextSharing } from './TextSharing';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything that the app needs from a device. Entry points provide it. */
export interface Services {
  config: AppConfig;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  locale: DeviceLocale;
  /** The keychain or keystore. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  textSharing: TextSharing;
}
