import { selectEventTarget } from '@/db/selectors/events';
import { useToday } from '@/shared/clock';
import { formatWeekdayDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { deleteEvent } from '@domain/events/deleteEvent';
import { moveEvent } from '@domain/events/editEvent';
import { listScopes } from '@domain/events/target';
import type { Id } from '@domain/records/ids';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';
import { useChooseScope } from './useChooseScope';

/** Actions on the occurrence of the row `id` on `date`. Each offers Undo. */
export function useEventActions() {
  const store = useAppStore();
  const commit = useCommit();
  const chooseScope = useChooseScope();
  const today = useToday();

  /** Asks for the scope if the event repeats. Resolves to false if the user cancels. */
  async function deleteOccurrence(id: Id, date: LocalDate): Promise<boolean> {
    const target = selectEventTarget(store.getState(), id, date);
    if (!target) return true;
    const scope = await chooseScope('delete', listScopes(target));
    if (scope === null) return false;

    const isOne = scope === 'this' || target.root.rrule === null;
    commit(deleteEvent(target, scope), { undoMessage: isOne ? 'Event deleted' : 'Events deleted' });
    return true;
  }

  function moveOccurrence(id: Id, date: LocalDate, nextDate: LocalDate): void {
    const target = selectEventTarget(store.getState(), id, date);
    if (!target) return;
    const undoMessage = `Moved to ${formatWeekdayDate(nextDate, today)}`;
    commit(moveEvent(target, nextDate), { undoMessage });
  }

  return { deleteOccurrence, moveOccurrence };
}
