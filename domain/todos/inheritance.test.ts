import { getInheritedValues } from './inheritance';
import { buildTodo } from '../../test/support/rows';
import { MAX_DATE, MIN_DATE } from '../dates/localDate';

const round = buildTodo({ due_date: '2027-01-05', rrule: 'FREQ=DAILY' });

function inheritTime(done_at, generatedDate) {
  const editedRound = { ...round, due_time: '09:00', done: true, done_at };
  const successor = { ...round, due_date: generatedDate, created_at: done_at };
  return getInheritedValues(round, editedRound, successor, generatedDate).values;
}

test.each([
  ['west of UTC', '2027-01-10T02:00:00.000Z'],
  ['east of UTC', '2027-01-08T22:00:00.000Z'],
])('a successor that was generated %s keeps its date', (_name, doneAt) => {
  expect(inheritTime(doneAt, '2027-01-10').due_date).toBe('2027-01-10');
});

test.each([MIN_DATE, MAX_DATE])('a round that was done on %s passes on its time', (date) => {
  expect(inheritTime(`${date}T12:00:00.000Z`, '2027-01-10').due_time).toBe('09:00');
});
