import { randomUUID } from 'node:crypto';

import { sql, type Kysely } from 'kysely';

import { ACCOUNT_KEY } from '../recordTables';

export async function up(db: Kysely<unknown>): Promise<void> {
  // Existing accounts share one receipt. It is random, so migrating an older dump yields another.
  const counterId = randomUUID();

  await sql`
    CREATE TABLE sign_up_counters (id text PRIMARY KEY, count integer NOT NULL);
    INSERT INTO sign_up_counters
    SELECT ${sql.lit(counterId)}, 1 WHERE EXISTS (SELECT FROM accounts);

    ALTER TABLE accounts
      ADD email_confirmed boolean NOT NULL DEFAULT false,
      ADD sign_up_receipt text NOT NULL DEFAULT ${sql.lit(`${counterId}.1`)};
    ALTER TABLE accounts ALTER sign_up_receipt SET DEFAULT '';

    CREATE TABLE email_codes (
      user_id uuid NOT NULL,
      purpose text NOT NULL CHECK (purpose IN ('confirm', 'change')),
      email text NOT NULL,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, purpose),
      ${ACCOUNT_KEY}
    );

    ALTER TABLE reset_codes
      ADD requester_hash text NOT NULL DEFAULT '',
      ADD attempt_hashes text[] NOT NULL DEFAULT '{}',
      DROP CONSTRAINT reset_codes_pkey,
      ADD PRIMARY KEY (user_id, requester_hash);
    UPDATE reset_codes SET attempt_hashes = array_fill(requester_hash, ARRAY[attempt_count]);
    ALTER TABLE reset_codes DROP attempt_count;

    ALTER TABLE sessions ADD address_hash text;

    CREATE TABLE session_addresses (
      address_hash text PRIMARY KEY,
      user_id uuid NOT NULL,
      last_used_at timestamptz NOT NULL,
      ${ACCOUNT_KEY}
    );
    CREATE INDEX ON session_addresses (user_id);
  `.execute(db);
}
