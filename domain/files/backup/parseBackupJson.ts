import type { Fields } from '../../sync/mergeValues';
import { ImportError } from '../ImportError';
import type { Task } from '../task';

/** A row is an object within the root object and `tables`. */
const ROW_DEPTH = 3;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('This backup is damaged or cut short. Try another copy of it.');
  }
}

/**
 * Parses one row at a time, however `text` is formatted, because one `JSON.parse` of a whole backup
 * blocks for up to a second. In `outline`, each row is replaced by its index in `rows`.
 */
export function* parseBackupJson(text: string): Task<{ outline: unknown; rows: Fields[] }> {
  const upToBraceOutsideStrings = /[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*[{}]/y;
  const rows: Fields[] = [];
  const outlineParts: string[] = [];
  let depth = 0;
  let rowStart = 0;
  let rowEnd = 0;

  while (upToBraceOutsideStrings.test(text)) {
    const braceIndex = upToBraceOutsideStrings.lastIndex - 1;
    if (text[braceIndex] === '{') {
      depth += 1;
      if (depth === ROW_DEPTH) rowStart = braceIndex;
      continue;
    }
    if (depth === ROW_DEPTH) {
      outlineParts.push(`${text.slice(rowEnd, rowStart)} ${rows.length}`);
      rowEnd = braceIndex + 1;
      rows.push(parseJson(text.slice(rowStart, rowEnd)) as Fields);
    }
    depth -= 1;
    yield braceIndex / text.length;
  }
  return { outline: parseJson(outlineParts.join('') + text.slice(rowEnd)), rows };
}
