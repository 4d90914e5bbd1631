import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import Coffee from '@lucide/icons/icons/coffee';
import { useState } from 'react';
import { View } from 'react-native';

import { EndBreakButton } from '@/components/breaks/BreakRow';
import { describeBreak } from '@/components/breaks/describeBreak';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useChangeAnnouncement } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { formatMonthName, formatMonthYear } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { weekColumnStyles } from '@/theme/weekColumns';
import {
  addDays,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekRange,
  getYear,
  listDates,
  type LocalDate,
} from '@domain/dates/localDate';
import { isSkip, listBreaksInRange } from '@domain/routines/breaks';
import { findLastActiveDate, type RoutineLog } from '@domain/routines/routineLog';

import { MonthWeek } from './MonthWeek';
import type { OpenSheet } from '../sheetRequest';

type RoutineMonthProps = {
  log: RoutineLog;
  color: string;
  /** A day of the first month to show. The default is the routine's latest month. */
  initialDate?: LocalDate;
  onOpenSheet: OpenSheet;
};

export function RoutineMonth({ log, color, initialDate, onOpenSheet }: RoutineMonthProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const [chosenDate, setChosenDate] = useState(initialDate);
  const { activeRange } = log;
  const month = getMonthRange(chosenDate ?? findLastActiveDate(log, today) ?? activeRange.start);
  const weeks = listDates({ start: getWeekRange(month.start, weekStart).start, end: month.end })
    .filter((_date, index) => index % DAYS_PER_WEEK === 0)
    .map((date) => getWeekRange(date, weekStart));
  const breaks = listBreaksInRange(listBreaksInRange(log.breaks, activeRange), month).filter(
    (row) => !isSkip(row) || row.reason,
  );
  const isThisYear = getYear(month.start) === getYear(today);
  const title = isThisYear ? formatMonthName(month.start) : formatMonthYear(month.start);
  useChangeAnnouncement(title);

  return (
    <Section
      title={title}
      trailing={
        <View style={styles.pager}>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            variant="plain"
            tone="accent"
            disabled={month.start <= activeRange.start}
            onPress={() => setChosenDate(addDays(month.start, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label="Next month"
            variant="plain"
            tone="accent"
            disabled={month.end >= activeRange.end}
            onPress={() => setChosenDate(addDays(month.end, 1))}
          />
        </View>
      }
    >
      <Card variant="flush" style={[weekColumnStyles.card, styles.card]}>
        <WeekdayNames />
        {weeks.map((week) => (
          <MonthWeek
            key={week.start}
            log={log}
            week={week}
            month={month}
            color={color}
            onSelect={(date) => onOpenSheet({ kind: 'day', routineId: log.routine.id, date })}
          />
        ))}
        {breaks.map((row) => (
          <View key={row.id} style={styles.breakRow}>
            <TextButton
              label={describeBreak(row, today)}
              aria-label={`Edit break: ${describeBreak(row, today)}`}
              icon={Coffee}
              size="small"
              tone="secondary"
              onPress={() => onOpenSheet({ kind: 'break', row })}
              style={styles.breakLabel}
            />
            <EndBreakButton row={row} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: { flexDirection: 'row', marginRight: -spacing.ms },
  card: { paddingTop: spacing.ms, paddingBottom: spacing.sm },
  breakRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
  },
  breakLabel: { flexShrink: 1 },
}));
