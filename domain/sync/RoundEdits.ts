import { mergeCopies } from './mergeCopies';
import { mergeFields } from './mergeFields';
import { mayLackCopy } from './mergeUpsert';
import type { Fields } from './mergeValues';
import { getOpKey, isInsert } from './ops';
import type { ValidUpsertOp } from './parseOp';
import { hashRound } from './retractions';
import { isDoneRound, isOnOpenRound, listLaterRounds, type RoundRecord } from './roundChains';
import { clampRowStamps } from './rowStamps';
import { getGroupStamp, getLatestStamp, raiseStamps, UNWRITTEN_STAMP } from './stamps';
import { getWorkStamp, isLive, type SyncRecord } from './syncRecord';
import type { WorkingSet } from './WorkingSet';
import { toInstant, type Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { expandFieldGroups, listChangedFields, pickFields } from '../records/tables';
import type { Todo } from '../records/types';
import { getSuccessorId } from '../todos/actions';
import { getInheritedValues } from '../todos/inheritance';
import { getSeriesDate } from '../todos/schedule';

/** Makes the later rounds of a to-do inherit the edits that their generating device had not seen. */
export class RoundEdits {
  private readonly workingSet: WorkingSet;
  /** By the id of its successor: a round as the pushing device completed it. */
  private readonly completedRounds = new Map<Id, Todo>();

  constructor(workingSet: WorkingSet) {
    this.workingSet = workingSet;
  }

  /** `op` has just been merged into `before`. */
  forwardEdits(op: ValidUpsertOp, before: SyncRecord | undefined): void {
    const after = this.workingSet.getRecord(getOpKey(op));
    if (!isOnOpenRound(op) || !isLive(after)) return;

    const payload = op.payload as Todo;
    if (payload.done) this.completedRounds.set(getSuccessorId(payload), payload);
    if (isInsert(op)) this.reviseInsertedRound(op, before, after);
    else if (isDoneRound(before)) reviseLaterRounds(this.workingSet, before.row, after);
  }

  private reviseInsertedRound(
    op: ValidUpsertOp,
    before: SyncRecord | undefined,
    after: SyncRecord,
  ): void {
    const replacedStamp = before?.state.creation_stamp;
    if (after.state.creation_stamp === replacedStamp) return;
    const generated_date = (op.payload as Todo).due_date ?? undefined;
    this.workingSet.writeRecord({ ...after, state: { ...after.state, generated_date } });

    const source = this.completedRounds.get(op.row_id);
    const round = source && this.workingSet.getRecord({ table: 'todos', id: source.id });
    // A revived round can be an older copy than `source`.
    if (!source || !isDoneRound(round) || mayLackCopy(round, op)) return;

    if (replacedStamp) {
      // An edit since the replaced insert has been forwarded already, or was meant for the done round.
      const base = applyLaterWrites(source, round, replacedStamp);
      const state = { ...round.state, ...clampRowStamps(round.state, replacedStamp) };
      reviseLaterRounds(this.workingSet, base, { ...round, state });
    } else {
      reviseLaterRounds(this.workingSet, source, round);
    }
  }
}

/** `source` with the fields, lines and steps that `round` has had written after `stamp`. */
function applyLaterWrites(source: Todo, { row, state }: RoundRecord, stamp: Instant): Todo {
  const fields = Object.keys(source).filter(
    (field) => getGroupStamp('todos', state, field) > stamp,
  );
  const lineStamps = Object.entries(state.line_stamps ?? {}).filter(([, other]) => other > stamp);
  // The stamp of `id` is that of the step's addition or removal.
  const itemStamps = Object.entries(state.item_stamps ?? {}).filter(
    ([itemId, { id = UNWRITTEN_STAMP, title = UNWRITTEN_STAMP }]) =>
      id > stamp || (title > stamp && source.checklist.some((item) => item.id === itemId)),
  );
  const stamps = {
    stamp: UNWRITTEN_STAMP,
    field_stamps: raiseStamps({}, fields, stamp),
    line_stamps: Object.fromEntries(lineStamps),
    item_stamps: Object.fromEntries(itemStamps),
  };
  const creation = { row: source, stamps: { stamp: UNWRITTEN_STAMP, creation_stamp: stamp } };
  return { ...source, ...pickFields(mergeCopies('todos', creation, { row, stamps }).row, fields) };
}

/** Passes on what differs between `source`, from which they were generated, and `stored`. */
function reviseLaterRounds(workingSet: WorkingSet, source: Todo, stored: SyncRecord): void {
  let round = stored;
  let before = source;
  for (const successor of listLaterRounds(workingSet, stored)) {
    if (!isDoneRound(round) || !isLive(successor)) return;
    round = reviseSuccessor(successor as RoundRecord, before, round);
    if (round === successor) return;
    workingSet.writeRecord(round);
    before = successor.row as Todo;
  }
}

/** Each field keeps the stamp that it has on `round`. The result counts as no work on `successor`. */
function reviseSuccessor(successor: RoundRecord, before: Todo, round: RoundRecord): RoundRecord {
  if (listChangedFields('todos', before, round.row).length === 0) return successor;

  const { generated_date = getSeriesDate(successor.row) ?? undefined } = successor.state;
  const { base, values } = getInheritedValues(before, round.row, successor.row, generated_date);
  // The delete of a goal or a list clears the successor's own link to it.
  const changed = listChangedFields('todos', base, values).filter(
    (field) =>
      (values as Fields)[field] !== null ||
      round.state.unlinked_ids?.[field] !== (base as Fields)[field],
  );
  if (changed.length === 0) return successor;

  let revised = successor;
  for (const field of changed) {
    const fields = expandFieldGroups('todos', [field]);
    // A value that `round` itself inherited replaces only another inherited value.
    const updated_at = getGroupStamp('todos', round.state, field) || toInstant(0);
    const payload = { ...revised.row, ...pickFields(values, fields), updated_at };
    const header = { id: '', table: 'todos', row_id: successor.id, op: 'upsert' } as const;
    const merged = mergeFields(revised, { ...header, payload, base, fields });
    if (merged.ok) revised = merged.value as RoundRecord;
  }

  const row = { ...revised.row, updated_at: successor.row.updated_at };
  const state = { ...revised.state, generated_date, work_stamp: successor.state.work_stamp };
  if (getWorkStamp(successor) === UNWRITTEN_STAMP) {
    const { field_stamps = {} } = state;
    row.generated_hash = hashRound({ ...row, ...state.unlinked_ids });
    state.field_stamps = raiseStamps(
      field_stamps,
      ['generated_hash'],
      getLatestStamp(field_stamps),
    );
  }
  return { ...successor, row, state };
}
