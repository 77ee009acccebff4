import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../TokenStore';

const SERVICE = 'com.wristpoint.app.session';
/** The keychain requires a non-empty user name for each entry. */
const USERNAME = 'session';

export const tokenStore: TokenStore = {
  async getToken() {
    try {
      const credentials = await getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    } catch {
      // The Keystore key was invalidated. A new sign-in replaces the entry.
      return null;
    }
  },

  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // Needs no biometric prompt, so the publisher can read it on a locked phone.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
