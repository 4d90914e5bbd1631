import * as SecureStore from 'expo-secure-store';

import type { SessionToken, TokenStore } from './TokenStore';

const TOKEN_KEY = 'session-token';

/** Background sync reads the token while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    async readToken() {
      const json = await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
      return json === null ? null : (JSON.parse(json) as SessionToken);
    },
    writeToken: (sessionToken) =>
      SecureStore.setItemAsync(TOKEN_KEY, JSON.stringify(sessionToken), OPTIONS),
    clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
