import { isContinuation } from './dayContents';
import { getItemTitle, isEventItem, isFreeEvent, isItemDone, type CalendarItem } from './items';
import { sumBy } from '../collections';
import { addDays, type LocalDate } from '../dates/localDate';
import { MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from '../dates/localTime';
import { endsAtMidnight } from '../events/occurrences';
import type { Todo } from '../records/types';

/** In minutes of the day. `end` equals `start` without a duration, and can be past midnight. */
export type Interval = { start: number; end: number };

export type ItemEntry = {
  kind: 'item';
  key: string;
  item: CalendarItem;
  interval: Interval | null;
  /** The titles of the items that overlap this one. */
  clashTitles: string[];
};

type TimelineEntry = ItemEntry | { kind: 'gap'; key: string; interval: Interval };

/** The items of the days before and after a timeline's date. A to-do can run past midnight. */
type AdjacentItems = { previous: readonly CalendarItem[]; next: readonly CalendarItem[] };

const MIN_GAP_MINUTES = 30;
const GAP_START_STEP_MINUTES = 5;

/** No gap starts at an item without a duration, because whatever filled it would clash. */
const MINUTES_WITHOUT_DURATION = 15;

function createInterval(time: LocalTime | null, durationMinutes: number | null): Interval | null {
  if (time === null) return null;
  const start = toMinuteOfDay(time);
  return { start, end: start + (durationMinutes ?? 0) };
}

/** Null for an item without a time on `date`. The time of a session is that of its reminder. */
export function getItemInterval(item: CalendarItem, date: LocalDate): Interval | null {
  switch (item.kind) {
    case 'event':
    case 'deviceEvent': {
      const { event } = item.occurrence;
      if (event.start_time === null || event.end_time === null) return null;
      const end = endsAtMidnight(event) ? MINUTES_PER_DAY : toMinuteOfDay(event.end_time);
      return { start: toMinuteOfDay(event.start_time), end };
    }
    case 'todo':
      if (item.todo.due_date !== date) return null;
      return createInterval(item.todo.due_time, item.todo.duration_min);
    case 'laterRound':
      return createInterval(item.todo.due_time, item.todo.duration_min);
    case 'session':
      return createInterval(item.routine.reminder_time, null);
    default:
      return null;
  }
}

/** What concerns the whole day comes first, then the timed items, then the untimed tasks. */
export function sortByTime(items: readonly CalendarItem[], date: LocalDate): CalendarItem[] {
  function getSortMinute(item: CalendarItem): number {
    const isAboutWholeDay = isEventItem(item) || 'goal' in item;
    return getItemInterval(item, date)?.start ?? (isAboutWholeDay ? -1 : MINUTES_PER_DAY);
  }
  return [...items].sort((left, right) => getSortMinute(left) - getSortMinute(right));
}

/** Minutes that several items cover count once. */
export function countBookedMinutes(items: readonly CalendarItem[], date: LocalDate): number {
  const intervals = sortByTime(items, date)
    .filter((item) => !isFreeEvent(item))
    .flatMap((item) => getItemInterval(item, date) ?? []);
  const unions: Interval[] = [];
  for (const interval of intervals) {
    const last = unions.at(-1);
    if (last && interval.start <= last.end) last.end = Math.max(last.end, interval.end);
    else unions.push(interval);
  }
  return sumBy(unions, ({ start, end }) => end - start);
}

/** The minutes that `todos`, which are due on one date, take from the next. */
export function countOvernightMinutes(todos: readonly Todo[]): number {
  const intervals = todos.flatMap((todo) => createInterval(todo.due_time, todo.duration_min) ?? []);
  return Math.max(0, ...intervals.map(({ end }) => end - MINUTES_PER_DAY));
}

function containsMinute({ start, end }: Interval, minute: number): boolean {
  return start <= minute && minute < end;
}

/** Touching is no clash, and neither are two items without a duration at the same time. */
function isClash(left: ItemEntry, right: ItemEntry): boolean {
  if (!left.interval || !right.interval) return false;
  if ([left.item, right.item].some((item) => isItemDone(item) || isFreeEvent(item))) return false;
  return (
    containsMinute(left.interval, right.interval.start) ||
    containsMinute(right.interval, left.interval.start)
  );
}

/** `items` belong to the day `dayOffset` days after `date`. Intervals count from the start of `date`. */
function createEntries(
  items: readonly CalendarItem[],
  date: LocalDate,
  dayOffset = 0,
): ItemEntry[] {
  const itemDate = addDays(date, dayOffset);
  const offset = dayOffset * MINUTES_PER_DAY;
  return sortByTime(items, itemDate).map((item) => {
    const local = getItemInterval(item, itemDate);
    const interval = local && { start: local.start + offset, end: local.end + offset };
    return { kind: 'item', key: item.key, item, interval, clashTitles: [] };
  });
}

function listItemEntries(
  items: readonly CalendarItem[],
  date: LocalDate,
  { previous, next }: AdjacentItems,
): ItemEntry[] {
  const entries = createEntries(items, date);
  // The first part of a continuation is among `items`, and its event must count once.
  const nextStarts = next.filter((item) => !isEventItem(item) || !isContinuation(item.occurrence));
  const candidates = [
    ...createEntries(previous, date, -1),
    ...entries,
    ...createEntries(nextStarts, date, 1),
  ];
  return entries.map((entry) => {
    const clashes = candidates.filter((other) => other !== entry && isClash(entry, other));
    return { ...entry, clashTitles: clashes.map(({ item }) => getItemTitle(item)) };
  });
}

/** The first minute of `date` that has not passed, rounded up to a time that people would choose. */
export function getFirstFreeMinute(date: LocalDate, today: LocalDate, now: LocalTime): number {
  if (date !== today) return date < today ? MINUTES_PER_DAY : 0;
  return Math.ceil(toMinuteOfDay(now) / GAP_START_STEP_MINUTES) * GAP_START_STEP_MINUTES;
}

function getBookedEnd({ start, end }: Interval): number {
  return end > start ? end : start + MINUTES_WITHOUT_DURATION;
}

/** The items of `date` in time order, with the gaps between them from `firstFreeMinute` on. */
export function buildTimeline(
  items: readonly CalendarItem[],
  date: LocalDate,
  firstFreeMinute: number,
  adjacentItems: AdjacentItems = { previous: [], next: [] },
): TimelineEntry[] {
  const timeline: TimelineEntry[] = [];
  let bookedUntil: number | null = null;
  for (const entry of listItemEntries(items, date, adjacentItems)) {
    if (entry.interval && !isFreeEvent(entry.item)) {
      const end = entry.interval.start;
      const start = Math.max(bookedUntil ?? end, firstFreeMinute);
      if (end - start >= MIN_GAP_MINUTES) {
        timeline.push({ kind: 'gap', key: `${entry.key}/gap`, interval: { start, end } });
      }
      bookedUntil = Math.max(bookedUntil ?? 0, getBookedEnd(entry.interval));
    }
    timeline.push(entry);
  }
  return timeline;
}
