import * as z from 'zod/mini';

import {
  MAX_CHECKLIST_LENGTH,
  MAX_DURATION_MINUTES,
  MAX_LEAD_DAYS,
  PRIORITIES,
} from '../constants';
import {
  baseFields,
  colorField,
  createIntegerField,
  createTrimmedField,
  dateField,
  idField,
  instantField,
  longTextField,
  makeOptional,
  reminderMinutesField,
  sortKeyField,
  timeField,
  titleField,
} from '../fields';
import { rruleField } from './rrule';
import { MAX_TITLE_LENGTH } from '../../text/text';

const checklistItemSchema = z.object({
  id: idField,
  title: createTrimmedField(MAX_TITLE_LENGTH),
  done: z._default(z.boolean(), false),
});

export const todoSchema = z
  .object({
    ...baseFields,
    title: titleField,
    goal_id: makeOptional(idField),
    list_id: makeOptional(idField),
    note: makeOptional(longTextField),
    priority: z._default(z.enum(PRIORITIES, 'Choose a priority.'), 'none'),
    checklist: z._default(
      z.array(checklistItemSchema).check(
        // The editor's blank rows are dropped rather than rejected.
        z.overwrite((items) => items.filter((item) => item.title !== '')),
        z.maxLength(MAX_CHECKLIST_LENGTH, `Keep it to ${MAX_CHECKLIST_LENGTH} steps.`),
      ),
      () => [],
    ),
    due_date: makeOptional(dateField),
    due_time: makeOptional(timeField),
    remind_min: makeOptional(reminderMinutesField),
    rrule: makeOptional(rruleField),
    repeat_from: z._default(z.enum(['due', 'completion']), 'due'),
    /** The series' date that a moved round stands for. Null means `due_date`. Ignored without `rrule`. */
    series_date: makeOptional(dateField),
    /** For a later round: the hashes of its unedited values, from `buildGeneratedHash`. */
    generated_hash: makeOptional(
      z.string().check(z.regex(/^[0-9a-f]{1,12}(,[0-9a-f]{1,12}){0,3}$/)),
    ),
    duration_min: makeOptional(
      createIntegerField(1, MAX_DURATION_MINUTES, 'Choose a length of up to 24 hours.'),
    ),
    /** How many days before its due date the to-do appears on Today. */
    lead_days: makeOptional(createIntegerField(1, MAX_LEAD_DAYS, 'Choose up to a year before.')),
    sort_key: makeOptional(sortKeyField),
    done: z._default(z.boolean(), false),
    done_at: makeOptional(instantField),
  })
  .check(
    z.overwrite((todo) => ({
      ...todo,
      remind_min: todo.due_time === null ? null : todo.remind_min,
      done_at: todo.done ? (todo.done_at ?? todo.updated_at) : null,
    })),
    z.refine((todo) => todo.due_date !== null || (todo.due_time === null && todo.rrule === null), {
      path: ['due_date'],
      error: 'A time or a repeat needs a due date.',
    }),
  );

const SCHEDULE_FIELDS = ['due_date', 'due_time', 'rrule'];

/**
 * A time needs a date and a rule counts from one, so edits of those write the date, and removing the
 * date writes both. Every mix of newest values is therefore valid.
 */
export function listScheduleDependencies(
  { due_date }: Partial<z.output<typeof todoSchema>>,
  fields: readonly string[],
): readonly string[] {
  if (!fields.some((field) => SCHEDULE_FIELDS.includes(field))) return [];
  return due_date === null ? SCHEDULE_FIELDS : ['due_date'];
}

export const todoListSchema = z.object({
  ...baseFields,
  title: titleField,
  color: z._default(colorField, 'gold'),
  sort_key: makeOptional(sortKeyField),
});
