import { MAX_DURATION_MINUTES, MAX_LEAD_DAYS, type Priority } from '../../records/constants';
import { idField } from '../../records/fields';
import { roundIndexField } from '../../records/schemas/todo';
import { foldText } from '../../text/search';
import { chooseReminder } from '../ical/reminders';
import { createSourceTodo, keepUnreadValue, type SourceTodo } from '../sourceTodo';
import { parseDateCell, parseTimeCell } from './dateCells';
import {
  identifyByDate,
  inferCompletionTime,
  readCount,
  readDueDate,
  readRepeat,
  resolveCell,
  type ReaderContext,
} from './readSchedule';
import type { Column, TableRow } from './table';

export const SPREADSHEET_COLUMNS: readonly Column[] = [
  'title',
  'note',
  'date',
  'time',
  'done',
  'doneAt',
  'priority',
  'goal',
  'checklist',
  'repeat',
  'repeatFrom',
  'seriesDate',
  'reminderMinutes',
  'waylightId',
  'waylightRound',
  'listName',
  'durationMinutes',
  'leadDays',
];

/** The fields that a blank cell removes, each with its column. */
const REMOVABLE_FIELDS = [
  ['due_date', 'date'],
  ['due_time', 'time'],
  ['remind_min', 'reminderMinutes'],
  ['rrule', 'repeat'],
  ['goal_id', 'goal'],
] as const;

const DONE_WORDS =
  /^(y|yes|true|1|x|done|completed?|finished|closed|100 ?%|[✓✔☑✅]\uFE0F?|wahr|vrai|verdadero|ja|oui|s[ií]m?)$/i;
const OPEN_WORDS =
  /^(|n|no|false|0|-|☐|open|to[ -]?do|pending|incomplete|in progress|not (done|started|yet)|falsch|faux|falso|nein|non|não)$/i;
const PRIORITY_WORDS: [Priority, RegExp][] = [
  ['high', /^(h|high(est)?|urgent|important|p?1|!!!)$/i],
  ['medium', /^(m|med(ium)?|p?2|!!)$/i],
  ['low', /^(l|low(est)?|p?3|!)$/i],
  ['none', /^(|-|none|normal|0|p?4)$/i],
];
const CHECKLIST_LINE = /^(?:\[([ x])\] )?(.+)$/gim;

function readCompletion(todo: SourceTodo, row: TableRow, context: ReaderContext): void {
  const status = row.done ?? '';
  // A "Completed" column often holds the date of completion.
  const dateText = row.doneAt || (/\d\d/.test(status) ? status : '');
  const cell = parseDateCell(dateText, { ...context, latestDate: context.today });
  todo.fields.done =
    DONE_WORDS.test(status) || (cell !== null && (status === '' || !OPEN_WORDS.test(status)));
  if (!todo.fields.done && !OPEN_WORDS.test(status)) keepUnreadValue(todo, 'Status', status);

  const target = cell?.isYearInferred ? todo.initialFields : todo.fields;
  if (cell) target.done_at = resolveCell(cell, context);
  else if (row.doneAt) keepUnreadValue(todo, 'Completed', row.doneAt);
}

/** Must follow `readCompletion`, because the date of a finished to-do is not far ahead. */
function readSchedule(todo: SourceTodo, row: TableRow, context: ReaderContext): void {
  const { fields, initialFields } = todo;
  const latestDate = fields.done ? context.latestFinishedDate : undefined;
  readDueDate(todo, row.date ?? '', { ...context, latestDate });
  inferCompletionTime(todo, context);
  readRepeat(todo, row.repeat ?? '', context);
  if (row.repeatFrom) fields.repeat_from = /complet/i.test(row.repeatFrom) ? 'completion' : 'due';
  if (row.seriesDate) fields.series_date = parseDateCell(row.seriesDate, context)?.date;

  if (!row.time) return;
  const time = (fields.due_date ?? initialFields.due_date) ? parseTimeCell(row.time) : null;
  if (!time) return keepUnreadValue(todo, 'Time', row.time);
  fields.due_time = time;
}

/** Must follow `readSchedule`, because a reminder counts back from the due time. */
function readReminder(todo: SourceTodo, text: string): void {
  if (!todo.fields.due_time || !/^\d+$/.test(text)) return keepUnreadValue(todo, 'Reminder', text);
  todo.fields.remind_min = chooseReminder([Number(text)], todo.adaptations);
}

function readGoal(todo: SourceTodo, title: string, { goalsByTitle }: ReaderContext): void {
  const matches = goalsByTitle.get(foldText(title)) ?? [];
  const goal = matches.find(({ status }) => status === 'active') ?? matches[0];
  const matchingIds = matches.map(({ id }) => id);
  todo.links.push({ field: 'goal_id', name: title, preferredId: goal?.id, matchingIds });
}

/** `text` is `<first_round_id>/<round_index>`. Without a valid one, the round has no link. */
function parseRoundLink(text = ''): SourceTodo['roundLink'] {
  const [idText, indexText] = text.split('/');
  const first_round_id = idField.safeParse(idText).data;
  const round_index = roundIndexField.safeParse(Number(indexText)).data;
  return first_round_id && round_index ? { first_round_id, round_index } : undefined;
}

/** Reads a person's own table, or Waylight's export. */
export function readSpreadsheetRow(row: TableRow, context: ReaderContext): SourceTodo {
  const { title = '', note = '' } = row;
  const todo = createSourceTodo(title, title);
  todo.paragraphs.push(note);
  todo.listName = row.listName;
  todo.isSingleRound = true;
  readCompletion(todo, row, context);
  readSchedule(todo, row, context);
  if (row.reminderMinutes) readReminder(todo, row.reminderMinutes);
  if (row.goal) readGoal(todo, row.goal, context);
  for (const [field, column] of REMOVABLE_FIELDS) {
    if (row[column] === '' && !(field in todo.initialFields)) todo.fields[field] ??= null;
  }

  const { priority, durationMinutes, leadDays } = row;
  if (durationMinutes !== undefined) {
    todo.fields.duration_min = readCount(todo, 'Length', durationMinutes, MAX_DURATION_MINUTES);
  }
  if (leadDays !== undefined) {
    todo.fields.lead_days = readCount(todo, 'Show early', leadDays, MAX_LEAD_DAYS);
  }
  if (priority !== undefined) {
    todo.fields.priority = PRIORITY_WORDS.find(([, pattern]) => pattern.test(priority))?.[0];
    if (!todo.fields.priority) keepUnreadValue(todo, 'Priority', priority);
  }
  for (const [, mark = ' ', step = ''] of row.checklist?.matchAll(CHECKLIST_LINE) ?? []) {
    todo.steps.push(createSourceTodo(step, step, { done: mark !== ' ' }));
  }
  if (row.surplus.length > 0) {
    todo.paragraphs.push(row.surplus.join(', '));
    todo.adaptations.add(
      'Its row has more cells than there are headings; the rest is in the note.',
    );
  }
  if (!row.waylightId) return identifyByDate(todo, row.date ?? '');
  const exportedId = idField.safeParse(row.waylightId).data;
  const roundLink = parseRoundLink(row.waylightRound);
  return { ...todo, key: exportedId ?? row.waylightId, exportedId, roundLink };
}
