import ChevronDown from '@lucide/icons/icons/chevron-down';
import { use, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/shared/clock';
import { Icon } from '@/shared/components/Icon';
import { MonthPicker } from '@/shared/components/pickers/MonthPicker';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDateRange, formatMonthName, formatMonthYear } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { radius, sizes, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';
import type { CalendarView } from '@domain/calendar/pages';
import {
  getDayOfMonth,
  getMonth,
  getWeekRange,
  getYear,
  type DateRange,
  type LocalDate,
  type Month,
} from '@domain/dates/localDate';

const MAX_FONT_SCALE = 1.1;

/** The window width that the side padding and the arrows take. */
const RESERVED_WIDTH = 156;
const LETTER_WIDTH_EM = 0.58;
const YEAR_WIDTH_EM = 1.875;
const YEAR_FONT_SIZE_EM = 0.72;

/** The font size at which the title fills `width`, or the heading's own size if that is smaller. */
function getFittingFontSize(name: string, hasYear: boolean, width: number): number {
  const widthEm = name.length * LETTER_WIDTH_EM + (hasYear ? YEAR_WIDTH_EM : 0);
  return Math.min(width / widthEm, typography.display.fontSize);
}

function describeMonth(month: Month, width: number) {
  const longName = formatMonthName(month);
  const isTooLong = getFittingFontSize(longName, true, width) < typography.display.fontSize;
  const name = isTooLong ? formatMonthName(month, 'short') : longName;
  return { name, year: getYear(month), label: formatMonthYear(month) };
}

function describeWeek({ start, end }: DateRange, today: LocalDate) {
  const name =
    getMonth(start) === getMonth(end)
      ? `${getDayOfMonth(start)}–${getDayOfMonth(end)} ${formatMonthName(end, 'short')}`
      : formatDateRange(start, end);
  const year = getYear(end) === getYear(today) ? null : getYear(end);
  return { name, year, label: `${name} ${getYear(end)}` };
}

type PageTitleProps = { view: CalendarView; date: LocalDate; onChange: (month: Month) => void };

/** The screen's heading, which opens the month-and-year picker. */
export function PageTitle({ view, date, onChange }: PageTitleProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const sheetRef = useRef<SheetHandle>(null);
  const [isPicking, setIsPicking] = useState(false);
  const month = getMonth(date);
  const width = windowWidth / Math.min(fontScale, MAX_FONT_SCALE) - RESERVED_WIDTH;
  const { name, year, label } =
    view === 'week'
      ? describeWeek(getWeekRange(date, weekStart), today)
      : describeMonth(month, width);
  const fontSize = getFittingFontSize(name, year !== null, width);

  function selectMonth(nextMonth: Month) {
    onChange(nextMonth);
    sheetRef.current?.close();
  }

  return (
    <>
      <View role="heading" aria-level={1} style={styles.heading}>
        <Touchable
          aria-label={label}
          aria-haspopup="dialog"
          onPress={() => setIsPicking(true)}
          style={styles.button}
        >
          <Text
            variant="display"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, { fontSize }]}
          >
            {name}
            {year !== null && (
              <Text variant="title" tone="muted" style={{ fontSize: fontSize * YEAR_FONT_SIZE_EM }}>
                {` ${year}`}
              </Text>
            )}
          </Text>
          <Icon icon={ChevronDown} tone="muted" size={sizes.iconSmall} />
        </Touchable>
      </View>
      {isPicking && (
        <Sheet ref={sheetRef} title="Go to a month" onClose={() => setIsPicking(false)}>
          <MonthPicker value={month} onChange={selectMonth} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'flex-start' },
  button: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.small,
  },
  text: { flexShrink: 1 },
});
