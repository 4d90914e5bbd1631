import Share from '@lucide/icons/icons/share';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { GoalSky } from '@/components/completedGoals/GoalSky';
import { listYearFigures } from '@/components/completedGoals/YearHighlights';
import { YearShareSheet } from '@/components/completedGoals/YearShareSheet';
import { YearSummary } from '@/components/completedGoals/YearSummary';
import { selectReviewLogs } from '@/db/selectors/goalHistory';
import { selectCompletedGoals } from '@/db/selectors/goals';
import { selectRows, selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { FilterChips } from '@/shared/components/FilterChips';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { spacing } from '@/theme/tokens';
import { getYear } from '@domain/dates/localDate';
import { filterAchievedGoals } from '@domain/goals/completedGoals';
import { getYearActivity, type YearActivity } from '@domain/goals/yearActivity';
import { buildYearReview, getYearRange, listReviewYears } from '@domain/goals/yearReview';

function useYearActivity(year: number): YearActivity {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const goals = useAppSelector((state) => selectRows(state, 'goals'));
  const entries = useAppSelector((state) => selectRows(state, 'goal_entries'));
  const todos = useAppSelector((state) => selectRows(state, 'todos'));
  const logs = useAppSelector((state) => selectReviewLogs(state, getYearRange(year)), shallowEqual);
  return getYearActivity({ goals, logs, entries, todos }, year, today, weekStart);
}

export function YearReviewScreen() {
  const params = useLocalSearchParams<{ year?: string }>();
  const today = useToday();
  const goals = useAppSelector((state) => selectRows(state, 'goals'));
  const routines = useAppSelector((state) => selectRows(state, 'routines'));
  const years = listReviewYears(goals, routines, today);
  const year = years.find((value) => value === Number(params.year)) ?? getYear(today);
  const isCurrentYear = year === getYear(today);
  const review = buildYearReview(useAppSelector(selectCompletedGoals), year);
  const achievedGoals = filterAchievedGoals(review.goals);
  const activity = useYearActivity(year);
  const canShare = achievedGoals.length > 0 || listYearFigures(activity).length > 0;
  const [isSharing, setIsSharing] = useState(false);

  return (
    <Screen
      title="Year in review"
      headerVariant="night"
      header={
        <TitleBar
          title="Year in review"
          subtitle={isCurrentYear ? `${year} so far` : `Looking back on ${year}`}
          fallbackHref="/completed-goals"
          trailing={
            canShare && (
              <IconButton icon={Share} label="Share this year" onPress={() => setIsSharing(true)} />
            )
          }
        />
      }
    >
      <GoalSky
        goals={achievedGoals}
        emptyMessage={isCurrentYear ? 'This year’s first star will rise here' : 'A year on the way'}
      />
      {years.length > 1 && (
        <FilterChips
          label="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={(value) => router.setParams({ year: String(value) })}
          style={styles.years}
        />
      )}
      <YearSummary key={year} year={year} review={review} activity={activity} />
      {isSharing && (
        <YearShareSheet
          year={year}
          achievedGoals={achievedGoals}
          activity={activity}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ years: { marginBottom: spacing.sm } });
