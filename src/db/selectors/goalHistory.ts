import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy, sumBy } from '@domain/collections';
import type { Instant } from '@domain/dates/instant';
import { getLatestDate, isInRange, type DateRange, type LocalDate } from '@domain/dates/localDate';
import { getActualRange, isCompleted, type CompletedGoal } from '@domain/goals/completedGoals';
import {
  copyContinuationBreaks,
  copyInheritedRows,
  listInheritedRows,
  moveBreaks,
  type SurvivingContinuation,
} from '@domain/goals/continueRoutine';
import type { DeletionCounts } from '@domain/goals/deletion';
import { toReopenedGoal } from '@domain/goals/statusChange';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import type { Break, DiaryEntry, Goal, Routine, RoutineCheck, Todo } from '@domain/records/types';
import { getContinuationId } from '@domain/routines/lineage';
import { isLoggedDay } from '@domain/routines/routineDays';
import { omitPredecessors, type RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';

import type { RootState } from '../store';
import { selectRangeDiaryEntries } from './diary';
import {
  getPredecessors,
  selectDraftLogs,
  selectGoalLogs,
  selectGoalRoutines,
  selectRoutineLog,
} from './routines';
import { selectBucketRows, selectRow, selectRows } from './rows';

// The selectors that return arrays build a new one on each call. Subscribe with `shallowEqual`.

const groupTodosByGoal = weakMapMemoize((todos: readonly Todo[]) =>
  groupBy(todos, (todo) => todo.goal_id),
);

const getReopenedGoal = weakMapMemoize(toReopenedGoal);

const getMemoizedContinuationId = weakMapMemoize(getContinuationId);

const hasRowBetween = weakMapMemoize(
  (rows: readonly { date: LocalDate }[], start: LocalDate, end: LocalDate) =>
    rows.some(({ date }) => isInRange(date, { start, end })),
);

function selectChecks(state: RootState, routine: Routine): readonly RoutineCheck[] {
  return selectBucketRows(state, 'routine_checks', routine.id);
}

/** The logs of `goal` as if it were active, which include the checks after its closing day. */
export function selectReopenedLogs(state: RootState, goal: Goal): readonly RoutineLog[] {
  return selectDraftLogs(state, isCompleted(goal) ? getReopenedGoal(goal) : goal);
}

/** The account's checks within their routines' dates, including those after a closing day. */
export function selectCheckCount(state: RootState): number {
  const logs = selectRows(state, 'goals').flatMap((goal) => selectReopenedLogs(state, goal));
  return sumBy(logs, (log) => log.checkDates.length);
}

/** The routine that continues `routine` under another goal. */
export function selectContinuation(state: RootState, routine: Routine): Routine | undefined {
  return selectRow(state, 'routines', getMemoizedContinuationId(routine));
}

function selectHasOngoingContinuation(
  state: RootState,
  routine: Routine,
  today: LocalDate,
): boolean {
  const continuation = selectContinuation(state, routine);
  if (!continuation) return false;
  const goal = selectRow(state, 'goals', continuation.goal_id);
  const isOngoing = goal !== undefined && getRoutineState(continuation, goal, today) !== 'ended';
  return isOngoing || selectHasOngoingContinuation(state, continuation, today);
}

/** A routine that was carried to another goal and back occurs once, as its latest row. */
export function selectDistinctRoutines(state: RootState, goalId: Id): Routine[] {
  const latestIds = omitPredecessors(selectGoalLogs(state, goalId)).map((log) => log.routine.id);
  return selectGoalRoutines(state, goalId).filter(({ id }) => latestIds.includes(id));
}

/** The routines of the goal `goalId` that are scheduled or in progress under a later goal. */
export function selectOngoingContinuedRoutines(
  state: RootState,
  goalId: Id,
  today: LocalDate,
): Routine[] {
  return selectDistinctRoutines(state, goalId).filter((routine) =>
    selectHasOngoingContinuation(state, routine, today),
  );
}

/** The routines that can follow their goal's dates. A continued one would overlap its continuation. */
export function selectMovableLogs(state: RootState, goalId: Id): RoutineLog[] {
  return selectGoalLogs(state, goalId).filter(({ routine }) => !selectContinuation(state, routine));
}

/** The mutations that store the saved break `row` under the last continuation that it reaches. */
export function selectBreakMoves(state: RootState, row: Break): Mutation[] {
  const routine = selectRow(state, 'routines', row.routine_id);
  const continuation = routine && selectContinuation(state, routine);
  if (!continuation) return [];
  return [
    ...moveBreaks([row], continuation),
    ...selectBreakMoves(state, { ...row, routine_id: continuation.id }),
  ];
}

/** Whether deleting the visions, goals or routines `ids` deletes `routine`. */
function selectIsDeleted(state: RootState, routine: Routine, ids: readonly Id[]): boolean {
  const visionId = selectRow(state, 'goals', routine.goal_id)?.vision_id;
  return [routine.id, routine.goal_id, visionId].some((id) => id && ids.includes(id));
}

/** The continuations that outlast a predecessor if `ids` are deleted. */
function selectSurvivingContinuations(
  state: RootState,
  ids: readonly Id[],
): SurvivingContinuation[] {
  const isDeleted = (routine: Routine) => selectIsDeleted(state, routine, ids);
  return [...getPredecessors(state.records.routines)].flatMap(([id, predecessor]) => {
    const log = selectRoutineLog(state, id);
    const isSurviving = log && !isDeleted(log.routine) && log.lineage?.predecessors.some(isDeleted);
    return isSurviving ? { log, losesPredecessor: isDeleted(predecessor) } : [];
  });
}

/** The logs of the routines that outlast their continuation if `ids` are deleted. */
function selectSurvivingPredecessors(state: RootState, ids: readonly Id[]): RoutineLog[] {
  const isDeleted = (routine: Routine) => selectIsDeleted(state, routine, ids);
  return [...getPredecessors(state.records.routines).values()].flatMap((routine) => {
    const continuation = selectContinuation(state, routine);
    const isSurviving = continuation && isDeleted(continuation) && !isDeleted(routine);
    return (isSurviving && selectRoutineLog(state, routine.id)) || [];
  });
}

/**
 * The mutations to commit before deleting the visions, goals or routines `ids`, so that the other
 * routines of a lineage keep the rows that they share with the deleted ones.
 */
export function selectSharedRowCopies(
  state: RootState,
  ids: readonly Id[],
  now: Instant,
): Mutation[] {
  return [
    ...selectSurvivingContinuations(state, ids).flatMap((item) => copyInheritedRows(item, now)),
    ...selectSurvivingPredecessors(state, ids).flatMap((log) => copyContinuationBreaks(log, now)),
  ];
}

/** Includes the rows that `routine` inherits from its predecessors. */
function selectHasActivity(state: RootState, routine: Routine, { start, end }: DateRange): boolean {
  const predecessor = getPredecessors(state.records.routines).get(routine.id);
  const inheritedRange = { start: getLatestDate(start, routine.start_date), end };
  return (
    hasRowBetween(selectChecks(state, routine), start, end) ||
    hasRowBetween(selectBucketRows(state, 'routine_days', routine.id), start, end) ||
    (predecessor !== undefined && selectHasActivity(state, predecessor, inheritedRange))
  );
}

/** The logs of the goals with activity in `range`, including the days after a closing day. */
export function selectReviewLogs(state: RootState, range: DateRange): RoutineLog[] {
  const hasActivity = (routine: Routine) => selectHasActivity(state, routine, range);
  return selectRows(state, 'goals')
    .filter((goal) => selectGoalRoutines(state, goal.id).some(hasActivity))
    .flatMap((goal) => selectReopenedLogs(state, goal));
}

/** Open and done, unordered. */
export function selectLinkedTodos(state: RootState, goalId: Id): Todo[] {
  return Object.keys(state.records.todos).flatMap(
    (bucketKey) => groupTodosByGoal(selectBucketRows(state, 'todos', bucketKey)).get(goalId) ?? [],
  );
}

/** The entries from the goal's start to its completion, newest first. */
export function selectGoalDiaryEntries(state: RootState, goal: CompletedGoal): DiaryEntry[] {
  return selectRangeDiaryEntries(state, getActualRange(goal)).reverse();
}

/** A day from the start of a continuation on counts for that one, wherever its rows are stored. */
function selectDayCounts(state: RootState, routine: Routine) {
  const log = selectRoutineLog(state, routine.id);
  const continuation = selectContinuation(state, routine);
  const isOwnDate = (date: LocalDate) => !continuation || date < continuation.start_date;
  const storedDates = selectChecks(state, routine).map(({ date }) => date);
  const loggedDays = [...(log?.dayRows.values() ?? [])].filter(isLoggedDay);
  return {
    checkCount: new Set([...storedDates, ...(log?.checkDates ?? [])].filter(isOwnDate)).size,
    loggedDayCount: loggedDays.filter(({ date }) => isOwnDate(date)).length,
  };
}

/** Counts the rows that are lost with `routines`. */
export function selectRoutineHistoryCounts(state: RootState, routines: readonly Routine[]) {
  const ids = routines.map(({ id }) => id);
  const dayCounts = routines.map((routine) => selectDayCounts(state, routine));
  const keptBreaks = selectSurvivingContinuations(state, ids).flatMap(({ log }) =>
    listInheritedRows(log, log.breaks),
  );
  const breaks = selectRows(state, 'breaks').filter(
    (row) => row.routine_id !== null && ids.includes(row.routine_id) && !keptBreaks.includes(row),
  );
  return {
    checkCount: sumBy(dayCounts, (counts) => counts.checkCount),
    loggedDayCount: sumBy(dayCounts, (counts) => counts.loggedDayCount),
    breakCount: breaks.length,
  };
}

/** Counts `goals` themselves and every row that depends on them. */
export function selectDeletionCounts(state: RootState, goals: readonly Goal[]): DeletionCounts {
  const routines = goals.flatMap((goal) => selectGoalRoutines(state, goal.id));
  return {
    goalCount: goals.length,
    entryCount: sumBy(goals, (goal) => selectBucketRows(state, 'goal_entries', goal.id).length),
    routineCount: routines.length,
    ...selectRoutineHistoryCounts(state, routines),
    todoCount: sumBy(goals, (goal) => selectLinkedTodos(state, goal.id).length),
  };
}
