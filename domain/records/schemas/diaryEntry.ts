import * as z from 'zod/mini';

import { baseFields, createIntegerField, dateField, longTextField, makeOptional } from '../fields';

export const diaryEntrySchema = z.object({
  ...baseFields,
  date: dateField,
  mood: makeOptional(createIntegerField(1, 5, 'Choose one of the five moods.')),
  body: z._default(longTextField, ''),
  /** Bodies that lost to a concurrent edit. The merge adds to this list; the user removes from it. */
  other_versions: z._default(z.array(longTextField), () => []),
});
