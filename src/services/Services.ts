import type { AuthorizationBrowser } from './AuthorizationBrowser';
import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Billing, PlanApi } from './Billing';
import type { Connectivity } from './Connectivity';
import type { DatePicker } from './DatePicker';
import type { DeviceLocale } from './DeviceLocale';
import type { EventStreamTransport } from './EventStreamTransport';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { FontScale } from './FontScale';
import type { HealthSource } from './HealthSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { PushService } from './PushService';
import type { TextSharing } from './TextSharing';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything that the app needs from a device. Entry points provide it. */
export interface Services {
  authorizationBrowser: AuthorizationBrowser;
  backgroundScheduler: BackgroundScheduler;
  config: AppConfig;
  connectivity: Connectivity;
  createBilling: (planApi: PlanApi) => Billing;
  datePicker: DatePicker;
  eventStreamTransport: EventStreamTransport;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fontScale: FontScale;
  healthSource: HealthSource;
  locale: DeviceLocale;
  pushService: PushService;
  /** The keychain or keystore. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  textSharing: TextSharing;
}
