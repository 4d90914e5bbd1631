import CalendarOff from '@lucide/icons/icons/calendar-off';
import { useRef } from 'react';

import {
  addDays,
  DAYS_PER_WEEK,
  isInRange,
  MAX_DATE,
  MIN_DATE,
  type LocalDate,
} from '@domain/dates/localDate';

import { useToday } from '../../clock';
import { Sheet, type SheetHandle } from '../sheet/Sheet';
import { TextButton } from '../TextButton';
import { DayPicker, type DayPickerProps } from './DayPicker';
import { ShortcutChips, type Shortcut } from './ShortcutChips';

export type DateSheetProps = DayPickerProps & {
  title: string;
  /** Defaults to Today, Tomorrow and In a week. Those outside the allowed range are omitted. */
  shortcuts?: readonly Shortcut[];
  /** Adds a "No date" button. */
  onClear?: () => void;
  onClose: () => void;
};

function listDefaultShortcuts(today: LocalDate): Shortcut[] {
  return [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    { label: 'In a week', value: addDays(today, DAYS_PER_WEEK) },
  ];
}

export function DateSheet({
  title,
  value,
  shortcuts,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  DayCell,
  onSelect,
  onClear,
  onClose,
}: DateSheetProps) {
  const today = useToday();
  const sheetRef = useRef<SheetHandle>(null);
  const allowedShortcuts = (shortcuts ?? listDefaultShortcuts(today)).filter((shortcut) =>
    isInRange(shortcut.value, { start: minDate, end: maxDate }),
  );

  function selectDate(date: LocalDate) {
    onSelect(date);
    sheetRef.current?.close();
  }

  function clearDate() {
    onClear?.();
    sheetRef.current?.close();
  }

  return (
    <Sheet ref={sheetRef} title={title} onClose={onClose}>
      <ShortcutChips shortcuts={allowedShortcuts} value={value} onSelect={selectDate} />
      <DayPicker
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        DayCell={DayCell}
        onSelect={selectDate}
      />
      {onClear && <TextButton label="No date" icon={CalendarOff} onPress={clearDate} />}
    </Sheet>
  );
}
