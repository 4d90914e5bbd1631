import type { Id } from '@domain/records/ids';

/** The token is stored with its owner, so it can never authorize another user's queue. */
export type SessionToken = { userId: Id; token: string };

export type TokenStore = {
  readToken(): Promise<SessionToken | null>;
  writeToken(sessionToken: SessionToken): Promise<void>;
  clearToken(): Promise<void>;
};
