import { listRoutineMoves, moveRoutines } from './routineMoves';
import { buildLog } from '../../test/support/routineLogs';

const GOAL_DATES = { start_date: '2027-01-01', deadline: '2027-01-31' };

function listMutations(routineFields, goalDates, today = '2027-01-09') {
  const log = buildLog({ goal: GOAL_DATES, ...routineFields });
  const moves = listRoutineMoves([log], { ...GOAL_DATES, ...goalDates }, today);
  return moveRoutines(moves, `${today}T09:00:00.000Z`);
}

describe('a new deadline', () => {
  const end_date = GOAL_DATES.deadline;

  test('extends a routine that ends on the old deadline', () => {
    expect(listMutations({ end_date }, { deadline: '2027-03-01' })).toMatchObject([
      { patch: { start_date: '2027-01-01', end_date: '2027-03-01' } },
    ]);
  });

  test('makes a break of the days since the routine ended', () => {
    expect(listMutations({ end_date }, { deadline: '2027-03-01' }, '2027-02-10')).toMatchObject([
      { table: 'routines' },
      { table: 'breaks', row: { start_date: '2027-02-01', end_date: '2027-02-09' } },
    ]);
  });

  test('shortens a routine only as far as its last check', () => {
    const routine = { end_date, checks: ['2027-01-08'] };
    expect(listMutations(routine, { deadline: '2027-01-05' })).toMatchObject([
      { patch: { end_date: '2027-01-08' } },
    ]);
  });

  test.each([null, '2027-01-20'])('leaves a routine with the end_date %s', (date) => {
    expect(listMutations({ end_date: date }, { deadline: '2027-03-01' })).toEqual([]);
  });
});

describe('a new start', () => {
  const start_date = '2027-01-15';

  test.each([start_date, '2026-12-20'])('moves a routine from the old start to %s', (date) => {
    expect(listMutations({}, { start_date: date })).toMatchObject([
      { patch: { start_date: date, end_date: null } },
    ]);
  });

  test('keeps the length of a routine that would precede it', () => {
    const routine = { start_date: '2027-01-05', end_date: '2027-01-10' };
    expect(listMutations(routine, { start_date })).toMatchObject([
      { patch: { start_date, end_date: '2027-01-20' } },
    ]);
  });

  test('leaves a routine with an earlier check', () => {
    expect(listMutations({ checks: ['2027-01-08'] }, { start_date })).toEqual([]);
  });

  test('leaves a routine that starts later', () => {
    expect(listMutations({ start_date: '2027-01-20' }, { start_date })).toEqual([]);
  });
});
