import { isMergedAgainstBase } from './mergeFields';
import type { Fields } from './mergeValues';
import { getOpKey, isCopy } from './ops';
import type { ValidOp } from './parseOp';
import { formatKey } from './syncRecord';
import { getMergeKind } from '../records/tables';

type TextEdit = { payload: Fields; base: Fields };

/**
 * Moves successive edits of one text into the last of them. A device's lines then merge as one
 * block, in the same order whichever device pushes first.
 */
export function squashTextEdits(ops: readonly ValidOp[]): ValidOp[] {
  const lastEdits = new Map<string, TextEdit>();

  function takeOverEarlierEdit(key: string, field: string, edit: TextEdit): void {
    const earlier = lastEdits.get(key);
    if (earlier && earlier.payload[field] === edit.base[field]) {
      earlier.payload[field] = earlier.base[field];
      edit.base[field] = earlier.base[field];
    }
    lastEdits.set(key, edit);
  }

  return ops.map((op) => {
    // The Undo of a delete brings back the text as it was then.
    if (op.op === 'delete') lastEdits.clear();
    if (op.op === 'delete' || !op.base || isCopy(op)) return op;

    const copy = { ...op, payload: { ...op.payload }, base: { ...op.base } };
    for (const field of op.fields) {
      if (getMergeKind(op.table, field) !== 'lines' || !isMergedAgainstBase(op, field)) continue;
      takeOverEarlierEdit(`${formatKey(getOpKey(op))}/${field}`, field, copy);
    }
    return copy;
  });
}
