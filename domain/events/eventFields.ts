import { getEventValues, setStartDate, type EventValues } from './overrides';
import { getMovedRule, getRuleChanges } from './ruleChanges';
import type { EventTarget } from './target';
import { getDefaultTimes } from './timing';
import type { LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { Id } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { moveRule } from '../recurrence/choices';
import { getRuleEnd, setRuleEnd } from '../recurrence/rule';

/** What the editor holds. The schema drops the times or the last day according to `all_day`. */
export type EventFields = EventValues & Pick<CalendarEvent, 'rrule'>;

export type EventReminders = Pick<CalendarEvent, 'remind_min' | 'second_remind_min'>;

export function createEventFields(date: LocalDate, today: LocalDate, now: LocalTime): EventFields {
  return {
    title: '',
    date,
    end_date: null,
    all_day: false,
    ...getDefaultTimes(date === today ? now : null),
    continuation_end_time: null,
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
    if (event.all_day || event.series_id !== null) continue;
    if (!latest || event.created_at > latest.created_at) latest = event;
  }
  return latest?.remind_min ?? null;
}

/** The distinct lead times of the reminders of an event. */
export function listReminderMinutes({ remind_min, second_remind_min }: EventReminders): number[] {
  return [...new Set([remind_min, second_remind_min])].filter((minutes) => minutes !== null);
}

/** A duplicate reminder is dropped, and a second without a first becomes the first. */
export function setReminders<Fields extends EventFields>(
  fields: Fields,
  remind_min: number | null,
  second_remind_min: number | null,
): Fields {
  const [first = null, second = null] = listReminderMinutes({ remind_min, second_remind_min });
  return { ...fields, remind_min: first, second_remind_min: second };
}

/** Choosing a goal clears the event's own color, so that it takes that of the goal. */
export function setGoal<Fields extends EventFields>(fields: Fields, goal_id: Id | null): Fields {
  const isNewGoal = goal_id !== null && goal_id !== fields.goal_id;
  return { ...fields, goal_id, color: isNewGoal ? null : fields.color };
}

/** An all-day event gets default times, which appear if "All day" is switched off. */
export function getEventFields(event: CalendarEvent): EventFields {
  const fields = { ...getEventValues(event), rrule: event.rrule };
  return event.all_day ? { ...fields, ...getDefaultTimes(null) } : fields;
}

function moveFieldsRule(fields: EventFields, date: LocalDate, target?: EventTarget): string | null {
  if (fields.rrule === null) return null;
  const chosenRule = moveRule(fields.rrule, fields.date, date);
  const seriesRule = target?.series && getMovedRule(target, date);
  if (!target?.series || !seriesRule) return chosenRule;

  const { changesPattern, changesEnd } = getRuleChanges(target, fields.rrule, fields.date);
  const end = getRuleEnd(changesEnd ? chosenRule : seriesRule);
  return setRuleEnd(changesPattern ? chosenRule : seriesRule, end);
}

/**
 * The last day and the repeat follow the start date. While they are unedited, the weekdays and the
 * end are those that the series of `target` would have after the move.
 */
export function moveEventFields<Fields extends EventFields>(
  fields: Fields,
  date: LocalDate,
  target?: EventTarget,
): Fields {
  return { ...setStartDate(fields, date), rrule: moveFieldsRule(fields, date, target) };
}
