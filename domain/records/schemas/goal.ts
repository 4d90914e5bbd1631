import * as z from 'zod/mini';

import { GOAL_STATUSES } from '../constants';
import {
  baseFields,
  createIdField,
  dateField,
  instantField,
  longTextField,
  makeOptional,
  titleField,
} from '../fields';

export const goalSchema = z
  .object({
    ...baseFields,
    vision_id: createIdField('Choose a vision.'),
    title: titleField,
    start_date: dateField,
    deadline: dateField,
    status: z._default(z.enum(GOAL_STATUSES, 'Choose a status.'), 'active'),
    completed_at: makeOptional(instantField),
    /** The local date of completion, which travel does not shift. */
    completed_on: makeOptional(dateField),
    closing_note: makeOptional(longTextField),
  })
  .check(
    z.overwrite((goal) => {
      if (goal.status === 'active') return { ...goal, completed_at: null, completed_on: null };
      const completed_at = goal.completed_at ?? goal.updated_at;
      const completed_on = goal.completed_on ?? completed_at.slice(0, 10);
      return { ...goal, completed_at, completed_on };
    }),
    z.refine((goal) => goal.deadline >= goal.start_date, {
      path: ['deadline'],
      error: 'The deadline must be on or after the start date.',
    }),
  );
