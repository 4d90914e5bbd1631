import { View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { countDaysBetween, getLatestDate } from '@domain/dates/localDate';
import {
  countDaysEarly,
  describeTiming,
  getActualRange,
  type CompletedGoal,
} from '@domain/goals/completedGoals';

type DateComparisonProps = { goal: CompletedGoal };

/** The planned and the actual dates as two bars on one time axis. */
export function DateComparison({ goal }: DateComparisonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const goalColor = useGoalColor(goal.id);
  const actual = getActualRange(goal);
  const axisEnd = getLatestDate(goal.deadline, actual.end);
  const bars = [
    { label: 'Planned', start: goal.start_date, end: goal.deadline, color: colors.muted },
    { label: 'Actual', ...actual, color: goalColor },
  ];

  return (
    <Section
      title="Dates"
      detail={goal.status === 'achieved' ? describeTiming(goal) : undefined}
      detailTone={countDaysEarly(goal) >= 0 ? 'success' : 'secondary'}
    >
      <Card style={styles.card}>
        {bars.map(({ label, start, end, color }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={styles.labels}>
              <Text variant="label">{label}</Text>
              <Text variant="detail" tone="secondary">
                {formatDateRange(start, end, today)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={{ flexGrow: countDaysBetween(actual.start, start) }} />
              <View
                style={[
                  styles.bar,
                  { flexGrow: countDaysBetween(start, end) + 1, backgroundColor: color },
                ]}
              />
              <View style={{ flexGrow: countDaysBetween(end, axisEnd) }} />
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md },
  entry: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  bar: { minWidth: 6, borderRadius: radius.pill },
}));
