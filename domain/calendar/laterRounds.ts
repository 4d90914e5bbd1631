import { getLatestDate, type DateRange, type LocalDate } from '../dates/localDate';
import type { Todo } from '../records/types';
import { listOccurrenceDates } from '../recurrence/expand';
import { findNextRound } from '../todos/schedule';

/** A round of a repeating to-do that has no row yet. `todo` is the open round that precedes it. */
export type LaterRound = { todo: Todo; date: LocalDate };

/** Assumes that each round is completed on its due date, and an overdue one today. */
export function listLaterRounds(
  lastRounds: readonly Todo[],
  range: DateRange,
  today: LocalDate,
): LaterRound[] {
  return lastRounds.flatMap((todo) => {
    const next = findNextRound(todo, getLatestDate(today, todo.due_date));
    if (!next) return [];
    return listOccurrenceDates(next.rrule, next.due_date, range).map((date) => ({ todo, date }));
  });
}
