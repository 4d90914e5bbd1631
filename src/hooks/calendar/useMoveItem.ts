import type { PendingMove } from '@domain/calendar/placement';
import { addDays, countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { getFirstPart } from '@domain/events/occurrences';

import { useSessionActions } from './useSessionActions';
import { useEventActions } from '../events/useEventActions';
import { useTodoActions } from '../todos/useTodoActions';

/** Returns a function that completes a move to a date that `canMoveTo` allows, with Undo. */
export function useMoveItem() {
  const { moveOccurrence } = useEventActions();
  const { rescheduleTodos } = useTodoActions();
  const { planSession } = useSessionActions();

  return ({ item, sourceDate }: PendingMove, date: LocalDate): void => {
    if (item.kind === 'todo') {
      rescheduleTodos([item.todo], date);
    } else if (item.kind === 'event') {
      // An event that spans days can be picked up on any of them.
      const { event, date: startDate } = getFirstPart(item.occurrence);
      const dayOffset = countDaysBetween(sourceDate ?? item.occurrence.date, date);
      void moveOccurrence(event.id, startDate, addDays(startDate, dayOffset));
    } else {
      planSession(item.routine.id, sourceDate, date);
    }
  };
}
