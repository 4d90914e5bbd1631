import type { FastifyInstance } from 'fastify';

import { splitIntoChunks } from '@domain/collections';
import { toLocalDate } from '@domain/dates/instant';
import { addDays } from '@domain/dates/localDate';
import { MS_PER_MINUTE } from '@domain/dates/units';
import { readLoggedChanges } from '@domain/files/importLog';
import { TABLE_NAMES } from '@domain/records/tables';
import type { RowsByTable } from '@domain/records/types';
import { buildUpsertOp } from '@domain/sync/ops';
import {
  API_PATHS,
  ERROR_STATUSES,
  MAX_PUSH_OPS,
  type AuthResponse,
  type Credentials,
  type UpsertOp,
} from '@domain/sync/protocol';

import { buildSampleAccount } from './sample/buildSampleAccount';
import { generateCode } from '../server/accounts/codes';
import type { Store } from '../server/store/Store';

export const TEST_LOGIN = { email: 'demo@example.com', password: 'follow the light' };

/** For what an active user never sees: Welcome back, and the request to confirm the address. */
export const RETURNING_LOGIN = { ...TEST_LOGIN, email: 'returning@example.com' };

export const ABSENCE_DAY_COUNT = 12;

/** Creates each login that the database lacks, with its sample data, and confirms `TEST_LOGIN`. */
export async function seedTestLogins(server: FastifyInstance, store: Store): Promise<void> {
  await createLogin(server, TEST_LOGIN, 0);
  await createLogin(server, RETURNING_LOGIN, -ABSENCE_DAY_COUNT - 1);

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

/** The server lets the Undo of an import delete only rows that were pushed with its id. */
function buildOps(rows: RowsByTable): UpsertOp[] {
  const importIds = new Map(
    rows.import_logs.flatMap((log) => readLoggedChanges(log).map(({ id }) => [id, log.import_id])),
  );
  return TABLE_NAMES.flatMap((table) =>
    rows[table].map((row) => ({
      ...buildUpsertOp(row.id, table, row),
      import_id: importIds.get(row.id),
    })),
  );
}

/** The sample's last day of use is `dayOffset` days from today. */
async function createLogin(
  server: FastifyInstance,
  credentials: Credentials,
  dayOffset: number,
): Promise<void> {
  const signUp = await server.inject().post(API_PATHS.signUp).body(credentials);
  if (signUp.statusCode === ERROR_STATUSES.email_taken) return;

  const { token, user, server_time } = signUp.json<AuthResponse>();
  const ops = buildOps(buildSampleAccount(user.id, addDays(toLocalDate(server_time), dayOffset)));
  for (const batch of splitIntoChunks(ops, MAX_PUSH_OPS)) {
    const push = await server
      .inject()
      .post(API_PATHS.push)
      .headers({ authorization: `Bearer ${token}` })
      .body({ ops: batch });
    if (push.statusCode !== 200) throw new Error(`Pushing the sample data failed: ${push.body}`);
  }
}
