import { selectPaceSeries } from '@/db/selectors/progress';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { describePace, isOnPace } from '@domain/goals/pace';
import type { Goal } from '@domain/records/types';

import { PaceChart } from './PaceChart';

type GoalPaceProps = { goal: Goal };

/** Renders nothing for a goal whose routines expect no checks. */
export function GoalPace({ goal }: GoalPaceProps) {
  const today = useToday();
  const color = useGoalColor(goal.id);
  const progress = useGoalProgress(goal.id);
  const series = useAppSelector((state) => selectPaceSeries(state, goal, today));
  if (!series.at(-1)?.expectedCount) return null;

  const isRunning = goal.status === 'active' && progress.percent !== null;
  const counts = `${progress.checkCount} of ${progress.expectedCount} expected`;
  const markerLabel = isRunning ? `Today: ${counts}` : counts;

  return (
    <Section
      title="Pace"
      detail={isRunning ? describePace(progress) : undefined}
      detailTone={isOnPace(progress) ? 'success' : 'secondary'}
    >
      <Card>
        <PaceChart
          series={series}
          color={color}
          markerLabel={progress.percent === null ? 'Not started yet' : markerLabel}
        />
      </Card>
    </Section>
  );
}
