import { hashText } from './diaryVersions';
import { mergeTextCopies, mergeTextEdit } from './mergeText';
import { getStamp } from '../../test/support/ops';

jest.mock('./diaryVersions', () => ({ hashText: jest.fn((text) => text) }));

test('a short copy does not hash every line of a long text', () => {
  const lineCount = 4000;
  const stored = { value: 'a\n'.repeat(lineCount), stamp: getStamp(2), lineStamps: {} };
  const incoming = { value: null, stamp: getStamp(1), lineStamps: {} };
  expect(mergeTextCopies(stored, incoming)).toBe(stored.value);
  expect(hashText.mock.calls.length).toBeLessThan(lineCount);
});

describe('the removal of a line', () => {
  const base = 'Milk\nBread\nEggs';

  /** The results of merging two edits of `base` in both orders of arrival. */
  function mergeInBothOrders(olderText, newerText) {
    const older = { value: olderText, stamp: getStamp(1) };
    const newer = { value: newerText, stamp: getStamp(2) };
    return [
      mergeTextEdit({ base, incoming: newerText }, newer.stamp, older),
      mergeTextEdit({ base, incoming: olderText }, older.stamp, newer),
    ];
  }

  test.each([
    ['an older move', 'Bread\nEggs\nMilk', 'Bread\nEggs'],
    ['a newer move', 'Bread\nEggs', 'Bread\nEggs\nMilk'],
  ])('holds against %s of it', (_name, olderText, newerText) => {
    expect(mergeInBothOrders(olderText, newerText)).toEqual(['Bread\nEggs', 'Bread\nEggs']);
  });

  test('keeps an equal line that the other side added', () => {
    const expected = 'Bread\nEggs\nMilk';
    expect(mergeInBothOrders(`${base}\nMilk`, 'Bread\nEggs')).toEqual([expected, expected]);
  });
});
