import { createSelector } from '@reduxjs/toolkit';

import { getMonth, type LocalDate, type Month } from '@domain/dates/localDate';
import { listOnThisDay } from '@domain/diary/onThisDay';
import type { DiaryEntry } from '@domain/records/types';
import { compareStrings } from '@domain/text/text';

import type { RootState } from '../store';
import { selectBucketRows, selectRows } from './rows';

export function selectDiaryEntry(state: RootState, date: LocalDate): DiaryEntry | undefined {
  return selectBucketRows(state, 'diary_entries', getMonth(date)).find(
    (entry) => entry.date === date,
  );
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

export const selectOnThisDay = createSelector(
  (state: RootState) => selectRows(state, 'diary_entries'),
  (_: RootState, date: LocalDate) => date,
  listOnThisDay,
);
