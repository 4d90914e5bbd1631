import * as z from 'zod/mini';

import {
  baseFields,
  createTextField,
  dateField,
  idField,
  longTextField,
  makeOptional,
  titleField,
} from '../fields';

const MAX_COLOR_LENGTH = 32;

export const visionSchema = z.object({
  ...baseFields,
  title: titleField,
  description: makeOptional(longTextField),
  /** One of `VISION_COLORS`. Any other value is stored as it is and drawn as gold. */
  color: z._default(createTextField(MAX_COLOR_LENGTH), 'gold'),
  archived: z._default(z.boolean(), false),
});

export const visionReviewSchema = z.object({ ...baseFields, vision_id: idField, date: dateField });
