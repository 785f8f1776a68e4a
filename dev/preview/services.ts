import { version } from '../../app.json';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Services } from '../../src/services/Services';
import { xhrEventStreamTransport } from '../../src/services/xhrEventStreamTransport';
import { FakeBackgroundScheduler } from '../../test/fakes/FakeBackgroundScheduler';
import { createFakeBillingFactory } from '../billing/fakeBilling';
import { FakePushService } from '../fakes/FakePushService';
import { createSampleHealthSource } from '../fakes/sampleHealthSource';
import { browser } from './browser';
import { previewDatePicker } from './datePicker';
import {
  previewFilePicker,
  previewFileSharing,
  previewTextSharing,
} from './fileServices';
import { previewFontScale } from './fontScale';
import type { PreviewSettings } from './settings';
import {
  applyStoredFields,
  previewAuthorizationBrowser,
  previewConnectivity,
} from './syncServices';

function createBrowserStorage(prefix: string): KeyValueStorage {
  const { localStorage } = browser;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewServices(settings: PreviewSettings): Services {
  return {
    authorizationBrowser: previewAuthorizationBrowser,
    backgroundScheduler: new FakeBackgroundScheduler(),
    config: { apiUrl: settings.apiUrl, appVersion: version },
    connectivity: previewConnectivity,
    createBilling: createFakeBillingFactory(settings.controlUrl),
    datePicker: previewDatePicker,
    eventStreamTransport: xhrEventStreamTransport,
    filePicker: previewFilePicker,
    fileSharing: previewFileSharing,
    fontScale: previewFontScale,
    healthSource: applyStoredFields('healthSource', createSampleHealthSource()),
    locale: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    pushService: applyStoredFields('pushService', new FakePushService()),
    secureStorage: createBrowserStorage('secure:'),
    storage: createBrowserStorage('storage:'),
    textSharing: previewTextSharing,
  };
}
