import { describeRule, describeRuleFrequency } from './describe';

const THURSDAY = '2027-01-07';

describe('describeRule', () => {
  test.each([
    ['FREQ=DAILY', 'Every day'],
    ['FREQ=DAILY;INTERVAL=3;COUNT=5', 'Every 3 days, 5 times'],
    ['FREQ=WEEKLY;UNTIL=20270321', 'Every Thursday, until 2027-03-21'],
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;BYDAY=SU,TH,SA', 'Every Thursday, Saturday and Sunday'],
    ['FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks on Thursday'],
    ['FREQ=MONTHLY', 'Every month on the 7th'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,12,22', 'Every month on the 1st, 12th and 22nd'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', 'Every month on the last day'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', 'Every month on the 30th'],
    ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
    ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Every month on Friday the 13th'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-2', 'Every month on the second to last weekday'],
    ['FREQ=YEARLY', 'Every year on the 7th of January'],
    ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ])('%s reads "%s"', (rrule, expected) => {
    expect(describeRule(rrule, THURSDAY, String)).toBe(expected);
  });

  test('omits the end of the series without a date formatter', () => {
    expect(describeRule('FREQ=DAILY;COUNT=5', THURSDAY)).toBe('Every day');
  });
});

describe('describeRuleFrequency', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
    ['FREQ=WEEKLY;BYDAY=MO,WE,FR', '3 days a week'],
    ['FREQ=WEEKLY;BYDAY=MO', 'Weekly'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU', 'Every 2 weeks'],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Monthly'],
  ])('labels %s "%s"', (rrule, expected) => {
    expect(describeRuleFrequency(rrule)).toBe(expected);
  });
});
