import type { LocalDate } from '../dates/localDate';
import type { Occurrence } from '../events/occurrences';
import type { DiaryEntry, Goal, Todo } from '../records/types';
import type { DayCompletion } from '../routines/dueRule';
import { sortTodos } from '../todos/sorting';

export const CALENDAR_LAYERS = ['event', 'todo', 'diary', 'routine', 'deadline'] as const;
export type CalendarLayer = (typeof CALENDAR_LAYERS)[number];

/** Everything that the calendar shows for one date. */
export type DayContents = {
  date: LocalDate;
  occurrences: readonly Occurrence[];
  todos: readonly Todo[];
  deadlines: readonly Goal[];
  diaryEntry: DiaryEntry | null;
  /** Null for a future date, and for one without routines. */
  completion: DayCompletion | null;
};

export function removeLayers(day: DayContents, layers: readonly CalendarLayer[]): DayContents {
  return {
    date: day.date,
    occurrences: layers.includes('event') ? [] : day.occurrences,
    todos: layers.includes('todo') ? [] : day.todos,
    deadlines: layers.includes('deadline') ? [] : day.deadlines,
    diaryEntry: layers.includes('diary') ? null : day.diaryEntry,
    completion: layers.includes('routine') ? null : day.completion,
  };
}

/**
 * The to-dos that are due on `date` or were completed on it. One completed today also stays on its
 * due date, and the order ignores `done`, so that ticking a row neither removes nor moves it.
 */
export function listCalendarTodos(
  openOnDate: readonly Todo[],
  doneOnDate: readonly Todo[],
  doneToday: readonly Todo[],
  date: LocalDate,
): Todo[] {
  const justDone = doneToday.filter((todo) => todo.due_date === date);
  return sortTodos([...new Set([...openOnDate, ...doneOnDate, ...justDone])], 'date');
}
