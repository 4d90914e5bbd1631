import { shiftRule } from './adaptRule';
import type { Adaptations } from './fitText';
import { ALL_DAY_ANCHOR_MINUTES, chooseReminder } from './ical/reminders';
import { getEpochDay, getMinuteOfDay, getWallDate, type WallTime } from './timeZones';
import type { Instant } from '../dates/instant';
import { countDaysBetween, toEpochDay, type LocalDate } from '../dates/localDate';
import { fromMinuteOfDay } from '../dates/localTime';
import { MS_PER_MINUTE } from '../dates/units';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import { formatRule, parseRule } from '../recurrence/rule';

type TodoFields = Partial<Omit<Todo, 'id' | 'title' | 'note' | 'checklist'>>;

/** A goal or a list that a file refers to by name. */
export type SourceLink = {
  field: 'goal_id' | 'list_id';
  name: string;
  /** Undefined if no goal has the name. A missing list is created. */
  preferredId: Id | undefined;
  /** The stored rows that have the name. A to-do that is linked to one of them keeps that link. */
  matchingIds: readonly Id[];
};

/** A to-do as a file describes it, before it is fitted to the schema. Readers fill it in. */
export type SourceTodo = {
  /** Identifies the to-do across imports. It need not be unique within the file. */
  key: string;
  /** The keys that release 1.0.0 can have used, if they differ. */
  releasedKeys?: string[];
  /** The row's id, in Waylight's own export. */
  exportedId?: Id;
  /** The link of the round `exportedId` to its repeat. */
  roundLink?: Pick<Todo, 'first_round_id' | 'round_index'>;
  /** Identifies the to-do after a change of `title`, if the file has it. */
  createdAt?: Instant;
  /** When the file was written, if it says so. */
  modifiedAt?: Instant;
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
  /** The text of a repeat without a fixed date. A change to it reschedules the to-do. */
  undatedRepeat?: string;
  /** Whether `fields.done` completes one round of a repeat. Otherwise it ends the repeat. */
  isSingleRound?: boolean;
  /** Empty for no list, and undefined if the file has no lists. */
  listName?: string;
  links: SourceLink[];
  adaptations: Adaptations;
};

/** The starting `fields` for a format that always carries the schedule, so that it can remove one. */
export const BLANK_SCHEDULE = { due_date: null, due_time: null, remind_min: null, rrule: null };

export function createSourceTodo(key: string, title: string, fields: TodoFields = {}): SourceTodo {
  return {
    key,
    title,
    paragraphs: [],
    steps: [],
    fields,
    initialFields: {},
    links: [],
    adaptations: new Set(),
  };
}

/** Keeps a value that could not be read, such as a date in another language, in the note. */
export function keepUnreadValue(todo: SourceTodo, label: string, text: string): void {
  todo.paragraphs.push(`${label}: ${text}`);
  todo.adaptations.add(`${label} “${text}” couldn’t be read, so it is in the note.`);
}

export function setDueTime({ fields }: SourceTodo, wallTime: WallTime): void {
  fields.due_date = getWallDate(wallTime);
  fields.due_time = fromMinuteOfDay(getMinuteOfDay(wallTime));
}

/** A reminder counts back from a due time, so a to-do without one takes it from its alarms. */
export function setReminder(todo: SourceTodo, alarmTimes: readonly WallTime[]): void {
  const { fields, adaptations } = todo;
  const { due_date, due_time } = fields;
  if (alarmTimes.length === 0) return;

  if (!due_time) {
    const alarmTime = alarmTimes.find(
      (time) => !due_date || getEpochDay(time) === toEpochDay(due_date),
    );
    const morning = Date.parse(due_date ?? '') + ALL_DAY_ANCHOR_MINUTES * MS_PER_MINUTE;
    setDueTime(todo, alarmTime ?? morning);
    adaptations.add('A reminder needs a due time, so it now has one.');
  }
  const dueTime = Date.parse(`${fields.due_date}T${fields.due_time}Z`);
  const leadMinutes = alarmTimes.map(
    (time) => Math.floor(dueTime / MS_PER_MINUTE) - Math.floor(time / MS_PER_MINUTE),
  );
  fields.remind_min = chooseReminder(leadMinutes, adaptations);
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
