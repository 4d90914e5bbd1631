import { joinRoutines, toChainMember } from './routineChains';
import type { RoutineCheck } from '../records/types';
import { parseRow } from '../records/validation';

/** Unvalidated rows by table name. */
type BackupTables = Partial<Record<string, readonly Record<string, unknown>[]>>;

/**
 * Append only. The migration at index N upgrades version N + 1. A field with a default needs none,
 * because validation supplies it.
 */
const MIGRATIONS = [migrateVersion1Backup];

export const BACKUP_VERSION = MIGRATIONS.length + 1;

export function upgradeBackupTables(tables: BackupTables, version: number): BackupTables {
  return MIGRATIONS.slice(version - 1).reduce((older, migrate) => migrate(older), tables);
}

/** Whatever is missing or invalid is passed on unchanged, for validation to report. */
function migrateVersion1Backup(tables: BackupTables): BackupTables {
  const upgraded = {
    goal_entries: [],
    routine_days: [],
    breaks: [],
    todo_lists: [],
    import_sources: [],
    ...tables,
  };
  const { routines, routine_checks: checks } = tables;
  if (!routines?.every((row) => parseRow('routines', row).ok) || !checks?.every(isMovableCheck)) {
    return upgraded;
  }
  const { redirects, ...joinedRows } = joinRoutines(routines.map(toChainMember), checks);
  return { ...upgraded, ...joinedRows };
}

/** Checks only what `moveCheck` reads, because a migration runs in one task. */
function isMovableCheck(row: Record<string, unknown>): row is RoutineCheck {
  return typeof row.date === 'string' && !Number.isNaN(Date.parse(String(row.updated_at)));
}
