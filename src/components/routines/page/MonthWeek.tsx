import { View } from 'react-native';

import { BreakMark } from '@/components/breaks/BreakMark';
import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useToday } from '@/shared/clock';
import { Ring } from '@/shared/components/Ring';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatAmount, formatLongDate } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getEarliestDate,
  getLatestDate,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@domain/dates/localDate';
import { getAmountShare } from '@domain/routines/dayAmounts';
import { getDayStatus, type DayStatus } from '@domain/routines/routineDays';
import { canCheckOn, type RoutineLog } from '@domain/routines/routineLog';

const CIRCLE_SIZE = 34;

const STATUS_LABELS: Partial<Record<DayStatus, string>> = {
  checked: 'done',
  missed: 'not done',
  break: 'on a break',
};

const toWeekPercent = (dayCount: number) => `${(dayCount * 100) / DAYS_PER_WEEK}%` as const;

type SharedProps = { log: RoutineLog; color: string; onSelect: (date: LocalDate) => void };

type MonthWeekProps = SharedProps & { week: DateRange; month: DateRange };

/** The days of `week` that lie in `month`, with one band behind each run of break days. */
export function MonthWeek({ week, month, ...dayProps }: MonthWeekProps) {
  const styles = useStyles();
  const { breakRanges, activeRange } = dayProps.log;
  const bands = breakRanges
    .map(({ start, end }) => ({
      start: getLatestDate(start, week.start, month.start, activeRange.start),
      end: getEarliestDate(end, week.end, month.end, activeRange.end),
    }))
    .filter(({ start, end }) => start <= end);

  return (
    <View style={styles.week}>
      {bands.map(({ start, end }) => (
        <BreakMark
          key={start}
          style={[
            styles.band,
            {
              left: toWeekPercent(countDaysBetween(week.start, start)),
              right: toWeekPercent(countDaysBetween(end, week.end)),
            },
          ]}
        />
      ))}
      {listDates(week).map((date) =>
        isInRange(date, month) ? (
          <MonthDay key={date} date={date} {...dayProps} />
        ) : (
          <View key={date} style={styles.day} />
        ),
      )}
    </View>
  );
}

function MonthDay({ log, date, color, onSelect }: SharedProps & { date: LocalDate }) {
  const styles = useStyles();
  const today = useToday();
  const setCheck = useSetCheck();
  const status = getDayStatus(log, date, today);
  const isChecked = status === 'checked';
  const amountShare = isChecked ? 0 : getAmountShare(log, date);
  const { amount, note } = log.dayRows.get(date) ?? {};
  const toggleCheck = () => setCheck(log.routine.id, date, !isChecked);
  const labelParts = [
    formatLongDate(date, today),
    STATUS_LABELS[status],
    amount && formatAmount(amount, log.routine.unit),
    note && 'has a note',
  ];
  const uncheckedTone = date === today ? 'text' : 'muted';
  const number = (
    <Text
      variant="numeral"
      tone={isChecked ? 'onFill' : uncheckedTone}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
    >
      {getDayOfMonth(date)}
    </Text>
  );

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={status === 'outside'}
      onPress={() => onSelect(date)}
      onLongPress={canCheckOn(log, date, today) ? toggleCheck : undefined}
      style={styles.day}
    >
      {amountShare > 0 ? (
        <Ring size={CIRCLE_SIZE} strokeWidth={2} progress={amountShare} color={color}>
          {number}
        </Ring>
      ) : (
        <View
          style={[
            styles.circle,
            status === 'missed' && styles.missed,
            date === today && { borderColor: color },
            isChecked && { backgroundColor: color },
          ]}
        >
          {number}
        </View>
      )}
      {note ? <View style={styles.noteDot} /> : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  week: { flexDirection: 'row' },
  band: { top: spacing.xs, bottom: spacing.xs, marginHorizontal: spacing.xxs },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  missed: { borderColor: colors.controlBorder },
  noteDot: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    width: spacing.ms,
    height: spacing.ms,
    marginLeft: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
