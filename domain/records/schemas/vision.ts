import * as z from 'zod/mini';

import {
  baseFields,
  colorField,
  dateField,
  idField,
  longTextField,
  makeOptional,
  titleField,
} from '../fields';

export const visionSchema = z.object({
  ...baseFields,
  title: titleField,
  description: makeOptional(longTextField),
  color: z._default(colorField, 'gold'),
  archived: z._default(z.boolean(), false),
});

export const visionReviewSchema = z.object({ ...baseFields, vision_id: idField, date: dateField });
