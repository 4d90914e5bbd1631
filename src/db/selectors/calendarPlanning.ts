import { weakMapMemoize } from '@reduxjs/toolkit';

import { listItems } from '@domain/calendar/items';
import {
  canMoveTo,
  listTrayItems,
  type PendingMove,
  type TrayItem,
} from '@domain/calendar/placement';
import { estimateLoad, suggestSessions } from '@domain/calendar/suggestSessions';
import type { Instant } from '@domain/dates/instant';
import { getWeekRange, listDates, type LocalDate, type WeekStart } from '@domain/dates/localDate';
import type { Mutation } from '@domain/records/mutations';

import type { RootState } from '../store';
import { selectDayContents } from './calendar';
import { selectLogsInRange, selectRoutineLog } from './routines';
import { selectWeekStart } from './rows';
import { selectOpenTodos } from './todos';

const getWeekContext = weakMapMemoize(
  (date: LocalDate, today: LocalDate, weekStart: WeekStart) => ({
    week: getWeekRange(date, weekStart),
    today,
    weekStart,
  }),
);

const getTrayItems = weakMapMemoize(listTrayItems);

/** What is still to be placed in the week of `date`. */
export function selectTrayItems(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
): readonly TrayItem[] {
  const context = getWeekContext(date, today, selectWeekStart(state));
  return getTrayItems(selectLogsInRange(state, context.week), selectOpenTodos(state), context);
}

/** The mutations that plan the open sessions of the week of `date`. */
export function selectSuggestedSessions(
  state: RootState,
  date: LocalDate,
  today: LocalDate,
  now: Instant,
): Mutation[] {
  const context = getWeekContext(date, today, selectWeekStart(state));
  const getLoad = (day: LocalDate) =>
    estimateLoad(listItems(selectDayContents(state, day, today)), day);
  const loads = new Map(listDates(context.week).map((day) => [day, getLoad(day)]));
  return suggestSessions(selectLogsInRange(state, context.week), loads, context, now);
}

export function selectCanMoveTo(
  state: RootState,
  move: PendingMove,
  date: LocalDate,
  today: LocalDate,
): boolean {
  return canMoveTo(move, date, today, (routineId) => selectRoutineLog(state, routineId));
}
