import * as z from 'zod/mini';

import { baseFields, makeOptional, timeField } from '../fields';

/** The account's synced settings. The row's id is the user's id; a push cannot change `email`. */
export const userSchema = z.object({
  ...baseFields,
  email: z._default(z.string(), ''),
  week_start: z._default(z.enum(['mon', 'sun'], 'Choose Monday or Sunday.'), 'mon'),
  review_time: makeOptional(timeField),
  notify: z._default(z.boolean(), true),
});
