import { randomUUID } from 'node:crypto';

import { ApiError } from '@/services/api/ApiError';
import { buildRow } from '@domain/records/validation';

const rejectAsUnreachable = () => Promise.reject(new ApiError({ kind: 'unreachable' }));

/** An API that accepts a sign-up and is unreachable for everything else. */
export const offlineApi = {
  async signUp({ email }) {
    const now = new Date().toISOString();
    const user = buildRow('users', { id: randomUUID(), email }, now);
    return { token: 'test-token', user, server_time: now };
  },
  signOut: rejectAsUnreachable,
  getAccount: rejectAsUnreachable,
  getAccountStatus: rejectAsUnreachable,
  pushOps: rejectAsUnreachable,
  pullChanges: rejectAsUnreachable,
};
