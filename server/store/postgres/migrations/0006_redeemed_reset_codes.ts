import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE reset_codes ADD redeemed boolean NOT NULL DEFAULT false`.execute(db);
}
