import { addDays, getLatestDate, MAX_DATE, MIN_DATE, type LocalDate } from '../dates/localDate';
import type { CalendarEvent } from '../records/types';
import { continueRule, isOccurrenceDate, iterateDates } from '../recurrence/expand';

export type Schedule = Pick<CalendarEvent, 'date' | 'original_schedule'> & { rrule: string };

/** A date that a schedule generates, and the original date that identifies its occurrence. */
export type Slot = { date: LocalDate; originalDate: LocalDate };

export function hasSchedule<Event extends CalendarEvent>(row: Event): row is Event & Schedule {
  return row.rrule !== null;
}

/** Ascending. A schedule that was never moved skips the slots before `from`; a moved one cannot. */
function* iterateSlots(schedule: Schedule, from: LocalDate): Generator<Slot> {
  const { rrule, date: start, original_schedule: original } = schedule;
  const range = { start: original ? MIN_DATE : from, end: MAX_DATE };
  const dates = iterateDates(rrule, start, range);
  if (!original) {
    for (const date of dates) yield { date, originalDate: date };
    return;
  }

  const originalDates = iterateDates(original.rrule, original.date, range);
  for (const date of dates) {
    const next = originalDates.next();
    if (next.done) return;
    yield { date, originalDate: addDays(next.value, original.day_offset) };
  }
}

/** The first slot whose `field` is on or after `from`. */
export function findScheduleSlot(
  schedule: Schedule,
  field: keyof Slot,
  from: LocalDate,
): Slot | null {
  for (const slot of iterateSlots(schedule, from)) {
    if (slot[field] >= from) return slot;
  }
  return null;
}

/** The slots that have one of `originalDates`, found in one pass. */
export function listScheduleSlots(schedule: Schedule, originalDates: readonly LocalDate[]): Slot[] {
  if (!schedule.original_schedule) {
    return originalDates
      .filter((date) => isOccurrenceDate(schedule.rrule, schedule.date, date))
      .map((date) => ({ date, originalDate: date }));
  }

  const wantedDates = new Set(originalDates);
  const lastDate = getLatestDate(MIN_DATE, ...originalDates);
  const slots: Slot[] = [];
  for (const slot of iterateSlots(schedule, MIN_DATE)) {
    if (slot.originalDate > lastDate) break;
    if (wantedDates.has(slot.originalDate)) slots.push(slot);
  }
  return slots;
}

/** The schedule that generates the slots of `schedule` from `slot` on. */
export function continueSchedule(schedule: Schedule, slot: Slot): Schedule {
  const original = schedule.original_schedule;
  return {
    date: slot.date,
    rrule: continueRule(schedule.rrule, schedule.date, slot.date),
    original_schedule: original && {
      ...original,
      date: addDays(slot.originalDate, -original.day_offset),
    },
  };
}
