import Moon from '@lucide/icons/icons/moon';
import Trophy from '@lucide/icons/icons/trophy';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { selectGoalVision } from '@/db/selectors/goals';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { describeGoalDetail } from './describeGoal';

type CompletedGoalRowProps = Partial<ComponentProps<typeof ListRow>> & {
  goal: CompletedGoal;
  /** For rows under a heading that names the year. */
  isYearHidden?: boolean;
};

export function CompletedGoalRow({
  goal,
  isYearHidden = false,
  title,
  ...rowProps
}: CompletedGoalRowProps) {
  const today = useToday();
  const color = useGoalColor(goal.id);
  const visionTitle = useAppSelector((state) => selectGoalVision(state, goal.id)?.title);

  return (
    <ListRow
      title={title ?? goal.title}
      meta={describeGoalDetail(goal, visionTitle, isYearHidden ? undefined : today)}
      picture={
        goal.status === 'achieved' ? (
          <IconCircle icon={Trophy} color={color} />
        ) : (
          <IconCircle icon={Moon} tone="muted" />
        )
      }
      hasChevron
      onPress={() => router.push(`/goals/${goal.id}`)}
      {...rowProps}
    />
  );
}
