import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CompletedGoalsList } from '@/components/completedGoals/CompletedGoalsList';
import { describeStarCount, GoalSky } from '@/components/completedGoals/GoalSky';
import { GoalActionSheet, type GoalAction } from '@/components/goals/GoalActionSheet';
import { useCompletedGoalsFilter } from '@/hooks/goals/useCompletedGoalsFilter';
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
  const starCount = filter.achievedGoals.length;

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
        headerVariant="night"
        header={
          <TitleBar
            title="Completed goals"
            subtitle={starCount > 0 ? describeStarCount(starCount) : 'A sky of your own'}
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
          <>
            <GoalSky goals={filter.achievedGoals} />
            <EmptyState
              title="Finished goals gather here"
              message="Every goal you achieve becomes a star, with the whole story of how you got there."
              action={{ label: 'Back to Plan', onPress: () => router.dismissTo('/plan') }}
              secondaryAction={{
                label: 'Year in review',
                onPress: () => router.push('/year-in-review'),
              }}
            />
          </>
        )}
      </Screen>
      {action && <GoalActionSheet {...action} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { marginVertical: spacing.sm } });
