import { weakMapMemoize } from '@reduxjs/toolkit';

import { sumBy } from '@domain/collections';
import { toLocalDate } from '@domain/dates/instant';
import { addDays, listDates, type DateRange, type LocalDate } from '@domain/dates/localDate';
import {
  excludesInactiveRange,
  findInactiveRange,
  hasMissedDay,
  hasMissedDueDate,
  isWhollyMissed,
  listActivityDates,
} from '@domain/followThrough/absence';
import {
  choosePrompt,
  isNewAccount,
  isSlipSnoozed,
  listDueGoals,
  type ShownPrompt,
} from '@domain/followThrough/prompts';
import { listSlippingLogs } from '@domain/followThrough/slips';
import { getReviewWeek, hasPlannedChecks, isReviewDue } from '@domain/followThrough/weekReview';
import { TABLE_NAMES } from '@domain/records/tables';
import type { TableName, User } from '@domain/records/types';
import type { RoutineLog } from '@domain/routines/routineLog';

import type { Bucket, Records, TableBuckets } from '../buckets';
import type { RootState } from '../store';
import { selectActiveGoals } from './goals';
import { selectLogsInRange, selectMonthLogs } from './routines';
import { selectRows, selectUser, selectWeekStart } from './rows';
import { selectAccount, selectHasAllRows } from './sync';
import { selectOpenTodos, selectTodosDoneOn } from './todos';

const listBucketActivity = weakMapMemoize((bucket: Bucket, table: TableName, today: LocalDate) =>
  listActivityDates(table, Object.values(bucket), today),
);

const listTableActivity = weakMapMemoize(
  (buckets: TableBuckets, table: TableName, today: LocalDate) => [
    ...new Set(Object.values(buckets).flatMap((rows) => listBucketActivity(rows, table, today))),
  ],
);

const internRange = weakMapMemoize((start: LocalDate, end: LocalDate) => ({ start, end }));

const findAccountInactiveRange = weakMapMemoize((records: Records, today: LocalDate) => {
  const dates = TABLE_NAMES.flatMap((table) => listTableActivity(records[table], table, today));
  const range = findInactiveRange(dates, today);
  return range && internRange(range.start, range.end);
});

const hasRecentChecks = weakMapMemoize(
  (logs: readonly RoutineLog[], checks: Records['routine_checks'], today: LocalDate) => {
    const dates = logs.flatMap(({ routine }) => {
      const bucket = checks[routine.id];
      return bucket ? listBucketActivity(bucket, 'routine_checks', today) : [];
    });
    return excludesInactiveRange(dates, today);
  },
);

const hasMemoizedMissedDay = weakMapMemoize(hasMissedDay);
const listMemoizedSlippingLogs = weakMapMemoize(listSlippingLogs);

/**
 * The recent days without activity, if something was missed and the user has not answered. They
 * include the last day with activity if it was wholly missed, so that their break keeps the streaks.
 */
export function selectAbsence(state: RootState, today: LocalDate): DateRange | null {
  // On most days the current routines' checks decide, which avoids reading every row.
  if (hasRecentChecks(selectMonthLogs(state, today), state.records.routine_checks, today))
    return null;
  const range = findAccountInactiveRange(state.records, today);
  if (!range || range.end < (selectUser(state)?.absence_dismissed_on ?? '')) return null;

  const weekStart = selectWeekStart(state);
  const hasMiss =
    hasMissedDueDate(selectOpenTodos(state), selectActiveGoals(state), range) ||
    selectLogsInRange(state, range).some((log) =>
      hasMemoizedMissedDay(log, range, today, weekStart),
    );
  if (!hasMiss) return null;

  const lastActiveDate = addDays(range.start, -1);
  return isWhollyMissed(selectMonthLogs(state, lastActiveDate), lastActiveDate, today, weekStart)
    ? internRange(lastActiveDate, range.end)
    : range;
}

export function selectSlippingLogs(state: RootState, today: LocalDate): readonly RoutineLog[] {
  return listMemoizedSlippingLogs(selectMonthLogs(state, today), today, selectWeekStart(state));
}

export function selectRangeDoneTodoCount(state: RootState, range: DateRange): number {
  return sumBy(listDates(range), (date) => selectTodosDoneOn(state, date).length);
}

function selectIsReviewOffered(state: RootState, user: User, today: LocalDate): boolean {
  if (!isReviewDue(user, today)) return false;
  const week = getReviewWeek(today, user.week_start);
  return (
    hasPlannedChecks(selectLogsInRange(state, week), week, today) ||
    selectRangeDoneTodoCount(state, week) > 0
  );
}

/**
 * The one card that Today shows. It waits for the day's first sync, which may bring another
 * device's answers. If that sync fails, the prompts that infer from missing rows are left out.
 * Compare the result with `shallowEqual`.
 */
export function selectTodayPrompt(
  state: RootState,
  today: LocalDate,
  due: { reminders: boolean; email: boolean },
): ShownPrompt | undefined {
  const { isOnline, lastSyncedAt, syncFailure } = state.status;
  const hasSynced = lastSyncedAt !== null && toLocalDate(lastSyncedAt) >= today;
  const isAwaitingSync = !hasSynced && isOnline && syncFailure === null;
  const user = selectUser(state);
  if (!user || isAwaitingSync || !selectHasAllRows(state)) return undefined;
  if (isNewAccount(user, selectRows(state, 'visions'), today)) {
    return due.reminders ? { kind: 'reminders', date: today, isPreempting: false } : undefined;
  }

  return choosePrompt(
    {
      ...due,
      absence: hasSynced ? selectAbsence(state, today) : null,
      weekReview: selectIsReviewOffered(state, user, today),
      slip: hasSynced && !isSlipSnoozed(user, today) && selectSlippingLogs(state, today).length > 0,
      deadline: listDueGoals(selectActiveGoals(state), user, today).length > 0,
    },
    selectAccount(state)?.promptHistory ?? [],
    today,
  );
}
