import { upgradeRow } from './upgradeRow';
import { groupBy } from '../collections';
import { addDays, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { expandFieldGroups } from '../records/tables';
import type { Routine, RoutineCheck, Row } from '../records/types';
import { getLaterStamp, getNextStamp } from '../sync/stamps';
import type { Redirect } from '../sync/syncRecord';

// In version 1, a change of frequency ended a routine and began a successor. The device store, the
// server and the backup reader all join such a chain into one routine under its first member's id.

export const SCHEDULE_FIELDS = expandFieldGroups('routines', ['freq_type', 'end_date']);

export const JOINED_ROUTINE_MESSAGE =
  'A routine and the one that followed it may now be one, so this was left as it was.';

export type ChainMember = Routine & { predecessor_id: Id | null };

/** Oldest first. */
export type Chain = readonly [ChainMember, ...ChainMember[]];

export function toChainMember(row: Record<string, unknown>): ChainMember {
  const predecessor_id = typeof row.predecessor_id === 'string' ? row.predecessor_id : null;
  return { ...upgradeRow('routines', row), predecessor_id };
}

export function mayBeJoined(row: Row): boolean {
  return 'earlier_frequencies' in row && row.earlier_frequencies.length > 0;
}

/** One routine has one goal and one range of dates, without gaps or overlaps. */
function canJoin(predecessor: Routine, successor: Routine): boolean {
  return (
    predecessor.goal_id === successor.goal_id &&
    predecessor.end_date === addDays(successor.start_date, -1)
  );
}

/** Splits `routines` into the longest chains that can be joined without loss. */
export function listChains(routines: readonly ChainMember[]): Chain[] {
  const successorsById = groupBy(routines, (routine) => routine.predecessor_id);

  function findSuccessor(routine: ChainMember): ChainMember | undefined {
    const [successor, ...otherSuccessors] = successorsById.get(routine.id) ?? [];
    const isJoinable = successor && otherSuccessors.length === 0 && canJoin(routine, successor);
    return isJoinable ? successor : undefined;
  }

  function buildChain(first: ChainMember): Chain {
    const successor = findSuccessor(first);
    return successor ? [first, ...buildChain(successor)] : [first];
  }

  const joinedSuccessors = new Set(routines.map(findSuccessor));
  return routines.filter((routine) => !joinedSuccessors.has(routine)).map(buildChain);
}

/** `routine` ending on the day before `date`, with the frequencies that it had until then. */
export function endRoutineBefore(routine: Routine, date: LocalDate): Routine {
  const end_date = addDays(date, -1);
  const { freq_type, freq_count, weekdays } =
    routine.earlier_frequencies.find((frequency) => frequency.end_date >= end_date) ?? routine;
  const earlier_frequencies = routine.earlier_frequencies.filter(
    (frequency) => frequency.end_date < end_date,
  );
  return { ...routine, freq_type, freq_count, weekdays, earlier_frequencies, end_date };
}

/** `routine` until `successor` starts, and `successor` from then on, under the id of `routine`. */
export function appendSuccessor(routine: Routine, successor: Routine): Routine {
  const { freq_type, freq_count, weekdays, earlier_frequencies } = endRoutineBefore(
    routine,
    successor.start_date,
  );
  const end_date = addDays(successor.start_date, -1);
  return {
    ...successor,
    id: routine.id,
    created_at: routine.created_at,
    updated_at: getLaterStamp(routine.updated_at, successor.updated_at),
    start_date: routine.start_date,
    earlier_frequencies: [
      ...earlier_frequencies,
      { freq_type, freq_count, weekdays, end_date },
      ...successor.earlier_frequencies.filter((frequency) => frequency.end_date > end_date),
    ],
  };
}

export function joinChain(chain: readonly ChainMember[]): Routine {
  return chain.map(({ predecessor_id, ...routine }) => routine).reduce(appendSuccessor);
}

/** By the id of each successor in `chains`. */
export function mapRedirects(chains: readonly Chain[]): Map<Id, Redirect> {
  return new Map(
    chains.flatMap(([first, ...successors]) =>
      successors.map(({ id, start_date }) => [id, { id: first.id, date: start_date }] as const),
    ),
  );
}

/**
 * `check` under the routine `routineId`. A split deleted the predecessor's check with the same
 * stamp with which it created the successor's, so a moved check needs a later stamp.
 */
export function moveCheck(check: RoutineCheck, routineId = check.routine_id): RoutineCheck {
  if (routineId === check.routine_id) return check;
  return {
    ...check,
    id: deriveId(routineId, check.date),
    routine_id: routineId,
    updated_at: getNextStamp(check.updated_at, check.updated_at),
  };
}

/** Joins every chain in `routines`. A date that several members checked gets one check. */
export function joinRoutines(routines: readonly ChainMember[], checks: readonly RoutineCheck[]) {
  const chains = listChains(routines);
  const redirects = mapRedirects(chains);
  const movedChecks = checks.map((check) => moveCheck(check, redirects.get(check.routine_id)?.id));
  return {
    redirects,
    routines: chains.map(joinChain),
    routine_checks: [...new Map(movedChecks.map((check) => [check.id, check])).values()],
  };
}
