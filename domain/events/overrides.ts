import { dequal } from 'dequal/lite';

import { rebaseNote } from './notes';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import { deriveOverrideId, EVENT_DETAIL_FIELDS, EVENT_PROPERTIES } from '../records/schemas/event';
import { pickFields } from '../records/tables';
import type { CalendarEvent } from '../records/types';

/** A row under a series: an exception or a range. */
export type Override = CalendarEvent & { series_id: Id; original_date: LocalDate };

/** The fields that an override can inherit. */
export type EventValues = NonNullable<CalendarEvent['inherited']>;

export type EventProperty = (typeof EVENT_PROPERTIES)[number];

export function isOverride(event: CalendarEvent): event is Override {
  return event.series_id !== null;
}

/** The number of days from the first date of `event` to its last. */
export function countExtraDays({ date, end_date, all_day }: EventValues): number {
  return end_date === null || !all_day ? 0 : countDaysBetween(date, end_date);
}

/** `event` starting on `date`, with the same number of days. */
export function setStartDate<Event extends EventValues>(event: Event, date: LocalDate): Event {
  const end_date = event.end_date && addDays(event.end_date, countDaysBetween(event.date, date));
  return { ...event, date, end_date };
}

function getTimingFields(event: EventValues) {
  const { date, end_date, all_day, start_time, end_time, continuation_end_time = null } = event;
  return { date, end_date, all_day, start_time, end_time, continuation_end_time };
}

export function getEventValues(event: EventValues): EventValues {
  return { ...pickFields(event, EVENT_DETAIL_FIELDS), ...getTimingFields(event) } as EventValues;
}

function getProperty(event: EventValues, property: EventProperty) {
  if (property !== 'timing') return event[property];
  const { start_time, end_time, continuation_end_time } = getTimingFields(event);
  return [start_time, end_time, continuation_end_time, countExtraDays(event)];
}

export function listChangedProperties(before: EventValues, after: EventValues): EventProperty[] {
  return EVENT_PROPERTIES.filter(
    (property) => !dequal(getProperty(before, property), getProperty(after, property)),
  );
}

export function copyProperties<Event extends EventValues>(
  target: Event,
  source: EventValues,
  properties: readonly EventProperty[],
): Event {
  const getHolder = (property: EventProperty) => (properties.includes(property) ? source : target);
  const timing = setStartDate<EventValues>(getHolder('timing'), getHolder('date').date);
  const fields = EVENT_DETAIL_FIELDS.filter((field) => properties.includes(field));
  return { ...target, ...pickFields(source, fields), ...getTimingFields(timing) };
}

export function listOwnProperties(override: Override): readonly EventProperty[] {
  return override.inherited
    ? listChangedProperties(override.inherited, override)
    : EVENT_PROPERTIES;
}

/**
 * Deleting a goal also clears the link that an override inherited. A cleared link therefore hides
 * only the goal that the override started from, and not one that the series has instead.
 */
function listAppliedProperties(base: CalendarEvent, override: Override): readonly EventProperty[] {
  const { goal_id, inherited } = override;
  const inheritsGoal = goal_id === null && inherited !== null && inherited.goal_id !== base.goal_id;
  return listOwnProperties(override).filter((property) => property !== 'goal_id' || !inheritsGoal);
}

/**
 * `base`, which is what the series gives, under the values that `override` holds as its own. A note
 * is inherited line by line, so an override hides no line that another device gave the series.
 */
export function applyOverride(base: CalendarEvent, override: Override): CalendarEvent {
  const inherited = override.inherited ?? base;
  const note = rebaseNote({ base: inherited.note, current: base.note, incoming: override.note });
  return { ...copyProperties(base, override, listAppliedProperties(base, override)), note };
}

export function setOriginalDate(override: Override, originalDate: LocalDate): Override {
  const id = deriveOverrideId(override.series_id, originalDate, override.this_and_following);
  return { ...override, id, original_date: originalDate };
}

/** An override that inherits every value of `base`, an occurrence of the series `base.id`. */
export function createOverride(
  base: CalendarEvent,
  originalDate: LocalDate,
  kind: 'exception' | 'range',
): Override {
  return {
    ...base,
    id: deriveOverrideId(base.id, originalDate, kind === 'range'),
    rrule: null,
    original_schedule: null,
    series_id: base.id,
    original_date: originalDate,
    this_and_following: kind === 'range',
    inherited: getEventValues(base),
    cancelled: false,
    sequence: 0,
  };
}

/** `override` inheriting `properties` again, from a series that has `values`. */
export function resetProperties(
  override: Override,
  values: EventValues,
  properties: readonly EventProperty[],
): Override {
  const inherited = override.inherited ?? values;
  // A goal that neither links to may have been deleted.
  const isLinked = [values.goal_id, override.goal_id].includes(inherited.goal_id);
  const goal_id = isLinked ? inherited.goal_id : null;
  return copyProperties(override, { ...inherited, goal_id }, properties);
}

/** `override` with the fewest changes that make it show `values` when it is applied to `base`. */
export function setOverrideValues(
  override: Override,
  base: CalendarEvent,
  values: EventValues,
): Override {
  const changed = listChangedProperties(applyOverride(base, override), values);
  if (changed.length === 0) return override;
  if (override.inherited === null) {
    return { ...copyProperties(override, values, changed), inherited: getEventValues(base) };
  }

  const own = listChangedProperties(base, values).filter((property) => changed.includes(property));
  const row = copyProperties(resetProperties(override, base, changed), values, own);
  // A note is an edit of the recorded one. Another value that equals its record reads as inherited.
  const renewed = own.filter(
    (property) => property === 'note' || !listAppliedProperties(base, row).includes(property),
  );
  return { ...row, inherited: copyProperties(override.inherited, base, renewed) };
}

/** As `setOverrideValues`, and records whether the edit was of the series or of the occurrence. */
export function setExceptionValues(
  exception: Override,
  base: CalendarEvent,
  values: EventValues,
  source: 'series' | 'occurrence',
): Override {
  const event = applyOverride(base, exception);
  const changed = listChangedProperties(event, values);
  if (changed.length === 0) return exception;

  const row = setOverrideValues(exception, base, values);
  const hadOwnNote = event.note !== base.note && !row.series_properties?.includes('note');
  const properties = listOwnProperties(row)
    .filter((property) => property !== 'date' && (property !== 'note' || !hadOwnNote))
    .filter((property) =>
      changed.includes(property) ? source === 'series' : row.series_properties?.includes(property),
    );
  return { ...row, series_properties: properties.length > 0 ? properties : null };
}

/** Records a direct edit or delete. Between two devices, the newer one decides `cancelled`. */
export function setCancelled<Event extends CalendarEvent>(row: Event, cancelled: boolean): Event {
  return { ...row, cancelled, sequence: row.sequence + 1 };
}
