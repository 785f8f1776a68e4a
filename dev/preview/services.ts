import { version } from '../../package.json';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Services } from '../../src/services/Services';
import { browser } from './browser';
import { previewDatePicker } from './datePicker';
import {
  previewFilePicker,
  previewFileSharing,
  previewTextSharing,
} from './fileServices';
import type { PreviewSettings } from './settings';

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
    config: { apiUrl: settings.apiUrl, appVersion: version },
    datePicker: previewDatePicker,
    filePicker: previewFilePicker,
    fileSharing: previewFileSharing,
    locale: {
      getLanguageTag: () => browser.navigator.language,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    secureStorage: createBrowserStorage('secure:'),
    storage: createBrowserStorage('storage:'),
    textSharing: previewTextSharing,
  };
}
