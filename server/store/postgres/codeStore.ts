import { sql, type Kysely } from 'kysely';
import { DatabaseError, type Pool } from 'pg';

import { createAccountRecords } from './accountRecords';
import { replacePassword } from './accountStore';
import type { Database } from './Database';
import type { FieldColumns } from './recordSql';
import { runTransaction } from './transaction';
import type { CodeStore } from '../Store';

const UNIQUE_EMAIL_CONSTRAINT = 'accounts_email_key';

/** Transactions lock the account before its codes, as deleting the account does. */
export function createCodeStore(
  pool: Pool,
  db: Kysely<Database>,
  columns: FieldColumns,
): CodeStore {
  return {
    async saveResetCode(email, { codeHash, requesterHash, expiresAt }) {
      const saved = await db
        .insertInto('reset_codes')
        .columns(['user_id', 'requester_hash', 'code_hash', 'expires_at'])
        .expression(
          db
            .selectFrom('accounts')
            .select(({ val }) => [
              'id',
              val(requesterHash).as('requester_hash'),
              val(codeHash).as('code_hash'),
              val(expiresAt).as('expires_at'),
            ])
            .where('email', '=', email)
            .forKeyShare(),
        )
        .onConflict((conflict) =>
          conflict.columns(['user_id', 'requester_hash']).doUpdateSet({
            code_hash: codeHash,
            expires_at: expiresAt,
            attempt_hashes: [],
            redeemed: false,
          }),
        )
        .returning('user_id')
        .executeTakeFirst();
      return saved !== undefined;
    },

    listResetCodes: (email, now) =>
      db
        .selectFrom('reset_codes')
        .innerJoin('accounts', 'id', 'user_id')
        .select([
          'user_id as userId',
          'code_hash as codeHash',
          'requester_hash as requesterHash',
          'attempt_hashes as attemptHashes',
          'redeemed as isRedeemed',
        ])
        .where('email', '=', email)
        .where('expires_at', '>', now)
        .orderBy('expires_at', 'desc')
        .execute(),

    async addResetAttempt({ userId, codeHash, attemptHashes }, attemptHash) {
      const { numUpdatedRows } = await db
        .updateTable('reset_codes')
        .set({ attempt_hashes: [...attemptHashes, attemptHash] })
        .where('user_id', '=', userId)
        .where('code_hash', '=', codeHash)
        .where(sql`cardinality(attempt_hashes)`, '=', attemptHashes.length)
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    redeemResetCode: ({ userId, codeHash, requesterHash }, passwordHash, redeemerHash) =>
      db.transaction().execute(async (transaction) => {
        await sql`SELECT FROM accounts WHERE id = ${userId} FOR NO KEY UPDATE`.execute(transaction);
        const code = await transaction
          .deleteFrom('reset_codes')
          .where('user_id', '=', userId)
          .where('code_hash', '=', codeHash)
          .where('requester_hash', '=', requesterHash)
          .returning(['user_id', 'code_hash', 'expires_at'])
          .executeTakeFirst();
        if (!code) return false;

        await replacePassword(transaction, userId, passwordHash);
        await transaction
          .updateTable('accounts')
          .set({ email_confirmed: true })
          .where('id', '=', userId)
          .execute();
        if (redeemerHash) {
          await transaction
            .insertInto('reset_codes')
            .values({ ...code, requester_hash: redeemerHash, attempt_hashes: [], redeemed: true })
            .execute();
        }
        return true;
      }),

    async saveEmailCode({ userId, purpose, email, codeHash }, expiresAt) {
      await db
        .insertInto('email_codes')
        .columns(['user_id', 'purpose', 'email', 'code_hash', 'expires_at'])
        .expression(
          db
            .selectFrom('accounts')
            .select(({ val }) => [
              'id',
              val(purpose).as('purpose'),
              val(email).as('email'),
              val(codeHash).as('code_hash'),
              val(expiresAt).as('expires_at'),
            ])
            .where('id', '=', userId)
            .forKeyShare(),
        )
        .onConflict((conflict) =>
          conflict
            .columns(['user_id', 'purpose'])
            .doUpdateSet({ email, code_hash: codeHash, expires_at: expiresAt, attempt_count: 0 }),
        )
        .execute();
    },

    consumeEmailAttempt: (userId, purpose, maxAttempts, now) =>
      db
        .updateTable('email_codes')
        .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
        .where('user_id', '=', userId)
        .where('purpose', '=', purpose)
        .where('attempt_count', '<', maxAttempts)
        .where('expires_at', '>', now)
        .returning(['user_id as userId', 'purpose', 'email', 'code_hash as codeHash'])
        .executeTakeFirst(),

    async redeemEmailCode({ userId, purpose, email, codeHash }, options) {
      try {
        return await runTransaction(pool, async (client) => {
          await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [userId]);
          const { rowCount } = await client.query(
            'UPDATE email_codes SET attempt_count = 0 WHERE user_id = $1 AND code_hash = $2',
            [userId, codeHash],
          );
          if (rowCount === 0) return 'codeGone';

          await client.query(
            'UPDATE accounts SET email = $2, email_confirmed = true WHERE id = $1',
            [userId, email],
          );
          if (purpose === 'change') {
            await client.query('DELETE FROM email_codes WHERE user_id = $1 AND code_hash <> $2', [
              userId,
              codeHash,
            ]);
            for (const table of ['reset_codes', 'known_addresses']) {
              await client.query(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
            }
            await client.query('DELETE FROM throttles WHERE key LIKE $1', [
              `${options.throttleKeyPrefix}%`,
            ]);
          }
          await options.updateRecords(createAccountRecords(client, columns, userId));
          return 'redeemed';
        });
      } catch (error) {
        if (error instanceof DatabaseError && error.constraint === UNIQUE_EMAIL_CONSTRAINT) {
          return 'emailTaken';
        }
        throw error;
      }
    },
  };
}
