import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { MergedAccount } from '../../test/support/MergedAccount';
import { buildEdit, buildPut } from '../../test/support/ops';
import { buildTodo } from '../../test/support/rows';

/** One edit of `field` for each of `values`, each newer than the one before. */
function buildConcurrentEdits(field, base, values) {
  const todo = buildTodo({ [field]: base });
  const edits = values.map((value, index) =>
    buildEdit('todos', todo, { [field]: value }, index + 1),
  );
  const merge = (ops) =>
    new MergedAccount([buildPut('todos', todo), ...ops]).getRow('todos', todo)[field];
  return { edits, merge };
}

function mergeInBothOrders(field, base, older, newer) {
  const { edits, merge } = buildConcurrentEdits(field, base, [older, newer]);
  const merged = merge(edits);
  expect(merge([...edits].reverse())).toEqual(merged);
  return merged;
}

describe('a note', () => {
  test.each([
    ['lines added at both ends', 'a', 'a/b', 'c/a', 'c/a/b'],
    ['edits of adjacent lines', 'a/b/c', 'a/B/c', 'A/b/C', 'A/B/C'],
    ['two edits of one line', 'a/b', 'a/old', 'a/new', 'a/old/new'],
    ['an edit of a line that the other side removed', 'a/b', 'a/B', 'a', 'a/B'],
    ['the same line added twice', 'a', 'a/b', 'a/b/c', 'a/b/c'],
    ['the same edit within a larger one', 'a/b', 'A/B', 'a/B', 'A/B'],
    ['a line added to a note that was cleared', 'a', 'a/b', null, 'b'],
    ['two first drafts', null, 'a', 'b', 'a/b'],
    ['the removal of every line', 'a/b', 'a', 'b', null],
  ])('merges %s', (_name, ...texts) => {
    const [base, older, newer, expected] = texts.map((text) => text?.replaceAll('/', '\n') ?? null);
    expect(mergeInBothOrders('note', base, older, newer)).toBe(expected);
  });

  test.each(['012', '021', '102', '120', '201', '210'])(
    'has the lines of three devices oldest first when they arrive in the order %s',
    (order) => {
      const { edits, merge } = buildConcurrentEdits('note', 'a', ['a\nz', 'a\ny\nx', 'a\nw']);
      expect(merge([...order].map((index) => edits[index]))).toBe('a\nz\ny\nx\nw');
    },
  );

  test('is replaced by an op without `base`', () => {
    const { edits, merge } = buildConcurrentEdits('note', 'a', ['a\nb', 'a\nc']);
    expect(merge(edits.map((op) => ({ ...op, base: undefined })))).toBe('a\nc');
  });

  test('does not get a removed line back from a replay', () => {
    const { edits, merge } = buildConcurrentEdits('note', 'a', ['a\nb']);
    const removal = buildEdit('todos', edits[0].payload, { note: 'a' }, 2);
    expect(merge([...edits, removal, ...edits])).toBe('a');
  });

  test('of more than 500 lines keeps both texts whole', () => {
    const base = 'x\n'.repeat(500);
    expect(mergeInBothOrders('note', base, `${base}a`, `${base}b`)).toBe(`${base}a\n${base}b`);
  });
});

describe('a checklist', () => {
  const [milk, bread, eggs] = ['Milk', 'Bread', 'Eggs'].map((title) => ({
    id: randomUUID(),
    title,
    done: false,
  }));
  const ticked = { ...milk, done: true };
  const renamed = { ...milk, title: 'Oat milk' };

  test.each([
    [
      'a tick and a rename of one step',
      [ticked, bread],
      [renamed, bread],
      [{ ...renamed, done: true }, bread],
    ],
    ['two renames', [{ ...milk, title: 'Soya' }, bread], [renamed, bread], [renamed, bread]],
    ['a removal and an addition', [bread], [milk, bread, eggs], [bread, eggs]],
    ['an edit and a newer removal', [renamed, bread], [bread], [bread]],
    ['a removal and a newer edit', [bread], [renamed, bread], [bread, renamed]],
    ['a new order and a tick', [bread, milk], [ticked, bread], [bread, ticked]],
  ])('merges %s', (_name, older, newer, expected) => {
    expect(mergeInBothOrders('checklist', [milk, bread], older, newer)).toEqual(expected);
  });
});

test('shuffled and replayed edits keep each line once, unless a device removed it', () => {
  const baseLines = ['a', 'b', 'c', 'd'];
  const changeArbitrary = fc.record({ keptLines: fc.subarray(baseLines), position: fc.nat(4) });
  fc.assert(
    fc.property(
      fc.tuple(changeArbitrary, changeArbitrary, changeArbitrary),
      fc.shuffledSubarray([0, 0, 1, 1, 2, 2], { minLength: 6 }),
      (changes, order) => {
        const notes = changes.map(({ keptLines, position }, index) =>
          keptLines.toSpliced(position, 0, `new ${index}`).join('\n'),
        );
        const { edits, merge } = buildConcurrentEdits('note', baseLines.join('\n'), notes);
        const isKept = (line) => changes.every(({ keptLines }) => keptLines.includes(line));
        const lines = merge(order.map((index) => edits[index])).split('\n');
        expect(lines.sort()).toEqual([...baseLines.filter(isKept), 'new 0', 'new 1', 'new 2']);
      },
    ),
    { seed: 20270109, numRuns: 200 },
  );
});
