import type { SessionToken, TokenStore } from './TokenStore';

/**
 * Lets a session start and end while `tokenStore` fails: writes never reject, and this process
 * reads back what it last wrote. A failed read rejects only if it has written nothing.
 */
export function addMemoryFallback(tokenStore: TokenStore): TokenStore {
  let lastWrite: { sessionToken: SessionToken | null; hasFailed: boolean } | undefined;

  async function recordWrite(sessionToken: SessionToken | null, write: Promise<void>) {
    const [{ status }] = await Promise.allSettled([write]);
    lastWrite = { sessionToken, hasFailed: status === 'rejected' };
  }

  return {
    async readToken() {
      if (lastWrite?.hasFailed) return lastWrite.sessionToken;
      try {
        return await tokenStore.readToken();
      } catch (error) {
        if (!lastWrite) throw error;
        return lastWrite.sessionToken;
      }
    },
    writeToken: (sessionToken) => recordWrite(sessionToken, tokenStore.writeToken(sessionToken)),
    clearToken: () => recordWrite(null, tokenStore.clearToken()),
  };
}
