import type { Services } from '../src/services/Services';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** The services, with the members that tests use to control and inspect them. */
export interface TestServices extends Services {
  secureStorage: MemoryStorage;
  storage: MemoryStorage;
}

export function createTestServices(): TestServices {
  return {
    config: { apiUrl: 'https://api.example.com', appVersion: '1.0.0' },
    locale: { getLanguageTag: () => 'en-US', getTimeZone: () => 'UTC' },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
  };
}
