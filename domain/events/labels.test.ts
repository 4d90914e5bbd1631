import { describeReminder } from './labels';

test.each([
  [0, 'At the time'],
  [15, '15 min before'],
  [60, '1 hour before'],
  [90, '1 h 30 min before'],
  [1560, '1 day 2 hours before'],
  [20_160, '2 weeks before'],
])('a reminder of %i minutes reads "%s"', (minutesBefore, expected) => {
  expect(describeReminder(minutesBefore)).toBe(expected);
});
