import murmurhash from 'murmurhash';

import { splitLines } from './mergeSequences';

/**
 * A digest that detects changes. It is not cryptographic, because an import computes several for
 * each row, and Hermes would interpret SHA-1.
 */
export function hashValue(value: unknown): string {
  return murmurhash.v3(JSON.stringify(value)).toString(16);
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
