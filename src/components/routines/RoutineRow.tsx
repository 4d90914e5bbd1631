import { router } from 'expo-router';

import { selectRoutineLog } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { getEarliestDate, getWeekRange, type LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { describePeriodCount } from '@domain/routines/dueRule';
import { listRoutineDays } from '@domain/routines/routineDays';
import { getCurrentStreak } from '@domain/routines/streaks';
import { describeUrgency } from '@domain/routines/urgency';

import { Breadcrumb } from './Breadcrumb';
import { RoutineCheckbox } from './RoutineCheckbox';
import { StreakLabel } from './StreakLabel';
import { WeekDots } from './WeekDots';

type RoutineRowProps = {
  routineId: Id;
  date: LocalDate;
  hasBreadcrumb?: boolean;
};

/** A routine on one day. It subscribes to its own log, so a check re-renders no other row. */
export function RoutineRow({ routineId, date, hasBreadcrumb = false }: RoutineRowProps) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const log = useAppSelector((state) => selectRoutineLog(state, routineId));
  const color = useGoalColor(log?.goal.id ?? null);
  if (!log) return null;

  const urgency = date === today ? describeUrgency(log, today, weekStart) : null;
  const streak = getCurrentStreak(log, getEarliestDate(date, today), weekStart);

  return (
    <ListRow
      title={log.routine.title}
      leading={<RoutineCheckbox log={log} date={date} color={color} />}
      meta={
        <>
          <WeekDots
            days={listRoutineDays(log, getWeekRange(date, weekStart), today)}
            color={color}
          />
          <Text variant="detail" tone="secondary">
            {describePeriodCount(log, date, today, weekStart)}
          </Text>
          {urgency !== null && (
            <Text variant="detail" tone="accent">
              {urgency}
            </Text>
          )}
          {hasBreadcrumb && <Breadcrumb goal={log.goal} />}
        </>
      }
      status={<StreakLabel streak={streak} color={color} />}
      onPress={() => router.push(`/routines/${routineId}`)}
    />
  );
}
