import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { Ring } from '@/shared/components/Ring';
import { formatPercent } from '@domain/progress/progress';
import type { Id } from '@domain/records/ids';

const DIMENSIONS = { regular: { size: 46, strokeWidth: 3 }, large: { size: 64, strokeWidth: 4 } };

type GoalRingProps = { goalId: Id; percent: number | null; size?: keyof typeof DIMENSIONS };

export function GoalRing({ goalId, percent, size = 'regular' }: GoalRingProps) {
  const color = useGoalColor(goalId);
  return (
    <Ring
      {...DIMENSIONS[size]}
      progress={percent === null ? null : percent / 100}
      color={color}
      text={formatPercent(percent)}
      label={percent === null ? 'No progress to measure yet' : `Progress ${formatPercent(percent)}`}
    />
  );
}
