import type { Kysely } from 'kysely';
import type { Pool } from 'pg';

import { createAccountRecords } from './accountRecords';
import type { Database } from './Database';
import type { FieldColumns } from './recordSql';
import { runTransaction } from './transaction';
import type { AccountStore } from '../Store';

export function createAccountStore(
  pool: Pool,
  db: Kysely<Database>,
  columns: FieldColumns,
): AccountStore {
  return {
    createAccount: ({ id, email, passwordHash }, firstCommit) =>
      runTransaction(pool, async (client) => {
        const { rowCount } = await client.query(
          'INSERT INTO accounts (id, email, password_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
          [id, email, passwordHash],
        );
        if (rowCount === 0) return false;
        await createAccountRecords(client, columns, id).writeCommit(firstCommit);
        return true;
      }),

    findAccount: (column, value) =>
      db
        .selectFrom('accounts')
        .select(['id', 'email', 'password_hash as passwordHash'])
        .where(column, '=', value)
        .executeTakeFirst(),

    setPassword: (userId, passwordHash, keptTokenHash = '') =>
      db.transaction().execute(async (transaction) => {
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
      }),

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
        .select(['user_id as userId', 'last_used_at as lastUsedAt'])
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst(),

    async touchSession(tokenHash, now) {
      await db
        .updateTable('sessions')
        .set({ last_used_at: now })
        .where('token_hash', '=', tokenHash)
        .execute();
    },

    async deleteSession(tokenHash) {
      await db.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
    },

    async saveResetCode(email, codeHash, expiresAt) {
      const saved = await db
        .insertInto('reset_codes')
        .columns(['user_id', 'code_hash', 'expires_at', 'attempt_count'])
        .expression(
          db
            .selectFrom('accounts')
            .select(({ val, lit }) => [
              'id',
              val(codeHash).as('code_hash'),
              val(expiresAt).as('expires_at'),
              lit(0).as('attempt_count'),
            ])
            .where('email', '=', email)
            .forKeyShare(),
        )
        .onConflict((conflict) =>
          conflict
            .column('user_id')
            .doUpdateSet({ code_hash: codeHash, expires_at: expiresAt, attempt_count: 0 }),
        )
        .returning('user_id')
        .executeTakeFirst();
      return saved !== undefined;
    },

    consumeResetAttempt: (email, maxAttempts, now) =>
      db
        .updateTable('reset_codes')
        .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
        .where('user_id', '=', db.selectFrom('accounts').select('id').where('email', '=', email))
        .where('attempt_count', '<', maxAttempts)
        .where('expires_at', '>', now)
        .returning(['user_id as userId', 'code_hash as codeHash'])
        .executeTakeFirst(),

    async deleteResetCode({ userId, codeHash }) {
      const { numDeletedRows } = await db
        .deleteFrom('reset_codes')
        .where('user_id', '=', userId)
        .where('code_hash', '=', codeHash)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },

    async saveKnownAddress(userId, addressHash, now) {
      await db
        .insertInto('known_addresses')
        .values({ user_id: userId, address_hash: addressHash, last_used_at: now })
        .onConflict((conflict) =>
          conflict.column('address_hash').doUpdateSet({ last_used_at: now }),
        )
        .execute();
    },

    async isKnownAddress(addressHash) {
      const address = await db
        .selectFrom('known_addresses')
        .select('user_id')
        .where('address_hash', '=', addressHash)
        .executeTakeFirst();
      return address !== undefined;
    },
  };
}
