import { getBaseRow, getOpKey } from './ops';
import type { ValidOp, ValidUpsertOp } from './parseOp';
import { formatKey, type LiveRecord, type RecordKey, type SyncRecord } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import type { Todo } from '../records/types';
import { getSuccessorId } from '../todos/actions';

// A device that is behind writes to a round of a repeating to-do that another device has completed.
// Its user meant the open round, which the chain of successors leads to.

export type RoundRecord = LiveRecord & { row: Todo };

export function isDoneRound(record: SyncRecord | undefined): record is RoundRecord {
  return record?.table === 'todos' && (record.row as Todo | null)?.done === true;
}

export function getSuccessorKey(round: RecordKey): RecordKey {
  return { table: 'todos', id: getSuccessorId(round) };
}

/** Whether the op's device showed its to-do as open, before or after the op. */
export function isOnOpenRound(op: ValidOp): boolean {
  if (op.table !== 'todos') return false;
  if (op.op === 'delete') return op.ends_repeat === true;
  // A script may leave `done` out of its payload, which then holds the default.
  if (!op.base && !op.intent) return false;
  return [op.payload, getBaseRow(op)].some((row) => !(row as Todo).done);
}

export function reopensRound(op: ValidUpsertOp): boolean {
  return (getBaseRow(op) as Todo).done && !(op.payload as Todo).done;
}

/** The records among `namedRecords` from which `ops` can reach later rounds. */
export function listChainStarts(
  namedRecords: readonly SyncRecord[],
  ops: readonly ValidOp[],
): SyncRecord[] {
  const keys = new Set(ops.filter(isOnOpenRound).map(getOpKey).map(formatKey));
  return namedRecords.filter((record) => keys.has(formatKey(record)));
}

/** The successors of `round`, up to and including the first that is open or deleted. */
export function listLaterRounds(workingSet: WorkingSet, round: SyncRecord): SyncRecord[] {
  const laterRounds: SyncRecord[] = [];
  for (;;) {
    const lastRound = laterRounds.at(-1) ?? round;
    const successor = isDoneRound(lastRound) && workingSet.getRecord(getSuccessorKey(lastRound));
    if (!successor) return laterRounds;
    laterRounds.push(successor);
  }
}
