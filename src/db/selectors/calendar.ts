import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { assignLanes } from '@domain/calendar/cellTitles';
import { listCalendarTodos, type DayContents } from '@domain/calendar/dayContents';
import { groupBy, sumBy } from '@domain/collections';
import {
  getEarliestDate,
  getMonthRange,
  listDates,
  type DateRange,
  type LocalDate,
  type Month,
} from '@domain/dates/localDate';
import type { Occurrence } from '@domain/events/occurrences';
import type { Goal } from '@domain/records/types';

import type { RootState } from '../store';
import { selectDiaryEntry, selectMonthDiaryEntries } from './diary';
import { selectDayOccurrences } from './events';
import { selectGoals } from './goals';
import { selectDayCompletion } from './routines';
import { selectTodosDoneOn, selectTodosDueOn } from './todos';

const NO_GOALS: readonly Goal[] = [];

/** A completed goal keeps its deadline on the calendar only if that day came while it was active. */
const selectGoalsByDeadline = createSelector(selectGoals, (goals) =>
  groupBy(
    goals.filter(({ completed_on, deadline }) => completed_on === null || completed_on >= deadline),
    (goal) => goal.deadline,
  ),
);

const getCalendarTodos = weakMapMemoize(listCalendarTodos);

/** The object is new on each call, but its fields are stable: use `shallowEqual`. */
export function selectDayContents(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): DayContents {
  const completion = date <= today ? selectDayCompletion(state, date, today) : null;
  return {
    date,
    occurrences: selectDayOccurrences(state, date),
    todos: getCalendarTodos(
      selectTodosDueOn(state, date),
      selectTodosDoneOn(state, date),
      selectTodosDoneOn(state, today),
      date,
    ),
    deadlines: selectGoalsByDeadline(state).get(date) ?? NO_GOALS,
    diaryEntry: selectDiaryEntry(state, date) ?? null,
    completion: completion?.totalCount ? completion : null,
  };
}

const getLanes = weakMapMemoize((...days: (readonly Occurrence[])[]) => assignLanes(days.flat()));

export function selectWeekLanes(state: RootState, week: DateRange): ReadonlyMap<string, number> {
  return getLanes(...listDates(week).map((date) => selectDayOccurrences(state, date)));
}

/** The totals of `month` up to `today`. The object is new on each call: use `shallowEqual`. */
export function selectMonthTotals(state: RootState, month: Month, today: LocalDate) {
  const { start, end } = getMonthRange(`${month}-01`);
  const dates = listDates({ start, end: getEarliestDate(end, today) });
  const completions = dates.map((date) => selectDayCompletion(state, date, today));
  return {
    keptRoutineCount: sumBy(completions, ({ doneCount }) => doneCount),
    dueRoutineCount: sumBy(completions, ({ totalCount }) => totalCount),
    doneTodoCount: sumBy(dates, (date) => selectTodosDoneOn(state, date).length),
    diaryEntryCount: selectMonthDiaryEntries(state, month).length,
  };
}
