import { selectGoalBestStreak, selectGoalStreak } from '@/db/selectors/progress';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/format';
import { countDaysBetween } from '@domain/dates/localDate';
import { countDaysSpent, isCompleted } from '@domain/goals/completedGoals';
import type { Goal } from '@domain/records/types';
import { formatStreak } from '@domain/routines/streaks';
import { formatCount } from '@domain/text/text';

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
        <GoalRing goalId={goal.id} percent={percent} size="large" />
        <TimeStat goal={goal} />
        <Stat
          value={percent === null ? '0' : `${checkCount}/${expectedCount}`}
          label="check-offs"
        />
        <Stat
          value={streak ? formatStreak(streak) : '–'}
          label={isActive ? 'streak' : 'best streak'}
        />
      </StatRow>
    </Card>
  );
}

function TimeStat({ goal }: GoalSummaryProps) {
  const today = useToday();
  if (isCompleted(goal)) {
    const spentCount = countDaysSpent(goal);
    return <Stat value={formatNumber(spentCount)} label={spentCount === 1 ? 'day' : 'days'} />;
  }

  const dayCount = countDaysBetween(today, goal.deadline);
  if (dayCount === 0) return <Stat value="Due" label="today" tone="accent" />;
  if (dayCount < 0)
    return <Stat value="Overdue" label={`by ${formatCount(-dayCount, 'day')}`} tone="danger" />;
  return <Stat value={formatNumber(dayCount)} label={dayCount === 1 ? 'day left' : 'days left'} />;
}
