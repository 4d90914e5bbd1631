import { useState } from 'react';

import { useIsLargeText } from '@/theme/ThemeProvider';
import { buildDate, getMonth, getYear, type Month } from '@domain/dates/localDate';

import { PickerCell } from './PickerCell';
import { PickerGrid } from './PickerGrid';
import { PickerPager } from './PickerPager';
import { useToday } from '../../clock';
import { formatMonthName, formatMonthYear } from '../../format';

const CELL_COUNT = 12;
const COLUMN_COUNT = 3;
const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

type MonthPickerProps = { value: Month; onChange: (month: Month) => void };

/** The months of one year. Its title switches to a page of years. */
export function MonthPicker({ value, onChange }: MonthPickerProps) {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const [year, setYear] = useState(getYear(value));
  const [isPickingYear, setIsPickingYear] = useState(false);
  const firstYear = year - (year % CELL_COUNT);

  function stepPage(step: number) {
    const nextYear = year + step * (isPickingYear ? CELL_COUNT : 1);
    setYear(Math.min(Math.max(nextYear, MIN_YEAR), MAX_YEAR));
  }

  function selectYear(nextYear: number) {
    setYear(nextYear);
    setIsPickingYear(false);
  }

  function renderYear(index: number) {
    const cellYear = firstYear + index;
    return (
      <PickerCell
        text={String(cellYear)}
        isSelected={cellYear === getYear(value)}
        isCurrent={cellYear === getYear(today)}
        disabled={cellYear < MIN_YEAR || cellYear > MAX_YEAR}
        onPress={() => selectYear(cellYear)}
      />
    );
  }

  function renderMonth(index: number) {
    const month = getMonth(buildDate(year, index + 1, 1));
    return (
      <PickerCell
        text={formatMonthName(month, isLargeText ? 'short' : 'long')}
        label={formatMonthYear(month)}
        isSelected={month === value}
        isCurrent={month === getMonth(today)}
        onPress={() => onChange(month)}
      />
    );
  }

  return (
    <PickerPager
      title={isPickingYear ? `${firstYear} – ${firstYear + CELL_COUNT - 1}` : String(year)}
      unit={isPickingYear ? 'years' : 'year'}
      onStep={stepPage}
      onTitlePress={() => setIsPickingYear(!isPickingYear)}
    >
      <PickerGrid
        label={isPickingYear ? 'Year' : 'Month'}
        columnCount={COLUMN_COUNT}
        cells={Array.from({ length: CELL_COUNT }, (_, index) =>
          isPickingYear ? renderYear(index) : renderMonth(index),
        )}
      />
    </PickerPager>
  );
}
