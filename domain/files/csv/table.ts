import { dequal } from 'dequal/lite';
import Papa from 'papaparse';

import { foldText } from '../../text/search';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';
import { mapItems, runSubtask, type Task } from '../task';
import { parseCsv } from './parseCsv';

/** The names by which each column is known, in lowercase, letters only, and in order of preference. */
const COLUMN_NAMES = {
  title:
    'title task taskname todo todos tasks subject name item summary action activity what content description',
  note: 'note notes description content details detail comment comments remarks',
  date: 'duedate due dueon dueby date deadline when day',
  time: 'duetime time',
  done: 'done completed complete finished checked status state',
  doneAt: 'completedat completedtime completedon datecompleted completiondate',
  priority: 'priority importance',
  goal: 'goal',
  checklist: 'checklist steps subtasks',
  repeat: 'repeat repeats recurrence',
  repeatFrom: 'repeatfrom',
  seriesDate: 'seriesdate',
  reminderMinutes: 'reminderminutes',
  durationMinutes: 'lengthminutes durationminutes',
  leadDays: 'showearlydays',
  waylightId: 'waylightid',
  waylightRound: 'waylightround',
  type: 'type',
  indent: 'indent',
  deadline: 'deadline',
  duration: 'duration',
  durationUnit: 'durationunit',
  listName: 'listname list project',
  tags: 'tags',
  isChecklist: 'ischecklist',
  startDate: 'startdate',
  reminder: 'reminder',
  createdAt: 'createdtime',
  timeZone: 'timezone',
  isAllDay: 'isallday',
  isFloating: 'isfloating',
  taskId: 'taskid',
  parentId: 'parentid',
  startTime: 'starttime',
  endDate: 'enddate',
  endTime: 'endtime',
  isAllDayEvent: 'alldayevent allday',
  location: 'location place',
  hasReminder: 'reminderonoff',
  reminderDate: 'reminderdate',
  reminderTime: 'remindertime',
  fullDate: 'fulldate',
  mood: 'mood',
  activities: 'activities',
  scales: 'scales',
  noteTitle: 'notetitle',
};

export type Column = keyof typeof COLUMN_NAMES;

/** The cells of one row. A column that the file lacks is undefined. Only `note` is not trimmed. */
export type TableRow = Partial<Record<Column, string>> & {
  /** Cells beyond the header, which an unquoted separator in a value produces. */
  surplus: string[];
};

/** `column` is undefined for an unrecognized header. */
type Header = { text: string; column: Column | undefined };

/** `preamble` holds the cells above the header. */
export type Table = { preamble: string[]; headers: Header[]; rows: TableRow[] };

const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];
const TEXT_COLUMNS: readonly Column[] = [
  'title',
  'goal',
  'checklist',
  'listName',
  'tags',
  'location',
  'mood',
  'activities',
  'scales',
  'noteTitle',
];
const DELIMITERS = [',', ';', '\t', '|'];
const INVISIBLE_MARK = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

/** Surrounds a table that was copied from Markdown. */
const CODE_FENCE = /^```\w*$/;

const TRUE_WORDS = /^(true|y|yes|1|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;

/** The header is searched for within this many characters, below any title or preamble. */
const PREVIEW_LENGTH = 50_000;
const PREVIEW_ROW_COUNT = 50;

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Replaces the digits, spaces and dashes that keyboards and spreadsheets substitute for ASCII. */
function normalizeValue(cell: string): string {
  return cell.normalize('NFKC').replace(INVISIBLE_MARK, '').replace(DASH, '-').trim();
}

/** "Due date" becomes "duedate". */
export function toColumnName(heading: string): string {
  return foldText(normalizeValue(heading)).replace(/[^a-z]/g, '');
}

export function isTrue(cell: string | undefined): boolean {
  return TRUE_WORDS.test(cell ?? '');
}

export function hasColumns({ headers }: Pick<Table, 'headers'>, ...columns: Column[]): boolean {
  return columns.every((column) => headers.some((header) => header.column === column));
}

export function hasHeading({ headers }: Table, pattern: RegExp): boolean {
  return headers.some(({ text }) => pattern.test(text));
}

/** A notice that names the headings outside `readColumns`, if there are any. */
export function describeUnreadColumns(
  { headers }: Table,
  readColumns: readonly Column[],
): string[] {
  const names = headers
    .filter(({ text, column }) => text && !(column && readColumns.includes(column)))
    .map(({ text }) => text);
  return names.length > 0 ? [`Columns left out: ${names.join(', ')}.`] : [];
}

function matchHeaders(cells: readonly string[]): Header[] {
  const headers: Header[] = cells.map((cell) => ({ text: cell.trim(), column: undefined }));
  const names = cells.map(toColumnName);
  for (const column of COLUMNS) {
    const header = COLUMN_NAMES[column]
      .split(' ')
      .map((name) => headers[names.indexOf(name)])
      .find((candidate) => candidate && !candidate.column);
    if (header) header.column = column;
  }
  return headers;
}

/** A row scores for each known column that it names. Rows of even width break a tie. */
function listHeaderCandidates(preview: string, delimiter: string) {
  const { data } = Papa.parse<string[]>(preview, { delimiter, preview: PREVIEW_ROW_COUNT });
  return data.flatMap((cells, rowIndex) => {
    const headers = matchHeaders(cells);
    if (!hasColumns({ headers }, 'title') && !hasColumns({ headers }, 'fullDate', 'mood'))
      return [];
    const evenness = data.filter((row) => row.length === cells.length).length / (data.length + 1);
    const score = headers.filter(({ column }) => column).length + evenness;
    return { delimiter, rowIndex, headers, score, isPadded: cells[1]?.startsWith(' ') };
  });
}

function* findHeaderRow(text: string) {
  const preview = text.slice(0, PREVIEW_LENGTH);
  const candidates = yield* mapItems(DELIMITERS, (delimiter) =>
    listHeaderCandidates(preview, delimiter),
  );
  return candidates.flat().sort((left, right) => right.score - left.score)[0];
}

/** Removes spaces after `delimiter` outside quotes. Papa Parse sees no quote that follows a space. */
function removePadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +`, 'g'), '$1$2');
}

/** Removes the apostrophe with which an export keeps a spreadsheet from running a formula. */
function unescapeFormula(cell: string): string {
  return cell.replace(/^'(?='*[=+\-@\t\r])/, '');
}

function readCell(cell: string, column: Column): string {
  const text = unescapeFormula(cell);
  if (column === 'note') return text;
  return TEXT_COLUMNS.includes(column) ? text.trim() : normalizeValue(text);
}

function buildRow(cells: readonly string[], headers: readonly Header[]): TableRow {
  const row: TableRow = { surplus: cells.slice(headers.length).filter(isFilled) };
  headers.forEach(({ column }, index) => {
    if (column) row[column] = readCell(cells[index] ?? '', column);
  });
  return row;
}

/** So that the preview can name a column that has values but no heading. */
function nameBlankHeaders(headers: readonly Header[], body: readonly string[][]): Header[] {
  return headers.map((header, index) =>
    header.text === '' && body.some((cells) => isFilled(cells[index] ?? ''))
      ? { ...header, text: `column ${index + 1}` }
      : header,
  );
}

export function* readTable(text: string): Task<Table> {
  const headerRow = yield* runSubtask(0, 0.05, findHeaderRow(text));
  if (!headerRow) {
    throw new ImportError(
      'This isn’t a calendar, a Waylight backup or a table of to-dos. A table needs a heading row with a column called “Title” or “Task”.',
    );
  }

  const { delimiter, rowIndex, headers, isPadded } = headerRow;
  const parsing = parseCsv(isPadded ? removePadding(text, delimiter) : text, delimiter);
  const data = yield* runSubtask(0.05, 0.4, parsing);

  // Concatenated files repeat their header. A single column's name could also be a title.
  const isHeader = (cells: string[]) => cells.length > 1 && dequal(cells, data[rowIndex]);
  const isFence = (cells: string[]) => cells.length === 1 && CODE_FENCE.test(cells[0] ?? '');
  const body = data.slice(rowIndex + 1);
  const building = mapItems(body, (cells) =>
    cells.some(isFilled) && !isHeader(cells) && !isFence(cells) ? buildRow(cells, headers) : null,
  );
  const rows = (yield* runSubtask(0.4, 1, building)).filter((row) => row !== null);
  assertItemCount(rows.length);
  const preamble = data.slice(0, rowIndex).flat();
  return { preamble, headers: nameBlankHeaders(headers, body), rows };
}
