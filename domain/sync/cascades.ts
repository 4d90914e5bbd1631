import { getSubtreeWorkStamp } from './mergeDelete';
import { rejectOp, type OpResult } from './parseOp';
import {
  buildTombstone,
  isOwnedBy,
  listParentKeys,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import { getParentId, listParentLinks } from '../records/tables';
import type { Row, TableName } from '../records/types';

/** The parents that `after` has and `before` had not. */
export function listNewParentKeys(
  table: TableName,
  before: Row | null | undefined,
  after: Row,
): RecordKey[] {
  return listParentLinks(table, after)
    .filter((link) => !before || getParentId(before, link) !== link.parentId)
    .map(({ parentTable, parentId }) => ({ table: parentTable, id: parentId }));
}

/** Checks the parents that `record` has gained since `before`, and applies their deletions. */
export function linkToParents(
  workingSet: WorkingSet,
  record: SyncRecord,
  before?: Row | null,
): OpResult<SyncRecord> {
  let linked = record;
  for (const key of record.row ? listNewParentKeys(record.table, before, record.row) : []) {
    const parent = workingSet.getRecord(key);
    if (!parent) return rejectOp('What this belongs to could not be found.');
    if (nestsSeries(workingSet, linked, parent)) {
      return rejectOp('A changed occurrence cannot have occurrences of its own.');
    }
    linked = cascadeFromParent(workingSet, linked, parent);
  }
  return { ok: true, value: linked };
}

/** A series and its overrides are one level deep, which bounds the depth of a cascade. */
function nestsSeries(workingSet: WorkingSet, child: SyncRecord, parent: SyncRecord): boolean {
  if (child.table !== parent.table) return false;
  return (
    listParentKeys(parent.table, parent.row).some(({ table }) => table === parent.table) ||
    workingSet.listChildren(child).length > 0
  );
}

/** Writes `record` and its descendants: deleted with it, or unchanged if its delete lost. */
export function writeSubtree(workingSet: WorkingSet, record: SyncRecord): void {
  workingSet.writeRecord(record);
  for (const child of workingSet.listChildren(record)) {
    const cascaded = cascadeFromParent(workingSet, child, record);
    if (isOwnedBy(child, record)) writeSubtree(workingSet, cascaded);
    else workingSet.writeRecord(cascaded);
  }
}

/** A cascade carries the stamp of the parent's delete, so that a later Undo wins over it. */
function cascadeFromParent(
  workingSet: WorkingSet,
  child: SyncRecord,
  parent: SyncRecord,
): SyncRecord {
  if (parent.row || !child.row) return child;
  const link = listParentLinks(child.table, child.row).find(
    ({ parentTable, parentId }) => parentTable === parent.table && parentId === parent.id,
  );
  if (!link) return child;
  if (link.onDelete === 'cascade') {
    const details = {
      cascaded_from: parent.id,
      import_id: parent.state.import_id,
      work_stamp: getSubtreeWorkStamp(workingSet, child),
    };
    return buildTombstone(child, parent.state.stamp, details);
  }

  // Unlinking is no edit: with a later `updated_at` the child would survive its own older delete.
  const unlinked_ids = { ...child.state.unlinked_ids, [link.field]: parent.id };
  return {
    ...child,
    row: { ...child.row, [link.field]: null },
    state: { ...child.state, unlinked_ids },
  };
}
