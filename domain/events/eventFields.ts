import { setStartDate } from './target';
import { getDefaultTimes } from './timing';
import type { LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { CalendarEvent } from '../records/types';
import { moveRule } from '../recurrence/choices';

/** What the editor holds. The schema drops the times or the last day according to `all_day`. */
export type EventFields = NonNullable<CalendarEvent['inherited']> & Pick<CalendarEvent, 'rrule'>;

export function createEventFields(date: LocalDate, today: LocalDate, now: LocalTime): EventFields {
  return {
    title: '',
    date,
    end_date: null,
    all_day: false,
    ...getDefaultTimes(date === today ? now : null),
    note: null,
    location: null,
    remind_min: null,
    second_remind_min: null,
    color: null,
    goal_id: null,
    rrule: null,
  };
}

/** The reminder of the timed event that was created last, which a new event starts with. */
export function getLatestReminder(events: readonly CalendarEvent[]): number | null {
  let latest: CalendarEvent | undefined;
  for (const event of events) {
    if (!event.all_day && (!latest || event.created_at > latest.created_at)) latest = event;
  }
  return latest?.remind_min ?? null;
}

/** An all-day event gets default times, which appear if "All day" is switched off. */
export function getEventFields(event: CalendarEvent): EventFields {
  const { id, created_at, updated_at, series_id, original_date, cancelled, ...fields } = event;
  return event.all_day ? { ...fields, ...getDefaultTimes(null) } : fields;
}

/** The last day and the repeat follow the start date. */
export function moveEventFields(fields: EventFields, date: LocalDate): EventFields {
  const rrule = fields.rrule && moveRule(fields.rrule, fields.date, date);
  return { ...setStartDate(fields, date), rrule };
}
