import { splitLines } from './mergeSequences';

/** Each half of a digest is an FNV-1a hash, with one of xxHash's 32-bit primes as its multiplier. */
const OFFSET_BASIS = 0x811c9dc5;
const FIRST_PRIME = 0x9e3779b1;
const SECOND_PRIME = 0x85ebca77;

/** The upper 24 bits, which depend on all of the input. */
function formatHash(hash: number): string {
  return (hash >>> 8).toString(16).padStart(6, '0');
}

/**
 * A 48-bit digest that detects changes. It is not cryptographic, because an import computes several
 * for each row, and Hermes would interpret SHA-1.
 */
export function hashValue(value: unknown): string {
  const json = JSON.stringify(value);
  let firstHash = OFFSET_BASIS;
  let secondHash = OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1) {
    const codeUnit = json.charCodeAt(index);
    firstHash = Math.imul(firstHash ^ codeUnit, FIRST_PRIME);
    secondHash = Math.imul(secondHash ^ codeUnit, SECOND_PRIME);
  }
  return formatHash(firstHash) + formatHash(secondHash);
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
