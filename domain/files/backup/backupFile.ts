import * as z from 'zod/mini';

import type { Instant } from '../../dates/instant';
import { BACKUP_VERSION, upgradeBackupTables } from '../../migrations/upgradeBackup';
import { idField } from '../../records/fields';
import type { Id } from '../../records/ids';
import { describeRecordCount } from '../../records/labels';
import { TABLE_NAMES } from '../../records/tables';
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

export type BackupRow = { [Table in TableName]: { table: Table; row: Row<Table> } }[TableName];

/** Parents precede their children in `rows`. */
export type Backup = { userId: Id; rows: BackupRow[] };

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
  for (const [index, table] of TABLE_NAMES.entries()) {
    const task = mapItems<Row, string>(rows[table], (row) => `\n${JSON.stringify(row)}`);
    const lines = yield* runSubtask(
      index / TABLE_NAMES.length,
      (index + 1) / TABLE_NAMES.length,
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
  const inputs = TABLE_NAMES.flatMap((table) => {
    if (!tables[table]) throw new ImportError(INCOMPLETE_MESSAGE);
    return tables[table].map((input) => ({ table, input }));
  });
  const rows = yield* mapItems(inputs, ({ table, input }) => {
    const result = parseRow(table, input);
    if (result.ok) return { table, row: result.value } as BackupRow;
    throw new ImportError(
      `This backup is damaged: ${describeRecordCount(table, 1)} can’t be read.`,
    );
  });

  const isException = ({ table, row }: BackupRow) => table === 'events' && row.series_id !== null;
  return {
    userId: body.data.user_id,
    rows: [...rows.filter((row) => !isException(row)), ...rows.filter(isException)],
  };
}
