import { Migrator, type Kysely, type Migration } from 'kysely';

import type { Database } from './Database';
import * as initial from './migrations/0001_initial';
import * as planningTables from './migrations/0002_planning_tables';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_initial': initial,
  '0002_planning_tables': planningTables,
};

/**
 * Runs the pending migrations in one transaction under an advisory lock, so concurrent starts
 * migrate once. Throws, and changes nothing, if the database has a migration from a newer server.
 */
export async function migrateDatabase(db: Kysely<Database>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
