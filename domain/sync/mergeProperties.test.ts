import fc from 'fast-check';

import { listTexts } from './diaryVersions';
import { listParentKeys } from './syncRecord';
import { MergedAccount, USER_ID } from '../../test/support/MergedAccount';
import { buildDelete, buildEdit, buildLinkedRows, buildPut } from '../../test/support/ops';
import { buildDiaryEntry, buildVision } from '../../test/support/rows';
import { parseRow } from '../records/validation';

const PARAMETERS = { seed: 20270108, numRuns: 100 };

const rows = buildLinkedRows(USER_ID);
const [goal] = rows.goals;
const [check] = rows.routine_checks;
const [todo] = rows.todos;
const otherVision = buildVision();
const tableRows = [
  ['visions', otherVision],
  ...Object.entries(rows).flatMap(([table, list]) => list.map((row) => [table, row])),
];
const initialOps = tableRows.map(([table, row]) => buildPut(table, row));

// Few distinct stamps, so that ties are common.
const minuteArbitrary = fc.integer({ min: 1, max: 5 });

const EDITS = [
  ['goals', goal, { title: 'First title' }],
  ['goals', goal, { title: 'Second title', status: 'achieved' }],
  ['goals', goal, { status: 'abandoned' }],
  ['goals', goal, { start_date: '2027-11-01' }],
  ['goals', goal, { deadline: '2027-02-01' }],
  ['goals', goal, { vision_id: otherVision.id }],
  ['todos', todo, { done: true }],
  ['todos', todo, { goal_id: null }],
  ['todos', todo, { due_date: '2027-02-01', due_time: '09:00' }],
  ['todos', todo, { due_date: '2027-03-01', rrule: 'FREQ=DAILY' }],
];

const upsertArbitrary = fc
  .tuple(fc.constantFrom(...EDITS), minuteArbitrary, fc.boolean())
  .map(([[table, row, patch], minute, isWholeRow]) =>
    isWholeRow
      ? buildPut(table, { ...row, ...patch }, minute)
      : buildEdit(table, row, patch, minute),
  );

function createPutOrDeleteArbitrary(targets) {
  return fc
    .tuple(fc.constantFrom(buildPut, buildDelete), fc.constantFrom(...targets), minuteArbitrary)
    .map(([buildOp, [table, row], minute]) => buildOp(table, row, minute));
}

const historyArbitrary = fc.array(
  fc.oneof(upsertArbitrary, createPutOrDeleteArbitrary(tableRows)),
  { maxLength: 25, size: 'max' },
);

/** Generates a list of ops, and the same ops duplicated and shuffled. */
function createReorderingArbitrary(opArbitrary) {
  return fc
    .array(opArbitrary, { minLength: 2 })
    .chain((ops) =>
      fc.tuple(
        fc.constant(ops),
        fc.shuffledSubarray([...ops, ...ops], { minLength: ops.length * 2 }),
      ),
    );
}

function mergeRows(ops) {
  return new MergedAccount([...initialOps, ...ops]).getRowsByKey();
}

test.each([
  ['upserts', upsertArbitrary],
  ['checking and unchecking', createPutOrDeleteArbitrary([['routine_checks', check]])],
])('the result of %s does not depend on order or duplication', (_name, opArbitrary) => {
  fc.assert(
    fc.property(createReorderingArbitrary(opArbitrary), ([ops, reorderedOps]) => {
      expect(mergeRows(reorderedOps)).toEqual(mergeRows(ops));
    }),
    PARAMETERS,
  );
});

test('one batch of upserts has the same result as its ops pushed one at a time', () => {
  fc.assert(
    fc.property(fc.array(upsertArbitrary), (ops) => {
      const account = new MergedAccount(initialOps);
      account.push(ops);
      expect(account.getRowsByKey()).toEqual(mergeRows(ops));
    }),
    PARAMETERS,
  );
});

test('no history leaves an orphan', () => {
  fc.assert(
    fc.property(historyArbitrary, (ops) => {
      const account = new MergedAccount([...initialOps, ...ops]);
      for (const { table, row } of account.records.values()) {
        for (const key of listParentKeys(table, row)) {
          expect(account.getRow(key.table, key)).toBeTruthy();
        }
      }
    }),
    PARAMETERS,
  );
});

test('no history leaves a row that fails its schema', () => {
  fc.assert(
    fc.property(historyArbitrary, (ops) => {
      for (const { table, row } of new MergedAccount([...initialOps, ...ops]).records.values()) {
        if (row) expect(parseRow(table, row)).toEqual({ ok: true, value: row });
      }
    }),
    PARAMETERS,
  );
});

test("interleaved and replayed autosaves leave exactly each device's last text", () => {
  const entry = buildDiaryEntry(USER_ID, { date: '2027-02-01', body: 'Original' });
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(2),
    elapsedMinutes: minuteArbitrary,
    replaysQueue: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
      const account = new MergedAccount([buildPut('diary_entries', entry)]);
      const devices = Array.from({ length: 3 }, () => ({ minute: 0, ops: [] }));
      for (const [index, { deviceIndex, elapsedMinutes, replaysQueue }] of steps.entries()) {
        const device = devices[deviceIndex];
        const before = device.ops.at(-1)?.payload ?? entry;
        device.minute += elapsedMinutes;
        device.ops.push(
          buildEdit('diary_entries', before, { body: `Text ${index}` }, device.minute),
        );
        account.push(replaysQueue ? device.ops : device.ops.slice(-1));
      }
      const expected = devices.flatMap(({ ops }) => ops.at(-1)?.payload.body ?? []);
      expect(listTexts(account.getRow('diary_entries', entry)).sort()).toEqual(expected.sort());
    }),
    PARAMETERS,
  );
});
