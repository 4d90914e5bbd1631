import { selectPaceSeries } from '@/db/selectors/progress';
import { selectGoalLogs } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { usePaceLabel } from '@/hooks/goals/usePaceLabel';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { describeCatchUp } from '@domain/goals/pace';
import type { Goal } from '@domain/records/types';

import { PaceChart } from './PaceChart';

type GoalPaceProps = { goal: Goal };

/** Renders nothing for a goal whose routines have expected no checks yet. */
export function GoalPace({ goal }: GoalPaceProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const color = useGoalColor(goal.id);
  const progress = useGoalProgress(goal.id);
  const pace = usePaceLabel(goal);
  const logs = useAppSelector((state) => selectGoalLogs(state, goal.id));
  const series = useAppSelector((state) => selectPaceSeries(state, goal, today));
  if (!series.at(-1)?.expectedCount) return null;

  const counts = `${progress.checkCount} of ${progress.expectedCount} expected`;
  const markerLabel = goal.status === 'active' ? `Today: ${counts}` : counts;

  return (
    <Section title="Pace" detail={pace?.text} detailTone={pace?.tone}>
      <Card style={styles.card}>
        <PaceChart series={series} color={color} markerLabel={markerLabel} />
        {pace && pace.status !== 'on_pace' && (
          <Text variant="detail" tone="secondary">
            {describeCatchUp(goal, logs, today, weekStart)}
          </Text>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.sm } }));
