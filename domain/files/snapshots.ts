import { dequal } from 'dequal/lite';

import { ROUND_LINK_FIELDS } from '../records/schemas/todo';
import { getDefaultValues, getMergeKind, listWrittenFields, pickFields } from '../records/tables';
import type { Row, TableName } from '../records/types';
import { hashValue, rebuildValue } from '../sync/digests';
import { mergeLines, splitLines } from '../sync/mergeSequences';
import { rebasePatch, type Fields } from '../sync/mergeValues';

/**
 * A row as a file gave it: the digest of each field that is not at its default. It holds no text,
 * so what the user deletes is gone.
 */
export type Snapshot = Record<string, string>;

/** These identify a row, or belong to the account that holds it. They are not its content. */
const BOOKKEEPING_FIELDS = [
  'id',
  'created_at',
  'updated_at',
  'email',
  'star_position',
  ...ROUND_LINK_FIELDS,
];

const DATE_OR_TIME = /^(\d{4}-\d\d-\d\d|\d\d:\d\d)$/;

export function listContentFields(row: Fields): string[] {
  return Object.keys(row).filter(
    (field) => row[field] !== undefined && !BOOKKEEPING_FIELDS.includes(field),
  );
}

/** PostgreSQL's `jsonb` reorders keys, which must not change a digest. */
export function sortKeys(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(sortKeys);
  if (typeof value !== 'object' || value === null) return value;
  const keys = Object.keys(value).sort();
  return Object.fromEntries(keys.map((key) => [key, sortKeys((value as Fields)[key])]));
}

/** Sync keeps a losing diary body as another version, whereas a file's text joins the body. */
function hasMergeableParts(table: TableName, field: string): boolean {
  return field === 'body' || getMergeKind(table, field) !== undefined;
}

/** Undefined for the field's default. A text or a list has one digest for each line or item. */
function digestField(table: TableName, row: Fields, field: string): string | undefined {
  if (dequal(row[field], getDefaultValues(table)[field])) return undefined;
  const value = sortKeys(row[field]);
  if (hasMergeableParts(table, field)) {
    const parts: unknown[] = Array.isArray(value) ? value : splitLines(String(value));
    return parts.map(hashValue).join(' ');
  }
  const canBeText = typeof value === 'string' ? !DATE_OR_TIME.test(value) : value instanceof Object;
  return canBeText ? hashValue(value) : String(value);
}

export function createSnapshot(table: TableName, row: Fields): Snapshot {
  const snapshot: Snapshot = {};
  for (const field of listContentFields(row)) {
    const digest = digestField(table, row, field);
    if (digest !== undefined) snapshot[field] = digest;
  }
  return snapshot;
}

export function matchesSnapshot(table: TableName, row: Row, snapshot?: Snapshot): boolean {
  return snapshot !== undefined && dequal(createSnapshot(table, row), snapshot);
}

/** What is known of a merge's base, besides its snapshot. */
export type BaseHints = {
  /** The fields whose base is their default. */
  unreadFields?: readonly string[];
  /**
   * Whether the file is an export of the row, whose every value can be an edit: also a default, or
   * the value that the base has.
   */
  isExhaustive?: boolean;
};

type RowVersions = BaseHints & {
  /** What the file held when it was last read. Undefined if that is unknown. */
  base: Snapshot | undefined;
  current: Row;
  /** The fields that the file carries now. */
  incoming: Fields;
};

function mergeParts(table: TableName, field: string, { base, current, incoming }: RowVersions) {
  const values = [(current as Fields)[field], incoming[field]].map(sortKeys);
  const baseValue = rebuildValue(base?.[field]?.split(' ') ?? [], values);
  if (typeof baseValue === 'string') {
    const [currentText, incomingText] = values as (string | null)[];
    const text = mergeLines(baseValue, currentText ?? '', incomingText ?? '');
    return text || getDefaultValues(table)[field];
  }
  const versions = { base: { [field]: baseValue }, current, incoming };
  return rebasePatch(table, versions, current.updated_at)[field];
}

function containsText(whole: unknown, part: unknown): boolean {
  return typeof whole === 'string' && typeof part === 'string' && whole.includes(part);
}

/**
 * A three-way merge. `patch` is what the file changed since `base`, with lines and checklist steps
 * merged. `conflicts` holds the file's values for the field groups that the user changed too.
 * Without `base`, every difference is a conflict, unless the file merely holds less.
 */
export function mergeRow(
  table: TableName,
  versions: RowVersions,
): { patch: Fields; conflicts: Fields } {
  const { base, unreadFields = [], isExhaustive, incoming } = versions;
  const current: Fields = versions.current;
  const fields = listContentFields(incoming);
  const differsFromBase = (row: Fields, field: string) =>
    digestField(table, row, field) !== (unreadFields.includes(field) ? undefined : base?.[field]);

  const patch: Fields = {};
  const conflicts: Fields = {};
  for (const field of fields) {
    if (dequal(current[field], incoming[field])) continue;
    const hasBase = base !== undefined || unreadFields.includes(field);
    const isChangedInFile = differsFromBase(incoming, field);
    if (!isChangedInFile && !isExhaustive) continue;
    const group = listWrittenFields(table, incoming, [field]).filter((member) =>
      fields.includes(member),
    );
    const hasParts = hasMergeableParts(table, field);

    if (hasBase && !group.some((member) => differsFromBase(current, member))) {
      Object.assign(patch, pickFields(incoming, group));
    } else if (base && hasParts && isChangedInFile) {
      patch[field] = mergeParts(table, field, versions);
    } else if (!(hasParts && containsText(current[field], incoming[field]))) {
      Object.assign(conflicts, pickFields(incoming, group));
    }
  }
  return { patch, conflicts };
}
