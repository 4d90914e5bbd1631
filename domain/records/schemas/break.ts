import * as z from 'zod/mini';

import { MAX_TITLE_LENGTH } from '../../text/text';
import { baseFields, createTrimmedField, dateField, idField, makeOptional } from '../fields';

export const breakSchema = z
  .object({
    ...baseFields,
    /** Null for a break from every routine. */
    routine_id: makeOptional(idField),
    start_date: dateField,
    /** Inclusive. Null until the user ends the break. */
    end_date: makeOptional(dateField),
    reason: makeOptional(createTrimmedField(MAX_TITLE_LENGTH)),
  })
  .check(
    z.refine(({ start_date, end_date }) => end_date === null || end_date >= start_date, {
      path: ['end_date'],
      error: 'The last day must be on or after the first.',
    }),
  );
