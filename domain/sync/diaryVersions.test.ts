import { hashText, listTexts } from './diaryVersions';
import { MAX_OTHER_VERSIONS } from './mergeFields';
import { buildWholeRowOp } from './ops';
import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import { buildDelete, buildEdit, buildPut, getStamp } from '../../test/support/ops';
import { buildDiaryEntry } from '../../test/support/rows';

const TABLE = 'diary_entries';
const entry = buildDiaryEntry(USER_ID, { date: '2027-01-07', body: 'Original' });
const phoneEdit = buildEdit(TABLE, entry, { body: 'Phone' }, 1);
const tabletEdit = buildEdit(TABLE, entry, { body: 'Tablet' }, 5);
const conflictedEntry = { ...entry, body: 'Tablet', other_versions: ['Phone'] };

/** The body, followed by the other versions. */
function mergeTexts(...ops) {
  return listTexts(new MergedAccount([buildPut(TABLE, entry), ...ops]).getRow(TABLE, entry));
}

test('the hash of a text is stable, because devices and servers compare it', () => {
  expect(hashText('달리기 😀')).toBe('539effac970a');
});

describe('concurrent edits', () => {
  test('keep the text that was displaced', () => {
    expect(mergeTexts(phoneEdit, tabletEdit)).toEqual(['Tablet', 'Phone']);
  });

  test('keep the text that arrived too late', () => {
    expect(mergeTexts(tabletEdit, phoneEdit)).toEqual(['Tablet', 'Phone']);
  });

  test("keep only the last of one device's losing autosaves", () => {
    const autosave = buildEdit(TABLE, phoneEdit.payload, { body: 'Phone, later' }, 2);
    expect(mergeTexts(tabletEdit, phoneEdit, autosave)).toEqual(['Tablet', 'Phone, later']);
  });

  test('of the mood and the text are no conflict', () => {
    expect(mergeTexts(phoneEdit, buildEdit(TABLE, entry, { mood: 4 }, 2))).toEqual(['Phone']);
  });

  test('are rejected rather than dropped once the list of versions is full', () => {
    const ops = Array.from({ length: MAX_OTHER_VERSIONS + 2 }, (_, index) =>
      buildEdit(TABLE, entry, { body: `Device ${index}` }, index + 1),
    );
    const { rejected } = new MergedAccount([buildPut(TABLE, entry)]).push(ops);
    expect(rejected.map(({ id }) => id)).toEqual([ops.at(-1).id]);
  });
});

test('a resent copy is rejected if its versions overfill the list', () => {
  const other_versions = Array.from({ length: MAX_OTHER_VERSIONS }, (_, index) => `Copy ${index}`);
  const op = { ...buildWholeRowOp('copy', TABLE, { ...entry, other_versions }), intent: 'resend' };
  const { rejected } = new MergedAccount([buildPut(TABLE, conflictedEntry)]).push([op]);
  expect(rejected).toMatchObject([{ id: op.id }]);
});

describe('one device', () => {
  const rewrite = buildEdit(TABLE, phoneEdit.payload, { body: 'Rewritten' }, 2);

  test('does not conflict with its own earlier autosaves', () => {
    expect(mergeTexts(phoneEdit, rewrite)).toEqual(['Rewritten']);
  });

  test('does not conflict with its own replays', () => {
    expect(mergeTexts(phoneEdit, rewrite, phoneEdit)).toEqual(['Rewritten']);
  });
});

describe('two devices that start the same day', () => {
  test('keep both texts', () => {
    expect(mergeTexts(buildPut(TABLE, { ...entry, body: 'New' }, 1))).toEqual(['New', 'Original']);
  });

  test.each(['first', 'last'])('combine a text with a newer mood that arrives %s', (order) => {
    const ops = [buildPut(TABLE, { ...entry, body: '', mood: 4 }, 2), buildPut(TABLE, entry, 1)];
    const account = new MergedAccount(order === 'first' ? ops : ops.reverse());
    expect(account.getRow(TABLE, entry)).toMatchObject({
      body: 'Original',
      mood: 4,
      other_versions: [],
    });
  });
});

describe('resolving a conflict', () => {
  const discard = buildEdit(TABLE, conflictedEntry, { other_versions: [] }, 6);

  test('by keeping the other version removes the former body', () => {
    const keep = buildEdit(TABLE, conflictedEntry, { body: 'Phone', other_versions: [] }, 6);
    expect(mergeTexts(phoneEdit, tabletEdit, keep)).toEqual(['Phone']);
  });

  test('by discarding holds against a replay', () => {
    expect(mergeTexts(phoneEdit, tabletEdit, discard, phoneEdit)).toEqual(['Tablet']);
  });

  test('by discarding holds against a device that still lists the version', () => {
    const staleEdit = buildEdit(TABLE, conflictedEntry, { body: 'Laptop' }, 7);
    expect(mergeTexts(phoneEdit, tabletEdit, discard, staleEdit)).toEqual(['Laptop']);
  });

  test('by discarding keeps a version that the device has not seen', () => {
    const laptopEdit = buildEdit(TABLE, entry, { body: 'Laptop' }, 2);
    expect(mergeTexts(phoneEdit, tabletEdit, laptopEdit, discard)).toEqual(['Tablet', 'Laptop']);
  });

  test('can be undone', () => {
    const undo = buildEdit(TABLE, discard.payload, { other_versions: ['Phone'] }, 7);
    expect(mergeTexts(phoneEdit, tabletEdit, discard, undo)).toEqual(['Tablet', 'Phone']);
  });
});

describe('a delete', () => {
  test('removes an entry whose texts the device has all seen', () => {
    const account = new MergedAccount([buildPut(TABLE, entry), buildDelete(TABLE, entry, 2)]);
    expect(account.getRow(TABLE, entry)).toBeNull();
  });

  test('keeps text that the device has not seen', () => {
    expect(mergeTexts(phoneEdit, buildDelete(TABLE, entry, 2))).toEqual(['Phone']);
  });

  test.each([
    ['older', phoneEdit],
    ['newer', tabletEdit],
  ])('keeps %s text that arrives afterwards', (_age, edit) => {
    expect(mergeTexts(buildDelete(TABLE, entry, 2), edit)).toEqual([edit.payload.body]);
  });

  test('wins over an older change of mood that arrives afterwards', () => {
    const moodEdit = buildEdit(TABLE, entry, { mood: 2 }, 1);
    const ops = [buildPut(TABLE, entry), buildDelete(TABLE, entry, 2), moodEdit];
    expect(new MergedAccount(ops).getRow(TABLE, entry)).toBeNull();
  });

  test('does not cause a replay of earlier text to be rejected', () => {
    const ops = [buildPut(TABLE, entry), phoneEdit, buildDelete(TABLE, phoneEdit.payload, 2)];
    expect(new MergedAccount(ops).push(ops).rejected).toEqual([]);
  });
});

describe('an op without base hashes', () => {
  const buildOp = (body, minute) =>
    buildWholeRowOp(`op-${minute}`, TABLE, { ...entry, body, updated_at: getStamp(minute) });

  test('keeps the text that it replaces', () => {
    expect(mergeTexts(buildOp('Different', 1))).toEqual(['Different', 'Original']);
  });

  test('does not duplicate a text that it extends', () => {
    expect(mergeTexts(buildOp('Original, and more', 1))).toEqual(['Original, and more']);
  });

  test('still wins when the list of versions is full', () => {
    const ops = Array.from({ length: 60 }, (_, index) => buildOp(`<${index}>`, index + 1));
    const [body, ...otherVersions] = mergeTexts(...ops);
    expect(body).toBe('<59>');
    expect(otherVersions).toHaveLength(MAX_OTHER_VERSIONS);
  });
});
