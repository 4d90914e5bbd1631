import { selectWeekStart } from '@/db/selectors/rows';
import { useToday } from '@/shared/clock';
import type { Shortcut } from '@/shared/components/pickers/ShortcutChips';
import { addDays, getWeekday } from '@domain/dates/localDate';
import { getNextWeekStart } from '@domain/todos/schedule';

import { useAppSelector } from '../store';

const SATURDAY = 6;

/** A shortcut is omitted when an earlier one has the same date. */
export function useDueDateShortcuts(): Shortcut[] {
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const shortcuts = [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    { label: 'Weekend', value: addDays(today, SATURDAY - getWeekday(today)) },
    { label: 'Next week', value: getNextWeekStart(today, weekStart) },
  ];
  const dates = shortcuts.map((shortcut) => shortcut.value);
  return shortcuts.filter((shortcut, index) => dates.indexOf(shortcut.value) === index);
}
