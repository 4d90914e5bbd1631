import { useDueDateShortcuts } from '@/hooks/todos/useDueDateShortcuts';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import type { LocalDate } from '@domain/dates/localDate';

import { BusyDayCell } from './BusyDayCell';

type DueDateSheetProps = {
  title: string;
  value: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
  onClose: () => void;
};

export function DueDateSheet({ onSelect, ...props }: DueDateSheetProps) {
  const shortcuts = useDueDateShortcuts();
  return (
    <DateSheet
      shortcuts={shortcuts}
      DayCell={BusyDayCell}
      onSelect={onSelect}
      onClear={() => onSelect(null)}
      {...props}
    />
  );
}
