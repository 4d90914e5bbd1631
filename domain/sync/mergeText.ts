import { hashText } from './diaryVersions';
import { mergeLines, splitLines, uniteSequences, type Versions } from './mergeSequences';
import {
  isNewerWrite,
  keepLatestStamps,
  mergeStamps,
  raiseStamps,
  UNWRITTEN_STAMP,
  type Stamps,
} from './stamps';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';

const MAX_LINE_STAMPS = 100;

/** Bounds the hashing that one op causes. The stamps of further differing lines are not read. */
const MAX_COMPARED_LINES = 500;

type Text = string | null;

/** `incoming` is an edit of `base`. */
type TextEdit = { base: Text; incoming: Text };

export type TextCopy = {
  value: Text;
  stamp: Instant;
  lineStamps?: Stamps;
  /** Whether a line without a stamp stays only if the other copy has it too. */
  dropsUnstamped?: boolean;
};

/** The lines of `text` that `other` lacks, except blank lines. */
function subtractLines(text: Text, other: Text): string[] {
  const excludedLines = new Set(['', ...splitLines(other ?? '')]);
  return splitLines(text ?? '').filter((line) => !excludedLines.has(line));
}

function omitLines(text: Text, lines: readonly string[]): Text {
  if (lines.length === 0) return text;
  const omittedLines = new Set(lines);
  const keptLines = splitLines(text ?? '').filter((line) => !omittedLines.has(line));
  return keptLines.join('\n') || null;
}

function getLineStamp(lineStamps: Stamps | undefined, line: string): Instant {
  return lineStamps?.[hashText(line)] ?? UNWRITTEN_STAMP;
}

/** `edit` without the additions and removals that a later write to `current` has reversed. */
function omitReversedLines({ base, incoming }: TextEdit, stamp: Instant, current: TextCopy) {
  const hasLaterWrite = (line: string) => getLineStamp(current.lineStamps, line) > stamp;
  const currentLines = new Set(splitLines(current.value ?? ''));
  const removedLines = subtractLines(base, incoming).filter((line) => currentLines.has(line));
  const addedLines = subtractLines(incoming, base).filter((line) => !currentLines.has(line));
  return {
    base: omitLines(base, removedLines.slice(0, MAX_COMPARED_LINES).filter(hasLaterWrite)),
    incoming: omitLines(incoming, addedLines.slice(0, MAX_COMPARED_LINES).filter(hasLaterWrite)),
  };
}

/** The lines of `base` that `text` lacks, and that `other` has as many times as `base`. */
function listRemovedLines(base: Text, text: Text, other: Text): string[] {
  const groupLines = (value: Text) => groupBy(splitLines(value ?? ''), (line) => line);
  const baseLines = groupLines(base);
  const otherLines = groupLines(other);
  return subtractLines(base, text).filter(
    (line) => otherLines.get(line)?.length === baseLines.get(line)?.length,
  );
}

/** Lines that several devices added in one place go oldest first. */
export function mergeTextEdit(edit: TextEdit, stamp: Instant, current: TextCopy): Text {
  const isEditNewer = isNewerWrite({ stamp, value: edit.incoming }, current);
  const { base, incoming } = isEditNewer ? edit : omitReversedLines(edit, stamp, current);
  const { value, lineStamps } = current;
  if (value === base || value === incoming) return incoming;
  if (incoming === base) return value;

  const isOlder = (line: string) => (getLineStamp(lineStamps, line) || current.stamp) < stamp;
  function insertAfterOlderLines(added: string[], stored: string[]): string[] {
    const olderLines = stored.slice(0, stored.findLastIndex(isOlder) + 1);
    return uniteSequences(uniteSequences(olderLines, added), stored);
  }
  const mergedText = isEditNewer
    ? mergeLines(base ?? '', value ?? '', incoming ?? '')
    : mergeLines(base ?? '', incoming ?? '', value ?? '', insertAfterOlderLines);
  // diff3 keeps a line that one side moved and the other removed, but `mergeTextCopies` does not.
  return omitLines(mergedText || null, [
    ...listRemovedLines(base, incoming, value),
    ...listRemovedLines(base, value, incoming),
  ]);
}

/** Stamps the lines that `edit` adds or removes. */
export function stampLines(
  { base, incoming }: TextEdit,
  stamp: Instant,
  lineStamps: Stamps = {},
): Stamps {
  const lines = [...subtractLines(base, incoming), ...subtractLines(incoming, base)];
  const hashes = lines.slice(0, MAX_LINE_STAMPS).map(hashText);
  return keepLatestStamps(raiseStamps(lineStamps, hashes, stamp), MAX_LINE_STAMPS);
}

/** Whether `nextText` has a line again that `edit` removed. */
export function restoresLine({ base, incoming }: TextEdit, nextText: Text): boolean {
  const nextLines = new Set(splitLines(nextText ?? ''));
  return subtractLines(base, incoming).some((line) => nextLines.has(line));
}

export function mergeLineStamps(left?: Stamps, right?: Stamps): Stamps | undefined {
  return (left ?? right) && keepLatestStamps(mergeStamps(left, right), MAX_LINE_STAMPS);
}

function omitRemovedLines({ value, lineStamps, dropsUnstamped }: TextCopy, other: TextCopy): Text {
  const extraLines = subtractLines(value, other.value).slice(0, MAX_COMPARED_LINES);
  const removedLines = extraLines.filter((line) => {
    const stamp = getLineStamp(lineStamps, line);
    if (dropsUnstamped && stamp === UNWRITTEN_STAMP) return true;
    return getLineStamp(other.lineStamps, line) > stamp;
  });
  return omitLines(value, removedLines);
}

/** `text` with the lines of `other` that it lacks, at their positions in `other`. */
function addMissingLines(text: Text, other: Text): Text {
  const missingLines = subtractLines(other, text);
  if (missingLines.length === 0) return text;
  return mergeLines(omitLines(other, missingLines) ?? '', other ?? '', text ?? '');
}

/** Keeps each line of either copy, unless the other copy has a later removal of it. */
export function mergeTextCopies(left: TextCopy, right: TextCopy): Text {
  const [older, newer] = isNewerWrite(left, right) ? [right, left] : [left, right];
  return addMissingLines(omitRemovedLines(newer, older), omitRemovedLines(older, newer));
}

/** `incoming`, an edit of `base`, with the lines that `current` has added and removed since. */
export function rebaseText({ base, current, incoming }: Versions<Text>): Text {
  if (current === base) return incoming;
  if (incoming === base) return current;
  return addMissingLines(
    omitLines(incoming, subtractLines(base, current)),
    omitLines(current, subtractLines(base, incoming)),
  );
}
