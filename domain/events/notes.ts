import { diffIndices } from 'node-diff3';

import { mergeLines, splitLines, type Versions } from '../sync/mergeSequences';
import { rebaseText } from '../sync/mergeText';
import { countCodePoints, MAX_TEXT_LENGTH } from '../text/text';

// In this module `incoming` is the note of an override, and its series' note went from `base` to
// `current`. `incoming` stays as it is if a result would be too long to store.

type Note = string | null;

function isStorable(note: Note): boolean {
  return countCodePoints(note ?? '') <= MAX_TEXT_LENGTH;
}

function listLines(note: Note): string[] {
  return splitLines(note ?? '').filter((line) => line !== '');
}

function hasRepeatedLine(note: Note): boolean {
  const lines = listLines(note);
  return new Set(lines).size < lines.length;
}

/** By removed line: the new lines that `current` has in its position. */
function findRewrites({ base, current, incoming }: Versions<Note>): Map<string, string[]> {
  const baseLines = listLines(base);
  const currentLines = listLines(current);
  const knownLines = new Set([...baseLines, ...listLines(incoming)]);
  const entries = diffIndices(baseLines, currentLines).flatMap((hunk) => {
    const removedLines = hunk.buffer1Content.filter((line) => !currentLines.includes(line));
    const addedLines = hunk.buffer2Content.filter((line) => !knownLines.has(line));
    return removedLines.map((line, index) => {
      const endIndex = index === removedLines.length - 1 ? addedLines.length : index + 1;
      return [line, addedLines.slice(index, endIndex)] as const;
    });
  });
  return new Map(entries);
}

/** For concurrent edits: where both changed a line, both versions stay. */
export function rebaseNote(versions: Versions<Note>): Note {
  const note = rebaseText(versions);
  return isStorable(note) ? note : versions.incoming;
}

/** A rewritten line keeps its position, and does not return if `incoming` no longer has it. */
function mergeDistinctLines(versions: Versions<Note>): Note {
  const { base, current, incoming } = versions;
  const rewrites = findRewrites(versions);
  const rewriteLines = (note: Note) =>
    splitLines(note ?? '')
      .flatMap((line) => rewrites.get(line) ?? line)
      .join('\n') || null;
  return rebaseText({ base: rewriteLines(base), current, incoming: rewriteLines(incoming) });
}

/** For an edit of the series that has seen the override. Only its position identifies a repeated line. */
export function applyNoteEdit(versions: Versions<Note>): Note {
  const { base, current, incoming } = versions;
  const note = [base, current].some(hasRepeatedLine)
    ? mergeLines(base ?? '', incoming ?? '', current ?? '') || null
    : mergeDistinctLines(versions);
  return isStorable(note) ? note : incoming;
}
