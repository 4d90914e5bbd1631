import { isMergedAgainstBase } from './mergeFields';
import { canCombineEdits, type Fields } from './mergeValues';
import { getOpKey, isInsert } from './ops';
import type { ValidOp } from './parseOp';
import type { Creation } from './protocol';
import { formatKey, listOwnerKeys, type RecordKey } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import { getMergeKind } from '../records/tables';

type TextEdit = Pick<ValidOp, 'table' | 'row_id'> & { payload: Fields; base: Fields };

/** Rewrites one device's ops so that they merge by their combined effect. */
export function squashOps(ops: readonly ValidOp[]): ValidOp[] {
  return squashTextEdits(omitUndoneDeletes(ops));
}

function formatCreation(key: RecordKey, { created_at }: Creation): string {
  return `${formatKey(key)}/${created_at}`;
}

/** A creation that a later op retracts writes nothing on or under a stored row or tombstone. */
export function omitRetractedCreations(workingSet: WorkingSet, ops: readonly ValidOp[]): ValidOp[] {
  const retractionIndexes = new Map<string, number>();
  for (const [index, op] of ops.entries()) {
    if (op.op === 'delete' && op.creation && workingSet.getRecord(getOpKey(op))) {
      retractionIndexes.set(formatCreation(getOpKey(op), op.creation), index);
    }
  }
  return ops.filter((op, index) => {
    if (op.op === 'delete' || (op.intent !== 'create' && !isInsert(op))) return true;
    return [getOpKey(op), ...listOwnerKeys(op.table, op.payload)].every(
      (key) => index > (retractionIndexes.get(formatCreation(key, op.payload)) ?? -1),
    );
  });
}

/** The Undo of a delete is an edit that changes no field. */
function omitUndoneDeletes(ops: readonly ValidOp[]): ValidOp[] {
  const lastOps = new Map<string, ValidOp>();
  const undoneDeletes = new Set<ValidOp>();
  for (const op of ops) {
    const key = formatKey(getOpKey(op));
    const previous = lastOps.get(key);
    const isUndo = op.op === 'upsert' && op.changed?.length === 0;
    if (isUndo && previous?.op === 'delete') undoneDeletes.add(previous);
    lastOps.set(key, op);
  }
  return ops.filter((op) => !undoneDeletes.has(op));
}

/**
 * Moves successive edits of one text into the last of them. A device's lines then merge as one
 * block, in the same order whichever device pushes first.
 */
function squashTextEdits(ops: readonly ValidOp[]): ValidOp[] {
  const lastEdits = new Map<string, TextEdit>();

  function takeOverEarlierEdit(field: string, edit: TextEdit): void {
    const key = `${formatKey(getOpKey(edit))}/${field}`;
    const earlier = lastEdits.get(key);
    lastEdits.set(key, edit);
    if (!earlier || earlier.payload[field] !== edit.base[field]) return;

    const versions = { base: earlier.base, current: edit.base, incoming: edit.payload };
    if (!canCombineEdits(edit.table, field, versions)) return;
    earlier.payload[field] = earlier.base[field];
    edit.base[field] = earlier.base[field];
  }

  return ops.map((op) => {
    // A delete must remove the text as it was then.
    if (op.op === 'delete') lastEdits.clear();
    if (op.op === 'delete' || !op.base || op.intent) return op;

    const copy = { ...op, payload: { ...op.payload }, base: { ...op.base } };
    for (const field of op.fields) {
      if (getMergeKind(op.table, field) !== 'lines' || !isMergedAgainstBase(op, field)) continue;
      takeOverEarlierEdit(field, copy);
    }
    return copy;
  });
}
