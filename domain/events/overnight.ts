import { dequal } from 'dequal/lite';

import type { EventFields } from './eventFields';
import type { Occurrence } from './occurrences';
import { getEventValues } from './overrides';
import {
  addMinutesToTime,
  countMinutesUntil,
  END_OF_DAY,
  getFollowingEndTime,
  START_OF_DAY,
} from './timing';
import { addDays, DAYS_PER_WEEK, MAX_DATE, type LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { Id } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import type { CalendarEvent } from '../records/types';
import { buildRow } from '../records/validation';
import { listNextOccurrenceDates } from '../recurrence/expand';
import { formatRule, parseRule, type Rule } from '../recurrence/rule';

/** A timed event ends on its own day, so the part after midnight is a second event. */
export type EventDraft = EventFields & {
  /** The end of that second event, once the user has accepted the split. */
  continuation_end_time: LocalTime | null;
};

/** Covers a leap-year cycle of a monthly rule. */
const VERIFIED_OCCURRENCE_COUNT = 48;

export function endsPastMidnight({ all_day, start_time, end_time }: EventFields): boolean {
  return !all_day && start_time !== null && end_time !== null && end_time <= start_time;
}

export function splitAtMidnight(draft: EventDraft): EventDraft {
  if (!endsPastMidnight(draft)) return draft;
  const continuation_end_time = draft.end_time === START_OF_DAY ? null : draft.end_time;
  return { ...draft, end_time: END_OF_DAY, continuation_end_time };
}

/** Keeps the duration. An accepted split remains for as long as the end is past midnight. */
export function setStartTime(draft: EventDraft, start_time: LocalTime): EventDraft {
  if (draft.continuation_end_time === null || draft.start_time === null) {
    return { ...draft, start_time, end_time: getFollowingEndTime(draft, start_time) };
  }
  const duration = countMinutesUntil(draft.start_time, draft.continuation_end_time);
  const end_time = addMinutesToTime(start_time, duration);
  return splitAtMidnight({ ...draft, start_time, end_time, continuation_end_time: null });
}

/** Whether `occurrence` is the part of `previous` after midnight. No stored field links the two. */
export function isContinuation({ event, date }: Occurrence, previous: Occurrence): boolean {
  return (
    previous.event.start_time !== START_OF_DAY &&
    previous.event.end_time === END_OF_DAY &&
    event.start_time === START_OF_DAY &&
    event.title === previous.event.title &&
    date === addDays(previous.date, 1)
  );
}

/** The days of the month on which `rule` can fall: 1–7 for "the first Friday". Negative from its end. */
function listMonthDays({ byDay, byMonthDay }: Rule): readonly number[] {
  const ordinalDays = byDay.flatMap(({ ordinal }) => {
    if (ordinal === 0) return [];
    const firstDay = ordinal > 0 ? (ordinal - 1) * DAYS_PER_WEEK + 1 : ordinal * DAYS_PER_WEEK;
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) => firstDay + index);
  });
  return [...byMonthDay, ...ordinalDays];
}

/** The rule for the day after each date of `rrule`. Null if none exists, as for "the 30th". */
export function getNextDayRule(rrule: string, start: LocalDate): string | null {
  const rule = parseRule(rrule);
  if (!rule) return null;

  const getNextWeekday = (weekday: number) => (weekday + 1) % DAYS_PER_WEEK;
  const candidate = formatRule({
    ...rule,
    byDay: rule.byDay.map(({ weekday }) => ({ weekday: getNextWeekday(weekday), ordinal: 0 })),
    byMonthDay: listMonthDays(rule).map((day) => (day === -1 ? 1 : day + 1)),
    firstWeekday: rule.interval > 1 ? getNextWeekday(rule.firstWeekday) : rule.firstWeekday,
    until: rule.until && addDays(rule.until, 1),
  });
  const isExact = dequal(
    listNextOccurrenceDates(candidate, addDays(start, 1), VERIFIED_OCCURRENCE_COUNT),
    listNextOccurrenceDates(rrule, start, VERIFIED_OCCURRENCE_COUNT).map((date) =>
      addDays(date, 1),
    ),
  );
  return isExact && parseRule(candidate) ? candidate : null;
}

/**
 * Adds the part of `event` from midnight to `endTime`, without reminders. It repeats only if
 * `getNextDayRule` finds a rule.
 */
export function addContinuation(
  event: CalendarEvent,
  endTime: LocalTime | null,
  createId: () => Id,
): Mutation[] {
  if (endTime === null || event.all_day || event.date === MAX_DATE) return [];
  const fields = {
    ...getEventValues(event),
    id: createId(),
    date: addDays(event.date, 1),
    start_time: START_OF_DAY,
    end_time: endTime,
    remind_min: null,
    second_remind_min: null,
    rrule: event.rrule && getNextDayRule(event.rrule, event.date),
  };
  return [putRow('events', buildRow('events', fields, event.updated_at))];
}
