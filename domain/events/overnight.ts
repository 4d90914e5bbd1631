import type { EventFields } from './eventFields';
import { hasContinuation } from './occurrences';
import { countMinutesUntil, getFollowingEndTime } from './timing';
import {
  END_OF_DAY,
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  START_OF_DAY,
  toMinuteOfDay,
  type LocalTime,
} from '../dates/localTime';

// A timed event ends on its own day. What follows midnight is its continuation, which the same row
// holds in `continuation_end_time`. An event that ends at midnight has `START_OF_DAY` there.

export function endsPastMidnight({ all_day, start_time, end_time }: EventFields): boolean {
  return !all_day && start_time !== null && end_time !== null && end_time <= start_time;
}

export function splitAtMidnight(fields: EventFields): EventFields {
  if (!endsPastMidnight(fields)) return fields;
  return { ...fields, end_time: END_OF_DAY, continuation_end_time: fields.end_time };
}

/** Includes the continuation. Null for an event without times. */
export function countEventMinutes(fields: EventFields): number | null {
  const { start_time, end_time, continuation_end_time } = fields;
  if (start_time === null || end_time === null) return null;
  return (
    countMinutesUntil(start_time, end_time) + toMinuteOfDay(continuation_end_time ?? START_OF_DAY)
  );
}

/** Keeps the duration. An accepted split remains for as long as the end is past midnight. */
export function setStartTime(fields: EventFields, start_time: LocalTime): EventFields {
  const minuteCount = countEventMinutes(fields);
  if (!hasContinuation(fields) || minuteCount === null) {
    return setEndTime({ ...fields, start_time }, getFollowingEndTime(fields, start_time));
  }
  const endMinute = toMinuteOfDay(start_time) + minuteCount;
  const continuation_end_time =
    endMinute >= MINUTES_PER_DAY ? fromMinuteOfDay(endMinute - MINUTES_PER_DAY) : null;
  return { ...fields, start_time, end_time: fromMinuteOfDay(endMinute), continuation_end_time };
}

/** An accepted split remains for as long as the end is past midnight. Midnight needs no consent. */
export function setEndTime(fields: EventFields, end_time: LocalTime): EventFields {
  const edited = { ...fields, end_time, continuation_end_time: null };
  return end_time === START_OF_DAY || hasContinuation(fields) ? splitAtMidnight(edited) : edited;
}
