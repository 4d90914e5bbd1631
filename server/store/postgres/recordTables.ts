import { sql, type Kysely } from 'kysely';

// Released migrations use these definitions, so they must not change.

/** Every key starts with user_id, so an id can be neither read nor occupied from another account. */
export const RECORD_COLUMNS = sql`
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  size integer NOT NULL,
  merge_state json NOT NULL,
  PRIMARY KEY (user_id, id)`;

export const ACCOUNT_KEY = sql`FOREIGN KEY (user_id) REFERENCES accounts ON DELETE CASCADE`;

/**
 * Every version is positive. The predicate reserves this index for pulls, which repeat it: with
 * stale statistics the planner would otherwise scan it to find a row by user_id and id.
 */
export async function createVersionIndex(db: Kysely<unknown>, table: string): Promise<void> {
  await sql`CREATE INDEX ON ${sql.table(table)} (user_id, version) WHERE version > 0`.execute(db);
}
