import { dequal } from 'dequal/lite';
import * as z from 'zod/mini';

import type { AccountIndex } from './AccountIndex';
import { shortenText } from './fitText';
import { listContentFields, sortKeys } from './snapshots';
import { mapItems, runSubtask, type Task } from './task';
import { addToGroup, groupBy } from '../collections';
import { toLocalDate, type Instant } from '../dates/instant';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import { idField } from '../records/fields';
import { deriveId } from '../records/ids';
import { deleteRow, putRow, type Mutation } from '../records/mutations';
import { MAX_LOG_LABEL_LENGTH } from '../records/schemas/import';
import { getDefaultValues, listChangedFields, pickFields, TABLE_NAMES } from '../records/tables';
import type { Row, TableName } from '../records/types';
import { hashValue } from '../sync/digests';
import type { Fields } from '../sync/mergeValues';
import { compareStrings } from '../text/text';

export type ImportLog = Row<'import_logs'>;

const MAX_RECENT_IMPORT_COUNT = 5;
const MAX_RECENT_IMPORT_AGE_DAYS = 30;

/** Keeps a log row far below the size of a sync page. */
const PART_LENGTH = 100_000;

const fieldsSchema = z.record(z.string(), z.unknown());

/** An addition has `digest`, a removal has the whole row in `before`, and an edit has all three. */
const loggedChangeSchema = z.object({
  table: z.enum(TABLE_NAMES),
  id: idField,
  /** Of the row as the import left it. */
  digest: z.optional(z.string()),
  before: z.optional(fieldsSchema),
  after: z.optional(fieldsSchema),
});

const loggedChangesSchema = z.array(loggedChangeSchema);

export type LoggedChange = z.output<typeof loggedChangeSchema>;

/** A logged change, with its row as it is now. */
export type ComparedChange = LoggedChange & { row: Row | undefined; isEdited: boolean };

/** Leaves out the manual order, which is not content, and the fields that have their defaults. */
export function digestRow(table: TableName, row: Fields): string {
  const defaults = getDefaultValues(table);
  const fields = listContentFields(row).filter(
    (field) => field !== 'sort_key' && !dequal(row[field], defaults[field]),
  );
  return hashValue(fields.sort().map((field) => [field, sortKeys(row[field])]));
}

/** Undefined if `mutation` will have no effect on `account`. */
function toLoggedChange(mutation: Mutation, account: AccountIndex): LoggedChange | undefined {
  const { table, id } = mutation;
  const stored = account.findRow(table, id);
  if (!stored)
    return 'row' in mutation ? { table, id, digest: digestRow(table, mutation.row) } : undefined;
  if (mutation.kind === 'insert') return undefined;
  if (mutation.kind === 'delete') return { table, id, before: stored };

  const row = { ...stored, ...(mutation.kind === 'put' ? mutation.row : mutation.patch) };
  // These are the fields that the Undo writes.
  const fields = listChangedFields(table, row, stored);
  const before = pickFields(stored, [...fields, 'updated_at']);
  return { table, id, digest: digestRow(table, row), before, after: pickFields(row, fields) };
}

function isExpired({ created_at }: ImportLog, today: LocalDate): boolean {
  return countDaysBetween(toLocalDate(created_at), today) > MAX_RECENT_IMPORT_AGE_DAYS;
}

export function deleteExpiredLogs(logs: readonly ImportLog[], today: LocalDate): Mutation[] {
  return logs.filter((log) => isExpired(log, today)).map(({ id }) => deleteRow('import_logs', id));
}

/** The first part of the log of each import that can be undone, newest first. */
export function listRecentImports(logs: readonly ImportLog[], today: LocalDate): ImportLog[] {
  return [...groupBy(logs, (log) => log.import_id).values()]
    .flatMap((parts) => parts.slice(0, 1))
    .filter((log) => !isExpired(log, today))
    .sort((left, right) => compareStrings(right.updated_at, left.updated_at));
}

/** Deletes those of `storedLogs` that one more import makes no longer recent. */
export function deleteDisplacedLogs(
  storedLogs: readonly ImportLog[],
  today: LocalDate,
): Mutation[] {
  const keptIds = listRecentImports(storedLogs, today)
    .slice(0, MAX_RECENT_IMPORT_COUNT - 1)
    .map((log) => log.import_id);
  return storedLogs
    .filter((log) => !keptIds.includes(log.import_id))
    .map((log) => deleteRow('import_logs', log.id));
}

/** The log of what `mutations` will do to `account`. */
export function* writeLog(
  header: Pick<ImportLog, 'import_id' | 'file_name' | 'summary'>,
  mutations: readonly Mutation[],
  { account, now }: { account: AccountIndex; now: Instant },
): Task<Mutation[]> {
  const parts = new Map<number, string[]>();
  let totalLength = 0;
  const logging = mapItems(mutations, (mutation) => {
    const change = toLoggedChange(mutation, account);
    if (!change) return;
    const json = JSON.stringify(change);
    totalLength += json.length;
    addToGroup(parts, Math.floor(totalLength / PART_LENGTH), json);
  });
  yield* runSubtask(0, 0.95, logging);

  const joining = mapItems([...parts.values()], (part, index) =>
    putRow('import_logs', {
      ...header,
      id: deriveId(header.import_id, `part:${index}`),
      file_name: shortenText(header.file_name, MAX_LOG_LABEL_LENGTH),
      changes: `[${part.join()}]`,
      created_at: now,
      updated_at: now,
    }),
  );
  return yield* runSubtask(0.95, 1, joining);
}

export function readLoggedChanges(log: ImportLog): LoggedChange[] {
  return loggedChangesSchema.parse(JSON.parse(log.changes));
}
