import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { CompletedGoalsFilter } from '@/hooks/goals/useCompletedGoalsFilter';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { CardList, type CardListSection } from '@/shared/components/CardList';
import { Chip } from '@/shared/components/Chip';
import { EmptyState } from '@/shared/components/EmptyState';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { spacing } from '@/theme/tokens';
import { groupBy } from '@domain/collections';
import { getYear } from '@domain/dates/localDate';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { CompletedFilters } from './CompletedFilters';
import { CompletedTotals } from './CompletedTotals';
import { FeaturedGoal } from './FeaturedGoal';
import { CompletedGoalRow } from '../goals/CompletedGoalRow';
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
  /** Hides the totals and the featured goal, to keep the results above the keyboard. */
  isSearching: boolean;
  onAction: (action: GoalAction) => void;
};

export function CompletedGoalsList({ filter, isSearching, onAction }: CompletedGoalsListProps) {
  const { matchingGoals, visibleGoals, terms } = filter;

  function renderGoal(goal: CompletedGoal) {
    if (!isSearching && goal === visibleGoals[0] && goal.status === 'achieved') {
      return <FeaturedGoal goal={goal} />;
    }
    return (
      <CompletedGoalRow
        goal={goal}
        title={<HighlightedText text={goal.title} terms={terms} />}
        isYearHidden
        trailing={
          goal.status === 'abandoned' && (
            <Chip
              label="Reopen"
              aria-label={`Reopen ${goal.title}`}
              onPress={() => onAction({ kind: 'reopen', goal })}
            />
          )
        }
      />
    );
  }

  return (
    <CardList
      sections={buildYearSections(visibleGoals)}
      getKey={(goal) => goal.id}
      scrollResetKey={filter.query}
      renderItem={renderGoal}
      header={
        <View style={styles.header}>
          {!isSearching && <CompletedTotals goals={matchingGoals} />}
          <CompletedFilters filter={filter} />
        </View>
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

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
