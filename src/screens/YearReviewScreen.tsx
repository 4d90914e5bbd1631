import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { YearSummary } from '@/components/completedGoals/YearSummary';
import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { FilterChips } from '@/shared/components/FilterChips';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { spacing } from '@/theme/tokens';
import { getYear } from '@domain/dates/localDate';
import { listReviewYears } from '@domain/goals/yearReview';

export function YearReviewScreen() {
  const params = useLocalSearchParams<{ year?: string }>();
  const today = useToday();
  const goals = useAppSelector((state) => selectRows(state, 'goals'));
  const routines = useAppSelector((state) => selectRows(state, 'routines'));
  const years = listReviewYears(goals, routines, today);
  const year = years.find((value) => value === Number(params.year)) ?? getYear(today);

  return (
    <Screen
      title="Year in review"
      header={
        <TitleBar
          title="Year in review"
          subtitle={year === getYear(today) ? `${year} so far` : `Looking back on ${year}`}
          fallbackHref="/completed-goals"
        />
      }
    >
      {years.length > 1 && (
        <FilterChips
          label="Year"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={(value) => router.setParams({ year: String(value) })}
          style={styles.years}
        />
      )}
      <YearSummary year={year} />
    </Screen>
  );
}

const styles = StyleSheet.create({ years: { marginBottom: spacing.sm } });
