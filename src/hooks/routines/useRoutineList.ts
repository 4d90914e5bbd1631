import { useDeferredValue } from 'react';

import { selectRoutineEntries } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { Id } from '@domain/records/ids';
import { filterRoutinesByState } from '@domain/routines/routineFilter';
import { parseSearchTerms } from '@domain/text/search';

/** The routines that match `query` and `goalId`. The result lags behind fast typing. */
export function useRoutineList(query: string, goalId: Id | null) {
  const today = useToday();
  const entries = useAppSelector(selectRoutineEntries);
  const terms = parseSearchTerms(useDeferredValue(query));
  return { terms, routinesByState: filterRoutinesByState(entries, { terms, goalId }, today) };
}
