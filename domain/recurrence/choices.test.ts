import fc from 'fast-check';

import { buildRule, createChoices, listDayPatterns, moveRule, parseChoices } from './choices';
import { findNextOccurrenceDate, listOccurrenceDates } from './expand';
import { FREQUENCIES } from './rule';
import { addDays, MAX_DATE } from '../dates/localDate';

function listLaterDates(frequency, choices, start, weekStart = 'mon') {
  const rrule = buildRule(createChoices(frequency, choices), start, weekStart);
  return listOccurrenceDates(rrule, start, { start: addDays(start, 1), end: MAX_DATE });
}

describe('buildRule', () => {
  test.each([
    ['2027-08-31', ['2027-09-30', '2027-10-31']],
    ['2027-01-30', ['2027-02-28', '2027-03-30']],
    ['2028-01-30', ['2028-02-29', '2028-03-30']],
    ['2027-01-29', ['2027-02-28', '2027-03-29']],
  ])('monthly from %s clamps to the end of a shorter month', (start, expected) => {
    expect(listLaterDates('MONTHLY', { count: 3 }, start)).toEqual(expected);
  });

  test('yearly from 29 February falls on the 28th in other years', () => {
    expect(listLaterDates('YEARLY', { count: 5 }, '2028-02-29')).toEqual([
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  test('a clamped rule keeps its day when it restarts from a clamped date', () => {
    const rrule = buildRule(createChoices('MONTHLY'), '2027-01-30', 'mon');
    expect(findNextOccurrenceDate(rrule, '2027-02-28', '2027-02-28')).toBe('2027-03-30');
  });

  test('repeats on the last Friday of the month', () => {
    expect(
      listLaterDates('MONTHLY', { dayPattern: 'lastWeekday', count: 3 }, '2027-02-26'),
    ).toEqual(['2027-03-26', '2027-04-30']);
  });

  test.each([
    ['mon', ['2027-02-07', '2027-02-20']],
    ['sun', ['2027-02-14', '2027-02-20']],
  ])('every other weekend follows the week start %s', (weekStart, expected) => {
    const choices = { interval: 2, weekdays: [6, 0], count: 3 };
    expect(listLaterDates('WEEKLY', choices, '2027-02-06', weekStart)).toEqual(expected);
  });
});

describe('parseChoices', () => {
  test('inverts buildRule', () => {
    const property = fc.property(
      fc.constantFrom(...FREQUENCIES),
      fc.nat(800),
      (frequency, offset) => {
        const start = addDays('2027-01-01', offset);
        for (const dayPattern of listDayPatterns(frequency, start)) {
          const choices = createChoices(frequency, { dayPattern, interval: 2, count: 4 });
          expect(parseChoices(buildRule(choices, start, 'sun'), start)).toEqual(choices);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('recognizes a rule that spells out its implied parts', () => {
    expect(parseChoices('FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=7', '2027-01-07')).toEqual(
      createChoices('YEARLY'),
    );
  });

  test('does not mistake an imported rule that skips months for a clamped one', () => {
    expect(parseChoices('FREQ=MONTHLY', '2027-08-31')).toBeNull();
  });
});

describe('moveRule', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=TH', '2027-01-07', '2027-01-08', 'FREQ=WEEKLY;BYDAY=FR'],
    ['FREQ=WEEKLY;BYDAY=TU,TH', '2027-01-07', '2027-01-08', 'FREQ=WEEKLY;BYDAY=TU,TH'],
    ['FREQ=MONTHLY;COUNT=3', '2027-01-07', '2027-01-31', 'FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', '2027-02-08', 'FREQ=MONTHLY;BYDAY=2MO'],
    ['FREQ=MONTHLY;BYMONTHDAY=1,15', '2027-01-01', '2027-01-15', 'FREQ=MONTHLY;BYMONTHDAY=1,15'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '2027-02-28', '2027-03-10', 'FREQ=MONTHLY'],
    ['FREQ=MONTHLY;BYMONTHDAY=28,29;BYSETPOS=-1', '2027-02-28', '2027-03-10', 'FREQ=MONTHLY'],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', '2029-02-28', '2029-06-10', 'FREQ=YEARLY'],
  ])('%s moved from %s to %s is %s', (rrule, start, nextStart, expected) => {
    expect(moveRule(rrule, start, nextStart)).toBe(expected);
  });
});
