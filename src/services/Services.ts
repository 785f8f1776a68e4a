import type { DeviceLocale } from './DeviceLocale';
import type { KeyValueStorage } from './KeyValueStorage';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything that the app needs from a device. Entry points provide it. */
export interface Services {
  config: AppConfig;
  locale: DeviceLocale;
  /** The keychain or keystore. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
}
