import { View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Ring } from '@/shared/components/Ring';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatShortDate } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { createStyles } from '@/theme/createStyles';
import { formatPercent, getRoutineProgress } from '@domain/progress/progress';
import { sumDayAmounts } from '@domain/routines/dayAmounts';
import type { RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';
import { formatStreak, getBestStreak, getCurrentStreak } from '@domain/routines/streaks';
import { pluralizeNoun } from '@domain/text/text';

import { buildQuantityFigure } from '../../goals/GoalFigures';
import { describeSchedule } from '../describeSchedule';

const RING_SIZE = 64;
const MIN_STATS_WIDTH = 110;

type RoutineFiguresProps = { log: RoutineLog; color: string };

export function RoutineFigures({ log, color }: RoutineFiguresProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const columnStyle = useColumnStyle(MIN_STATS_WIDTH);
  const { routine, goal } = log;
  const { checkCount, expectedCount, percent } = getRoutineProgress(log, today);

  function getTotal() {
    if (routine.daily_amount === null) {
      return { value: formatNumber(checkCount), label: pluralizeNoun(checkCount, 'check-off') };
    }
    return buildQuantityFigure({ amount: sumDayAmounts(log), unit: routine.unit }, 'in all');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Ring
          size={RING_SIZE}
          strokeWidth={4}
          color={color}
          progress={percent === null ? null : percent / 100}
          text={formatPercent(percent)}
          label={`${checkCount} of ${expectedCount} check-offs so far`}
        />
        <View style={[styles.stats, columnStyle]}>
          {getRoutineState(routine, goal, today) !== 'ended' && (
            <Stat value={formatStreak(getCurrentStreak(log, today, weekStart))} label="streak" />
          )}
          <Stat value={formatStreak(getBestStreak(log, today, weekStart))} label="best" />
          <Stat {...getTotal()} />
        </View>
      </View>
      <Text variant="detail" tone="secondary">
        {describeSchedule(log, today, today, weekStart)}
        {log.lineage && ` · carried on from ${formatShortDate(routine.start_date, today)}`}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.ms },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.ms,
    rowGap: spacing.sm,
  },
}));
