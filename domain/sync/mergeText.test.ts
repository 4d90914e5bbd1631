import { hashText } from './diaryVersions';
import { mergeTextCopies } from './mergeText';
import { getStamp } from '../../test/support/ops';

jest.mock('./diaryVersions', () => ({ hashText: jest.fn((text) => text) }));

test('a short copy does not hash every line of a long text', () => {
  const lineCount = 4000;
  const stored = { value: 'a\n'.repeat(lineCount), stamp: getStamp(2), lineStamps: {} };
  const incoming = { value: null, stamp: getStamp(1), lineStamps: {} };
  expect(mergeTextCopies(stored, incoming)).toBe(stored.value);
  expect(hashText.mock.calls.length).toBeLessThan(lineCount);
});
