import { diff3Merge, diffComm, diffIndices, type IDiffIndicesResult } from 'node-diff3';

/** A diff of many repeated lines takes quadratic time: a second for 5,000. */
const MAX_DIFFED_LINES = 500;

export type Versions<Value> = {
  /** What the writer of `incoming` started from. */
  base: Value;
  current: Value;
  incoming: Value;
};

type Hunk = IDiffIndicesResult<string>;

/** Orders the elements that the two sides inserted at one position. */
type InsertionJoiner = (left: string[], right: string[]) => string[];

/** `left` and then `right`, with the elements that they have in common once. */
export function uniteSequences(left: string[], right: string[]): string[] {
  return diffComm(left, right).flatMap((part) => part.common ?? [...part.buffer1, ...part.buffer2]);
}

/** A three-way merge that has no conflicts: both sides' insertions and removals apply. */
export function mergeSequences(
  base: string[],
  left: string[],
  right: string[],
  joinInsertions: InsertionJoiner = uniteSequences,
): string[] {
  return diff3Merge(left, base, right).flatMap(
    ({ ok, conflict }) => ok ?? mergeConflict(conflict.o, conflict.a, conflict.b, joinInsertions),
  );
}

/** Where both sides changed the same place, both texts stay, that of `left` first. */
export function mergeLines(
  base: string,
  left: string,
  right: string,
  joinInsertions?: InsertionJoiner,
): string {
  const isTooLong = [base, left, right].some((text) => splitLines(text).length > MAX_DIFFED_LINES);
  const splitText = (text: string) => (isTooLong && text !== '' ? [text] : splitLines(text));
  return mergeSequences(splitText(base), splitText(left), splitText(right), joinInsertions).join(
    '\n',
  );
}

export function splitLines(text: string): string[] {
  return text === '' ? [] : text.split('\n');
}

/** diff3 also reports changes of adjacent elements as a conflict. Here each keeps its position. */
function mergeConflict(
  base: string[],
  left: string[],
  right: string[],
  joinInsertions: InsertionJoiner,
): string[] {
  const leftHunks = diffIndices(base, left);
  const rightHunks = diffIndices(base, right);
  const leftInsertions = indexInsertions(leftHunks);
  const rightInsertions = indexInsertions(rightHunks);

  const slots = [[], ...base.flatMap((element) => [[element], []])];
  for (const { buffer1 } of [...leftHunks, ...rightHunks]) {
    const [start, length] = buffer1;
    slots.fill([], 2 * start, 2 * (start + length));
  }
  const insertedByLeft = new Set([...leftInsertions.values()].flat());
  for (const slot of new Set([...leftInsertions.keys(), ...rightInsertions.keys()])) {
    const leftElements = leftInsertions.get(slot) ?? [];
    const isInOtherSlot = (element: string) =>
      element !== '' && insertedByLeft.has(element) && !leftElements.includes(element);
    const rightElements = rightInsertions.get(slot)?.filter((element) => !isInOtherSlot(element));
    slots[slot] = joinInsertions(leftElements, rightElements ?? []);
  }
  return slots.flat();
}

/** By slot: `2 * index` is the gap before `base[index]`, and the next slot is that element. */
function indexInsertions(hunks: Hunk[]): Map<number, string[]> {
  return new Map(
    hunks.map(({ buffer1: [start, length], buffer2Content }) => [
      length === 0 ? 2 * start : 2 * start + 1,
      buffer2Content,
    ]),
  );
}
