import { shiftRule } from './adaptRule';
import { addDays } from '../dates/localDate';
import { listNextOccurrenceDates } from '../recurrence/expand';
import { formatRule, parseRule } from '../recurrence/rule';

test.each([
  ['FREQ=MONTHLY', '2027-02-01', -1],
  ['FREQ=MONTHLY', '2027-02-10', 1],
  ['FREQ=MONTHLY;BYMONTHDAY=15,-1', '2027-01-31', 1],
  ['FREQ=MONTHLY;BYDAY=1MO', '2027-02-01', -1],
  ['FREQ=MONTHLY;BYDAY=1MO,3MO', '2027-02-01', 1],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', 1],
  ['FREQ=MONTHLY;BYDAY=TU;BYSETPOS=2', '2027-02-09', -1],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '2027-08-13', 1],
  ['FREQ=MONTHLY;INTERVAL=3;BYDAY=2TU', '2027-02-09', 1],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', '2027-11-25', -1],
])('shifts every date of %s from %s by %i days', (rrule, start, dayCount) => {
  const shiftedRule = formatRule(shiftRule(parseRule(rrule), start, dayCount));
  expect(listNextOccurrenceDates(shiftedRule, addDays(start, dayCount), 100)).toEqual(
    listNextOccurrenceDates(rrule, start, 100).map((date) => addDays(date, dayCount)),
  );
});

test.each([
  ['FREQ=MONTHLY', '2027-01-30', 1],
  ['FREQ=MONTHLY;BYDAY=4TH', '2027-01-28', 1],
  ['FREQ=MONTHLY;INTERVAL=2;BYDAY=1MO', '2027-01-04', -1],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1', '2027-02-01', 1],
])('has no rule for %s from %s shifted by %i days', (rrule, start, dayCount) => {
  expect(shiftRule(parseRule(rrule), start, dayCount)).toBeNull();
});
