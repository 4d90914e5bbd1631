import { useState } from 'react';

import { selectCompletedGoals } from '@/db/selectors/goals';
import { selectVisions } from '@/db/selectors/visions';
import {
  filterAchievedGoals,
  filterCompletedGoals,
  type GoalOutcome,
} from '@domain/goals/completedGoals';
import type { Id } from '@domain/records/ids';
import { parseSearchTerms } from '@domain/text/search';

import { useAppSelector } from '../store';

export type CompletedGoalsFilter = ReturnType<typeof useCompletedGoalsFilter>;

export function useCompletedGoalsFilter() {
  const allGoals = useAppSelector(selectCompletedGoals);
  const allVisions = useAppSelector(selectVisions);
  const [outcome, setOutcome] = useState<GoalOutcome | null>(null);
  const [visionId, setVisionId] = useState<Id | null>(null);
  const [query, setQuery] = useState('');

  const terms = parseSearchTerms(query);
  const usedVisionIds = new Set([visionId, ...allGoals.map((goal) => goal.vision_id)]);
  const matchingGoals = filterCompletedGoals(allGoals, allVisions, { visionId, terms });

  function clearFilters() {
    setOutcome(null);
    setVisionId(null);
    setQuery('');
  }

  return {
    hasGoals: allGoals.length > 0,
    /** Unaffected by the filter. */
    achievedGoals: filterAchievedGoals(allGoals),
    /** The goals that match the vision and the query, of either outcome. */
    matchingGoals,
    visibleGoals: matchingGoals.filter((goal) => outcome === null || goal.status === outcome),
    /** The visions that the filter offers. */
    visions: allVisions.filter((vision) => usedVisionIds.has(vision.id)),
    terms,
    outcome,
    setOutcome,
    visionId,
    setVisionId,
    query,
    setQuery,
    clearFilters,
  };
}
