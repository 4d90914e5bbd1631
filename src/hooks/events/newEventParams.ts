import { isValidDate } from '@domain/dates/localDate';
import { isValidTime } from '@domain/dates/localTime';
import type { EventFields } from '@domain/events/eventFields';
import { VISION_COLORS } from '@domain/records/constants';
import { parseRule } from '@domain/recurrence/rule';

const isPresent = (value: string) => value !== '';

/** The parameters of `/events/new` that each prefill one field. */
const FIELD_PARAMS = [
  { name: 'title', field: 'title', isValid: isPresent },
  { name: 'lastDate', field: 'end_date', isValid: isValidDate },
  { name: 'start', field: 'start_time', isValid: isValidTime },
  { name: 'end', field: 'end_time', isValid: isValidTime },
  { name: 'nextDayEnd', field: 'continuation_end_time', isValid: isValidTime },
  { name: 'rrule', field: 'rrule', isValid: (value: string) => parseRule(value) !== null },
  { name: 'location', field: 'location', isValid: isPresent },
  {
    name: 'color',
    field: 'color',
    isValid: (value: string) => VISION_COLORS.some((color) => color === value),
  },
  { name: 'goalId', field: 'goal_id', isValid: isPresent },
] as const;

export function buildNewEventParams(draft: EventFields): Record<string, string> {
  const params: Record<string, string> = { date: draft.date, allDay: String(draft.all_day) };
  for (const { name, field } of FIELD_PARAMS) {
    if (draft[field]) params[name] = draft[field];
  }
  return params;
}

/** Ignores invalid parameters. `date` is read by `useDateParam`. */
export function parseNewEventParams(params: Record<string, unknown>): Partial<EventFields> {
  const fields: Partial<EventFields> = { all_day: params.allDay === 'true' };
  for (const { name, field, isValid } of FIELD_PARAMS) {
    const value = params[name];
    if (typeof value === 'string' && isValid(value)) fields[field] = value;
  }
  return fields;
}
