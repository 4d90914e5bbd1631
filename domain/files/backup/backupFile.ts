import * as z from 'zod/mini';

import type { Instant } from '../../dates/instant';
import { BACKUP_VERSION, upgradeBackupTables } from '../../migrations/upgradeBackup';
import { idField } from '../../records/fields';
import type { Id } from '../../records/ids';
import { describeRecordCount } from '../../records/labels';
import { mapTables, TABLE_NAMES } from '../../records/tables';
import type { Row, RowsByTable, TableName } from '../../records/types';
import { parseRow } from '../../records/validation';
import { ImportError } from '../ImportError';
import { mapItems, mapTasks, runSubtask, type Task } from '../task';
import { parseBackupJson } from './parseBackupJson';

const BACKUP_FORMAT = 'waylight-backup';

const INCOMPLETE_MESSAGE = 'This backup is damaged: a part of it is missing.';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.positive()),
});

const bodySchema = z.object({
  user_id: idField,
  tables: z.record(z.string(), z.custom<number[]>(Array.isArray)),
});

/** A log serves only the Undo of an import into its own account. */
export const BACKUP_TABLES = TABLE_NAMES.filter((table) => table !== 'import_logs');

export type Backup = { userId: Id; rows: RowsByTable };

/** One row a line, which keeps each step short and the file easy to search and compare. */
export function* writeBackup(rows: RowsByTable, userId: Id, now: Instant): Task<string> {
  const header = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    created_at: now,
    user_id: userId,
  };
  const tables: string[] = [];
  for (const [index, table] of BACKUP_TABLES.entries()) {
    const task = mapItems<Row, string>(rows[table], (row) => `\n${JSON.stringify(row)}`);
    const lines = yield* runSubtask(
      index / BACKUP_TABLES.length,
      (index + 1) / BACKUP_TABLES.length,
      task,
    );
    tables.push(`\n"${table}":[${lines.join()}]`);
  }
  return `${JSON.stringify(header).slice(0, -1)},"tables":{${tables.join()}}}\n`;
}

function parseBackupRow(table: TableName, input: Record<string, unknown>): Row {
  const result = parseRow(table, input);
  if (result.ok) return result.value;
  throw new ImportError(`This backup is damaged: ${describeRecordCount(table, 1)} can’t be read.`);
}

/** Validates every row. One invalid row means that the file was altered, so none is restored. */
export function* readBackup(bytes: Uint8Array): Task<Backup> {
  const json = yield* runSubtask(0, 0.25, parseBackupJson(bytes));
  const header = headerSchema.safeParse(json.outline);
  if (!header.success) throw new ImportError('This JSON file isn’t a Waylight backup.');
  if (header.data.version > BACKUP_VERSION) {
    throw new ImportError('A newer version of Waylight made this backup. Update the app first.');
  }
  const body = bodySchema.safeParse(json.outline);
  if (!body.success) throw new ImportError(INCOMPLETE_MESSAGE);

  const savedTables = Object.entries(body.data.tables).map(
    ([table, indexes]) => [table, indexes.map((index) => json.rows[index] ?? {})] as const,
  );
  const tables = upgradeBackupTables(Object.fromEntries(savedTables), header.data.version);
  const rows = mapTables((): Row[] => []);
  const validation = mapTasks(BACKUP_TABLES, function* (table) {
    if (!tables[table]) throw new ImportError(INCOMPLETE_MESSAGE);
    rows[table] = yield* mapItems(tables[table], (input) => parseBackupRow(table, input));
  });
  yield* runSubtask(0.25, 1, validation);
  return { userId: body.data.user_id, rows: rows as RowsByTable };
}
