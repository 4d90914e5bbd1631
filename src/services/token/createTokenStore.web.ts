import { createStore, del, get, set } from 'idb-keyval';

import type { SessionToken, TokenStore } from './TokenStore';

const TOKEN_KEY = 'session-token';

/** Browsers have no keychain. The content security policy keeps foreign scripts from this origin. */
export function createTokenStore(): TokenStore {
  const store = createStore('waylight-session', 'session');
  return {
    readToken: async () => (await get<SessionToken>(TOKEN_KEY, store)) ?? null,
    writeToken: (sessionToken) => set(TOKEN_KEY, sessionToken, store),
    clearToken: () => del(TOKEN_KEY, store),
  };
}
