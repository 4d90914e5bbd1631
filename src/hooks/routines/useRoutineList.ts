import { selectRoutineEntries } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { Id } from '@domain/records/ids';
import { filterRoutinesByState } from '@domain/routines/routineFilter';
import { parseSearchTerms } from '@domain/text/search';

/** The routines that match `query` and `goalId`. */
export function useRoutineList(query: string, goalId: Id | null) {
  const today = useToday();
  const entries = useAppSelector(selectRoutineEntries);
  // Not deferred: FlashList drops layouts while rendering, so its render must not be interruptible.
  const terms = parseSearchTerms(query);
  return { terms, routinesByState: filterRoutinesByState(entries, { terms, goalId }, today) };
}
