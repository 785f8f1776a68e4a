import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../KeyValueStorage';

/** The keychain holds one credential per service, so each key is a service. */
function getServiceName(key: string): string {
  return `app.tallywell.${key}`;
}

export const nativeSecureStorage: KeyValueStorage = {
  async getItem(key) {
    const credential = await getGenericPassword({
      service: getServiceName(key),
    });
    return credential ? credential.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Background sync reads tokens while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
