import type { Services } from '../src/services/Services';
import { fakeDatePicker } from './datePicker';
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
  filePicker: MockFilePicker;
  fileSharing: MockFileSharing;
  secureStorage: MemoryStorage;
  storage: MemoryStorage;
  textSharing: MockTextSharing;
}

export function createTestServices(): TestServices {
  return {
    config: { apiUrl: 'https://api.example.com', appVersion: '1.0.0' },
    datePicker: fakeDatePicker,
    filePicker: createMockFilePicker(),
    fileSharing: createMockFileSharing(),
    locale: { getLanguageTag: () => 'en-US', getTimeZone: () => 'UTC' },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    textSharing: createMockTextSharing(),
  };
}
