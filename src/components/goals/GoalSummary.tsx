import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectGoalBestStreak, selectGoalStreak } from '@/db/selectors/progress';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { countDaysSpent, isCompleted } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';
import { formatStreak } from '@domain/routines/streaks';

import { GoalRing } from './GoalRing';
import { StatRow } from './StatRow';

type GoalSummaryProps = { goal: Goal };

/** Progress, time, check-offs and streak. The figures of a completed goal are final. */
export function GoalSummary({ goal }: GoalSummaryProps) {
  const today = useToday();
  const isActive = goal.status === 'active';
  const { percent, checkCount, expectedCount } = useGoalProgress(goal.id);
  const selectStreak = isActive ? selectGoalStreak : selectGoalBestStreak;
  const streak = useAppSelector((state) => selectStreak(state, goal.id, today));

  return (
    <Card>
      <StatRow>
        <View style={styles.pair}>
          <View style={styles.figure}>
            <GoalRing goalId={goal.id} percent={percent} size="large" />
          </View>
          <Stat {...getTimeFigure(goal, today)} style={styles.figure} />
        </View>
        <View style={styles.pair}>
          <Stat
            value={percent === null ? '0' : `${checkCount}/${expectedCount}`}
            label="check-offs"
            style={styles.figure}
          />
          <Stat
            value={streak ? formatStreak(streak) : '–'}
            label={isActive ? 'streak' : 'best streak'}
            style={styles.figure}
          />
        </View>
      </StatRow>
    </Card>
  );
}

function getTimeFigure(goal: Goal, today: LocalDate): ComponentProps<typeof Stat> {
  if (isCompleted(goal)) {
    const spentCount = countDaysSpent(goal);
    return { value: formatNumber(spentCount), label: spentCount === 1 ? 'day' : 'days' };
  }

  const dayCount = countDaysBetween(today, goal.deadline);
  if (dayCount === 0) return { value: 'Due', label: 'today', tone: 'accent' };
  if (dayCount < 0)
    return { value: `${formatNumber(-dayCount)} d`, label: 'Overdue', tone: 'danger' };
  return { value: formatNumber(dayCount), label: dayCount === 1 ? 'day left' : 'days left' };
}

const styles = StyleSheet.create({
  // The figures wrap in pairs, so a narrow screen shows two rows of two.
  pair: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  figure: { minWidth: 68, flexGrow: 1 },
});
