import type { Shortcut } from '@/shared/components/pickers/ShortcutChips';
import { addDays, addMonths, DAYS_PER_WEEK, type LocalDate } from '@domain/dates/localDate';

export function listDeadlineShortcuts(today: LocalDate): Shortcut[] {
  return [
    { label: 'In a week', value: addDays(today, DAYS_PER_WEEK) },
    { label: 'In a month', value: addMonths(today, 1) },
    { label: 'In 3 months', value: addMonths(today, 3) },
    { label: 'In 6 months', value: addMonths(today, 6) },
    { label: 'In a year', value: addMonths(today, 12) },
  ];
}
