import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE events ADD edit_stamps json NOT NULL DEFAULT '[]'`.execute(db);
}
