import { use, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { weekColumnStyles } from '@/theme/weekColumns';
import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getEarliestDate,
  getLatestDate,
  getMonth,
  getWeekRange,
  listDates,
  MAX_DATE,
  MIN_DATE,
  type LocalDate,
} from '@domain/dates/localDate';

import { MonthPicker } from './MonthPicker';
import { PickerCell, type PickerCellProps } from './PickerCell';
import { PickerGrid } from './PickerGrid';
import { PickerPager } from './PickerPager';
import { WeekdayNames } from './WeekdayNames';
import { useToday } from '../../clock';
import { formatFullDate, formatMonthYear } from '../../format';
import { WeekStartContext } from '../../WeekStartContext';

const CELL_COUNT = 6 * DAYS_PER_WEEK;

export type DayCellProps = PickerCellProps & { date: LocalDate };

export type DayPickerProps = {
  value: LocalDate | null | undefined;
  /** Makes the picker a multiple choice among the dates other than `value`. */
  selectedDates?: readonly LocalDate[];
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Replaces the plain cell, to show what each day holds. */
  DayCell?: ComponentType<DayCellProps>;
  onSelect: (date: LocalDate) => void;
};

function PlainDayCell({ date: _date, ...cellProps }: DayCellProps) {
  return <PickerCell {...cellProps} />;
}

export function DayPicker({
  value,
  selectedDates,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  DayCell = PlainDayCell,
  onSelect,
}: DayPickerProps) {
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const [month, setMonth] = useState(
    getMonth(getEarliestDate(getLatestDate(value ?? today, minDate), maxDate)),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const firstDate = `${month}-01`;
  const { start } = getWeekRange(firstDate, weekStart);

  if (isPickingMonth) {
    return (
      <MonthPicker
        value={month}
        onChange={(nextMonth) => {
          setMonth(nextMonth);
          setIsPickingMonth(false);
        }}
      />
    );
  }

  function renderDay(date: LocalDate) {
    if (getMonth(date) !== month) return null;
    return (
      <DayCell
        date={date}
        text={String(getDayOfMonth(date))}
        label={formatFullDate(date)}
        role={selectedDates ? 'checkbox' : 'radio'}
        isSelected={selectedDates?.includes(date) ?? date === value}
        isCurrent={date === today}
        disabled={date < minDate || date > maxDate || (selectedDates && date === value)}
        onPress={() => onSelect(date)}
        style={styles.day}
      />
    );
  }

  return (
    <PickerPager
      title={formatMonthYear(month)}
      unit="month"
      onStep={(step) => setMonth(getMonth(addMonths(firstDate, step)))}
      onTitlePress={() => setIsPickingMonth(true)}
    >
      <View style={[weekColumnStyles.row, styles.month]}>
        <WeekdayNames />
        <PickerGrid
          role={selectedDates ? 'group' : 'radiogroup'}
          label="Day"
          columnCount={DAYS_PER_WEEK}
          cells={listDates({ start, end: addDays(start, CELL_COUNT - 1) }).map(renderDay)}
        />
      </View>
    </PickerPager>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 1, gap: spacing.sm },
  day: { width: sizes.touchTarget, alignSelf: 'center' },
});
