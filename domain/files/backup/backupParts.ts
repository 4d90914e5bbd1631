import { groupBy, sumBy } from '../../collections';
import { mapTables } from '../../records/tables';
import type { Row, RowsByTable, TableName } from '../../records/types';
import { MAX_FILE_BYTES } from '../limits';
import { mapItems, mapTasks, runSubtask, type Task } from '../task';
import type { AccountContext } from '../types';
import { BACKUP_TABLES, writeBackup } from './backupFile';

type Entry = { table: TableName; row: Row; byteCount: number };

/** The small tables to which other rows refer. Every part repeats them, so it restores alone. */
const PARENT_TABLES: readonly TableName[] = ['users', 'visions', 'goals', 'routines', 'todo_lists'];

/** An upper bound for the header and the table names. */
const ENVELOPE_BYTE_COUNT = 1000;

const MAX_BYTES_PER_CODE_UNIT = 3;

function measureRow(table: TableName, row: Row): Entry {
  return { table, row, byteCount: new TextEncoder().encode(`\n${JSON.stringify(row)},`).length };
}

function countBytes(entries: readonly Entry[]): number {
  return sumBy(entries, ({ byteCount }) => byteCount);
}

/** A restore needs a series with its overrides, and a row with its import sources. */
function getGroupId(row: Row, seriesIds: ReadonlyMap<string, string | null>): string {
  const id = 'target_id' in row ? row.target_id : row.id;
  return seriesIds.get(id) ?? id;
}

function isRepeated({ table, row }: Entry): boolean {
  return PARENT_TABLES.includes(table) || ('kind' in row && row.kind === 'account');
}

function packEntries(entries: readonly Entry[], rows: RowsByTable, maxBytes: number): Entry[][] {
  const seriesIds = new Map(rows.events.map(({ id, series_id }) => [id, series_id]));
  const groups = [...groupBy(entries, ({ row }) => getGroupId(row, seriesIds)).values()];
  const repeatedEntries = groups.filter((group) => group.some(isRepeated)).flat();
  const capacity = maxBytes - ENVELOPE_BYTE_COUNT - countBytes(repeatedEntries);

  const parts = [[...repeatedEntries]];
  let usedBytes = 0;
  for (const group of groups.filter((candidate) => !candidate.some(isRepeated))) {
    const byteCount = countBytes(group);
    if (usedBytes + byteCount > capacity) {
      parts.push([...repeatedEntries]);
      usedBytes = 0;
    }
    parts.at(-1)?.push(...group);
    usedBytes += byteCount;
  }
  return parts;
}

function toRowsByTable(entries: readonly Entry[]): RowsByTable {
  const rows = mapTables((): Row[] => []);
  for (const { table, row } of entries) rows[table].push(row);
  return rows as RowsByTable;
}

/** One backup, or several if one would be too large to restore. They restore in any order. */
export function* writeBackupParts(
  { rows, userId, now }: AccountContext,
  maxBytes = MAX_FILE_BYTES,
): Task<string[]> {
  const text = yield* runSubtask(0, 0.5, writeBackup(rows, userId, now));
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes) return [text];

  const measuring = mapTasks(BACKUP_TABLES, (table) =>
    mapItems<Row, Entry>(rows[table], (row) => measureRow(table, row)),
  );
  const entries = (yield* runSubtask(0.5, 0.75, measuring)).flat();
  if (countBytes(entries) + ENVELOPE_BYTE_COUNT <= maxBytes) return [text];

  const writing = mapTasks(packEntries(entries, rows, maxBytes), (part) =>
    writeBackup(toRowsByTable(part), userId, now),
  );
  return yield* runSubtask(0.75, 1, writing);
}
