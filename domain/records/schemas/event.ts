import * as z from 'zod/mini';

import { MAX_LOCATION_LENGTH } from '../constants';
import {
  baseFields,
  colorField,
  createTextField,
  dateField,
  idField,
  longTextField,
  makeOptional,
  reminderMinutesField,
  timeField,
  titleField,
} from '../fields';
import { rruleField } from './rrule';

/**
 * A single event, a series (`rrule`), or an exception to a series (`series_id`). An exception
 * replaces or cancels the occurrence on `original_date`, and its id is
 * `deriveId(series_id, original_date)`, so edits to different occurrences never conflict.
 */
export const eventSchema = z
  .object({
    ...baseFields,
    title: titleField,
    date: dateField,
    /** The inclusive last date of an all-day event that spans days; otherwise null. */
    end_date: makeOptional(dateField),
    all_day: z._default(z.boolean(), false),
    start_time: makeOptional(timeField),
    end_time: makeOptional(timeField),
    note: makeOptional(longTextField),
    location: makeOptional(createTextField(MAX_LOCATION_LENGTH)),
    remind_min: makeOptional(reminderMinutesField),
    second_remind_min: makeOptional(reminderMinutesField),
    color: makeOptional(colorField),
    goal_id: makeOptional(idField),
    rrule: makeOptional(rruleField),
    series_id: makeOptional(idField),
    original_date: makeOptional(dateField),
    cancelled: z._default(z.boolean(), false),
  })
  .check(
    z.overwrite((event) => {
      if (!event.all_day) return { ...event, end_date: null };
      const end_date = event.end_date === event.date ? null : event.end_date;
      return { ...event, end_date, start_time: null, end_time: null };
    }),
    z.refine((event) => event.all_day || event.start_time !== null, {
      path: ['start_time'],
      error: 'Choose a start time.',
    }),
    z.refine((event) => event.all_day || (event.end_time ?? '') > (event.start_time ?? ''), {
      path: ['end_time'],
      error: 'The end must be after the start, on the same day.',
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
