import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../secureStorage';

/** The library stores one credential per service, so each key is a service. */
export function createNativeSecureStorage(): SecureStorage {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        // Background fetch reads the tokens while the device is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`The keychain did not store key ${key}`);
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
