import { createSelector } from '@reduxjs/toolkit';

import { groupAgendaDays, searchAgenda } from '@domain/calendar/agenda';
import { listLaterRounds } from '@domain/calendar/laterRounds';
import type { LocalDate } from '@domain/dates/localDate';

import type { RootState } from '../store';
import { selectDeviceOccurrences } from './calendar';
import { selectOccurrences, selectSearchableOccurrences } from './events';
import { selectActiveGoals } from './goals';
import { selectLastRounds, selectOpenTodos } from './todos';

/** Events, to-dos with their later rounds, and goal deadlines from `today` to `end`. */
export const selectAgenda = createSelector(
  (state: RootState, today: LocalDate, end: LocalDate) =>
    selectOccurrences(state, { start: today, end }),
  selectDeviceOccurrences,
  selectOpenTodos,
  selectLastRounds,
  (state: RootState) => selectActiveGoals(state),
  (_: RootState, today: LocalDate) => today,
  (_: RootState, _today: LocalDate, end: LocalDate) => end,
  (occurrences, deviceOccurrences, todos, lastRounds, deadlines, today, end) => {
    const range = { start: today, end };
    const laterRounds = listLaterRounds(lastRounds, range, today);
    const sources = { occurrences, deviceOccurrences, todos, laterRounds, deadlines };
    return { days: groupAgendaDays(sources, range), earlierItems: [] };
  },
);

/** Searches all time. A series appears once, at its next occurrence. */
export const selectAgendaMatches = createSelector(
  selectSearchableOccurrences,
  selectDeviceOccurrences,
  selectOpenTodos,
  (state: RootState) => selectActiveGoals(state),
  (_: RootState, today: LocalDate) => today,
  (_: RootState, _today: LocalDate, query: string) => query,
  (occurrences, deviceOccurrences, todos, deadlines, today, query) =>
    searchAgenda({ occurrences, deviceOccurrences, todos, deadlines }, query, today),
);
