import Pencil from '@lucide/icons/icons/pencil';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectGoalVision } from '@/db/selectors/goals';
import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { useToday } from '@/shared/clock';
import { BackButton } from '@/shared/components/BackButton';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { formatDateRange } from '@/shared/format';
import { darkColors, darkVisionColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { isCompleted } from '@domain/goals/completedGoals';
import { getGoalTrailShare } from '@domain/goals/pace';
import type { Goal } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { OutcomeText } from './OutcomeText';

const SCENE_HEIGHT = 184;

type GoalHeroProps = { goal: Goal };

/** The head of a goal's page. Its trail animates when the goal advances or is achieved. */
export function GoalHero({ goal }: GoalHeroProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const vision = useAppSelector((state) => selectGoalVision(state, goal.id));
  const trailShare = getGoalTrailShare(goal, useGoalProgress(goal.id).percent, today);
  const [initialTrailShare] = useState(trailShare);
  const color = getVisionColor(vision);

  return (
    <View style={styles.hero}>
      <DarkThemeScope>
        <Scene
          // An achieved goal has a landscape of its own.
          seed={goal.status === 'achieved' ? goal.id : goal.vision_id}
          color={color}
          variant="banner"
          progress={trailShare}
          animateFrom={initialTrailShare}
          fadeColor={darkColors.page}
          topInset={insets.top}
          style={{ height: SCENE_HEIGHT + insets.top }}
        >
          <View style={styles.buttons}>
            <BackButton fallbackHref="/plan" />
            <IconButton
              icon={Pencil}
              label="Edit goal"
              onPress={() => router.push(`/goals/${goal.id}/edit`)}
            />
          </View>
        </Scene>
        <View style={styles.text}>
          <Text variant="capitals" numberOfLines={2} color={darkVisionColors[color]}>
            {vision?.title}
          </Text>
          <Text variant="title" headingLevel={1}>
            {goal.title}
          </Text>
          {isCompleted(goal) ? (
            <OutcomeText goal={goal} />
          ) : (
            <Text variant="detail" tone="secondary">
              {formatDateRange(goal.start_date, goal.deadline, today)}
            </Text>
          )}
        </View>
      </DarkThemeScope>
    </View>
  );
}

const useStyles = createStyles(({ radius, scheme, spacing }) => ({
  hero: {
    overflow: 'hidden',
    // In the dark theme the hero blends into the page, and its own padding is the gap.
    marginBottom: scheme === 'dark' ? 0 : spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: darkColors.page,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
  text: { gap: spacing.xxs, marginTop: -spacing.xl, padding: spacing.md },
}));
