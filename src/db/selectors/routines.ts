import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '@domain/collections';
import { getMonthRange, type DateRange, type LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { SINGLE_BUCKET } from '@domain/records/registry';
import type { Break, Goal, Routine } from '@domain/records/types';
import { listBreaksInRange } from '@domain/routines/breaks';
import { groupDayRoutines, type DayGroups } from '@domain/routines/dayGroups';
import { getDayCompletion, isWholeDayBreak, type DayCompletion } from '@domain/routines/dueRule';
import {
  buildContinuedLog,
  mapPredecessors,
  trimOverlap,
  type RoutineRows,
} from '@domain/routines/lineage';
import { buildRoutineLog, type RoutineLog } from '@domain/routines/routineLog';
import { compareRoutineCreation, type RoutineEntry } from '@domain/routines/routineOrder';
import { getActiveRange } from '@domain/routines/routineState';

import { selectWeekStart } from './rows';
import type { Bucket, Records } from '../buckets';
import type { RootState } from '../store';

/** The tables that a `RoutineLog` joins. */
type LogTables = Pick<Records, 'routines' | 'goals' | 'routine_checks' | 'breaks' | 'routine_days'>;

const NO_ROUTINES: readonly Routine[] = [];

const getLogTables = weakMapMemoize(
  (
    routines: Records['routines'],
    goals: Records['goals'],
    routine_checks: Records['routine_checks'],
    breaks: Records['breaks'],
    routine_days: Records['routine_days'],
  ): LogTables => ({ routines, goals, routine_checks, breaks, routine_days }),
);

function selectLogTables({ records }: RootState): LogTables {
  return getLogTables(
    records.routines,
    records.goals,
    records.routine_checks,
    records.breaks,
    records.routine_days,
  );
}

const groupBreaksByRoutine = weakMapMemoize((breaks: Records['breaks']) =>
  groupBy(Object.values(breaks[SINGLE_BUCKET] ?? {}), (row) => row.routine_id),
);

/** Returns the same array for the same rows, so that another routine's break invalidates nothing. */
const internBreaks = weakMapMemoize((...rows: Break[]): readonly Break[] => rows);

const listRoutineBreaks = weakMapMemoize((breaks: Records['breaks'], routineId: Id) => {
  const groups = groupBreaksByRoutine(breaks);
  return internBreaks(...(groups.get(null) ?? []), ...(groups.get(routineId) ?? []));
});

const getMemoizedRows = weakMapMemoize(
  (
    routine: Routine,
    checks: Bucket<'routine_checks'> | undefined,
    breaks: readonly Break[],
    dayRows: Bucket<'routine_days'> | undefined,
  ): RoutineRows => ({
    routine,
    checks: Object.values(checks ?? {}),
    breaks,
    dayRows: Object.values(dayRows ?? {}),
  }),
);

/** By the id of the continuation. */
export const getPredecessors = weakMapMemoize((routines: Records['routines']) =>
  mapPredecessors(routines[SINGLE_BUCKET] ?? {}),
);

/** By the id of the routine that each continues. */
const getContinuations = weakMapMemoize(
  (routines: Records['routines']) =>
    new Map(
      Array.from(getPredecessors(routines), ([continuationId, { id }]) => [
        id,
        routines[SINGLE_BUCKET]?.[continuationId],
      ]),
    ),
);

const trimMemoizedOverlap = weakMapMemoize(trimOverlap);

/** A routine never runs beside its continuation. */
function getEffectiveRoutine(routines: Records['routines'], routine: Routine): Routine {
  const continuation = getContinuations(routines).get(routine.id);
  return continuation ? trimMemoizedOverlap(routine, continuation) : routine;
}

/** Oldest first. */
function listContinuations(routines: Records['routines'], { id }: Routine): Routine[] {
  const continuation = getContinuations(routines).get(id);
  return continuation ? [continuation, ...listContinuations(routines, continuation)] : [];
}

/** Includes the breaks of continuations, which can cover days of `routine` or of its last period. */
function listApplicableBreaks(tables: LogTables, routine: Routine): readonly Break[] {
  const breaks = listRoutineBreaks(tables.breaks, routine.id);
  const continuationBreaks = listContinuations(tables.routines, routine).flatMap(
    ({ id }) => groupBreaksByRoutine(tables.breaks).get(id) ?? [],
  );
  return continuationBreaks.length > 0 ? internBreaks(...breaks, ...continuationBreaks) : breaks;
}

function getRoutineRows(
  tables: LogTables,
  routine: Routine,
  breaks = listRoutineBreaks(tables.breaks, routine.id),
): RoutineRows {
  const { id } = routine;
  return getMemoizedRows(
    getEffectiveRoutine(tables.routines, routine),
    tables.routine_checks[id],
    breaks,
    tables.routine_days[id],
  );
}

/** Oldest first. */
function listPredecessorRows(tables: LogTables, { id }: Routine): RoutineRows[] {
  const predecessor = getPredecessors(tables.routines).get(id);
  if (!predecessor) return [];
  return [...listPredecessorRows(tables, predecessor), getRoutineRows(tables, predecessor)];
}

const getMemoizedLog = weakMapMemoize(
  (own: RoutineRows, goal: Goal, isContinued: boolean, ...predecessors: RoutineRows[]) => {
    const log =
      predecessors.length > 0
        ? buildContinuedLog(own, predecessors, goal)
        : buildRoutineLog(own.routine, goal, own.checks, own.breaks, own.dayRows);
    return { ...log, isContinued };
  },
);

function getLog(tables: LogTables, routine: Routine, goal: Goal): RoutineLog {
  const predecessors = listPredecessorRows(tables, routine);
  const isContinued = getContinuations(tables.routines).has(routine.id);
  const rows = getRoutineRows(tables, routine, listApplicableBreaks(tables, routine));
  return getMemoizedLog(rows, goal, isContinued, ...predecessors);
}

function findLog(tables: LogTables, routine: Routine): RoutineLog | undefined {
  const goal = tables.goals[SINGLE_BUCKET]?.[routine.goal_id];
  return goal && getLog(tables, routine, goal);
}

/** Returns the same array for the same logs, so that a check elsewhere invalidates nothing. */
const internLogs = weakMapMemoize((...logs: RoutineLog[]): readonly RoutineLog[] => logs);

const listLogs = weakMapMemoize((tables: LogTables, routines: readonly Routine[]) =>
  internLogs(...routines.flatMap((routine) => findLog(tables, routine) ?? [])),
);

const listRoutinesByCreation = weakMapMemoize((routines: Records['routines']) =>
  Object.values(routines[SINGLE_BUCKET] ?? {})
    .map((routine) => getEffectiveRoutine(routines, routine))
    .sort(compareRoutineCreation),
);

const groupRoutinesByGoal = weakMapMemoize((routines: Records['routines']) =>
  groupBy(listRoutinesByCreation(routines), (routine) => routine.goal_id),
);

const listRoutinesInRange = weakMapMemoize(
  (routines: Records['routines'], goals: Records['goals'], start: LocalDate, end: LocalDate) =>
    listRoutinesByCreation(routines).filter((routine) => {
      const goal = goals[SINGLE_BUCKET]?.[routine.goal_id];
      return goal && routine.start_date <= end && getActiveRange(routine, goal).end >= start;
    }),
);

/** Stable until the routine, its goal, or its checks, breaks or day rows change. */
export function selectRoutineLog(state: RootState, routineId: Id): RoutineLog | undefined {
  const tables = selectLogTables(state);
  const routine = tables.routines[SINGLE_BUCKET]?.[routineId];
  return routine && findLog(tables, routine);
}

/** In order of creation. */
export function selectGoalRoutines(state: RootState, goalId: Id): readonly Routine[] {
  return groupRoutinesByGoal(state.records.routines).get(goalId) ?? NO_ROUTINES;
}

/** In order of creation. Stable until one of these logs changes. */
export function selectGoalLogs(state: RootState, goalId: Id): readonly RoutineLog[] {
  return listLogs(selectLogTables(state), selectGoalRoutines(state, goalId));
}

/** The logs that the goal would have if the unsaved `draft` replaced it. */
export function selectDraftLogs(state: RootState, draft: Goal): readonly RoutineLog[] {
  const tables = selectLogTables(state);
  return internLogs(
    ...selectGoalRoutines(state, draft.id).map((routine) => getLog(tables, routine, draft)),
  );
}

/** The routines that apply on some day of `range`. The checks of the others are never read. */
export function selectLogsInRange(state: RootState, range: DateRange): readonly RoutineLog[] {
  const tables = selectLogTables(state);
  return listLogs(
    tables,
    listRoutinesInRange(tables.routines, tables.goals, range.start, range.end),
  );
}

/** A superset of the routines that apply on `date`, shared by every day of its month. */
export function selectMonthLogs(state: RootState, date: LocalDate): readonly RoutineLog[] {
  return selectLogsInRange(state, getMonthRange(date));
}

const getMemoizedCompletion = weakMapMemoize(getDayCompletion);

const internCompletion = weakMapMemoize((doneCount: number, totalCount: number): DayCompletion => ({
  doneCount,
  totalCount,
}));

/** The ring of `date`. Equal counts are the same object, so only a changed ring re-renders. */
export function selectDayCompletion(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): DayCompletion {
  const logs = selectMonthLogs(state, date);
  const { doneCount, totalCount } = getMemoizedCompletion(
    logs,
    date,
    today,
    selectWeekStart(state),
  );
  return internCompletion(doneCount, totalCount);
}

const isMemoizedWholeDayBreak = weakMapMemoize(isWholeDayBreak);

export function selectIsWholeDayBreak(state: RootState, date: LocalDate): boolean {
  return isMemoizedWholeDayBreak(selectMonthLogs(state, date), date);
}

/** The breaks from every routine that include `date`. Subscribe with `shallowEqual`. */
export function selectSharedBreaks({ records }: RootState, date: LocalDate): Break[] {
  const sharedBreaks = groupBreaksByRoutine(records.breaks).get(null) ?? [];
  return listBreaksInRange(sharedBreaks, { start: date, end: date });
}

const getMemoizedGroups = weakMapMemoize(groupDayRoutines);

export function selectDayGroups(state: RootState, date: LocalDate, today: LocalDate): DayGroups {
  return getMemoizedGroups(selectMonthLogs(state, date), date, today, selectWeekStart(state));
}

const listEntries = weakMapMemoize((routines: Records['routines'], goals: Records['goals']) =>
  listRoutinesByCreation(routines).flatMap((routine) => {
    const goal = goals[SINGLE_BUCKET]?.[routine.goal_id];
    return goal ? [{ routine, goal }] : [];
  }),
);

/** Every routine with its goal. Unlike logs, entries do not change when a routine is checked. */
export function selectRoutineEntries({ records }: RootState): readonly RoutineEntry[] {
  return listEntries(records.routines, records.goals);
}
