import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  assignLanes,
  layOutTitles,
  type CellLayout,
  type OccurrenceDates,
} from '@domain/calendar/cellTitles';
import {
  listCalendarTodos,
  removeLayers,
  type CalendarLayer,
  type DayContents,
  type DeviceOccurrence,
} from '@domain/calendar/dayContents';
import { getDayMarks, type DayMarks } from '@domain/calendar/dayMarks';
import type { CalendarItem } from '@domain/calendar/items';
import { listLaterRounds } from '@domain/calendar/laterRounds';
import { listSessions } from '@domain/calendar/sessions';
import { countOvernightMinutes } from '@domain/calendar/timeline';
import { groupBy, sumBy } from '@domain/collections';
import {
  addDays,
  getEarliestDate,
  getMonth,
  getMonthRange,
  getWeekRange,
  listDates,
  type DateRange,
  type LocalDate,
  type Month,
} from '@domain/dates/localDate';
import type { VisionColor } from '@domain/records/constants';
import type { Todo } from '@domain/records/types';
import { countQuotaShortfall } from '@domain/routines/dueRule';

import type { RootState } from '../store';
import { selectDiaryEntry, selectMonthDiaryEntries } from './diary';
import { selectDayOccurrences } from './events';
import { selectEventColor, selectGoalColor, selectGoals } from './goals';
import { selectDayCompletion, selectIsWholeDayBreak, selectMonthLogs } from './routines';
import { selectWeekStart } from './rows';
import { selectLastRounds, selectTodosDoneOn, selectTodosDueOn } from './todos';

const NO_ITEMS: readonly never[] = [];

/** A completed goal keeps its deadline on the calendar only if that day came while it was active. */
const selectGoalsByDeadline = createSelector(selectGoals, (goals) =>
  groupBy(
    goals.filter(({ completed_on, deadline }) => completed_on === null || completed_on >= deadline),
    (goal) => goal.deadline,
  ),
);

const selectGoalsByAchievementDate = createSelector(selectGoals, (goals) =>
  groupBy(
    goals.filter((goal) => goal.status === 'achieved'),
    (goal) => goal.completed_on,
  ),
);

export function selectDeviceOccurrences(state: RootState): readonly DeviceOccurrence[] {
  return state.status.deviceOccurrences;
}

const filterByDate = weakMapMemoize((occurrences: readonly DeviceOccurrence[], day: LocalDate) =>
  occurrences.filter(({ date, lastDate }) => date <= day && day <= lastDate),
);

export function selectDayDeviceOccurrences(
  state: RootState,
  date: LocalDate,
): readonly DeviceOccurrence[] {
  return filterByDate(selectDeviceOccurrences(state), date);
}

const groupLaterRounds = weakMapMemoize((todos: readonly Todo[], month: Month, today: LocalDate) =>
  groupBy(listLaterRounds(todos, getMonthRange(`${month}-01`), today), ({ date }) => date),
);

function selectLaterRounds(state: RootState, date: LocalDate, today: LocalDate) {
  return groupLaterRounds(selectLastRounds(state), getMonth(date), today).get(date) ?? NO_ITEMS;
}

/** The minutes at the start of `date` that the open to-dos of the day before take. */
export function selectOvernightMinutes(state: RootState, date: LocalDate, today: LocalDate) {
  const previousDate = addDays(date, -1);
  return countOvernightMinutes([
    ...selectTodosDueOn(state, previousDate),
    ...selectLaterRounds(state, previousDate, today).map(({ todo }) => todo),
  ]);
}

const getCalendarTodos = weakMapMemoize(listCalendarTodos);

const getSessions = weakMapMemoize(listSessions);

/** Leaves out the sessions, which no mark shows and which take a pass over every routine. */
function selectMarkedContents(state: RootState, date: LocalDate, today: LocalDate): DayContents {
  const completion = date <= today ? selectDayCompletion(state, date, today) : null;
  return {
    date,
    occurrences: selectDayOccurrences(state, date),
    deviceOccurrences: selectDayDeviceOccurrences(state, date),
    todos: getCalendarTodos(
      selectTodosDueOn(state, date),
      selectTodosDoneOn(state, date),
      selectTodosDoneOn(state, today),
      date,
    ),
    laterRounds: selectLaterRounds(state, date, today),
    sessions: NO_ITEMS,
    deadlines: selectGoalsByDeadline(state).get(date) ?? NO_ITEMS,
    achievements: selectGoalsByAchievementDate(state).get(date) ?? NO_ITEMS,
    diaryEntry: selectDiaryEntry(state, date) ?? null,
    completion: completion?.totalCount ? completion : null,
    isBreak: selectIsWholeDayBreak(state, date),
  };
}

/** The object is new on each call, but its fields are stable: use `shallowEqual`. */
export function selectDayContents(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): DayContents {
  const sessions = getSessions(selectMonthLogs(state, date), date);
  return { ...selectMarkedContents(state, date, today), sessions };
}

/**
 * Returns the selector of one day cell. Every cell runs it after every action, so it derives the
 * marks again only if the day's contents have changed.
 */
export function createDayMarksSelector(
  date: LocalDate,
  today: LocalDate,
  hiddenLayers: readonly CalendarLayer[],
): (state: RootState) => DayMarks {
  const getMarks = lruMemoize(
    (day: DayContents) => getDayMarks(removeLayers(day, hiddenLayers)),
    shallowEqual,
  );
  return (state) => getMarks(selectMarkedContents(state, date, today));
}

const getLanes = weakMapMemoize((...days: (readonly OccurrenceDates[])[]) =>
  assignLanes(days.flat()),
);

function selectWeekLanes(state: RootState, week: DateRange): ReadonlyMap<string, number> {
  return getLanes(
    ...listDates(week).flatMap((date) => [
      selectDayOccurrences(state, date),
      selectDayDeviceOccurrences(state, date),
    ]),
  );
}

/** As `createDayMarksSelector`, for the titles of a cell in the full-height month. */
export function createCellLayoutSelector(
  date: LocalDate,
  today: LocalDate,
  hiddenLayers: readonly CalendarLayer[],
  lineCount: number,
): (state: RootState) => CellLayout {
  const getVisibleDay = lruMemoize(
    (day: DayContents) => removeLayers(day, hiddenLayers),
    shallowEqual,
  );
  const selectWeek = createSelector(selectWeekStart, (weekStart) => getWeekRange(date, weekStart));
  return createSelector(
    (state: RootState) => getVisibleDay(selectMarkedContents(state, date, today)),
    selectWeek,
    (state: RootState) => selectWeekLanes(state, selectWeek(state)),
    (day, week, lanes) => layOutTitles(day, week, lanes, lineCount),
  );
}

/** Null is neutral. */
export function selectItemColor(state: RootState, item: CalendarItem): VisionColor | null {
  switch (item.kind) {
    case 'event':
      return selectEventColor(state, item.occurrence.event);
    case 'session':
      return selectGoalColor(state, item.routine.goal_id);
    case 'achievement':
      return 'gold';
    case 'deadline':
      return 'violet';
    case 'diary':
      return 'rose';
    default:
      return null;
  }
}

/** The totals of `month` up to `today`. The object is new on each call: use `shallowEqual`. */
export function selectMonthTotals(state: RootState, month: Month, today: LocalDate) {
  const { start, end } = getMonthRange(`${month}-01`);
  const dates = listDates({ start, end: getEarliestDate(end, today) });
  const completions = dates.map((date) => selectDayCompletion(state, date, today));
  const weekStart = selectWeekStart(state);
  const shortfall = sumBy(selectMonthLogs(state, start), (log) =>
    countQuotaShortfall(log, start, end, today, weekStart),
  );
  return {
    keptRoutineCount: sumBy(completions, ({ doneCount }) => doneCount),
    dueRoutineCount: sumBy(completions, ({ totalCount }) => totalCount) + shortfall,
    doneTodoCount: sumBy(dates, (date) => selectTodosDoneOn(state, date).length),
    diaryEntryCount: selectMonthDiaryEntries(state, month).length,
  };
}
