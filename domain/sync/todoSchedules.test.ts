import fc from 'fast-check';

import { MergedAccount } from '../../test/support/MergedAccount';
import { buildEdit, buildPut } from '../../test/support/ops';
import { buildTodo } from '../../test/support/rows';
import { buildEditMutation } from '../records/mutations';
import { rebaseUndo } from '../records/undo';
import { parseRow } from '../records/validation';
import { EMPTY_SCHEDULE, findNextRound, moveRound, moveSeries } from '../todos/schedule';

const [MONDAY, FRIDAY] = ['2027-01-11', '2027-01-15'];
const NEW_TIME = { due_time: '15:00', remind_min: 10 };
const NEW_REPEAT = { rrule: 'FREQ=DAILY;COUNT=5' };

const single = buildTodo({ due_date: MONDAY });
const repeating = buildTodo({ due_date: MONDAY, due_time: '09:00', rrule: 'FREQ=WEEKLY' });
const counted = { ...repeating, ...NEW_REPEAT };

function mergeOps(todo, ops) {
  return new MergedAccount([buildPut('todos', todo), ...ops]).getRow('todos', todo);
}

describe.each([
  ['older', (ops) => ops],
  ['newer', (ops) => ops.toReversed()],
])('when the %s of two offline edits arrives first', (_age, sortOps) => {
  function mergePatches(todo, ...patches) {
    const ops = patches.map((patch, index) => buildEdit('todos', todo, patch, index + 1));
    return mergeOps(todo, sortOps(ops));
  }

  test.each([
    ['single', single],
    ['repeating', repeating],
  ])('a move of a %s to-do keeps a new time and reminder', (_kind, todo) => {
    const merged = mergePatches(todo, NEW_TIME, moveRound(todo, FRIDAY));
    expect(merged).toMatchObject({ due_date: FRIDAY, ...NEW_TIME });
  });

  test('a skip keeps a new time', () => {
    const merged = mergePatches(repeating, NEW_TIME, findNextRound(repeating, MONDAY));
    expect(merged).toMatchObject({ due_date: '2027-01-18', ...NEW_TIME });
  });

  test('a move of a single to-do keeps a new repeat', () => {
    const merged = mergePatches(single, NEW_REPEAT, moveRound(single, FRIDAY));
    expect(merged).toMatchObject({ due_date: FRIDAY, ...NEW_REPEAT });
  });

  test.each(['FREQ=DAILY', null])('a move of a round keeps the new repeat %s', (rrule) => {
    const merged = mergePatches(repeating, { rrule }, moveRound(repeating, FRIDAY));
    expect(merged).toMatchObject({ due_date: FRIDAY, rrule });
  });

  test('a new time keeps a new repeat', () => {
    const merged = mergePatches(repeating, NEW_REPEAT, NEW_TIME);
    expect(merged).toMatchObject({ ...NEW_REPEAT, ...NEW_TIME });
  });

  test.each(['FREQ=DAILY;COUNT=20', 'FREQ=WEEKLY', null])(
    'a move of a counted round keeps the new repeat %s',
    (rrule) => {
      const merged = mergePatches(counted, { rrule }, moveRound(counted, FRIDAY));
      expect(merged).toMatchObject({ due_date: FRIDAY, rrule });
    },
  );

  test('a new time of a counted round keeps the removal of its repeat', () => {
    const merged = mergePatches(counted, { rrule: null }, NEW_TIME);
    expect(merged).toMatchObject({ rrule: null, ...NEW_TIME });
  });

  test('a move that overrides a skip keeps the count that the skip left', () => {
    const skip = findNextRound(counted, MONDAY);
    const merged = mergePatches(counted, skip, moveRound(counted, FRIDAY));
    expect(merged).toMatchObject({ due_date: FRIDAY, rrule: 'FREQ=DAILY;COUNT=4' });
  });

  test('removing the date removes an older time and repeat', () => {
    const merged = mergePatches(single, { ...NEW_TIME, ...NEW_REPEAT }, EMPTY_SCHEDULE);
    expect(merged).toMatchObject(EMPTY_SCHEDULE);
  });

  test('a newer time brings back the date for which it was set', () => {
    const merged = mergePatches(single, EMPTY_SCHEDULE, NEW_TIME);
    expect(merged).toMatchObject({ due_date: MONDAY, ...NEW_TIME });
  });
});

describe('the Undo', () => {
  function undoEdit(before, patch, laterPatch) {
    const after = { ...before, ...patch };
    const current = { ...after, ...laterPatch };
    const inverse = { ...buildEditMutation('todos', after, before), undoneRow: after };
    return { ...current, ...rebaseUndo(inverse, current).patch };
  }

  test('of a move keeps a time that was set since', () => {
    const todo = undoEdit(single, { due_date: FRIDAY }, NEW_TIME);
    expect(todo).toMatchObject({ due_date: MONDAY, ...NEW_TIME });
  });

  test('of a first date keeps it if a time was set since', () => {
    const todo = undoEdit({ ...single, due_date: null }, { due_date: FRIDAY }, NEW_TIME);
    expect(todo).toMatchObject({ due_date: FRIDAY, ...NEW_TIME });
  });

  test('of a new date and repeat keeps a repeat that was changed since', () => {
    const todo = undoEdit(single, { due_date: FRIDAY, rrule: 'FREQ=WEEKLY' }, NEW_REPEAT);
    expect(todo).toMatchObject(NEW_REPEAT);
  });
});

const SCHEDULE_EDITS = [
  (todo) => moveRound(todo, FRIDAY),
  (todo) => moveRound(todo, MONDAY),
  (todo) => moveSeries(todo, '2027-01-20'),
  (todo) => findNextRound(todo, MONDAY),
  () => EMPTY_SCHEDULE,
  () => NEW_TIME,
  () => NEW_REPEAT,
  () => ({ due_time: null }),
  () => ({ remind_min: 0 }),
  () => ({ rrule: null }),
  () => ({ repeat_from: 'completion' }),
];

/** The ops of three devices that each edit their own copy of `todo`. */
function buildOfflineOps([todo, steps]) {
  const copies = [todo, todo, todo];
  return steps.flatMap(([deviceIndex, getPatch], index) => {
    const before = copies[deviceIndex];
    const after = parseRow('todos', { ...before, ...getPatch(before) });
    if (!after.ok) return [];
    copies[deviceIndex] = after.value;
    return buildEdit('todos', before, after.value, index + 1);
  });
}

test('the order in which edits of a schedule arrive changes nothing', () => {
  const steps = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...SCHEDULE_EDITS)), { minLength: 2 });
  const histories = fc.tuple(fc.constantFrom(single, repeating), steps).chain((history) => {
    const ops = buildOfflineOps(history);
    const shuffledOps = fc.shuffledSubarray(ops, { minLength: ops.length });
    return fc.tuple(fc.constant(history[0]), fc.constant(ops), shuffledOps);
  });
  fc.assert(
    fc.property(histories, ([todo, ops, shuffledOps]) => {
      expect(mergeOps(todo, shuffledOps)).toEqual(mergeOps(todo, ops));
    }),
    { seed: 20270109, numRuns: 300 },
  );
});
