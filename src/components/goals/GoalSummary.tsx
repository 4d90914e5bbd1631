import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectGoalBestStreak, selectGoalStreak } from '@/db/selectors/progress';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/format';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { countDaysSpent, isCompleted } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';
import { formatStreak } from '@domain/routines/streaks';
import { pluralizeNoun } from '@domain/text/text';

import { GoalRing } from './GoalRing';
import { StatRow } from './StatRow';

/** A narrower window shows the figures as two rows of two. */
const MIN_SINGLE_ROW_WIDTH = 375;

type GoalSummaryProps = { goal: Goal };

/** Progress, time, check-offs and streak. The figures of a completed goal are final. */
export function GoalSummary({ goal }: GoalSummaryProps) {
  const today = useToday();
  const isActive = goal.status === 'active';
  const { percent, checkCount, expectedCount } = useGoalProgress(goal.id);
  const selectStreak = isActive ? selectGoalStreak : selectGoalBestStreak;
  const streak = useAppSelector((state) => selectStreak(state, goal.id, today));
  const { width, fontScale } = useWindowDimensions();
  const figureStyle = width / fontScale < MIN_SINGLE_ROW_WIDTH && styles.half;

  return (
    <Card>
      <StatRow>
        <View style={figureStyle}>
          <GoalRing goalId={goal.id} percent={percent} size="large" />
        </View>
        <Stat {...getTimeFigure(goal, today)} style={figureStyle} />
        <Stat
          value={percent === null ? '0' : `${checkCount}/${expectedCount}`}
          label="check-offs"
          style={figureStyle}
        />
        <Stat
          value={streak ? formatStreak(streak) : '–'}
          label={isActive ? 'streak' : 'best streak'}
          style={figureStyle}
        />
      </StatRow>
    </Card>
  );
}

function getTimeFigure(goal: Goal, today: LocalDate): ComponentProps<typeof Stat> {
  if (isCompleted(goal)) {
    const spentCount = countDaysSpent(goal);
    return { value: formatNumber(spentCount), label: pluralizeNoun(spentCount, 'day') };
  }

  const dayCount = countDaysBetween(today, goal.deadline);
  if (dayCount === 0) return { value: 'Due', label: 'today', tone: 'accent' };
  if (dayCount < 0) {
    return { value: `${formatNumber(-dayCount)} d`, label: 'Overdue', tone: 'danger' };
  }
  return { value: formatNumber(dayCount), label: pluralizeNoun(dayCount, 'day left', 'days left') };
}

const styles = StyleSheet.create({ half: { minWidth: '48%' } });
