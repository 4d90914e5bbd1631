import type { Adaptations } from './fitText';
import type { Todo } from '../records/types';

type TodoFields = Partial<Omit<Todo, 'id' | 'title' | 'note' | 'checklist'>>;

/** A to-do as a file describes it, before it is fitted to the schema. Readers fill it in. */
export type SourceTodo = {
  /** Identifies the to-do across imports. It need not be unique within the file. */
  key: string;
  title: string;
  /** The paragraphs of the note. Blank ones are dropped. */
  paragraphs: string[];
  /** Subtasks, which become checklist steps. */
  steps: SourceTodo[];
  /** A field that the file does not carry stays undefined, so an import never resets it. */
  fields: TodoFields;
  /** Fields that only a new to-do takes, such as the date that "tomorrow" means today. */
  initialFields: TodoFields;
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
