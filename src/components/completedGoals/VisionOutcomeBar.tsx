import { View } from 'react-native';

import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { countOutcomes, describeOutcomes } from '@domain/goals/completedGoals';
import type { VisionGoals } from '@domain/goals/yearReview';
import { getVisionColor } from '@domain/visions/visionColor';

type VisionOutcomeBarProps = VisionGoals & {
  /** The number of goals that fills the width. */
  maxCount: number;
};

/** One vision's bar in the year in review: solid for achieved goals, outlined for abandoned. */
export function VisionOutcomeBar({ visionId, goals, maxCount }: VisionOutcomeBarProps) {
  const { visionColors } = useTheme();
  const styles = useStyles();
  const vision = useAppSelector((state) => selectRow(state, 'visions', visionId));
  const counts = countOutcomes(goals);
  const backgroundColor = visionColors[getVisionColor(vision)];

  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {vision?.title}
        </Text>
        <Text variant="detail" tone="secondary">
          {describeOutcomes(counts)}
        </Text>
      </View>
      <View style={[styles.bar, { width: `${(goals.length * 100) / maxCount}%` }]}>
        {counts.achieved > 0 && (
          <View style={[styles.achieved, { flex: counts.achieved, backgroundColor }]} />
        )}
        {counts.abandoned > 0 && <View style={[styles.abandoned, { flex: counts.abandoned }]} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { gap: spacing.sm, padding: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  bar: { height: 8, flexDirection: 'row', gap: spacing.xxs },
  achieved: { borderRadius: radius.pill },
  abandoned: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.muted },
}));
