import { AccountIndex } from './AccountIndex';
import { planRestore } from './backup/planRestore';
import { planTable } from './csv/planTable';
import { planCalendar } from './ical/planCalendar';
import { ImportError } from './ImportError';
import type { Task } from './task';
import type { ImportContext, ImportFile, ImportPlan } from './types';
import { isBlank } from '../text/text';

/** Unsupported file types, each with the message that names the supported alternative. */
const WRONG_FILE_ADVICE: [pattern: RegExp, advice: string][] = [
  [/\.zip$/i, 'This is a zip archive. Unzip it, then choose the .ics or .csv file inside.'],
  [
    /\.(xlsx?|ods|numbers)$/i,
    'This is a workbook. Save or export it as “CSV UTF-8”, then choose that file.',
  ],
];

const ENCODING_MESSAGE =
  'This file isn’t UTF-8 text. In a spreadsheet, choose Save As and “CSV UTF-8”; in a text editor, save it with UTF-8 encoding.';

/** UTF-16 without a byte order mark can be valid UTF-8, in which NUL separates the letters. */
const UTF_16_PATTERN = /\0[^\0]\0/;

/** NUL padding, and the end-of-file mark that `copy` appends on Windows. */
const PADDING = /\0|\cZ$/g;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(ENCODING_MESSAGE);
  }
}

/** The text of a file, with LF line endings. */
function readText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (UTF_16_PATTERN.test(text)) throw new ImportError(ENCODING_MESSAGE);
  return text.replace(PADDING, '').replace(/\r+\n?/g, '\n');
}

/** Plans the import of `file` without writing. Throws `ImportError`. */
export function* planImport(file: ImportFile, importContext: ImportContext): Task<ImportPlan> {
  const context = { ...importContext, account: new AccountIndex(importContext) };
  const advice = WRONG_FILE_ADVICE.find(([pattern]) => pattern.test(file.name))?.[1];
  if (advice) throw new ImportError(advice);

  const text = readText(file.bytes);
  if (isBlank(text)) throw new ImportError('This file is empty.');
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return yield* planCalendar(text, context);
  if (/^\s*\{/.test(text)) return yield* planRestore(text, context);
  return yield* planTable(text, context);
}
