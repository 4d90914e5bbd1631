import Ellipsis from '@lucide/icons/icons/ellipsis';
import { router } from 'expo-router';
import { View } from 'react-native';

import { selectRoutineLog } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { addDays, DAYS_PER_WEEK, getWeekRange } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Routine } from '@domain/records/types';
import { listRoutineDays } from '@domain/routines/routineDays';
import { findLastActiveDate } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';
import { getCurrentStreak } from '@domain/routines/streaks';

import { Breadcrumb } from './Breadcrumb';
import { describeSchedule } from './describeSchedule';
import { StreakLabel } from './StreakLabel';
import { WeekRings } from './WeekRings';

type RoutineWeekRowProps = {
  routine: Routine;
  /** Counts back from the current week, or from the last week of an ended routine. */
  weeksBack: number;
  terms: readonly string[];
  onOpenMenu: (routineId: Id) => void;
};

export function RoutineWeekRow({ routine, weeksBack, terms, onOpenMenu }: RoutineWeekRowProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const log = useAppSelector((state) => selectRoutineLog(state, routine.id));
  const color = useGoalColor(routine.goal_id);
  const isWide = useIsWideWindow();
  const isLargeText = useIsLargeText();
  if (!log) return null;

  const lastActiveDate = findLastActiveDate(log, today);
  const date = addDays(lastActiveDate ?? today, -weeksBack * DAYS_PER_WEEK);
  const isInProgress = getRoutineState(routine, log.goal, today) === 'in_progress';
  const streakLabel = isInProgress && (
    <StreakLabel streak={getCurrentStreak(log, today, weekStart)} color={color} />
  );

  return (
    <View style={isWide && styles.columns}>
      <ListRow
        title={<HighlightedText text={routine.title} terms={terms} />}
        meta={
          <View style={styles.column}>
            <Breadcrumb goal={log.goal} />
            <Text variant="detail" tone="secondary">
              {describeSchedule(log, date, today, weekStart)}
            </Text>
            {isLargeText && <View style={styles.streak}>{streakLabel}</View>}
          </View>
        }
        trailing={
          <View style={styles.trailing}>
            <IconButton
              icon={Ellipsis}
              label={`Actions for ${routine.title}`}
              variant="plain"
              onPress={() => onOpenMenu(routine.id)}
              style={styles.menuButton}
            />
            {!isLargeText && streakLabel}
          </View>
        }
        onPress={() => router.push(`/routines/${routine.id}`)}
        style={isWide && styles.column}
      />
      {lastActiveDate !== null && (
        <View style={isWide && [styles.column, styles.ringColumn]}>
          <WeekRings
            routine={routine}
            days={listRoutineDays(log, getWeekRange(date, weekStart), today)}
            color={color}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  streak: { alignSelf: 'flex-start' },
  ringColumn: { paddingTop: spacing.ms },
  trailing: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm + spacing.xxs,
  },
  menuButton: { marginRight: -spacing.sm },
}));
