import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Flame from '@lucide/icons/icons/flame';
import { useState } from 'react';
import { View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { MetaItem } from '@/shared/components/MetaItem';
import { formatDateRange } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { formatPercent, getRoutineProgress } from '@domain/progress/progress';
import { getHistoryPage } from '@domain/routines/historyPage';
import { countChecksByDate, isBreakDay, type RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';
import { formatStreak, getBestStreak, getCurrentStreak } from '@domain/routines/streaks';
import { formatCount } from '@domain/text/text';

import { HistoryGrid } from './HistoryGrid';
import { COLUMN_WIDTH } from './historyGridLayout';
import { useGridWidth } from './useGridWidth';

type RoutineStatsProps = { log: RoutineLog };

/** A routine's history grid, with its fraction and streaks under it. */
export function RoutineStats({ log }: RoutineStatsProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const color = useGoalColor(log.goal.id);
  const weekCount = Math.floor(useGridWidth() / COLUMN_WIDTH);
  const [pageIndex, setPageIndex] = useState(0);

  const isInProgress = getRoutineState(log.routine, log.goal, today) === 'in_progress';
  const { activeRange } = log;
  const range = getHistoryPage(activeRange, { pageIndex, weekCount, today, weekStart });
  const rangeLabel = formatDateRange(range.start, range.end, today);
  const counts = countChecksByDate([log], range);
  const hasEarlierPage = range.start > activeRange.start;
  const { checkCount, expectedCount, percent } = getRoutineProgress(log, today);
  const streak = getCurrentStreak(log, today, weekStart);
  const bestStreak = getBestStreak(log, today, weekStart);

  return (
    <View style={styles.stats}>
      <HistoryGrid
        range={range}
        isBreakDay={(date) => isBreakDay(log, date)}
        counts={counts}
        color={color}
        label={`${log.routine.title}: ${formatCount(counts.size, 'check-off')}, ${rangeLabel}`}
      />
      <View style={styles.footer}>
        <View style={styles.figures}>
          <MetaItem
            label={`${checkCount}/${expectedCount} check-offs · ${formatPercent(percent)}`}
          />
          <View style={styles.streaks}>
            {isInProgress && streak.length > 0 && (
              <MetaItem icon={Flame} label={formatStreak(streak)} color={color} />
            )}
            {bestStreak.length > 0 && (
              <MetaItem label={`Best ${formatStreak(bestStreak)}`} tone="muted" />
            )}
          </View>
        </View>
        {(hasEarlierPage || pageIndex > 0) && (
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label={`Earlier history of ${log.routine.title}`}
              variant="plain"
              disabled={!hasEarlierPage}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={`Later history of ${log.routine.title}`}
              variant="plain"
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stats: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.ms,
  },
  streaks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  pager: { flexDirection: 'row', marginRight: -spacing.ms },
}));
