import { randomUUID } from 'node:crypto';

import type { Pool, PoolClient } from 'pg';

import type { Id } from '@domain/records/ids';
import type { AccountStatus } from '@domain/sync/protocol';

const RECEIPT_PATTERN = /^([0-9a-f-]{36})\.(\d{1,9})$/;

/**
 * Issues sign-up receipts, which tell a deleted account from one that a restore lost, without
 * keeping a row for either.
 *
 * A receipt is `<counter id>.<count>`, and the count rises in the transaction that creates the
 * account. Only the process that created a counter increments it, and the process abandons it if
 * the stored count has gone back. No receipt is therefore issued twice, so a database whose counter
 * has reached a receipt has held that receipt's account.
 */
export class SignUpCounter {
  private counter = { id: '', count: 0 };

  /** `client` must be in the transaction that creates the account. */
  async issueReceipt(client: PoolClient): Promise<string> {
    const counter = (await this.incrementCounter(client)) ?? (await this.createCounter(client));
    this.counter = counter;
    return `${counter.id}.${counter.count}`;
  }

  private async incrementCounter(client: PoolClient) {
    const { rows } = await client.query<{ id: string; count: number }>(
      'UPDATE sign_up_counters SET count = count + 1 WHERE id = $1 AND count >= $2 RETURNING *',
      [this.counter.id, this.counter.count],
    );
    return rows[0];
  }

  private async createCounter(client: PoolClient) {
    const id = randomUUID();
    await client.query('INSERT INTO sign_up_counters (id, count) VALUES ($1, 1)', [id]);
    return { id, count: 1 };
  }
}

/** One statement, so that the account and the counter are read from the same database state. */
export async function readAccountStatus(
  pool: Pool,
  userId: Id,
  receipt: string,
): Promise<AccountStatus> {
  const [, counterId, count] = RECEIPT_PATTERN.exec(receipt) ?? [];
  const { rows } = await pool.query<{ hasAccount: boolean; hasReceipt: boolean }>(
    `SELECT EXISTS (SELECT FROM accounts WHERE id = $1) AS "hasAccount",
       EXISTS (SELECT FROM sign_up_counters WHERE id = $2 AND count >= $3) AS "hasReceipt"`,
    [userId, counterId, count],
  );
  if (rows[0]?.hasAccount) return 'active';
  return rows[0]?.hasReceipt ? 'deleted' : 'unknown';
}
