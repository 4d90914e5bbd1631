import { router } from 'expo-router';

import { EndBreakButton } from '@/components/breaks/BreakRow';
import { describeBreak } from '@/components/breaks/describeBreak';
import { selectRoutineLog } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useBreakActions } from '@/hooks/routines/useBreakActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatAmount, formatAmountOfTarget } from '@/shared/format';
import { isPlannedOn } from '@domain/calendar/sessions';
import { getEarliestDate, getWeekRange, type LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { findOwnBreak, isSkip } from '@domain/routines/breaks';
import { getAmountStep, getDayAmount } from '@domain/routines/dayAmounts';
import { describePeriodCount } from '@domain/routines/dueRule';
import { getFrequencyOn, getPeriodUnit } from '@domain/routines/frequency';
import { listRoutineDays } from '@domain/routines/routineDays';
import { isCheckedOn, type RoutineLog } from '@domain/routines/routineLog';
import { getCurrentStreak } from '@domain/routines/streaks';
import { describeUrgency } from '@domain/routines/urgency';

import { Breadcrumb } from './Breadcrumb';
import { RoutineCheckbox } from './RoutineCheckbox';
import type { OpenSheet } from './sheetRequest';
import { StepButtons } from './StepButtons';
import { StreakLabel } from './StreakLabel';
import { WeekDots } from './WeekDots';

type RoutineRowProps = {
  routineId: Id;
  date: LocalDate;
  hasBreadcrumb?: boolean;
  onOpenSheet: OpenSheet;
};

/** A routine on one day. It subscribes to its own log, so a check re-renders no other row. */
export function RoutineRow({ routineId, date, hasBreadcrumb, onOpenSheet }: RoutineRowProps) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const log = useAppSelector((state) => selectRoutineLog(state, routineId));
  const color = useGoalColor(log?.goal.id ?? null);
  if (!log) return null;

  const { daily_amount: dailyAmount } = log.routine;
  const ownBreak = findOwnBreak(log, date);
  const breakButton =
    ownBreak &&
    (isSkip(ownBreak) ? <UnskipButton log={log} date={date} /> : <EndBreakButton row={ownBreak} />);
  const stepButtons = dailyAmount !== null && (
    <StepButtons
      log={log}
      date={date}
      step={getAmountStep(dailyAmount)}
      onOpenSheet={onOpenSheet}
    />
  );
  const action = breakButton ?? stepButtons;

  return (
    <ListRow
      title={log.routine.title}
      leading={<RoutineCheckbox log={log} date={date} color={color} />}
      meta={
        ownBreak ? (
          <Text variant="detail" tone="secondary">
            {isSkip(ownBreak) && !ownBreak.reason ? 'Skipped' : describeBreak(ownBreak, today)}
          </Text>
        ) : (
          <>
            <DayCounts log={log} date={date} color={color} />
            {hasBreadcrumb && <Breadcrumb goal={log.goal} />}
          </>
        )
      }
      status={
        !action && (
          <StreakLabel
            streak={getCurrentStreak(log, getEarliestDate(date, today), weekStart)}
            color={color}
          />
        )
      }
      action={action}
      onPress={() => router.push(`/routines/${routineId}`)}
      onLongPress={() => onOpenSheet({ kind: 'menu', routineId, date })}
    />
  );
}

type DayProps = { log: RoutineLog; date: LocalDate };

/** A day that was checked under a lower daily amount, or none, is not compared with this one. */
function describeDayAmount(log: RoutineLog, date: LocalDate): string | null {
  const { daily_amount: dailyAmount, unit } = log.routine;
  if (dailyAmount === null) return null;
  const amount = getDayAmount(log, date);
  if (amount >= dailyAmount || !isCheckedOn(log, date)) {
    return formatAmountOfTarget(amount, dailyAmount, unit);
  }
  return amount > 0 ? formatAmount(amount, unit) : null;
}

function DayCounts({ log, date, color }: DayProps & { color: string }) {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const amountLabel = describeDayAmount(log, date);
  const hasDots = !amountLabel && getPeriodUnit(getFrequencyOn(log.routine, date)) === 'week';
  const urgency = date === today ? describeUrgency(log, today, weekStart) : null;
  const plannedLabel = date === today ? 'Planned for today' : 'Planned';
  const isPlanned = date >= today && isPlannedOn(log, date);
  const highlight = [isPlanned && plannedLabel, urgency].filter(Boolean).join(' · ');

  return (
    <>
      {hasDots && (
        <WeekDots days={listRoutineDays(log, getWeekRange(date, weekStart), today)} color={color} />
      )}
      <Text variant="detail" tone="secondary">
        {amountLabel && `${amountLabel} · `}
        {describePeriodCount(log, date, today, weekStart)}
      </Text>
      {highlight !== '' && (
        <Text variant="detail" tone="accent">
          {highlight}
        </Text>
      )}
    </>
  );
}

function UnskipButton({ log, date }: DayProps) {
  const { unskipDay } = useBreakActions();
  return (
    <Chip
      label="Unskip"
      aria-label={`Unskip ${log.routine.title}`}
      onPress={() => unskipDay(log, date)}
    />
  );
}
