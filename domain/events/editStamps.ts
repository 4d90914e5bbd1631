import { NIL } from 'uuid';

import {
  listOwnProperties,
  resetProperties,
  setStartDate,
  type EventProperty,
  type Override,
} from './overrides';
import { toInstant, type Instant } from '../dates/instant';
import { deriveId } from '../records/ids';
import type { CalendarEvent } from '../records/types';
import { getLaterStamp, getNextStamp, UNWRITTEN_STAMP } from '../sync/stamps';

// An edit of "All events" or "This and following" stamps each property on the row at which it
// starts. It overrules the older value of every later range, whether or not its device had that
// range. The property `date` stands for the whole schedule.

type StampedRows = { root: CalendarEvent; ranges: readonly Override[] };

export function getEditStamp(row: CalendarEvent, property: EventProperty): Instant {
  return row.edit_stamps.find((item) => item.property === property)?.stamp ?? UNWRITTEN_STAMP;
}

/** Later than every stamp in the series, whatever the clocks of the devices that wrote them. */
export function getNextEditStamp({ root, ranges }: StampedRows, now = toInstant(0)): Instant {
  const stamps = [root, ...ranges].flatMap((row) => row.edit_stamps.map(({ stamp }) => stamp));
  return getNextStamp(now, stamps.reduce(getLaterStamp, UNWRITTEN_STAMP));
}

export function stampProperties<Event extends CalendarEvent>(
  row: Event,
  properties: readonly EventProperty[],
  stamp: Instant,
): Event {
  const otherItems = row.edit_stamps.filter(({ property }) => !properties.includes(property));
  const items = properties.map((property) => ({ id: deriveId(NIL, property), property, stamp }));
  return { ...row, edit_stamps: [...otherItems, ...items] };
}

/** `range` on the dates of the row before it. */
export function removeSchedule(range: Override): Override {
  const row = { ...range, rrule: null, original_schedule: null };
  return setStartDate(row, range.inherited?.date ?? range.date);
}

/** The sorted `ranges`, each inheriting whatever a row before it has a newer stamp for. */
export function resetOverruledProperties({ root, ranges }: StampedRows): Override[] {
  const latestStamps = new Map(root.edit_stamps.map(({ property, stamp }) => [property, stamp]));

  return ranges.map((range) => {
    const isOverruled = (property: EventProperty) =>
      (latestStamps.get(property) ?? UNWRITTEN_STAMP) > getEditStamp(range, property);
    const properties = listOwnProperties(range).filter(isOverruled);
    const row = properties.length > 0 ? resetProperties(range, root, properties) : range;
    for (const { property, stamp } of range.edit_stamps) {
      if (!isOverruled(property)) latestStamps.set(property, stamp);
    }
    return row.rrule !== null && isOverruled('date') ? removeSchedule(row) : row;
  });
}
