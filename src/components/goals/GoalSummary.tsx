import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectGoalStreak } from '@/db/selectors/progress';
import { useGoalProgress, useHasRoutines, useTodoProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { formatPercent } from '@domain/progress/progress';
import type { Goal } from '@domain/records/types';
import { formatStreak } from '@domain/routines/streaks';
import { pluralizeNoun } from '@domain/text/text';

import { GoalRing } from './GoalRing';
import { StatRow } from './StatRow';

/** A narrower window shows the figures as two rows of two. */
const MIN_SINGLE_ROW_WIDTH = 375;

type GoalSummaryProps = { goal: Goal };

/** Progress and time, then check-offs and streak, or the to-dos of a goal without routines. */
export function GoalSummary({ goal }: GoalSummaryProps) {
  const today = useToday();
  const { percent, checkCount, expectedCount } = useGoalProgress(goal.id);
  const hasRoutines = useHasRoutines(goal.id);
  const todos = useTodoProgress(goal.id);
  const streak = useAppSelector((state) => selectGoalStreak(state, goal.id, today));
  const { width, fontScale } = useWindowDimensions();
  const figureStyle = hasRoutines && width / fontScale < MIN_SINGLE_ROW_WIDTH && styles.half;

  return (
    <Card style={styles.card}>
      <StatRow style={!hasRoutines && styles.compactRow}>
        <View style={figureStyle}>
          <GoalRing goalId={goal.id} percent={percent} size="large" />
        </View>
        <Stat {...getTimeFigure(goal, today)} style={figureStyle} />
        {hasRoutines && (
          <>
            <Stat {...getCheckFigure(checkCount, expectedCount)} style={figureStyle} />
            <Stat value={streak ? formatStreak(streak) : '–'} label="streak" style={figureStyle} />
          </>
        )}
        {!hasRoutines && todos && (
          <Stat
            value={`${todos.doneCount} of ${todos.totalCount}`}
            label={pluralizeNoun(todos.totalCount, 'to-do')}
          />
        )}
      </StatRow>
      {percent !== null && (
        <Text variant="detail" tone="secondary">
          {`${formatPercent(percent)} of your plan kept so far`}
        </Text>
      )}
    </Card>
  );
}

function getCheckFigure(checkCount: number, expectedCount: number): ComponentProps<typeof Stat> {
  return expectedCount === 0
    ? { value: formatNumber(checkCount), label: pluralizeNoun(checkCount, 'check-off') }
    : { value: `${checkCount}/${expectedCount}`, label: 'check-offs' };
}

function getTimeFigure(goal: Goal, today: LocalDate): ComponentProps<typeof Stat> {
  const dayCount = countDaysBetween(today, goal.deadline);
  if (dayCount === 0) return { value: 'Due', label: 'today', tone: 'accent' };
  if (dayCount < 0) {
    return { value: `${formatNumber(-dayCount)} d`, label: 'Overdue', tone: 'danger' };
  }
  return { value: formatNumber(dayCount), label: pluralizeNoun(dayCount, 'day left', 'days left') };
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  compactRow: { justifyContent: 'flex-start', columnGap: spacing.lg },
  half: { minWidth: '48%' },
});
