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
import { mapItems, runSubtask, type Task } from '../task';

const BACKUP_FORMAT = 'waylight-backup';

const INCOMPLETE_MESSAGE = 'This backup is damaged: a part of it is missing.';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().check(z.positive()),
});

const bodySchema = z.object({
  user_id: idField,
  tables: z.record(z.string(), z.array(z.custom<Record<string, unknown>>(isObject))),
});

/** A log serves only the Undo of an import into its own account. */
export const BACKUP_TABLES = TABLE_NAMES.filter((table) => table !== 'import_logs');

export type Backup = { userId: Id; rows: RowsByTable };

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null;
}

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

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('This backup is damaged or cut short. Try another copy of it.');
  }
}

/** Validates every row. One invalid row means that the file was altered, so none is restored. */
export function* readBackup(text: string): Task<Backup> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new ImportError('This JSON file isn’t a Waylight backup.');
  if (header.data.version > BACKUP_VERSION) {
    throw new ImportError('A newer version of Waylight made this backup. Update the app first.');
  }
  const body = bodySchema.safeParse(json);
  if (!body.success) throw new ImportError(INCOMPLETE_MESSAGE);

  const tables = upgradeBackupTables(body.data.tables, header.data.version);
  const inputs = BACKUP_TABLES.flatMap((table) => {
    if (!tables[table]) throw new ImportError(INCOMPLETE_MESSAGE);
    return tables[table].map((input) => ({ table, input }));
  });
  const rows = mapTables((): Row[] => []);
  yield* mapItems(inputs, ({ table, input }) => {
    const result = parseRow(table, input);
    if (result.ok) return rows[table].push(result.value);
    throw new ImportError(
      `This backup is damaged: ${describeRecordCount(table, 1)} can’t be read.`,
    );
  });
  return { userId: body.data.user_id, rows: rows as RowsByTable };
}
