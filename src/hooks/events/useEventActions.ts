import { selectCurrentSeries, selectEventParts, selectEventTarget } from '@/db/selectors/events';
import { useToday } from '@/shared/clock';
import { formatWeekdayDate } from '@/shared/format';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { deleteEvent } from '@domain/events/deleteEvent';
import { listPartMoveScopes, moveEventParts } from '@domain/events/splitEvent';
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
  function listCurrentParts(target: EventTarget): EventTarget[] {
    const series = selectCurrentSeries(store.getState(), target);
    const current = target.series && series ? rebaseTarget(target, series) : target;
    return selectEventParts(store.getState(), current);
  }

  /** Asks for the scope if the event repeats. Resolves to false if the user cancels. */
  async function deleteTarget(target: EventTarget): Promise<boolean> {
    const scope = target.series ? await chooseScope('delete', listScopes(target)) : 'this';
    if (scope === null) return false;

    const undoMessage = scope === 'this' ? 'Event deleted' : 'Events deleted';
    // Deleting the part after midnight keeps the part before it.
    const parts = listCurrentParts(target);
    const deletedParts = parts.slice(parts.findIndex(({ draft }) => draft.id === target.draft.id));
    commit(
      deletedParts.flatMap((part) => deleteEvent(part, scope)),
      { undoMessage },
    );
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
    const dayOffset = countDaysBetween(target.draft.date, nextDate);
    const scope = target.series
      ? await chooseScope('edit', listPartMoveScopes(listCurrentParts(target), dayOffset))
      : 'this';

    const parts = listCurrentParts(target);
    if (scope === null || !listPartMoveScopes(parts, dayOffset).includes(scope)) return;
    const undoMessage = `Moved to ${formatWeekdayDate(nextDate, today)}`;
    commit(moveEventParts(parts, dayOffset, scope), { undoMessage });
  }

  return { deleteTarget, deleteOccurrence, moveOccurrence };
}
