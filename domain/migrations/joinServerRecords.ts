import {
  joinChain,
  listChains,
  mapRedirects,
  moveCheck,
  type Chain,
  type ChainMember,
} from './routineChains';
import { groupBy } from '../collections';
import { addDays, listDates, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { listChangedFields } from '../records/tables';
import type { RoutineCheck } from '../records/types';
import type { MergeState, SyncRecord } from '../sync/syncRecord';

/** The routines and checks of one account in server schema 1. */
export type Version1Records = {
  routines: { row: ChainMember; state: MergeState }[];
  checks: { row: RoutineCheck; state: MergeState }[];
  deletedChecks: { id: Id; state: MergeState }[];
};

/**
 * The records to write so that the account's chains are joined.
 *
 * A device that knows another part of a chain may join it differently. The result therefore also
 * repeats every routine and every successor's checks, and has a tombstone for each id that such a
 * device may have moved a check to. After one pull, the device holds what the server holds.
 */
export function joinServerRecords({ routines, checks, deletedChecks }: Version1Records) {
  const members = new Map(routines.map(({ row }) => [row.id, row]));
  const states = new Map(routines.map(({ row, state }) => [row.id, state]));
  const chains = listChains([...members.values()]);
  const redirects = mapRedirects(chains);

  const routineRecords = routines.map(({ row: { id, updated_at }, state }): SyncRecord => {
    const chain = chains.find(([first]) => first.id === id);
    return chain
      ? { table: 'routines', id, row: joinChain(chain), state: joinStates(state, chain, states) }
      : {
          table: 'routines',
          id,
          row: null,
          state: { stamp: updated_at, moved_to: redirects.get(id) },
        };
  });

  const checkRecords = new Map<Id, SyncRecord>();
  const keptCheckIds = new Set<Id>();
  for (const { row: check, state } of checks) {
    const row = moveCheck(check, redirects.get(check.routine_id)?.id);
    keptCheckIds.add(row.id);
    if (!members.get(check.routine_id)?.predecessor_id) continue;
    const nextState = row === check ? state : { stamp: row.updated_at };
    checkRecords.set(row.id, { table: 'routine_checks', id: row.id, row, state: nextState });
  }

  const checksByRoutine = groupBy(checks, ({ row }) => row.routine_id);
  const deleteStamps = new Map(deletedChecks.map(({ id, state }) => [id, state.stamp]));
  for (const successor of [...members.values()].filter((member) => member.predecessor_id)) {
    const touchedDays = [
      ...(checksByRoutine.get(successor.id) ?? []).map(({ row }) => row),
      ...listUncheckedDays(successor, deleteStamps),
    ];
    for (const routineId of listLineageIds(successor, members)) {
      const redirect = redirects.get(routineId);
      for (const { date, updated_at } of touchedDays) {
        const id = deriveId(routineId, date);
        if (keptCheckIds.has(id)) continue;
        const moved_to = redirect && { id: deriveId(redirect.id, date), date };
        const state = { stamp: updated_at, moved_to };
        checkRecords.set(id, { table: 'routine_checks', id, row: null, state });
      }
    }
  }
  return [...routineRecords, ...checkRecords.values()];
}

/** Each field gets the stamp of the last member that changed it, and not of one that copied it. */
function joinStates(first: MergeState, chain: Chain, states: Map<Id, MergeState>): MergeState {
  const field_stamps = { ...first.field_stamps };
  chain.forEach((member, index) => {
    const predecessor = chain[index - 1];
    const state = states.get(member.id);
    if (!predecessor || !state) return;
    for (const field of listChangedFields('routines', predecessor, member)) {
      field_stamps[field] = state.stamp;
    }
    Object.assign(field_stamps, state.field_stamps);
  });
  return { ...first, field_stamps };
}

/** The ids of `member` and of its predecessors, of which the earliest may have been deleted. */
function listLineageIds(member: ChainMember, members: Map<Id, ChainMember>): Id[] {
  const ids = new Set([member.id]);
  // Iterating over a set also visits the ids that are added meanwhile.
  for (const id of ids) {
    const predecessorId = members.get(id)?.predecessor_id;
    if (predecessorId) ids.add(predecessorId);
  }
  return [...ids];
}

/** A tombstone has no date, so this derives the id of each date that can have been checked. */
function listUncheckedDays(routine: ChainMember, deleteStamps: Map<Id, string>) {
  const lastDeleteDate: LocalDate | undefined = [...deleteStamps.values()]
    .sort()
    .at(-1)
    ?.slice(0, 10);
  if (!lastDeleteDate) return [];
  return listDates({ start: routine.start_date, end: addDays(lastDeleteDate, 1) }).flatMap(
    (date) => {
      const updated_at = deleteStamps.get(deriveId(routine.id, date));
      return updated_at ? { date, updated_at } : [];
    },
  );
}
