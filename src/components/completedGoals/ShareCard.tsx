import type { ComponentProps, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectGoalColor } from '@/db/selectors/goals';
import { useFinalFigures } from '@/hooks/goals/useFinalFigures';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { StarDivider } from '@/shared/components/StarDivider';
import { Text } from '@/shared/components/Text';
import { formatFullDate } from '@/shared/format';
import { darkColors, darkVisionColors } from '@/theme/colors';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { countDaysEarly, describeTiming, type CompletedGoal } from '@domain/goals/completedGoals';

import { listFigures } from '../goals/GoalFigures';

type ShareCardProps = { goal: CompletedGoal; ref: Ref<View> };

/** The picture that leaves the app. It must never contain diary text or the closing note. */
export function ShareCard({ goal, ref }: ShareCardProps) {
  const color = useAppSelector((state) => selectGoalColor(state, goal.id));
  const figures = useFinalFigures(goal);

  return (
    // Android can capture only a view that is not flattened into its parent.
    <View ref={ref} collapsable={false} style={styles.card}>
      <DarkThemeScope>
        <Scene
          seed={goal.vision_id}
          color={color}
          variant="hero"
          progress={1}
          fadeColor={darkColors.page}
          style={styles.scene}
        />
        <View style={styles.body}>
          <CardText variant="capitals" color={darkVisionColors[color]}>
            Goal achieved
          </CardText>
          <CardText variant="title">{goal.title}</CardText>
          <CardText variant="detail" tone="secondary">
            {formatFullDate(goal.completed_on)}
            {countDaysEarly(goal) > 0 && ` · ${describeTiming(goal)}`}
          </CardText>
          <View style={styles.figures}>
            {listFigures(figures).map(({ value, label }) => (
              <View key={label} accessible style={styles.figure}>
                <CardText variant="heading">{value}</CardText>
                <CardText variant="caption" tone="secondary">
                  {label}
                </CardText>
              </View>
            ))}
          </View>
          <StarDivider />
          <CardText variant="numeral" tone="accent">
            Waylight
          </CardText>
        </View>
      </DarkThemeScope>
    </View>
  );
}

/** Ignores the system's text size, so that the picture is the same on every device. */
function CardText(props: ComponentProps<typeof Text>) {
  return <Text align="center" allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: darkColors.page },
  scene: { height: 216 },
  // The overlap hides the seam that subpixel positions leave in a capture.
  body: {
    gap: spacing.xs,
    marginTop: -1,
    padding: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: darkColors.page,
  },
  figures: { flexDirection: 'row', marginTop: spacing.sm },
  figure: { flex: 1 },
});
