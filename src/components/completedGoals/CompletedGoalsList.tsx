import { router } from 'expo-router';

import type { CompletedGoalsFilter } from '@/hooks/goals/useCompletedGoalsFilter';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { CardList, type CardListSection } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { groupBy } from '@domain/collections';
import { getYear } from '@domain/dates/localDate';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { CompletedFilters } from './CompletedFilters';
import { AbandonedGoalCard, AchievedGoalCard } from './CompletedGoalCards';
import { GoalSky } from './GoalSky';
import type { GoalAction } from '../goals/GoalActionSheet';

function buildYearSections(goals: readonly CompletedGoal[]): CardListSection<CompletedGoal>[] {
  return [...groupBy(goals, (goal) => getYear(goal.completed_on))].map(([year, items]) => ({
    key: String(year),
    heading: {
      title: String(year),
      action: {
        label: 'Year in review',
        'aria-label': `Year in review ${year}`,
        onPress: () => router.push(`/year-in-review?year=${year}`),
      },
    },
    items,
  }));
}

type CompletedGoalsListProps = {
  filter: CompletedGoalsFilter;
  /** Hides the sky, to keep the results above the keyboard. */
  isSearching: boolean;
  onAction: (action: GoalAction) => void;
};

export function CompletedGoalsList({ filter, isSearching, onAction }: CompletedGoalsListProps) {
  const { achievedGoals, visibleGoals, terms } = filter;

  function renderGoal(goal: CompletedGoal) {
    const title = <HighlightedText text={goal.title} terms={terms} />;
    return goal.status === 'achieved' ? (
      <AchievedGoalCard goal={goal} title={title} />
    ) : (
      <AbandonedGoalCard
        goal={goal}
        title={title}
        onReopen={() => onAction({ kind: 'reopen', goal })}
      />
    );
  }

  return (
    <CardList
      sections={buildYearSections(visibleGoals)}
      getKey={(goal) => goal.id}
      variant="separate"
      getItemType={(goal) => goal.status}
      scrollResetKey={filter.query}
      renderItem={renderGoal}
      header={
        <>
          {!isSearching && <GoalSky goals={achievedGoals} />}
          <CompletedFilters filter={filter} />
        </>
      }
      empty={
        <EmptyState
          picture={<EmptyArt kind="search" />}
          title="No goals match"
          message="Try another word, outcome or vision."
          secondaryAction={{ label: 'Show all', onPress: filter.clearFilters }}
        />
      }
    />
  );
}
