import Plus from '@lucide/icons/icons/plus';
import Share from '@lucide/icons/icons/share';
import Undo2 from '@lucide/icons/icons/undo-2';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectCompletedGoals, selectGoalColor } from '@/db/selectors/goals';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import type { Achievement } from '@/hooks/goals/useGoalForm';
import { useAppSelector } from '@/hooks/store';
import { Button } from '@/shared/components/Button';
import { Overlay } from '@/shared/components/overlay/Overlay';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { Touchable } from '@/shared/components/Touchable';
import { darkColors, darkVisionColors } from '@/theme/colors';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import { filterAchievedGoals } from '@domain/goals/completedGoals';

import { CelebrationScene } from './CelebrationScene';
import { GoalShareSheet } from './GoalShareSheet';
import { describeStarCount } from './GoalSky';
import { summarizeFigures } from '../goals/GoalFigures';

/** The room that the text and the buttons need under the scene. */
const CONTENT_HEIGHT = 345;
const MIN_SCENE_HEIGHT = 250;
const MAX_SCENE_HEIGHT = 620;
const MAX_DISPLAY_TITLE_LENGTH = 30;

type CelebrationProps = {
  achievement: Achievement;
  /** Called once the overlay has left the screen. The parent must then unmount it. */
  onClose: () => void;
};

/** Covers the screen after a goal is saved as achieved. */
export function Celebration({ achievement: { goal, undo }, onClose }: CelebrationProps) {
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.bottom - CONTENT_HEIGHT;
  const { showToast } = useToast();
  const isMotionReduced = useReducedMotion();
  const [isPlaying, setIsPlaying] = useState(!isMotionReduced);
  const [isSharing, setIsSharing] = useState(false);
  const [closing, setClosing] = useState<{ afterClose: () => void } | null>(null);
  const color = useAppSelector((state) => selectGoalColor(state, goal.id));
  const figures = useFinalFigures(goal);
  const achievedGoals = filterAchievedGoals(useAppSelector(selectCompletedGoals));
  const goals = [goal, ...achievedGoals.filter(({ id }) => id !== goal.id)];

  useEffect(() => () => closing?.afterClose(), [closing]);

  const stopAnimation = () => setIsPlaying(false);
  const closeAndUndo = () => setClosing({ afterClose: undo });
  const closeAndAddGoal = () =>
    setClosing({ afterClose: () => router.push(`/goals/new?visionId=${goal.vision_id}`) });

  function closeWithToast() {
    const toast = {
      message: 'Goal achieved. Well done.',
      action: { label: 'Undo', onPress: undo },
    };
    setClosing({ afterClose: () => showToast(toast) });
  }

  return (
    <Overlay
      label="You made it"
      isVisible={!closing}
      onRequestClose={closeWithToast}
      onDismiss={onClose}
    >
      <StatusBar style="light" />
      <DarkThemeScope>
        <ScrollView
          bounces={false}
          style={styles.page}
          contentContainerStyle={[styles.column, { paddingBottom: insets.bottom + spacing.sm }]}
          onAccessibilityEscape={closeWithToast}
        >
          <View>
            <CelebrationScene
              goals={goals}
              height={Math.min(Math.max(freeHeight, MIN_SCENE_HEIGHT), MAX_SCENE_HEIGHT)}
              isPlaying={isPlaying}
              onEnd={stopAnimation}
            />
            {isPlaying && (
              <Touchable
                aria-label="Skip animation"
                onPress={stopAnimation}
                style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}
              >
                <Text variant="detail" tone="secondary" align="right" style={styles.skip}>
                  Skip
                </Text>
              </Touchable>
            )}
          </View>
          <View style={styles.text}>
            <Text variant="capitals" align="center" color={darkVisionColors[color]}>
              {goals.length === 1 ? 'Your first star' : describeStarCount(goals.length)}
            </Text>
            <Text
              variant={goal.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
              align="center"
              headingLevel={1}
            >
              {goal.title}
            </Text>
            <Text variant="subtitle" tone="secondary" align="center">
              {summarizeFigures(figures)}
            </Text>
          </View>
          <View style={styles.actions}>
            <View style={styles.row}>
              <Button
                label="Share"
                icon={Share}
                variant="secondary"
                size="small"
                onPress={() => setIsSharing(true)}
                style={styles.rowButton}
              />
              <Button
                label="Set next goal"
                icon={Plus}
                variant="secondary"
                size="small"
                onPress={closeAndAddGoal}
                style={styles.rowButton}
              />
            </View>
            <Button label="Done" onPress={closeWithToast} />
            <TextButton
              label="Undo"
              icon={Undo2}
              tone="secondary"
              size="small"
              onPress={closeAndUndo}
            />
          </View>
        </ScrollView>
        {isSharing && <GoalShareSheet goal={goal} onClose={() => setIsSharing(false)} />}
      </DarkThemeScope>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: darkColors.page },
  column: { flexGrow: 1, width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  skip: { padding: spacing.md },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  actions: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.ms },
});
