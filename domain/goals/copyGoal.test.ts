import fc from 'fast-check';

import { copyGoal, getCopyTarget, getNextCopyId } from './copyGoal';
import { buildGoal, buildGoalEntry, buildRoutine } from '../../test/support/rows';
import { addDays } from '../dates/localDate';
import { getAmountProgress } from '../progress/amountProgress';
import { parseRow } from '../records/validation';
import { compareRoutineOrder } from '../routines/routineOrder';

const source = buildGoal({
  start_date: '2027-01-01',
  deadline: '2027-03-31',
  status: 'achieved',
  completed_on: '2027-03-20',
});
const copy = buildGoal({ start_date: '2027-06-01', deadline: '2027-09-30' });

const listCopiedRoutines = (routines, target = copy) =>
  copyGoal(source, routines, target)
    .filter(({ table }) => table === 'routines')
    .map(({ row }) => row);

describe('getCopyTarget', () => {
  test.each([
    ['a total from its own start', 'total', -1.5, 82],
    ['a reading from the last one', 'latest', 80.5, 80.5],
    ['a reading that met its target from its own start', 'latest', 76, 82],
    ['a reading that passed its target from its own start', 'latest', 75, 82],
  ])('restarts %s', (_name, measure, amount, start_amount) => {
    const target = { measure, start_amount: 82, target_amount: 76, unit: 'kg' };
    const goal = buildGoal(target);
    const progress = getAmountProgress(goal, [buildGoalEntry({ amount })], []);
    expect(getCopyTarget(goal, progress)).toEqual({ ...target, start_amount });
  });
});

describe('getNextCopyId', () => {
  const firstId = getNextCopyId(source, [source]);

  test('does not depend on unrelated goals', () => {
    expect(getNextCopyId(source, [source, buildGoal()])).toBe(firstId);
  });

  test('differs from the id of an existing copy', () => {
    expect(getNextCopyId(source, [source, buildGoal({ id: firstId })])).not.toBe(firstId);
  });
});

describe('copyGoal', () => {
  test('maps an end on the closing day to the deadline', () => {
    const routines = [buildRoutine({ end_date: source.completed_on })];
    expect(listCopiedRoutines(routines)).toMatchObject([{ end_date: copy.deadline }]);
  });

  test('writes to neither the source goal nor its routines', () => {
    const routine = buildRoutine();
    const writtenIds = copyGoal(source, [routine], copy).map(({ id }) => id);
    expect(writtenIds).not.toContain(source.id);
    expect(writtenIds).not.toContain(routine.id);
  });

  test('keeps the offsets of a routine from the start', () => {
    const routine = buildRoutine({ start_date: '2027-01-08', end_date: '2027-01-21' });
    expect(listCopiedRoutines([routine])).toMatchObject([
      { goal_id: copy.id, start_date: '2027-06-08', end_date: '2027-06-21' },
    ]);
  });

  test('runs a routine that ended on the deadline to the new deadline', () => {
    expect(listCopiedRoutines([buildRoutine({ end_date: '2027-03-31' })])).toMatchObject([
      { end_date: '2027-09-30' },
    ]);
  });

  test('copies only the last frequency of a routine', () => {
    const earlier_frequencies = [{ freq_type: 'weekly_n', freq_count: 3, end_date: '2027-01-31' }];
    expect(listCopiedRoutines([buildRoutine({ earlier_frequencies })])).toMatchObject([
      { freq_type: 'daily', earlier_frequencies: [] },
    ]);
  });

  test('produces valid routines for any dates', () => {
    const dayCount = fc.nat(400);
    fc.assert(
      fc.property(dayCount, dayCount, dayCount, (offset, routineLength, goalLength) => {
        const start_date = addDays('2026-10-01', offset);
        const routine = buildRoutine({ start_date, end_date: addDays(start_date, routineLength) });
        const [copied] = listCopiedRoutines([routine], {
          ...copy,
          deadline: addDays(copy.start_date, goalLength),
        });
        expect(parseRow('routines', copied).ok).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('the order of copied routines', () => {
  const titles = ['Stretch', 'Read', 'Cook'];
  const copies = listCopiedRoutines(titles.map((title) => buildRoutine({ title })));
  const toEntry = (routine) => ({ routine, goal: copy });
  const listSortedTitles = (entries) =>
    entries.toSorted(compareRoutineOrder).map(({ routine }) => routine.title);

  test('is that of their sources', () => {
    expect(listSortedTitles(copies.map(toEntry).reverse())).toEqual(titles);
  });

  test('follows the routines of an older goal', () => {
    const goal = buildGoal({ created_at: '2019-01-01T00:00:00.000Z' });
    const olderEntry = { routine: buildRoutine({ title: 'Swim' }), goal };
    expect(listSortedTitles([...copies.map(toEntry), olderEntry])).toEqual(['Swim', ...titles]);
  });

  test('keeps a position that the user chose', () => {
    const routines = [buildRoutine({ sort_key: 'a3' })];
    expect(listCopiedRoutines(routines)).toMatchObject([{ sort_key: 'a3' }]);
  });
});
