import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CompletedGoalsList } from '@/components/completedGoals/CompletedGoalsList';
import { GoalActionSheet, type GoalAction } from '@/components/goals/GoalActionSheet';
import { useCompletedGoalsFilter } from '@/hooks/goals/useCompletedGoalsFilter';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TitleBar } from '@/shared/components/TitleBar';
import { spacing } from '@/theme/tokens';

export function CompletedGoalsScreen() {
  const filter = useCompletedGoalsFilter();
  const [isSearching, setIsSearching] = useState(false);
  const [action, setAction] = useState<GoalAction | null>(null);

  function toggleSearch() {
    setIsSearching(!isSearching);
    filter.setQuery('');
  }

  const searchButton = (
    <IconButton
      icon={isSearching ? X : Search}
      label={isSearching ? 'Close search' : 'Search'}
      onPress={toggleSearch}
    />
  );

  return (
    <>
      <Screen
        title="Completed goals"
        isScrollable={!filter.hasGoals}
        header={
          <TitleBar
            title="Completed goals"
            subtitle="What you saw through"
            fallbackHref="/plan"
            trailing={filter.hasGoals && searchButton}
          />
        }
      >
        {filter.hasGoals ? (
          <>
            {isSearching && (
              <SearchField
                label="Search completed goals"
                value={filter.query}
                onChange={filter.setQuery}
                autoFocus
                style={styles.search}
              />
            )}

            <CompletedGoalsList filter={filter} isSearching={isSearching} onAction={setAction} />
          </>
        ) : (
          <EmptyState
            picture={<EmptyArt kind="completed" size={148} />}
            title="Your finished goals will gather here"
            message="When you mark a goal as achieved, or let one go, it moves here with its whole story: the dates, the check-offs and what you learnt."
            action={{ label: 'Back to Plan', onPress: () => router.dismissTo('/plan') }}
            secondaryAction={{
              label: 'Year in review',
              onPress: () => router.push('/year-in-review'),
            }}
          />
        )}
      </Screen>
      {action && <GoalActionSheet {...action} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: spacing.sm } });
