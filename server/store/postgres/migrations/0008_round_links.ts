import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE todos ADD first_round_id uuid, ADD round_index integer`.execute(db);
}
