import { listLaterRounds } from './laterRounds';
import { buildTodo } from '../../test/support/rows';
import { getDayOfMonth } from '../dates/localDate';

const TODAY = '2027-01-07';
const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

test.each([
  ['a single to-do', { due_date: TODAY, rrule: null }, []],
  ['a weekly to-do', { due_date: '2027-01-11' }, [18, 25]],
  ['a series of two', { due_date: '2027-01-11', rrule: 'FREQ=WEEKLY;COUNT=2' }, [18]],
  ['an overdue round', { due_date: '2026-12-21' }, [11, 18, 25]],
  ['a moved round', { due_date: '2027-01-13', series_date: '2027-01-11' }, [18, 25]],
  ['a round moved past the next', { due_date: '2027-01-19', series_date: '2027-01-11' }, [25]],
  ['a repeat from completion', { due_date: '2027-01-04', repeat_from: 'completion' }, [14, 21, 28]],
])('the later rounds of %s', (_name, fields, expectedDays) => {
  const rounds = listLaterRounds([buildTodo({ rrule: 'FREQ=WEEKLY', ...fields })], JANUARY, TODAY);
  expect(rounds.map(({ date }) => getDayOfMonth(date))).toEqual(expectedDays);
});
