import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatMonthName } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { describeOutcomes, countOutcomes, GOAL_STATUS_LABELS } from '@domain/goals/completedGoals';
import type { MonthGoals } from '@domain/goals/yearReview';

const MAX_BAR_HEIGHT = 84;
const MAX_GOAL_HEIGHT = 36;

type MonthBarsProps = { months: readonly MonthGoals[] };

/** Goals closed in each month. Achieved goals are solid and abandoned goals are outlined. */
export function MonthBars({ months }: MonthBarsProps) {
  const styles = useStyles();
  const maxCount = Math.max(...months.map(({ goals }) => goals.length));
  const goalHeight = Math.min(MAX_BAR_HEIGHT / maxCount, MAX_GOAL_HEIGHT);

  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {months.map(({ month, goals }) => {
          const counts = countOutcomes(goals);
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${formatMonthName(month)}: ${describeOutcomes(counts)}`}
              style={styles.column}
            >
              {goals.length > 0 && (
                <Text variant="numeral" align="center" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                  {goals.length}
                </Text>
              )}
              {counts.abandoned > 0 && (
                <View style={[styles.abandoned, { height: counts.abandoned * goalHeight }]} />
              )}
              {counts.achieved > 0 && (
                <View style={[styles.achieved, { height: counts.achieved * goalHeight }]} />
              )}
              {goals.length === 0 && <View style={styles.baseline} />}
              <Text
                variant="detail"
                tone="secondary"
                align="center"
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {formatMonthName(month, 'narrow')}
              </Text>
            </View>
          );
        })}
      </View>
      <View aria-hidden style={styles.legend}>
        {(['achieved', 'abandoned'] as const).map((outcome) => (
          <View key={outcome} style={styles.legendItem}>
            <View style={[styles[outcome], styles.swatch]} />
            <Text variant="detail" tone="secondary">
              {GOAL_STATUS_LABELS[outcome]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.ms },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs + spacing.xxs },
  column: { flex: 1, gap: spacing.xxs },
  achieved: { borderRadius: radius.small / 2, backgroundColor: colors.accent },
  abandoned: { borderRadius: radius.small / 2, borderWidth: 1, borderColor: colors.muted },
  baseline: { height: 3, borderRadius: radius.pill, backgroundColor: colors.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 12, height: 12 },
}));
