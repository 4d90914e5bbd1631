import {
  convertInstant,
  isInstant,
  parseDateCell,
  type DateCell,
  type DateSettings,
} from './dateCells';
import { toInstant, type Instant } from '../../dates/instant';
import type { LocalDate, WeekStart } from '../../dates/localDate';
import { parseSchedule } from '../../phrases/parseSchedule';
import type { Goal } from '../../records/types';
import { formatRule } from '../../recurrence/rule';
import { removeSpans } from '../../text/spans';
import { toTodoFields } from '../../todos/quickAdd';
import { adaptRule } from '../adaptRule';
import { keepUnreadValue, type SourceTodo } from '../sourceTodo';
import { toEpochMs, type TimeZone } from '../timeZones';

export type ReaderContext = DateSettings & {
  weekStart: WeekStart;
  deviceZone: TimeZone;
  /** By the `foldText` form of the title. */
  goalsByTitle: ReadonlyMap<string, readonly Goal[]>;
  /** A finished to-do's date without a year is the last up to this one. */
  latestFinishedDate: LocalDate;
  preamble: readonly string[];
};

export function resolveCell(
  { date, time, epochMs }: DateCell,
  { deviceZone }: ReaderContext,
): Instant {
  return toInstant(epochMs ?? toEpochMs(Date.parse(`${date}T${time ?? '12:00'}:00Z`), deviceZone));
}

/** Otherwise everything that was finished long ago would count as done today. */
export function inferCompletionTime(
  { fields, initialFields }: SourceTodo,
  context: ReaderContext,
): void {
  if (!fields.done || !fields.due_date || fields.due_date >= context.today) return;
  initialFields.done_at ??= resolveCell({ date: fields.due_date, time: null }, context);
}

export function setDueInstant({ fields }: SourceTodo, epochMs: number, zone: TimeZone): void {
  const { date, time } = convertInstant(epochMs, zone);
  fields.due_date = date;
  fields.due_time = time;
}

/** Reads a phrase such as "every tuesday at 8am". One with any unread word goes to the note. */
function readPhrase(todo: SourceTodo, label: string, text: string, context: ReaderContext): void {
  const parsed = parseSchedule(text, {
    ...context,
    isDayFirst: context.dateOrder === 'dayFirst',
    is24HourClock: true,
    defaultDate: todo.fields.due_date ?? todo.initialFields.due_date,
  });
  const fields = parsed && removeSpans(text, parsed.spans) === '' && toTodoFields(parsed.schedule);
  if (!fields) return keepUnreadValue(todo, label, text);

  // Without a date of its own, the result depends on the day of the import.
  const target = todo.fields.due_date ? todo.fields : todo.initialFields;
  const { due_time, remind_min, duration_min, ...schedule } = fields;
  Object.assign(
    target,
    schedule,
    due_time && { due_time, remind_min },
    duration_min && { duration_min },
  );
}

export function readDueDate(todo: SourceTodo, text: string, context: ReaderContext): void {
  if (text === '') return;
  const cell = parseDateCell(text, context);
  if (!cell) return readPhrase(todo, 'Date', text, context);
  if (isInstant(cell)) return setDueInstant(todo, cell.epochMs, context.deviceZone);

  todo.fields.due_date = cell.date;
  todo.isYearInferred = cell.isYearInferred;
  // Spreadsheets append midnight to a plain date.
  todo.fields.due_time = cell.time === '00:00' ? null : cell.time;
}

/**
 * Keys `todo` by its title and date. An inferred year depends on the day of the import, so it is no
 * part of the key, and only a new to-do takes it.
 */
export function identifyByDate(todo: SourceTodo, dateText: string): SourceTodo {
  const { due_date, ...otherFields } = todo.fields;
  if (!due_date || !todo.isYearInferred) {
    return { ...todo, key: `${todo.title}/${due_date ?? dateText}` };
  }
  const year = Number.parseInt(due_date, 10);
  const monthAndDay = due_date.slice('YYYY-'.length);
  return {
    ...todo,
    key: `${todo.title}/${monthAndDay}`,
    releasedKeys: [0, -1, 1].map((offset) => `${todo.title}/${year + offset}-${monthAndDay}`),
    fields: otherFields,
    initialFields: { ...todo.initialFields, due_date },
  };
}

/** A whole number from 1 to `max`, or null. Text that is neither that nor blank goes to the note. */
export function readCount(
  todo: SourceTodo,
  label: string,
  text: string,
  max: number,
): number | null {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 0 && count <= max) return count || null;
  keepUnreadValue(todo, label, text);
  return null;
}

/** `text` is an RRULE value or an English phrase. */
export function readRepeat(todo: SourceTodo, text: string, context: ReaderContext): void {
  if (text === '') return;
  if (!todo.fields.due_date) todo.undatedRepeat = text;
  if (!text.includes('FREQ=')) return readPhrase(todo, 'Repeat', text, context);
  if (!todo.fields.due_date) return keepUnreadValue(todo, 'Repeat', text);

  const rule = adaptRule(text.replace(/^RRULE:/, ''), todo.adaptations);
  todo.fields.rrule = rule && formatRule(rule);
  if (!rule) keepUnreadValue(todo, 'Repeat', text);
}
