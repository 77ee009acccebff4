import type {KeyValueStorage} from '../../src/services/KeyValueStorage';
import type {TokenStore} from '../../src/services/TokenStore';

const TOKEN_KEY = 'keychain:sessionToken';

export function createFakeTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
