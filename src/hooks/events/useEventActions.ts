import { selectCurrentSeries, selectEventTarget } from '@/db/selectors/events';
import { useToday } from '@/shared/clock';
import { formatWeekdayDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { deleteEvent } from '@domain/events/deleteEvent';
import { listMoveScopes, moveEvent } from '@domain/events/editEvent';
import { listScopes, rebaseTarget, type EventTarget } from '@domain/events/target';
import type { Id } from '@domain/records/ids';

import { useAppStore } from '../store';
import { useCommit } from '../useCommit';
import { useChooseScope } from './useChooseScope';

/** Actions on one occurrence, named by its `event.id` and its `date`. Each offers Undo. */
export function useEventActions() {
  const store = useAppStore();
  const commit = useCommit();
  const chooseScope = useChooseScope();
  const today = useToday();

  /** A sync can change the series while the scope dialog is open. */
  function getCurrentTarget(target: EventTarget): EventTarget {
    const series = selectCurrentSeries(store.getState(), target);
    return target.series && series ? rebaseTarget(target, series) : target;
  }

  /** Asks for the scope if the event repeats. Resolves to false if the user cancels. */
  async function deleteTarget(target: EventTarget): Promise<boolean> {
    const scope = target.series ? await chooseScope('delete', listScopes(target)) : 'this';
    if (scope === null) return false;

    const undoMessage = scope === 'this' ? 'Event deleted' : 'Events deleted';
    commit(deleteEvent(getCurrentTarget(target), scope), { undoMessage });
    return true;
  }

  async function deleteOccurrence(id: Id, date: LocalDate): Promise<void> {
    const target = selectEventTarget(store.getState(), id, date);
    if (target) await deleteTarget(target);
  }

  /** Asks for the scope if the event repeats. */
  async function moveOccurrence(id: Id, date: LocalDate, nextDate: LocalDate): Promise<void> {
    const target = selectEventTarget(store.getState(), id, date);
    if (!target || nextDate === date) return;
    const scope = target.series
      ? await chooseScope('edit', listMoveScopes(target, nextDate))
      : 'this';

    const current = getCurrentTarget(target);
    if (scope === null || !listMoveScopes(current, nextDate).includes(scope)) return;
    const undoMessage = `Moved to ${formatWeekdayDate(nextDate, today)}`;
    commit(moveEvent(current, nextDate, scope), { undoMessage });
  }

  return { deleteTarget, deleteOccurrence, moveOccurrence };
}
