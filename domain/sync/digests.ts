import { hashText } from './diaryVersions';
import { splitLines } from './mergeSequences';

export function hashValue(value: unknown): string {
  return hashText(JSON.stringify(value));
}

/** The lines of a text, or the items of a list. */
function listParts(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? splitLines(value) : [];
}

/** A former text or checklist, without the lines or steps that none of its `successors` has. */
export function rebuildValue(partDigests: readonly string[], successors: unknown[]): unknown {
  const knownParts = new Map(successors.flatMap(listParts).map((part) => [hashValue(part), part]));
  const parts = partDigests.flatMap((digest) => knownParts.get(digest) ?? []);
  return successors.some(Array.isArray) ? parts : parts.join('\n');
}
