import { getEventValues, setStartDate } from './overrides';
import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import type { CalendarEvent } from '../records/types';
import { buildRow } from '../records/validation';

/** Each copy is a single event, even if `event` belongs to a series. */
export function copyEventToDates(
  event: CalendarEvent,
  dates: readonly LocalDate[],
  now: Instant,
  createId: () => Id,
): Mutation[] {
  return dates.map((date) => {
    const values = setStartDate(getEventValues(event), date);
    return putRow('events', buildRow('events', { ...values, id: createId() }, now));
  });
}
