import * as z from 'zod/mini';

import type { LocalDate } from '../../dates/localDate';
import { END_OF_DAY } from '../../dates/localTime';
import { MAX_LOCATION_LENGTH } from '../constants';
import {
  baseFields,
  colorField,
  createIntegerField,
  createTextField,
  dateField,
  idField,
  instantField,
  longTextField,
  makeOptional,
  reminderMinutesField,
  timeField,
  titleField,
} from '../fields';
import { deriveId, type Id } from '../ids';
import { rruleField } from './rrule';

export const END_TIME_ERROR = 'The end must be after the start, on the same day.';

/** The days between the first and the last valid date, rounded up. */
const MAX_DAY_OFFSET = 9000 * 366;

const MAX_SEQUENCE = 2 ** 31 - 1;

/** The fields that an override can inherit from its series. */
const inheritableFields = {
  title: titleField,
  date: dateField,
  /** The inclusive last date of an all-day event that spans days; otherwise null. */
  end_date: makeOptional(dateField),
  all_day: z._default(z.boolean(), false),
  start_time: makeOptional(timeField),
  end_time: makeOptional(timeField),
  /** For an event that ends at `END_OF_DAY`: its end on the next day, which can be `00:00`. */
  continuation_end_time: makeOptional(timeField),
  note: makeOptional(longTextField),
  location: makeOptional(createTextField(MAX_LOCATION_LENGTH)),
  remind_min: makeOptional(reminderMinutesField),
  second_remind_min: makeOptional(reminderMinutesField),
  color: makeOptional(colorField),
  goal_id: makeOptional(idField),
};

export const EVENT_DETAIL_FIELDS = [
  'title',
  'note',
  'location',
  'remind_min',
  'second_remind_min',
  'color',
  'goal_id',
] as const;

/** The units of inheritance. `timing` is the times of day together with the number of days. */
export const EVENT_PROPERTIES = [...EVENT_DETAIL_FIELDS, 'date', 'timing'] as const;

const propertiesField = z
  .array(z.enum(EVENT_PROPERTIES))
  .check(z.maxLength(EVENT_PROPERTIES.length));

/** The nth date of this rule, plus `day_offset`, is the original date of the nth occurrence. */
const originalScheduleField = z.object({
  date: dateField,
  rrule: rruleField,
  day_offset: createIntegerField(-MAX_DAY_OFFSET, MAX_DAY_OFFSET, 'This is not a valid offset.'),
});

/**
 * A single event, a series (`rrule`), or an override of a series (`series_id`). An override is an
 * exception, which changes or cancels one occurrence, or a range (`this_and_following`), which does
 * so from one occurrence on. A range with an `rrule` also replaces the dates.
 */
export const eventSchema = z
  .object({
    ...baseFields,
    ...inheritableFields,
    rrule: makeOptional(rruleField),
    /** Null until the dates of `rrule` are moved away from their original dates. */
    original_schedule: makeOptional(originalScheduleField),
    series_id: makeOptional(idField),
    /** Identifies an occurrence within its series. No move changes it. */
    original_date: makeOptional(dateField),
    this_and_following: z._default(z.boolean(), false),
    /**
     * The values that an override started from. A field that still equals its value here follows
     * the series. Null means that the override inherits nothing.
     */
    inherited: makeOptional(z.object(inheritableFields)),
    /** The own values of an exception that came from an edit of its series, and follow the next. */
    series_properties: makeOptional(propertiesField),
    /** Whether an edit of the series removed the exception's slot and kept the exception. */
    detached: z._default(z.boolean(), false),
    cancelled: z._default(z.boolean(), false),
    /** For a cancelled range: the stamp of that delete. Other edits can raise `updated_at`. */
    cancelled_at: makeOptional(instantField),
    /** Counts an override's direct edits. Grouped with `cancelled`, so a newer edit restores it. */
    sequence: z._default(createIntegerField(0, MAX_SEQUENCE, 'This is not a valid count.'), 0),
  })
  .check(
    z.overwrite((event) => {
      if (!event.all_day) return { ...event, end_date: null };
      const end_date = event.end_date === event.date ? null : event.end_date;
      return { ...event, end_date, start_time: null, end_time: null };
    }),
    z.overwrite((event) =>
      event.end_time === END_OF_DAY ? event : { ...event, continuation_end_time: null },
    ),
    z.refine((event) => event.all_day || event.start_time !== null, {
      path: ['start_time'],
      error: 'Choose a start time.',
    }),
    z.refine((event) => event.all_day || (event.end_time ?? '') > (event.start_time ?? ''), {
      path: ['end_time'],
      error: END_TIME_ERROR,
    }),
    z.refine((event) => event.end_date === null || event.end_date > event.date, {
      path: ['end_date'],
      error: 'The last day must be on or after the first.',
    }),
    z.refine((event) => (event.series_id === null) === (event.original_date === null), {
      path: ['original_date'],
      error: 'A changed occurrence needs both its series and its original date.',
    }),
  );

/** Devices that override the same occurrence, or the same range, write the same row. */
export function deriveOverrideId(seriesId: Id, originalDate: LocalDate, isRange: boolean): Id {
  return deriveId(seriesId, isRange ? `${originalDate}/following` : originalDate);
}
