import { parseDateCell, type DateSettings } from './dateCells';
import type { WeekStart } from '../../dates/localDate';
import { fromMinuteOfDay } from '../../dates/localTime';
import type { Goal } from '../../records/types';
import { formatRule } from '../../recurrence/rule';
import { parseSchedule } from '../../todos/phrases/parseSchedule';
import { removeSpans } from '../../todos/quickAdd';
import { adaptRule } from '../adaptRule';
import { keepUnreadValue, type SourceTodo } from '../sourceTodo';
import { getMinuteOfDay, getWallDate, toWallTime, type TimeZone } from '../timeZones';

export type ReaderContext = DateSettings & {
  weekStart: WeekStart;
  deviceZone: TimeZone;
  goals: readonly Goal[];
};

/** Longer text is prose, not a schedule. */
const MAX_PHRASE_LENGTH = 120;

export function setDueInstant({ fields }: SourceTodo, epochMs: number, zone: TimeZone): void {
  const wallTime = toWallTime(epochMs, zone);
  fields.due_date = getWallDate(wallTime);
  fields.due_time = fromMinuteOfDay(getMinuteOfDay(wallTime));
}

/** Reads a phrase such as "every tuesday at 8am". Words left unread keep the phrase in the note. */
function readPhrase(todo: SourceTodo, label: string, text: string, context: ReaderContext): void {
  const settings = {
    ...context,
    isDayFirst: context.dateOrder === 'dayFirst',
    defaultDate: todo.fields.due_date,
  };
  const parsed = text.length <= MAX_PHRASE_LENGTH ? parseSchedule(text, settings) : null;
  if (!parsed) return keepUnreadValue(todo, label, text);

  // Without a date of its own, the result depends on the day of the import.
  const target = todo.fields.due_date ? todo.fields : todo.initialFields;
  const { due_time, remind_min, ...schedule } = parsed.schedule;
  Object.assign(target, schedule, due_time && { due_time, remind_min });
  if (removeSpans(text, parsed.spans) !== '') {
    todo.paragraphs.push(`${label}: ${text}`);
    todo.adaptations.add(`Only part of “${text}” could be read, so all of it is in the note.`);
  }
}

export function readDueDate(todo: SourceTodo, text: string, context: ReaderContext): void {
  if (text === '') return;
  const cell = parseDateCell(text, context);
  if (!cell) return readPhrase(todo, 'Date', text, context);
  if (cell.epochMs !== undefined && cell.time !== '00:00') {
    return setDueInstant(todo, cell.epochMs, context.deviceZone);
  }

  todo.fields.due_date = cell.date;
  // Spreadsheets append midnight to a plain date.
  if (cell.time && cell.time !== '00:00') todo.fields.due_time = cell.time;
}

/** `text` is an RRULE value or an English phrase. */
export function readRepeat(todo: SourceTodo, text: string, context: ReaderContext): void {
  if (text === '') return;
  if (!text.includes('FREQ=')) return readPhrase(todo, 'Repeat', text, context);
  if (!todo.fields.due_date) return keepUnreadValue(todo, 'Repeat', text);

  const rule = adaptRule(text.replace(/^RRULE:/, ''), todo.adaptations);
  todo.fields.rrule = rule && formatRule(rule);
}
