import Flag from '@lucide/icons/icons/flag';
import { router } from 'expo-router';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useToday } from '@/shared/clock';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { sizes } from '@/theme/tokens';
import { GOAL_STATUS_LABELS } from '@domain/goals/completedGoals';
import { describeTimeLeft } from '@domain/goals/deadline';
import type { Goal } from '@domain/records/types';

type DeadlineRowProps = { goal: Goal; terms?: readonly string[] };

export function DeadlineRow({ goal, terms }: DeadlineRowProps) {
  const today = useToday();
  const color = useGoalColor(goal.id);
  const status =
    goal.status === 'active'
      ? describeTimeLeft(goal.deadline, today)
      : GOAL_STATUS_LABELS[goal.status];
  return (
    <ListRow
      title={terms ? <HighlightedText text={goal.title} terms={terms} /> : goal.title}
      meta={`Goal deadline · ${status}`}
      prefix={<Icon icon={Flag} color={color} size={sizes.iconLarge} />}
      hasChevron
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}
