import { View } from 'react-native';

import { selectGoalColor } from '@/db/selectors/goals';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import { getGoalTrailShare } from '@domain/goals/pace';

import { GoalFigures } from './GoalFigures';

type ClosingBannerProps = { draft: CompletedGoal };

/** Shows what the goal will look like once it is closed. */
export function ClosingBanner({ draft }: ClosingBannerProps) {
  const styles = useStyles();
  const color = useAppSelector((state) => selectGoalColor(state, draft.id));
  const figures = useFinalFigures(draft);
  const isAchieved = draft.status === 'achieved';

  return (
    <Card variant="flush">
      <Scene
        seed={draft.vision_id}
        color={color}
        progress={getGoalTrailShare(draft, figures.progress?.percent ?? null, draft.completed_on)}
        style={styles.scene}
      >
        <DarkThemeScope>
          <Text variant="title">{isAchieved ? 'You made it' : 'Paths change'}</Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {draft.title}
          </Text>
        </DarkThemeScope>
      </Scene>
      <View style={styles.body}>
        {isAchieved ? (
          <GoalFigures figures={figures} />
        ) : (
          <Text variant="quote" tone="secondary">
            Letting go makes room for what matters now. Every step you took still counts, and you
            can always come back to it.
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scene: { minHeight: 136, justifyContent: 'space-between', gap: spacing.xs, padding: spacing.md },
  body: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
}));
