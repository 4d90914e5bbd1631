import { formatRule, parseRule } from './rule';

describe('parseRule', () => {
  test.each([
    'FREQ=DAILY',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;WKST=SU;COUNT=8',
    'FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20271231',
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO',
    'FREQ=YEARLY;BYYEARDAY=1,-1',
  ])('round-trips %s', (rrule) => {
    expect(formatRule(parseRule(rrule))).toBe(rrule);
  });

  test.each([
    ['FREQ=WEEKLY;UNTIL=20260817T220000Z;INTERVAL=1;WKST=MO', 'FREQ=WEEKLY;UNTIL=20260817'],
    ['FREQ=DAILY;BYHOUR=9;BYMINUTE=0;BYSECOND=0', 'FREQ=DAILY'],
    ['BYDAY=+2MO;FREQ=MONTHLY;', 'FREQ=MONTHLY;BYDAY=2MO'],
  ])('normalizes %s', (rrule, expected) => {
    expect(formatRule(parseRule(rrule))).toBe(expected);
  });

  test.each([
    '',
    'INTERVAL=2',
    'FREQ=HOURLY',
    'FREQ=DAILY;BYHOUR=9,17',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;COUNT=-1',
    'FREQ=DAILY;COUNT=1000000',
    'FREQ=DAILY;UNTIL=20270230',
    'FREQ=DAILY;FREQ=WEEKLY',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=WEEKLY;BYDAY=',
    'FREQ=MONTHLY;BYDAY=0MO',
    'FREQ=MONTHLY;BYMONTHDAY=32',
    'FREQ=YEARLY;BYMONTH=13',
    'FREQ=YEARLY;RSCALE=CHINESE',
  ])('rejects "%s"', (rrule) => {
    expect(parseRule(rrule)).toBeNull();
  });
});
