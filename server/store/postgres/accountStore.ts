import { sql, type Kysely, type Transaction } from 'kysely';
import type { Pool } from 'pg';

import type { Id } from '@domain/records/ids';

import { createAccountRecords } from './accountRecords';
import type { Database } from './Database';
import type { FieldColumns } from './recordSql';
import { readAccountStatus, SignUpCounter } from './SignUpCounter';
import { runTransaction } from './transaction';
import type { AccountStore } from '../Store';

type AddressTable = 'known_addresses' | 'session_addresses';

export function createAccountStore(
  pool: Pool,
  db: Kysely<Database>,
  columns: FieldColumns,
): AccountStore {
  const signUpCounter = new SignUpCounter();

  return {
    createAccount: ({ id, email, passwordHash }, firstCommit) =>
      runTransaction(pool, async (client) => {
        const { rowCount } = await client.query(
          'INSERT INTO accounts (id, email, password_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
          [id, email, passwordHash],
        );
        if (rowCount === 0) return false;
        await createAccountRecords(client, columns, id).writeCommit(firstCommit);
        const receipt = await signUpCounter.issueReceipt(client);
        await client.query('UPDATE accounts SET sign_up_receipt = $2 WHERE id = $1', [id, receipt]);
        return true;
      }),

    findAccount: (column, value) =>
      db
        .selectFrom('accounts')
        .select([
          'id',
          'email',
          'password_hash as passwordHash',
          'email_confirmed as isEmailConfirmed',
          'sign_up_receipt as signUpReceipt',
        ])
        .where(column, '=', value)
        .executeTakeFirst(),

    readAccountStatus: (userId, signUpReceipt) => readAccountStatus(pool, userId, signUpReceipt),

    setPassword: (userId, passwordHash, keptTokenHash) =>
      db
        .transaction()
        .execute((transaction) =>
          replacePassword(transaction, userId, passwordHash, keptTokenHash),
        ),

    deleteAccount: (userId, throttleKeyPrefix) =>
      db.transaction().execute(async (transaction) => {
        await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
        await transaction
          .deleteFrom('throttles')
          .where('key', 'like', `${throttleKeyPrefix}%`)
          .execute();
      }),

    async createSession({ id, passwordHash }, tokenHash, now) {
      // FOR SHARE waits for a concurrent password change, which would not see this session.
      const inserted = await db
        .insertInto('sessions')
        .columns(['user_id', 'token_hash', 'last_used_at'])
        .expression(
          db
            .selectFrom('accounts')
            .select(({ val }) => ['id', val(tokenHash).as('token_hash'), val(now).as('now')])
            .where('id', '=', id)
            .where('password_hash', '=', passwordHash)
            .forShare(),
        )
        .returning('user_id')
        .executeTakeFirst();
      return inserted !== undefined;
    },

    findSession: (tokenHash) =>
      db
        .selectFrom('sessions')
        .select(['user_id as userId', 'last_used_at as lastUsedAt', 'address_hash as addressHash'])
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst(),

    async touchSession(tokenHash, addressHash, now) {
      // Selecting the account skips the insert, instead of failing it, during a deletion.
      await sql`
        INSERT INTO session_addresses (address_hash, user_id, last_used_at)
        SELECT ${addressHash}, id, ${now} FROM accounts
        WHERE id = (SELECT user_id FROM sessions WHERE token_hash = ${tokenHash})
        FOR KEY SHARE
        ON CONFLICT (address_hash) DO UPDATE SET last_used_at = excluded.last_used_at
      `.execute(db);
      await db
        .updateTable('sessions')
        .set({ last_used_at: now, address_hash: addressHash })
        .where('token_hash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    },

    isSessionAddress: (addressHash) => hasAddress(db, 'session_addresses', addressHash),

    async saveKnownAddress(userId, addressHash, now) {
      await db
        .insertInto('known_addresses')
        .values({ user_id: userId, address_hash: addressHash, last_used_at: now })
        .onConflict((conflict) =>
          conflict.column('address_hash').doUpdateSet({ last_used_at: now }),
        )
        .execute();
    },

    isKnownAddress: (addressHash) => hasAddress(db, 'known_addresses', addressHash),

    async wasUsedSince(userId, cutoff) {
      const selectUses = (table: 'sessions' | AddressTable) =>
        db
          .selectFrom(table)
          .select('user_id')
          .where('user_id', '=', userId)
          .where('last_used_at', '>', cutoff);
      const use = await selectUses('sessions')
        .union(selectUses('session_addresses'))
        .union(selectUses('known_addresses'))
        .executeTakeFirst();
      return use !== undefined;
    },
  };
}

/** Also revokes the sessions and codes that were obtained before the change. */
export async function replacePassword(
  transaction: Transaction<Database>,
  userId: Id,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  await transaction
    .updateTable('accounts')
    .set({ password_hash: passwordHash })
    .where('id', '=', userId)
    .execute();
  await transaction
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '<>', keptTokenHash)
    .execute();
  await transaction.deleteFrom('reset_codes').where('user_id', '=', userId).execute();
  await transaction
    .deleteFrom('email_codes')
    .where('user_id', '=', userId)
    .where('purpose', '=', 'change')
    .execute();
}

async function hasAddress(
  db: Kysely<Database>,
  table: AddressTable,
  addressHash: string,
): Promise<boolean> {
  const address = await db
    .selectFrom(table)
    .select('user_id')
    .where('address_hash', '=', addressHash)
    .executeTakeFirst();
  return address !== undefined;
}
