import { AccountIndex } from './AccountIndex';
import { isZip, listZipEntries, readZipTexts, unpackEntries } from './archive/zip';
import { planRestore } from './backup/planRestore';
import { planTable } from './csv/planTable';
import { decodeChunks, readText, UNSUPPORTED_FILE_MESSAGE } from './fileText';
import { planCalendar } from './ical/planCalendar';
import { ImportError } from './ImportError';
import { assertFileSize } from './limits';
import { planLoop } from './loop/planLoop';
import { LOOP_FILE_PATH, LOOP_HABITS_PATH } from './loop/readLoop';
import { runSubtask, type Task } from './task';
import type { ImportContext, ImportFile, ImportPlan, PlanContext } from './types';
import { isBlank } from '../text/text';

/** Unsupported files, by their name or by a path within them, and the supported alternative. */
const WRONG_FILE_ADVICE: [pattern: RegExp, advice: string][] = [
  [
    /\.(xlsx?|ods|numbers)$|^xl\/workbook\./i,
    'This is a workbook. Save or export it as “CSV UTF-8”, then choose that file.',
  ],
  [/\.daylio$/i, 'This is Daylio’s own backup. In Daylio, export your entries as CSV instead.'],
  [/^Loop .*\.db$/i, 'This is Loop’s own backup. In Loop’s settings, choose “Export as CSV”.'],
];

/** The share of the progress that unpacking and decoding take. */
const DECODING_SHARE = 0.15;

function findAdvice(paths: readonly string[]): string | undefined {
  return WRONG_FILE_ADVICE.find(([pattern]) => paths.some((path) => pattern.test(path)))?.[1];
}

function planText(text: string, context: PlanContext): Task<ImportPlan> {
  if (isBlank(text)) throw new ImportError('This file is empty.');
  const isCalendar = /^\s*BEGIN:VCALENDAR/i.test(text);
  return isCalendar ? planCalendar(text, context) : planTable(text, context);
}

function* planUnzippedFile(bytes: Uint8Array, context: PlanContext): Task<ImportPlan> {
  const [firstChunk] = decodeChunks(bytes);
  if (firstChunk?.text.trimStart().startsWith('{')) return yield* planRestore(bytes, context);

  assertFileSize(bytes.length);
  const text = yield* runSubtask(0, DECODING_SHARE, readText(bytes));
  return yield* runSubtask(DECODING_SHARE, 1, planText(text, context));
}

function* planZip(bytes: Uint8Array, context: PlanContext): Task<ImportPlan> {
  const entries = listZipEntries(bytes);
  const filterEntries = (pattern: RegExp) => entries.filter(({ path }) => pattern.test(path));

  if (filterEntries(LOOP_HABITS_PATH).length > 0) {
    const reading = readZipTexts(bytes, filterEntries(LOOP_FILE_PATH));
    const files = yield* runSubtask(0, DECODING_SHARE, reading);
    return yield* runSubtask(DECODING_SHARE, 1, planLoop(files, context));
  }

  const calendars = filterEntries(/\.ics$/i);
  if (calendars.length > 0) {
    const files = yield* runSubtask(0, DECODING_SHARE, readZipTexts(bytes, calendars));
    // Calendars are planned as one text, so that an event that is in two of them is added once.
    const text = files.map((file) => file.text).join('\n');
    return yield* runSubtask(DECODING_SHARE, 1, planText(text, context));
  }

  const dataEntries = filterEntries(/\.(csv|json)$/i);
  if (dataEntries.length > 1) {
    throw new ImportError('This zip holds several files. Unzip it, then choose one at a time.');
  }
  const [file] = yield* runSubtask(0, DECODING_SHARE, unpackEntries(bytes, dataEntries));
  if (!file) {
    throw new ImportError(findAdvice(entries.map(({ path }) => path)) ?? UNSUPPORTED_FILE_MESSAGE);
  }
  return yield* runSubtask(DECODING_SHARE, 1, planUnzippedFile(file.buffer, context));
}

function planBytes(bytes: Uint8Array, context: PlanContext): Task<ImportPlan> {
  return isZip(bytes) ? planZip(bytes, context) : planUnzippedFile(bytes, context);
}

/** Plans the import of `file` without writing. Throws `ImportError`. */
export function* planImport(file: ImportFile, context: ImportContext): Task<ImportPlan> {
  const advice = findAdvice([file.name]);
  if (advice) throw new ImportError(advice);

  const account = new AccountIndex(context);
  const plan = yield* planBytes(file.bytes, { ...context, account });
  const matchedIds = account.matchEditedRows();
  if (matchedIds.size === 0) return plan;
  return yield* planBytes(file.bytes, {
    ...context,
    account: new AccountIndex(context, matchedIds),
  });
}
