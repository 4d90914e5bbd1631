import { getLatestDate, isValidDate, type LocalDate } from '../../dates/localDate';
import { compareStrings } from '../../text/text';
import type { UnpackedText } from '../archive/zip';
import { parseCsv } from '../csv/parseCsv';
import { isTrue, toColumnName } from '../csv/table';
import { ImportError } from '../ImportError';
import { assertItemCount } from '../limits';
import { mapItems, mapTasks, runSubtask, type Task } from '../task';

export const LOOP_HABITS_PATH = /(^|\/)Habits\.csv$/i;
export const LOOP_FILE_PATH = /(^|\/)(Habits|Checkmarks)\.csv$/i;

/** Newer exports write these values by name. A larger value is an amount in thousandths. */
export const ENTRY_VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };

export type LoopEntry = { date: LocalDate; value: number; note: string };

export type LoopHabit = {
  name: string;
  /** The frequency is `repetitionCount` times in `dayCount` days. */
  repetitionCount: number;
  dayCount: number;
  /** Null for a yes-or-no habit. `amount` covers `dayCount` days, and older exports omit it. */
  target: { amount: number | null; unit: string; isMaximum: boolean } | null;
  isArchived: boolean;
  question: string;
  description: string;
  /** Oldest first. Null in the export of another single habit, which still lists this one. */
  entries: LoopEntry[] | null;
};

/** Cells by the `toColumnName` form of their heading. */
type HabitRow = Partial<Record<string, string>>;

type CsvFile = { path: string; rows: string[][] };

/** A directory's name loses the letters that are not ASCII, so only its number is reliable. */
const HABIT_ENTRIES_PATH = /^(\d+)[^/]*\/Checkmarks\.csv$/i;

function parseValue(text: string): number {
  const namedValues: Partial<Record<string, number>> = ENTRY_VALUES;
  return text === '' ? ENTRY_VALUES.UNKNOWN : (namedValues[text.toUpperCase()] ?? Number(text));
}

/** Each row is a date, a value and an optional note. Older exports have no header. */
function* readEntries({ path, rows }: CsvFile): Task<LoopEntry[]> {
  const dataRows = toColumnName(rows[0]?.[0] ?? '') === 'date' ? rows.slice(1) : rows;
  const entries = yield* mapItems(dataRows, ([dateText = '', valueText = '', note = '']) => {
    const entry = { date: dateText.trim(), value: parseValue(valueText.trim()), note: note.trim() };
    if (isValidDate(entry.date) && Number.isInteger(entry.value)) return entry;
    throw new ImportError(
      `The row “${dateText},${valueText}” in ${path} can’t be read. Export it from Loop again.`,
    );
  });
  return entries.sort((left, right) => compareStrings(left.date, right.date));
}

/** The habit's own file, or else its column in the table of all habits, which has no notes. */
function findEntriesFile(files: readonly CsvFile[], row: HabitRow): CsvFile | undefined {
  const getPosition = ({ path }: CsvFile) => Number(HABIT_ENTRIES_PATH.exec(path)?.[1]);
  const ownFile = files.find((file) => getPosition(file) === Number(row.position));
  const table = files.find(({ path }) => /^Checkmarks\.csv$/i.test(path));
  const column = table?.rows[0]?.findIndex((heading) => heading.trim() === row.name) ?? -1;
  if (ownFile || !table || column < 1) return ownFile;
  return { ...table, rows: table.rows.map((cells) => [cells[0] ?? '', cells[column] ?? '']) };
}

function buildHabit(row: HabitRow, entries: LoopEntry[] | null): LoopHabit {
  const isNumerical =
    /^(numerical|1)$/i.test(row.type ?? '') ||
    entries?.some(({ value }) => value > ENTRY_VALUES.SKIP);
  const amount = Number.parseFloat(row.targetvalue?.replace(',', '.') ?? '');
  const target = {
    amount: Number.isNaN(amount) ? null : amount,
    unit: row.unit ?? '',
    isMaximum: /^(at_most|1)$/i.test(row.targettype ?? ''),
  };
  return {
    name: row.name ?? '',
    repetitionCount: Number(row.frequencynumerator ?? row.numrepetitions) || 1,
    dayCount: Number(row.frequencydenominator ?? row.interval) || 1,
    target: isNumerical ? target : null,
    isArchived: isTrue(row.archived),
    question: row.question ?? '',
    description: row.description ?? '',
    entries,
  };
}

function* parseFile({ path, text }: UnpackedText, rootPath: string): Task<CsvFile> {
  const rows = (yield* parseCsv(text, ',')).filter((cells) => cells.some((cell) => cell.trim()));
  assertItemCount(rows.length);
  return { path: path.slice(rootPath.length), rows };
}

/** Loop lists dates newest first, and its table of all habits starts on the day of the export. */
function findExportDate(files: readonly CsvFile[]): LocalDate | null {
  const [first, ...rest] = files
    .flatMap(({ rows }) => [...rows.slice(0, 2), ...rows.slice(-1)])
    .map(([dateText = '']) => dateText.trim())
    .filter(isValidDate);
  return first ? getLatestDate(first, ...rest) : null;
}

/** `texts` are the files of the archive that match `LOOP_FILE_PATH`. */
export function* readLoop(
  texts: readonly UnpackedText[],
): Task<{ habits: LoopHabit[]; exportDate: LocalDate | null }> {
  // An export that was unzipped and zipped again lies in a directory.
  const habitsPath = texts.find(({ path }) => LOOP_HABITS_PATH.test(path))?.path ?? '';
  const rootPath = habitsPath.slice(0, habitsPath.lastIndexOf('/') + 1);
  const parsing = mapTasks(
    texts.filter(({ path }) => path.startsWith(rootPath)),
    (text) => parseFile(text, rootPath),
  );
  const files = yield* runSubtask(0, 0.5, parsing);

  const [header = [], ...rows] = files.find(({ path }) => LOOP_HABITS_PATH.test(path))?.rows ?? [];
  const columnNames = header.map(toColumnName);
  if (!columnNames.includes('name') || rows.length === 0) {
    throw new ImportError('This zip’s Habits.csv lists no habits. Export it from Loop again.');
  }
  const reading = mapTasks(rows, function* (cells) {
    const row = Object.fromEntries(columnNames.map((name, index) => [name, cells[index]?.trim()]));
    const file = findEntriesFile(files, row);
    return buildHabit(row, file ? yield* readEntries(file) : null);
  });
  return { habits: yield* runSubtask(0.5, 1, reading), exportDate: findExportDate(files) };
}
