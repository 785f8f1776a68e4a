import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppStore } from '.';
import { preferencesChanged, type Preferences } from './preferencesSlice';

const STORAGE_KEY = 'preferences';

/** Loads the stored preferences. The defaults stay if they are unreadable. */
export async function restorePreferences(
  store: AppStore,
  storage: KeyValueStorage,
): Promise<void> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    store.dispatch(preferencesChanged(JSON.parse(json ?? '{}')));
  } catch (error) {
    console.warn('Reading the stored preferences failed', error);
  }
}

export async function savePreferences(
  store: AppStore,
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  store.dispatch(preferencesChanged(changes));
  const { preferences } = store.getState();
  await storage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
