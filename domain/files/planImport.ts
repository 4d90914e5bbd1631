import { planRestore } from './backup/planRestore';
import { planTable } from './csv/planTable';
import { planCalendar } from './ical/planCalendar';
import { ImportError } from './ImportError';
import type { Task } from './task';
import type { ImportContext, ImportFile, ImportPlan } from './types';
import { isBlank } from '../text/text';

/** Files that people bring by mistake, and what to bring instead. */
const WRONG_FILE_ADVICE: [pattern: RegExp, advice: string][] = [
  [/\.zip$/i, 'This is a zip archive. Unzip it, then choose the .ics or .csv file inside.'],
  [
    /\.(xlsx?|ods|numbers)$/i,
    'This is a workbook. Save or export it as “CSV UTF-8”, then choose that file.',
  ],
];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      'This file isn’t UTF-8 text. In a spreadsheet, choose Save As and “CSV UTF-8”; in a text editor, save it with UTF-8 encoding.',
    );
  }
}

/** Works out what importing `file` would do, and writes nothing. Throws `ImportError`. */
export function* planImport(file: ImportFile, context: ImportContext): Task<ImportPlan> {
  const advice = WRONG_FILE_ADVICE.find(([pattern]) => pattern.test(file.name))?.[1];
  if (advice) throw new ImportError(advice);

  const text = decodeText(file.bytes).replace(/\r+\n?/g, '\n');
  if (isBlank(text)) throw new ImportError('This file is empty.');
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return yield* planCalendar(text, context);
  if (/^\s*\{/.test(text)) return yield* planRestore(text, context);
  return yield* planTable(text, context);
}
