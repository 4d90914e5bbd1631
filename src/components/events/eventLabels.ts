import Bell from '@lucide/icons/icons/bell';
import Calendar from '@lucide/icons/icons/calendar';
import CalendarRange from '@lucide/icons/icons/calendar-range';
import MapPin from '@lucide/icons/icons/map-pin';
import Moon from '@lucide/icons/icons/moon';
import Repeat from '@lucide/icons/icons/repeat';

import {
  formatDateRange,
  formatDuration,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
} from '@/shared/format';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { listReminderMinutes, type EventFields } from '@domain/events/eventFields';
import { endsAtMidnight, getFirstPart, type Occurrence } from '@domain/events/occurrences';
import type { CalendarEvent } from '@domain/records/types';
import { describeRuleFrequency } from '@domain/recurrence/describe';

export function getEventHref(occurrence: Occurrence) {
  const { event, date } = getFirstPart(occurrence);
  return `/events/${event.id}?date=${date}` as const;
}

export function describeReminder(minutesBefore: number, isAllDay = false): string {
  if (minutesBefore > 0) return `${formatDuration(minutesBefore)} before`;
  return isAllDay ? 'On the day' : 'At the time';
}

export function describeCountdown(minutesUntilStart: number): string {
  return minutesUntilStart === 0 ? 'Now' : `in ${formatDuration(minutesUntilStart)}`;
}

function getDateFact(
  { date, lastDate }: Occurrence,
  contextDate: LocalDate | undefined,
  today: LocalDate,
) {
  if (lastDate === date) {
    return contextDate ? null : { icon: Calendar, label: formatRelativeDay(date, today) };
  }
  const label = contextDate
    ? `Day ${countDaysBetween(date, contextDate) + 1} of ${countDaysBetween(date, lastDate) + 1}`
    : formatDateRange(date, lastDate, today);
  return { icon: CalendarRange, label };
}

/** Includes the part after midnight. */
export function describeEventTimes(event: Partial<EventFields>): string {
  const { all_day, start_time, end_time, continuation_end_time } = event;
  if (all_day || !start_time || !end_time) return 'All day';
  return formatTimeRange(start_time, continuation_end_time ?? end_time);
}

function getOvernightFact({ event, firstPart }: Occurrence) {
  const startTime = firstPart?.event.start_time;
  if (startTime) return { icon: Moon, label: `From ${formatTime(startTime)}` };
  const endTime = event.continuation_end_time;
  return endTime && !endsAtMidnight(event)
    ? { icon: Moon, label: `Until ${formatTime(endTime)}` }
    : null;
}

function getReminderFact(event: CalendarEvent) {
  const [first, second] = listReminderMinutes(event);
  if (first === undefined) return null;
  const label = second === undefined ? describeReminder(first, event.all_day) : '2 reminders';
  return { icon: Bell, label };
}

/** The meta line of an event's row. */
export function listEventFacts(
  occurrence: Occurrence,
  contextDate: LocalDate | undefined,
  today: LocalDate,
) {
  const { location, rrule, series_id } = occurrence.event;
  return [
    getDateFact(occurrence, contextDate, today),
    getOvernightFact(occurrence),
    rrule === null ? null : { icon: Repeat, label: describeRuleFrequency(rrule) },
    series_id === null ? null : { icon: Repeat, label: 'Changed this time' },
    getReminderFact(occurrence.event),
    location ? { icon: MapPin, label: location } : null,
  ].filter((fact) => fact !== null);
}
