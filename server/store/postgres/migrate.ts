import { Migrator, sql, type Kysely, type Migration } from 'kysely';

import type { Database } from './Database';
import * as initial from './migrations/0001_initial';
import * as planningTables from './migrations/0002_planning_tables';
import * as emailConfirmation from './migrations/0003_email_confirmation';
import * as joinRoutines from './migrations/0004_join_routines';
import * as overnightEvents from './migrations/0005_overnight_events';
import * as redeemedResetCodes from './migrations/0006_redeemed_reset_codes';
import * as reopenedGoals from './migrations/0007_reopened_goals';
import * as roundLinks from './migrations/0008_round_links';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_initial': initial,
  '0002_planning_tables': planningTables,
  '0003_email_confirmation': emailConfirmation,
  '0004_join_routines': joinRoutines,
  '0005_overnight_events': overnightEvents,
  '0006_redeemed_reset_codes': redeemedResetCodes,
  '0007_reopened_goals': reopenedGoals,
  '0008_round_links': roundLinks,
};

/** The schema on the search path that holds the tables, or in which they will be created. */
export async function findSchemaName(db: Kysely<Database>): Promise<string> {
  const existingSchema = sql`(
    SELECT nspname FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
    WHERE pg_class.oid = to_regclass('tombstones')
  )`;
  const { name } = await db
    .selectNoFrom(sql<string | null>`coalesce(${existingSchema}, current_schema())`.as('name'))
    .executeTakeFirstOrThrow();
  if (name === null) throw new Error('search_path names no existing schema');
  return name;
}

/**
 * Runs the pending migrations in one transaction under an advisory lock, so concurrent starts
 * migrate once. Throws, and changes nothing, if the database has a migration from a newer server.
 */
export async function migrateDatabase(db: Kysely<Database>, schemaName: string): Promise<void> {
  const migrator = new Migrator({
    db,
    migrationTableSchema: schemaName,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
