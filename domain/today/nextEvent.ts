import type { LocalTime } from '../dates/localTime';
import type { CalendarEvent } from '../records/types';
import { compareStrings } from '../text/text';

type TimedItem = { event: Pick<CalendarEvent, 'start_time'>; firstPart?: TimedItem };

/**
 * The first of one day's `occurrences` that starts at or after `fromTime`, or else its first
 * all-day occurrence. A continuation started on the day before, so it does not count.
 */
export function findNextOccurrence<Item extends TimedItem>(
  occurrences: readonly Item[],
  fromTime: LocalTime,
): Item | undefined {
  const getStartTime = ({ event }: Item) => event.start_time ?? '';
  const [next] = occurrences
    .filter((occurrence) => !occurrence.firstPart && getStartTime(occurrence) >= fromTime)
    .sort((left, right) => compareStrings(getStartTime(left), getStartTime(right)));
  return next ?? occurrences.find(({ event }) => event.start_time === null);
}
