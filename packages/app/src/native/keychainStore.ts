import type { KeyValueStore } from '../services/Services';

import * as Keychain from 'react-native-keychain';

/** Keeps each value as its own keychain service, named by its key. */
export const keychainStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      service: key,
      // Usable while the phone is locked, so that tokens can rotate, and never restored to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },

  async clear() {
    const keys = await Keychain.getAllGenericPasswordServices();
    await Promise.all(keys.map(keychainStore.removeItem));
  },
};
