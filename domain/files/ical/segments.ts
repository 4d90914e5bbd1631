import { fromEpochDay } from '../../dates/localDate';
import { fromMinuteOfDay, MINUTES_PER_DAY, START_OF_DAY } from '../../dates/localTime';
import { MS_PER_MINUTE } from '../../dates/units';
import type { CalendarEvent } from '../../records/types';
import type { Adaptations } from '../fitText';
import { getEpochDay, getMinuteOfDay, type WallTime } from '../timeZones';

/** An interval that one event row can hold. */
export type Segment = Pick<
  CalendarEvent,
  'date' | 'end_date' | 'all_day' | 'start_time' | 'end_time' | 'continuation_end_time'
>;

/** A first day, the whole days between, and a last day. */
export const MAX_SEGMENT_COUNT = 3;

const DEFAULT_DURATION_MINUTES = 15;
const LATEST_START_MINUTE = MINUTES_PER_DAY - 2;

function buildAllDaySegment(firstDay: number, lastDay: number): Segment {
  const end_date = lastDay > firstDay ? fromEpochDay(lastDay) : null;
  return {
    date: fromEpochDay(firstDay),
    end_date,
    all_day: true,
    start_time: null,
    end_time: null,
    continuation_end_time: null,
  };
}

function buildTimedSegment(epochDay: number, startMinute: number, endMinute: number): Segment {
  return {
    date: fromEpochDay(epochDay),
    end_date: null,
    all_day: false,
    start_time: fromMinuteOfDay(Math.min(startMinute, LATEST_START_MINUTE)),
    end_time: fromMinuteOfDay(endMinute),
    continuation_end_time: null,
  };
}

/** Splits the local interval from `start` to the exclusive `end` so that no timed part passes midnight. */
export function splitIntoSegments(
  { start, end, isAllDay }: { start: WallTime; end: WallTime; isAllDay: boolean },
  adaptations: Adaptations,
): Segment[] {
  const firstDay = getEpochDay(start);
  if (isAllDay) return [buildAllDaySegment(firstDay, getEpochDay(end - 1))];

  const startMinute = getMinuteOfDay(start);
  if (end - start < MS_PER_MINUTE) {
    adaptations.add(`It had no length, so it lasts ${DEFAULT_DURATION_MINUTES} minutes.`);
    return [buildTimedSegment(firstDay, startMinute, startMinute + DEFAULT_DURATION_MINUTES)];
  }

  const endDay = getEpochDay(end);
  const endMinute = getMinuteOfDay(end);
  if (endDay === firstDay) return [buildTimedSegment(firstDay, startMinute, endMinute)];

  const firstSegment = buildTimedSegment(firstDay, startMinute, MINUTES_PER_DAY);
  if (endDay === firstDay + 1 && endMinute === 0) {
    return [{ ...firstSegment, continuation_end_time: START_OF_DAY }];
  }

  const segments = [firstSegment];
  if (endDay > firstDay + 1) segments.push(buildAllDaySegment(firstDay + 1, endDay - 1));
  if (endMinute > 0) segments.push(buildTimedSegment(endDay, 0, endMinute));
  adaptations.add('It runs past midnight, so it is split across its days.');
  return segments;
}

/** Joins an evening and the next morning into one segment with a continuation. */
export function joinOvernightSegments(segments: Segment[]): Segment[] {
  const [first, second] = segments;
  if (!first || !second || second.all_day) return segments;
  return [{ ...first, continuation_end_time: second.end_time }];
}
