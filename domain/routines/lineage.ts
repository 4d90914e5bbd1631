import { getBreakRange } from './breakRanges';
import { buildRoutineCheck } from './checks';
import { buildAmountFields, getRemainderId } from './dayAmounts';
import { listFrequencySpans } from './frequency';
import { buildRoutineLog, type RoutineLog } from './routineLog';
import { sumAmounts } from '../amounts/amounts';
import { groupBy } from '../collections';
import { addDays, MAX_DATE, type LocalDate } from '../dates/localDate';
import { deriveId, isDerivedId, type Id } from '../records/ids';
import type { Break, Goal, Routine, RoutineCheck, RoutineDayRow } from '../records/types';
import { buildRow, type FieldErrors } from '../records/validation';

// A routine that is carried on under another goal gets a continuation. A device that has not pulled
// it still writes to the predecessor, so the continuation also reads the rows after that one's end.

/** A routine with its rows. `breaks` includes those for every routine. */
export type RoutineRows = {
  routine: Routine;
  checks: readonly RoutineCheck[];
  breaks: readonly Break[];
  dayRows: readonly RoutineDayRow[];
};

/** Derived, so that devices that continue `routine` offline write one row. */
export function getContinuationId(routine: Routine): Id {
  return deriveId(routine.id, 'continuation');
}

/** The routine that each continuation among `routines` continues, by the continuation's id. */
export function mapPredecessors(routines: Readonly<Record<Id, Routine>>): Map<Id, Routine> {
  const predecessors = new Map<Id, Routine>();
  // The loop computes a SHA-1 hash for each routine, at every start.
  if (!Object.keys(routines).some(isDerivedId)) return predecessors;
  for (const routine of Object.values(routines)) {
    const continuation = routines[getContinuationId(routine)];
    if (continuation && continuation.start_date > routine.start_date) {
      predecessors.set(continuation.id, routine);
    }
  }
  return predecessors;
}

/**
 * `routine`, ended before its `continuation` starts. Their stored dates overlap if devices carried it
 * on with different closing days, or if other work kept the continuation through an Undo.
 */
export function trimOverlap(routine: Routine, continuation: Routine): Routine {
  const end_date = addDays(continuation.start_date, -1);
  return (routine.end_date ?? MAX_DATE) > end_date ? { ...routine, end_date } : routine;
}

/** Refuses an `endDate` that `trimOverlap` would replace. */
export function validateEndDate(endDate: LocalDate | null, continuation: Routine): FieldErrors {
  return (endDate ?? MAX_DATE) < continuation.start_date
    ? {}
    : {
        end_date:
          'This routine carries on under another goal, so it must end before it starts there.',
      };
}

/** The checks or day rows of `rows`, without those that a continuation has an equal copy of. */
export function omitCopiedRows<Item extends RoutineCheck & Partial<RoutineDayRow>>(
  rows: readonly Item[],
  predecessors: ReadonlyMap<Id, Routine>,
): Item[] {
  const rowsByRoutine = groupBy(rows, (row) => row.routine_id);
  const getContent = ({ date, amount, increments, note }: Item) =>
    JSON.stringify([date, amount, increments?.map(({ id }) => id), note]);
  const copiedRows = new Set(
    [...predecessors].flatMap(([continuationId, { id }]) => {
      const contents = new Set(rowsByRoutine.get(continuationId)?.map(getContent));
      return rowsByRoutine.get(id)?.filter((row) => contents.has(getContent(row))) ?? [];
    }),
  );
  return rows.filter((row) => !copiedRows.has(row));
}

function joinRoutines(earlier: Routine, later: Routine): Routine {
  const range = { start: earlier.start_date, end: addDays(later.start_date, -1) };
  const earlier_frequencies = [
    ...listFrequencySpans(earlier, range).map(({ frequency, end }) => ({
      ...frequency,
      end_date: end,
    })),
    ...later.earlier_frequencies.filter(({ end_date }) => end_date > range.end),
  ];
  return { ...later, start_date: range.start, earlier_frequencies };
}

/** As between two devices, steps add up, and an amount that was typed or checked counts once. */
function joinDayRows(earlier: RoutineRows, later: RoutineRows): RoutineDayRow[] {
  const [earlierRemainderId, remainderId] = [getRemainderId(earlier), getRemainderId(later)];
  const listIncrements = ({ amount, increments }: RoutineDayRow) =>
    increments.length === 0
      ? buildAmountFields(later, amount).increments
      : increments.map((item) =>
          item.id === earlierRemainderId ? { ...item, id: remainderId } : item,
        );

  const rows = new Map(later.dayRows.map((row) => [row.date, row]));
  for (const row of earlier.dayRows.filter(({ date }) => date >= later.routine.start_date)) {
    const versions = [row, rows.get(row.date) ?? row];
    const incrementsById = new Map(versions.flatMap(listIncrements).map((item) => [item.id, item]));
    const increments = [...incrementsById.values()];
    rows.set(row.date, {
      ...row,
      increments,
      amount: sumAmounts(increments.map(({ amount }) => amount)) || null,
      note: [...new Set(versions.flatMap(({ note }) => note || []))].join('\n') || null,
      planned: versions.some(({ planned }) => planned),
    });
  }
  return [...rows.values()];
}

/** The checks for days whose rows under both routines together reach the daily amount. */
function listImpliedChecks(
  earlier: RoutineRows,
  later: RoutineRows,
  joinedRows: readonly RoutineDayRow[],
): RoutineCheck[] {
  const { id, start_date } = later.routine;
  // The continuation's daily amount can change, which must not add or remove a past check.
  const { daily_amount } = earlier.routine;
  const listAmountDates = ({ dayRows }: RoutineRows) =>
    dayRows.filter(({ date, amount }) => date >= start_date && amount).map(({ date }) => date);
  const earlierDates = new Set(listAmountDates(earlier));
  const laterDates = new Set(listAmountDates(later));
  return joinedRows
    .filter(({ date }) => earlierDates.has(date) && laterDates.has(date))
    .filter(({ amount }) => daily_amount !== null && (amount ?? 0) >= daily_amount)
    .map(({ date, updated_at }) => buildRoutineCheck(id, date, updated_at));
}

/** An edit can leave days between the two. They expect nothing, so they count as a break. */
function listGapBreaks(earlier: Routine, later: Routine): Break[] {
  const end_date = addDays(later.start_date, -1);
  if (earlier.end_date === null || earlier.end_date >= end_date) return [];
  const fields = { routine_id: earlier.id, start_date: addDays(earlier.end_date, 1), end_date };
  return [buildRow('breaks', { ...fields, id: deriveId(earlier.id, 'gap') }, later.updated_at)];
}

function joinRows(earlier: RoutineRows, later: RoutineRows): RoutineRows {
  const dayRows = joinDayRows(earlier, later);
  const checks = [
    ...listImpliedChecks(earlier, later, dayRows),
    ...earlier.checks,
    ...later.checks,
  ];
  const earlierBreaks = earlier.breaks.filter(({ routine_id }) => routine_id !== null);

  return {
    routine: joinRoutines(earlier.routine, later.routine),
    checks: [...new Map(checks.map((check) => [check.date, check])).values()],
    breaks: [...earlierBreaks, ...listGapBreaks(earlier.routine, later.routine), ...later.breaks],
    dayRows,
  };
}

/** The log of the continuation `own.routine`. `predecessors` are oldest first. */
export function buildContinuedLog(
  own: RoutineRows,
  predecessors: readonly RoutineRows[],
  goal: Goal,
): RoutineLog {
  const { routine, checks, breaks, dayRows } = [...predecessors, own].reduce(joinRows);
  const currentBreaks = breaks.filter(
    (row) => row.routine_id === null || getBreakRange(row).end >= own.routine.start_date,
  );
  return {
    ...buildRoutineLog(own.routine, goal, checks, currentBreaks, dayRows),
    lineage: {
      predecessors: predecessors.map((predecessor) => predecessor.routine),
      lifetimeLog: buildRoutineLog(routine, goal, checks, breaks, []),
    },
  };
}
