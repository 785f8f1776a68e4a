import { FakePushService } from '../dev/fakes/FakePushService';
import { createInvoiceBilling } from '../src/services/invoiceBilling';
import type { Services } from '../src/services/Services';
import { fakeDatePicker } from './datePicker';
import { FakeAuthorizationBrowser } from './fakes/FakeAuthorizationBrowser';
import { FakeBackgroundScheduler } from './fakes/FakeBackgroundScheduler';
import { FakeConnectivity } from './fakes/FakeConnectivity';
import { FakeEventStreamTransport } from './fakes/FakeEventStreamTransport';
import { FakeHealthSource } from './fakes/FakeHealthSource';
import {
  createMockFilePicker,
  createMockFileSharing,
  createMockTextSharing,
  type MockFilePicker,
  type MockFileSharing,
  type MockTextSharing,
} from './fileServices';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** The services, with the members that tests use to control and inspect them. */
export interface TestServices extends Services {
  authorizationBrowser: FakeAuthorizationBrowser;
  backgroundScheduler: FakeBackgroundScheduler;
  connectivity: FakeConnectivity;
  eventStreamTransport: FakeEventStreamTransport;
  filePicker: MockFilePicker;
  fileSharing: MockFileSharing;
  healthSource: FakeHealthSource;
  pushService: FakePushService;
  secureStorage: MemoryStorage;
  storage: MemoryStorage;
  textSharing: MockTextSharing;
}

export function createTestServices(): TestServices {
  return {
    authorizationBrowser: new FakeAuthorizationBrowser(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    config: { apiUrl: 'https://api.example.com', appVersion: '1.0.0' },
    connectivity: new FakeConnectivity(),
    createBilling: createInvoiceBilling,
    datePicker: fakeDatePicker,
    eventStreamTransport: new FakeEventStreamTransport(),
    filePicker: createMockFilePicker(),
    fileSharing: createMockFileSharing(),
    fontScale: { getValue: () => 1, subscribe: () => () => undefined },
    healthSource: new FakeHealthSource(),
    locale: { getTimeZone: () => 'UTC' },
    pushService: new FakePushService(),
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    textSharing: createMockTextSharing(),
  };
}
