import * as z from 'zod/mini';

import { baseFields, dateField, makeOptional, timeField } from '../fields';

/** The account's synced settings. The row's id is the user's id; a push cannot change `email`. */
export const userSchema = z.object({
  ...baseFields,
  email: z._default(z.string(), ''),
  week_start: z._default(z.enum(['mon', 'sun'], 'Choose Monday or Sunday.'), 'mon'),
  review_time: makeOptional(timeField),
  notify: z._default(z.boolean(), true),
  /** The dates on which the user last answered each of these prompts on Today. */
  absence_dismissed_on: makeOptional(dateField),
  slip_dismissed_on: makeOptional(dateField),
  deadline_dismissed_on: makeOptional(dateField),
  /** The last day of the latest week whose review was finished or declined. */
  reviewed_week_end: makeOptional(dateField),
});
