import { StoredDocument } from '../lib/StoredDocument';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { AppStore } from '.';
import { preferencesChanged, type Preferences } from './preferencesSlice';

function openDocument(storage: KeyValueStorage): StoredDocument<Preferences> {
  return new StoredDocument(storage, 'preferences', 1);
}

/** Loads the stored preferences. The defaults stay if they are unreadable. */
export async function restorePreferences(
  store: AppStore,
  storage: KeyValueStorage,
): Promise<void> {
  try {
    const preferences = await openDocument(storage).read();
    store.dispatch(preferencesChanged(preferences ?? {}));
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
  await openDocument(storage).write(store.getState().preferences);
}
