import { selectGoalColor } from '@/db/selectors/goals';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { formatFullDate } from '@/shared/format';
import { darkColors } from '@/theme/colors';
import { countDaysEarly, describeTiming, type CompletedGoal } from '@domain/goals/completedGoals';

import { SHARE_ART_HEIGHT } from './ShareCard';
import { ShareSheet } from './ShareSheet';
import { listFigures } from '../goals/GoalFigures';

type GoalShareSheetProps = { goal: CompletedGoal; onClose: () => void };

export function GoalShareSheet({ goal, onClose }: GoalShareSheetProps) {
  const color = useAppSelector((state) => selectGoalColor(state, goal.id));
  const figures = useFinalFigures(goal);
  const date = formatFullDate(goal.completed_on);

  return (
    <ShareSheet
      title="Share this goal"
      fileName={`waylight-goal-${goal.completed_on}.png`}
      content={{
        art: (
          <Scene
            seed={goal.id}
            color={color}
            variant="hero"
            progress={1}
            fadeColor={darkColors.page}
            style={{ height: SHARE_ART_HEIGHT }}
          />
        ),
        color,
        overline: 'Goal achieved',
        title: goal.title,
        detail: countDaysEarly(goal) > 0 ? `${date} · ${describeTiming(goal)}` : date,
        figures: listFigures(figures),
      }}
      onClose={onClose}
    />
  );
}
