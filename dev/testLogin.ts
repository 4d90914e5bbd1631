import type { FastifyInstance } from 'fastify';

import { splitIntoChunks } from '@domain/collections';
import { toLocalDate } from '@domain/dates/instant';
import { TABLE_NAMES } from '@domain/records/tables';
import { buildUpsertOp } from '@domain/sync/ops';
import { API_PATHS, ERROR_STATUSES, MAX_PUSH_OPS, type AuthResponse } from '@domain/sync/protocol';

import { buildSampleAccount } from './sample/buildSampleAccount';

export const TEST_LOGIN = { email: 'demo@example.com', password: 'follow the light' };

/** Creates the test login with its sample data, unless the database already has it. */
export async function seedTestLogin(server: FastifyInstance): Promise<void> {
  const signUp = await server.inject().post(API_PATHS.signUp).body(TEST_LOGIN);
  if (signUp.statusCode === ERROR_STATUSES.email_taken) return;

  const { token, user, server_time } = signUp.json<AuthResponse>();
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
