import * as z from 'zod/mini';

import { MAX_CHECKLIST_LENGTH, PRIORITIES } from '../constants';
import {
  baseFields,
  createTextField,
  dateField,
  idField,
  instantField,
  longTextField,
  makeOptional,
  reminderMinutesField,
  timeField,
  titleField,
} from '../fields';
import { rruleField } from './rrule';
import { MAX_TITLE_LENGTH } from '../../text/text';

const MAX_SORT_KEY_LENGTH = 1000;

const checklistItemSchema = z.object({
  id: idField,
  title: z.pipe(z.string().check(z.trim()), createTextField(MAX_TITLE_LENGTH)),
  done: z._default(z.boolean(), false),
});

export const todoSchema = z
  .object({
    ...baseFields,
    title: titleField,
    goal_id: makeOptional(idField),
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
    /** A fractional index that holds the manual order. */
    sort_key: makeOptional(createTextField(MAX_SORT_KEY_LENGTH)),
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
