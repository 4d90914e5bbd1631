import * as z from 'zod/mini';

import { GOAL_MEASURES, GOAL_STATUSES } from '../constants';
import {
  amountField,
  baseFields,
  createIdField,
  dateField,
  idField,
  instantField,
  longTextField,
  makeOptional,
  titleField,
  unitField,
} from '../fields';

const coordinateField = z.number().check(z.gte(0), z.lte(1));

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
    /** The status that the goal had when it was last reopened. Release 1.0.0 did not record it. */
    reopened_from: makeOptional(z.enum(GOAL_STATUSES)),
    /** The place of an achieved goal's star, as shares of the sky's width and height. */
    star_position: makeOptional(z.tuple([coordinateField, coordinateField])),
    /** Null for a goal without a number, which ignores the next three fields. */
    target_amount: makeOptional(amountField),
    start_amount: z._default(amountField, 0),
    unit: makeOptional(unitField),
    measure: z._default(z.enum(GOAL_MEASURES, 'Choose how it is measured.'), 'total'),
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
    z.refine((goal) => goal.target_amount !== goal.start_amount, {
      path: ['target_amount'],
      error: 'The target must be different from the start.',
    }),
  );

export const goalEntrySchema = z.object({
  ...baseFields,
  goal_id: idField,
  date: dateField,
  amount: amountField,
  note: makeOptional(longTextField),
});
