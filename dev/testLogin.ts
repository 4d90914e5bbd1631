import type { FastifyInstance } from 'fastify';

import { splitIntoChunks } from '@domain/collections';
import { toLocalDate } from '@domain/dates/instant';
import { MS_PER_MINUTE } from '@domain/dates/units';
import { TABLE_NAMES } from '@domain/records/tables';
import { buildUpsertOp } from '@domain/sync/ops';
import { API_PATHS, ERROR_STATUSES, MAX_PUSH_OPS, type AuthResponse } from '@domain/sync/protocol';

import { buildSampleAccount } from './sample/buildSampleAccount';
import { generateCode } from '../server/accounts/codes';
import type { Store } from '../server/store/Store';

export const TEST_LOGIN = { email: 'demo@example.com', password: 'follow the light' };

/** Creates the test login with its sample data, unless the database already has it, and confirms it. */
export async function seedTestLogin(server: FastifyInstance, store: Store): Promise<void> {
  const signUp = await server.inject().post(API_PATHS.signUp).body(TEST_LOGIN);
  if (signUp.statusCode !== ERROR_STATUSES.email_taken) await pushSampleData(server, signUp.json());

  const signIn = await server.inject().post(API_PATHS.signIn).body(TEST_LOGIN);
  const auth = signIn.json<AuthResponse>();
  if (auth.account?.email_confirmed === false) await confirmEmail(server, store, auth);
}

async function confirmEmail(
  server: FastifyInstance,
  store: Store,
  { token, user }: AuthResponse,
): Promise<void> {
  const { code, codeHash } = await generateCode();
  await store.codes.saveEmailCode(
    { userId: user.id, purpose: 'confirm', email: user.email, codeHash },
    new Date(Date.now() + MS_PER_MINUTE),
  );
  await server
    .inject()
    .post(API_PATHS.confirmEmail)
    .headers({ authorization: `Bearer ${token}` })
    .body({ code });
}

async function pushSampleData(
  server: FastifyInstance,
  { token, user, server_time }: AuthResponse,
): Promise<void> {
  const rows = buildSampleAccount(user.id, toLocalDate(server_time));
  const ops = TABLE_NAMES.flatMap((table) =>
    rows[table].map((row) => buildUpsertOp(row.id, table, row)),
  );
  for (const batch of splitIntoChunks(ops, MAX_PUSH_OPS)) {
    const push = await server
      .inject()
      .post(API_PATHS.push)
      .headers({ authorization: `Bearer ${token}` })
      .body({ ops: batch });
    if (push.statusCode !== 200) throw new Error(`Pushing the sample data failed: ${push.body}`);
  }
}
