import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { selectRoutineEntries } from '@/db/selectors/routines';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { Id } from '@domain/records/ids';
import { filterRoutinesByState } from '@domain/routines/routineFilter';
import { STATES_BY_RELEVANCE, type RoutineState } from '@domain/routines/routineState';
import { parseSearchTerms } from '@domain/text/search';

/** The Routine page's filters. Until the user chooses a state, the first with a match is shown. */
export function useRoutineList() {
  const today = useToday();
  const params = useLocalSearchParams<{ goalId?: string }>();
  const goal = useAppSelector((state) => selectRow(state, 'goals', params.goalId));
  const entries = useAppSelector(selectRoutineEntries);
  const [query, setQuery] = useState('');
  const [chosenState, setRoutineState] = useState<RoutineState | null>(null);

  const terms = parseSearchTerms(useDeferredValue(query));
  const routinesByState = filterRoutinesByState(
    entries,
    { terms, goalId: goal?.id ?? null },
    today,
  );
  const firstMatchingState = STATES_BY_RELEVANCE.find((state) => routinesByState[state].length > 0);

  return {
    goal,
    setGoalId: (goalId: Id | null) => router.setParams({ goalId: goalId ?? undefined }),
    query,
    setQuery,
    terms,
    routineState: chosenState ?? firstMatchingState ?? 'in_progress',
    setRoutineState,
    routinesByState,
  };
}
