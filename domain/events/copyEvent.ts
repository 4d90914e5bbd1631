import { addContinuation } from './overnight';
import { getEventValues, setStartDate } from './overrides';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { Id } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import type { CalendarEvent } from '../records/types';
import { buildRow } from '../records/validation';

/** Each copy is a single event, even if `event` belongs to a series. */
export function copyEventToDates(
  event: CalendarEvent,
  continuationEndTime: LocalTime | null,
  dates: readonly LocalDate[],
  now: Instant,
  createId: () => Id,
): Mutation[] {
  return dates.flatMap((date) => {
    const values = setStartDate(getEventValues(event), date);
    const copy = buildRow('events', { ...values, id: createId() }, now);
    return [putRow('events', copy), ...addContinuation(copy, continuationEndTime, createId)];
  });
}
