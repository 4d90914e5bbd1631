import { createSelector } from '@reduxjs/toolkit';

import {
  getMonth,
  isInRange,
  type DateRange,
  type LocalDate,
  type Month,
} from '@domain/dates/localDate';
import type { DiaryDay } from '@domain/diary/edits';
import type { DiaryEntry } from '@domain/records/types';
import { isCheckedOn } from '@domain/routines/routineLog';
import { compareStrings } from '@domain/text/text';

import type { RootState } from '../store';
import { selectUserId } from './account';
import { selectMonthLogs } from './routines';
import { selectBucketRows, selectRows } from './rows';
import { selectIsFirstSyncPending } from './sync';

export function selectDiaryEntry(state: RootState, date: LocalDate): DiaryEntry | undefined {
  return selectBucketRows(state, 'diary_entries', getMonth(date)).find(
    (entry) => entry.date === date,
  );
}

/** For event handlers: it builds a new object on every call. */
export function selectDiaryDay(state: RootState, date: LocalDate): DiaryDay {
  return { userId: selectUserId(state), date, entry: selectDiaryEntry(state, date) };
}

/** Whether an entry for `date` may still arrive with the first sync. */
export function selectIsDiaryDayLoading(state: RootState, date: LocalDate): boolean {
  const { isOnline, syncFailure } = state.status;
  const isPulling = selectIsFirstSyncPending(state) && isOnline && syncFailure === null;
  return !selectDiaryEntry(state, date) && isPulling;
}

/** Oldest first. */
export const selectMonthDiaryEntries = createSelector(
  (state: RootState, month: Month) => selectBucketRows(state, 'diary_entries', month),
  (entries) => [...entries].sort((left, right) => compareStrings(left.date, right.date)),
);

/** Newest first. */
export const selectDiaryEntries = createSelector(
  (state: RootState) => selectRows(state, 'diary_entries'),
  (entries) => [...entries].sort((left, right) => compareStrings(right.date, left.date)),
);

/** The entries on the same day of every earlier month. Compare the result with `shallowEqual`. */
export function selectSameDayEntries(state: RootState, date: LocalDate): DiaryEntry[] {
  const daySuffix = date.slice(getMonth(date).length);
  return Object.keys(state.records.diary_entries)
    .filter((month) => month < getMonth(date))
    .flatMap((month) => selectDiaryEntry(state, month + daySuffix) ?? []);
}

export const selectCheckedRoutines = createSelector(
  selectMonthLogs,
  (_: RootState, date: LocalDate) => date,
  (logs, date) => logs.filter((log) => isCheckedOn(log, date)).map(({ routine }) => routine),
);

/** The entries in `range`, oldest first. Compare the result with `shallowEqual`. */
export function selectRangeDiaryEntries(state: RootState, range: DateRange): DiaryEntry[] {
  return Object.keys(state.records.diary_entries)
    .filter((month) => month >= getMonth(range.start) && month <= getMonth(range.end))
    .sort()
    .flatMap((month) => selectMonthDiaryEntries(state, month))
    .filter((entry) => isInRange(entry.date, range));
}
