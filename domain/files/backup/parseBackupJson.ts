import type { Fields } from '../../sync/mergeValues';
import { decodeChunks } from '../fileText';
import { ImportError } from '../ImportError';
import type { Task } from '../task';

/** A row is an object within the root object and `tables`. */
const ROW_DEPTH = 3;

/** The longest text between two braces. A diary entry with all its versions is shorter. */
const MAX_SEGMENT_LENGTH = 4_000_000;

const DAMAGED_MESSAGE = 'This backup is damaged or cut short. Try another copy of it.';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(DAMAGED_MESSAGE);
  }
}

/** Splits the text of `bytes` after each brace that is outside a string. */
function* splitAtBraces(bytes: Uint8Array): Generator<{ segment: string; progress: number }> {
  const segmentPattern = /[^"{}]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}]*)*[{}]/gy;
  let remainder = '';
  for (const { text, progress } of decodeChunks(bytes)) {
    const segments = (remainder + text).match(segmentPattern) ?? [];
    remainder = (remainder + text).slice(segments.join('').length);
    if (remainder.length > MAX_SEGMENT_LENGTH) throw new ImportError(DAMAGED_MESSAGE);
    for (const segment of segments) yield { segment, progress };
  }
  yield { segment: remainder, progress: 1 };
}

/**
 * Parses one row at a time, however the file is formatted, so that its whole text is never in memory
 * and no step blocks. In `outline`, each row is replaced by its index in `rows`.
 */
export function* parseBackupJson(bytes: Uint8Array): Task<{ outline: unknown; rows: Fields[] }> {
  const rows: Fields[] = [];
  let outlineJson = '';
  let rowJson = '';
  let depth = 0;

  for (const { segment, progress } of splitAtBraces(bytes)) {
    const isInRow = depth >= ROW_DEPTH;
    depth += segment.endsWith('{') ? 1 : -1;
    if (isInRow) rowJson += segment;
    else outlineJson += depth === ROW_DEPTH ? `${segment.slice(0, -1)} ${rows.length}` : segment;

    if (isInRow && depth < ROW_DEPTH) {
      rows.push(parseJson(`{${rowJson}`) as Fields);
      rowJson = '';
    }
    yield progress;
  }
  return { outline: parseJson(outlineJson), rows };
}
