import type { LaterRound } from './laterRounds';
import type { Session } from './sessions';
import type { LocalDate } from '../dates/localDate';
import type { EventTimes, Occurrence } from '../events/occurrences';
import type { CalendarEvent, DiaryEntry, Goal, Todo } from '../records/types';
import type { DayCompletion } from '../routines/dueRule';
import { sortTodos } from '../todos/sorting';

export const CALENDAR_LAYERS = ['event', 'todo', 'diary', 'routine', 'deadline'] as const;
export type CalendarLayer = (typeof CALENDAR_LAYERS)[number];

/**
 * A read-only event of one of the device's own calendars. An all-day event has null times and may
 * span days. A timed one lies within `date`, so one that passes midnight is one of these per day.
 */
export type DeviceOccurrence = Omit<Occurrence, 'event'> & {
  event: EventTimes & Pick<CalendarEvent, 'title' | 'location'>;
  calendarTitle: string;
  /** Its availability is "free", so it books no time. */
  isFree: boolean;
  isRepeating: boolean;
  /** It is the part of a timed event that began on an earlier date. */
  isContinuation: boolean;
};

/** Whether `occurrence` is the part of a timed event that began on an earlier date. */
export function isContinuation(occurrence: Occurrence | DeviceOccurrence): boolean {
  return 'isContinuation' in occurrence ? occurrence.isContinuation : Boolean(occurrence.firstPart);
}

/** Everything that the calendar shows for one date. */
export type DayContents = {
  date: LocalDate;
  occurrences: readonly Occurrence[];
  deviceOccurrences: readonly DeviceOccurrence[];
  todos: readonly Todo[];
  laterRounds: readonly LaterRound[];
  sessions: readonly Session[];
  deadlines: readonly Goal[];
  achievements: readonly Goal[];
  diaryEntry: DiaryEntry | null;
  /** Null for a future date, and for one without routines. */
  completion: DayCompletion | null;
  isBreak: boolean;
};

const EMPTY_LAYERS: Record<CalendarLayer, Partial<DayContents>> = {
  event: { occurrences: [], deviceOccurrences: [] },
  todo: { todos: [], laterRounds: [] },
  diary: { diaryEntry: null },
  routine: { sessions: [], completion: null, isBreak: false },
  deadline: { deadlines: [] },
};

export function removeLayers(day: DayContents, layers: readonly CalendarLayer[]): DayContents {
  return layers.reduce((contents, layer) => ({ ...contents, ...EMPTY_LAYERS[layer] }), day);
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
