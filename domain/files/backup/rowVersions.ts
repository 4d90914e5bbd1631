import type { Instant } from '../../dates/instant';
import type { Id } from '../../records/ids';
import type { Mutation } from '../../records/mutations';
import type { Row, TableName } from '../../records/types';
import type { AccountIndex } from '../AccountIndex';
import { saveSource } from '../importSources';
import { createSnapshot, matchesSnapshot, type Snapshot } from '../snapshots';

// A restore and an Undo write old content under a new `updated_at`. Each records the age of that
// content, so that a later restore does not take the write for an edit.

type VersionKind = 'restore' | 'reversion';

export type RowVersion = { snapshot: Snapshot; modifiedAt: Instant };

/** The ids of these rows determine their content. */
const IMMUTABLE_TABLES: readonly TableName[] = ['routine_checks', 'vision_reviews'];

export function findRowVersion(
  kind: VersionKind,
  id: Id,
  account: AccountIndex,
): RowVersion | undefined {
  const source = account.findSourceByTarget(kind, id);
  const snapshot = source?.snapshots[id];
  return snapshot && source.modified_at ? { snapshot, modifiedAt: source.modified_at } : undefined;
}

/** `row.updated_at` must be the time at which its content was last edited. */
export function recordRowVersion(
  kind: VersionKind,
  table: TableName,
  row: Row,
  { account, now }: { account: AccountIndex; now: Instant },
): Mutation[] {
  if (IMMUTABLE_TABLES.includes(table)) return [];
  const source = {
    id: account.getSourceId(`${kind}:${row.id}`),
    kind,
    target_id: row.id,
    snapshots: { [row.id]: createSnapshot(table, row) },
    modified_at: row.updated_at,
  };
  return saveSource(source, account.findSourceByTarget(kind, row.id), now);
}

/** When a user last edited `row`, which belongs to `account`. */
export function getContentStamp(table: TableName, row: Row, account: AccountIndex): Instant {
  const version = (['restore', 'reversion'] as const)
    .map((kind) => findRowVersion(kind, row.id, account))
    .find((candidate) => candidate && matchesSnapshot(table, row, candidate.snapshot));
  return version?.modifiedAt ?? row.updated_at;
}
