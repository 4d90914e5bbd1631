import Moon from '@lucide/icons/icons/moon';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { selectGoalColor } from '@/db/selectors/goals';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { summarizeFigures } from '../goals/GoalFigures';
import { OutcomeText } from '../goals/OutcomeText';

// Both cards omit the year, which the list's headings name.

type GoalCardProps = { goal: CompletedGoal; title: ReactNode };

export function AchievedGoalCard({ goal, title }: GoalCardProps) {
  const styles = useStyles();
  const color = useAppSelector((state) => selectGoalColor(state, goal.id));
  const figures = useFinalFigures(goal);

  return (
    <Touchable onPress={() => router.push(`/goals/${goal.id}`)} style={styles.control}>
      <Scene seed={goal.id} color={color} progress={1} style={styles.scene}>
        <DarkThemeScope>
          <View style={styles.text}>
            <Text variant="button" numberOfLines={4}>
              {title}
            </Text>
            <OutcomeText goal={goal} isYearHidden />
          </View>
          <Text variant="label">{summarizeFigures(figures)}</Text>
        </DarkThemeScope>
      </Scene>
    </Touchable>
  );
}

export function AbandonedGoalCard({
  goal,
  title,
  onReopen,
}: GoalCardProps & { onReopen: () => void }) {
  const styles = useStyles();
  const figures = useFinalFigures(goal);

  return (
    <Card variant="flush">
      <ListRow
        title={title}
        meta={
          <View style={styles.meta}>
            <OutcomeText goal={goal} isYearHidden />
            <Text variant="detail" tone="muted">
              {summarizeFigures(figures)}
            </Text>
          </View>
        }
        picture={<Icon icon={Moon} tone="muted" />}
        action={<Chip label="Reopen" aria-label={`Reopen ${goal.title}`} onPress={onReopen} />}
        onPress={() => router.push(`/goals/${goal.id}`)}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  control: { borderRadius: radius.card },
  scene: {
    minHeight: 132,
    justifyContent: 'space-between',
    gap: spacing.ms,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  meta: { flex: 1 },
  text: { gap: spacing.xxs },
}));
