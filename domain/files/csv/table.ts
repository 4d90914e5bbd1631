import { dequal } from 'dequal/lite';
import Papa from 'papaparse';

import { foldText } from '../../text/search';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';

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
  reminderMinutes: 'reminderminutes',
  waylightId: 'waylightid',
  type: 'type',
  indent: 'indent',
  deadline: 'deadline',
  listName: 'listname',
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
};

export type Column = keyof typeof COLUMN_NAMES;

/** The cells of one row. A column that the file lacks is undefined. Only `note` is not trimmed. */
export type TableRow = Partial<Record<Column, string>> & {
  /** Cells beyond the header, which an unquoted separator in a value produces. */
  surplus: string[];
};

/** `column` is undefined for an unrecognized header. */
type Header = { text: string; column: Column | undefined };

export type Table = { headers: Header[]; rows: TableRow[] };

const COLUMNS = Object.keys(COLUMN_NAMES) as Column[];
const TEXT_COLUMNS: readonly Column[] = ['title', 'goal', 'checklist', 'listName', 'tags'];
const DELIMITERS = [',', ';', '\t', '|'];
const INVISIBLE_MARK = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const DASH = /[\u2010-\u2015\u2212]/g;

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

function matchHeaders(cells: readonly string[]): Header[] {
  const headers: Header[] = cells.map((cell) => ({ text: cell.trim(), column: undefined }));
  const names = cells.map((cell) => foldText(normalizeValue(cell)).replace(/[^a-z]/g, ''));
  for (const column of COLUMNS) {
    const header = COLUMN_NAMES[column]
      .split(' ')
      .map((name) => headers[names.indexOf(name)])
      .find((candidate) => candidate && !candidate.column);
    if (header) header.column = column;
  }
  return headers;
}

/** The delimiter and row that name the most known columns. Rows of even width break a tie. */
function findHeaderRow(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const preview = text.slice(0, PREVIEW_LENGTH);
    const { data } = Papa.parse<string[]>(preview, { delimiter, preview: PREVIEW_ROW_COUNT });
    return data.flatMap((cells, rowIndex) => {
      const headers = matchHeaders(cells);
      if (!headers.some(({ column }) => column === 'title')) return [];
      const evenness = data.filter((row) => row.length === cells.length).length / (data.length + 1);
      const score = headers.filter(({ column }) => column).length + evenness;
      return { delimiter, rowIndex, headers, score, isPadded: cells[1]?.startsWith(' ') };
    });
  });
  return candidates.sort((left, right) => right.score - left.score)[0];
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

export function readTable(text: string): Table {
  const headerRow = findHeaderRow(text);
  if (!headerRow) {
    throw new ImportError(
      'This isn’t a calendar, a Waylight backup or a table of to-dos. A table needs a heading row with a column called “Title” or “Task”.',
    );
  }

  const { delimiter, rowIndex, headers, isPadded } = headerRow;
  const { data, errors } = Papa.parse<string[]>(isPadded ? removePadding(text, delimiter) : text, {
    delimiter,
  });
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new ImportError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark that isn’t closed, so the file may be cut short. Save or export it again.`,
    );
  }

  // Concatenated files repeat their header. A single column's name could also be a title.
  const isHeader = (cells: string[]) => cells.length > 1 && dequal(cells, data[rowIndex]);
  const filledRows = data
    .slice(rowIndex + 1)
    .filter((cells) => cells.some(isFilled) && !isHeader(cells));
  assertItemCount(filledRows.length);
  return { headers, rows: filledRows.map((cells) => buildRow(cells, headers)) };
}
