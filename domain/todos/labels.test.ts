import { summarizeRepeat } from './labels';
import { buildTodo } from '../../test/support/rows';

test.each([
  [null, null],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Monthly'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', 'Every 2 weeks'],
  ['FREQ=WEEKLY;BYDAY=MO', 'Every Monday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;BYDAY=MO,WE,FR', '3 days a week'],
])('summarizes %s as %s', (rrule, expectedLabel) => {
  expect(summarizeRepeat(buildTodo({ due_date: '2027-02-01', rrule }))).toBe(expectedLabel);
});
