import { createSelector } from '@reduxjs/toolkit';

import { groupAgendaDays, searchAgenda } from '@domain/calendar/agenda';
import type { LocalDate } from '@domain/dates/localDate';

import type { RootState } from '../store';
import { selectOccurrences, selectSearchableOccurrences } from './events';
import { selectActiveGoals } from './goals';
import { selectOpenTodos } from './todos';

/** Events, open to-dos and goal deadlines from `today` to `end`. */
export const selectAgenda = createSelector(
  (state: RootState, today: LocalDate, end: LocalDate) =>
    selectOccurrences(state, { start: today, end }),
  selectOpenTodos,
  (state: RootState) => selectActiveGoals(state),
  (_: RootState, today: LocalDate) => today,
  (_: RootState, _today: LocalDate, end: LocalDate) => end,
  (occurrences, todos, deadlines, start, end) => ({
    days: groupAgendaDays({ occurrences, todos, deadlines }, { start, end }),
    earlierItems: [],
  }),
);

/** Searches all time. A series appears once, at its next occurrence. */
export const selectAgendaMatches = createSelector(
  selectSearchableOccurrences,
  selectOpenTodos,
  (state: RootState) => selectActiveGoals(state),
  (_: RootState, today: LocalDate) => today,
  (_: RootState, _today: LocalDate, query: string) => query,
  (occurrences, todos, deadlines, today, query) =>
    searchAgenda({ occurrences, todos, deadlines }, query, today),
);
