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
import { isDerivedId } from '../ids';
import { rruleField } from './rrule';
import { MAX_TITLE_LENGTH } from '../../text/text';

/** A round's link to its repeat. It is set when the round is created, and is not content. */
export const ROUND_LINK_FIELDS = ['first_round_id', 'round_index'];

export const roundIndexField = createIntegerField(1, 2 ** 30, 'This is not a round of a repeat.');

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
    /** For a later round: the id from which its own derives. That row may have been deleted. */
    first_round_id: makeOptional(idField),
    /** For a later round: its distance from `first_round_id`, in rounds. */
    round_index: makeOptional(roundIndexField),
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
    // A script's copy of a round under a random id starts a repeat of its own.
    z.overwrite((todo) =>
      todo.first_round_id && todo.round_index && isDerivedId(todo.id)
        ? todo
        : { ...todo, first_round_id: null, round_index: null },
    ),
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
