import { shiftRule } from './adaptRule';
import type { Adaptations } from './fitText';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { Todo } from '../records/types';
import { formatRule, parseRule } from '../recurrence/rule';

type TodoFields = Partial<Omit<Todo, 'id' | 'title' | 'note' | 'checklist'>>;

/** A to-do as a file describes it, before it is fitted to the schema. Readers fill it in. */
export type SourceTodo = {
  /** Identifies the to-do across imports. It need not be unique within the file. */
  key: string;
  /** The keys that release 1.0.0 can have used, if they differ. */
  releasedKeys?: string[];
  title: string;
  /** The paragraphs of the note. Blank ones are dropped. */
  paragraphs: string[];
  /** Subtasks, which become checklist steps. */
  steps: SourceTodo[];
  /** A field that the file does not carry stays undefined, so an import never resets it. */
  fields: TodoFields;
  /** Fields that only a new to-do takes, such as the date that "tomorrow" means today. */
  initialFields: TodoFields;
  /** Whether the file gives `fields.due_date` without a year. */
  isYearInferred?: boolean;
  /** Empty for no list, and undefined if the file has no lists. */
  listName?: string;
  adaptations: Adaptations;
};

export function createSourceTodo(key: string, title: string, fields: TodoFields = {}): SourceTodo {
  return {
    key,
    title,
    paragraphs: [],
    steps: [],
    fields,
    initialFields: {},
    adaptations: new Set(),
  };
}

/** Keeps a value that could not be read, such as a date in another language, in the note. */
export function keepUnreadValue(todo: SourceTodo, label: string, text: string): void {
  todo.paragraphs.push(`${label}: ${text}`);
  todo.adaptations.add(`${label} “${text}” couldn’t be read, so it is in the note.`);
}

/** Shifts the rule of a to-do whose due date is `sourceDate` in the time zone of its file. */
export function shiftTodoRule(todo: SourceTodo, sourceDate: LocalDate): void {
  const { fields, paragraphs, adaptations } = todo;
  const rule = parseRule(fields.rrule ?? '');
  if (!rule || !fields.due_date) return;

  const localRule = shiftRule(rule, sourceDate, countDaysBetween(sourceDate, fields.due_date));
  fields.rrule = localRule && formatRule(localRule);
  if (localRule) return;
  paragraphs.push(`Repeat: ${formatRule(rule)} from ${sourceDate}`);
  adaptations.add(
    'Its repeat counts from another day than its due date here, so it is in the note.',
  );
}
