import fc from 'fast-check';
import ICAL from 'ical.js';

import { continueRule, endRuleBefore, findNextOccurrenceDate, listOccurrenceDates } from './expand';
import { addDays, MAX_DATE } from '../dates/localDate';

function listAllDates(rrule, start) {
  return listOccurrenceDates(rrule, start, { start, end: MAX_DATE });
}

describe('listOccurrenceDates', () => {
  // Examples from RFC 5545, section 3.8.5.3. The first date is the start.
  test.each([
    ['FREQ=DAILY;INTERVAL=10', '1997-09-02 1997-09-12 1997-09-22 1997-10-02'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO', '1997-08-05 1997-08-10 1997-08-19 1997-08-24'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU', '1997-08-05 1997-08-17 1997-08-19 1997-08-31'],
    ['FREQ=MONTHLY;INTERVAL=2;BYDAY=1SU,-1SU', '1997-09-07 1997-09-28 1997-11-02 1997-11-30'],
    ['FREQ=MONTHLY;BYMONTHDAY=-3', '1997-09-28 1997-10-29 1997-11-28 1997-12-29'],
    ['FREQ=MONTHLY;BYMONTHDAY=15,30', '2007-01-15 2007-01-30 2007-02-15 2007-03-15'],
    ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', '1998-02-13 1998-03-13 1998-11-13 1999-08-13'],
    [
      'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-2',
      '1997-09-29 1997-10-30 1997-11-27 1997-12-30',
    ],
    ['FREQ=YEARLY;BYMONTH=6,7', '1997-06-10 1997-07-10 1998-06-10 1998-07-10'],
    ['FREQ=YEARLY;INTERVAL=3;BYYEARDAY=1,100,200', '1997-01-01 1997-04-10 1997-07-19 2000-01-01'],
    ['FREQ=YEARLY;BYDAY=20MO', '1997-05-19 1998-05-18 1999-05-17'],
    ['FREQ=YEARLY;BYWEEKNO=20;BYDAY=MO', '1997-05-12 1998-05-11 1999-05-17'],
    [
      'FREQ=YEARLY;INTERVAL=4;BYMONTH=11;BYDAY=TU;BYMONTHDAY=2,3,4,5,6,7,8',
      '1996-11-05 2000-11-07 2004-11-02',
    ],
  ])('expands %s', (rrule, dates) => {
    const expected = dates.split(' ');
    expect(listAllDates(`${rrule};COUNT=${expected.length}`, expected[0])).toEqual(expected);
  });

  test('an imported monthly rule skips months that lack its day', () => {
    expect(listAllDates('FREQ=MONTHLY;COUNT=2', '2027-08-31')).toEqual([
      '2027-08-31',
      '2027-10-31',
    ]);
  });

  test('an imported yearly rule from 29 February occurs only in leap years', () => {
    expect(listAllDates('FREQ=YEARLY;COUNT=2', '2028-02-29')).toEqual(['2028-02-29', '2032-02-29']);
  });

  test('includes the UNTIL date', () => {
    expect(listAllDates('FREQ=WEEKLY;UNTIL=20270114', '2027-01-07')).toEqual([
      '2027-01-07',
      '2027-01-14',
    ]);
  });

  test('counts a start that does not match the rule as the first occurrence', () => {
    expect(listAllDates('FREQ=WEEKLY;BYDAY=MO;COUNT=2', '2027-01-07')).toEqual([
      '2027-01-07',
      '2027-01-11',
    ]);
  });

  test('counts the occurrences before the range towards COUNT', () => {
    const range = { start: '2027-01-10', end: '2027-01-31' };
    expect(listOccurrenceDates('FREQ=DAILY;COUNT=10', '2027-01-01', range)).toEqual(['2027-01-10']);
  });

  test('reaches a range that is thousands of years after the start', () => {
    const range = { start: '9999-12-30', end: MAX_DATE };
    expect(listOccurrenceDates('FREQ=DAILY', '1000-01-01', range)).toEqual([
      '9999-12-30',
      MAX_DATE,
    ]);
  });

  test('agrees with ical.js', () => {
    const weekdayCodes = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
    const weekdays = fc.subarray(weekdayCodes, { minLength: 1 });
    const ordinalWeekday = fc
      .tuple(fc.constantFrom(1, 2, 3, 4, -1, -2), fc.constantFrom(...weekdayCodes))
      .map((parts) => parts.join(''));
    const pattern = fc.oneof(
      fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY'),
      fc
        .tuple(weekdays, fc.constantFrom('MO', 'SU'))
        .map(([days, first]) => `WEEKLY;BYDAY=${days};WKST=${first}`),
      ordinalWeekday.map((day) => `MONTHLY;BYDAY=${day}`),
      fc.integer({ min: 1, max: 28 }).map((day) => `MONTHLY;BYMONTHDAY=${day}`),
      fc
        .tuple(fc.integer({ min: 1, max: 12 }), ordinalWeekday)
        .map(([month, day]) => `YEARLY;BYMONTH=${month};BYDAY=${day}`),
    );

    const property = fc.property(
      pattern,
      fc.integer({ min: 1, max: 4 }),
      fc.nat(1500),
      fc.nat(600),
      (frequencyAndParts, interval, startOffset, rangeOffset) => {
        const origin = addDays('2026-01-01', startOffset);
        const start = findNextOccurrenceDate(`FREQ=${frequencyAndParts}`, origin, origin);
        const rrule = `FREQ=${frequencyAndParts};INTERVAL=${interval}`;
        const range = {
          start: addDays(start, rangeOffset),
          end: addDays(start, rangeOffset + 200),
        };

        const iterator = ICAL.Recur.fromString(rrule).iterator(ICAL.Time.fromDateString(start));
        const expected = [];
        for (let date = `${iterator.next()}`; date <= range.end; date = `${iterator.next()}`) {
          if (date >= range.start) expected.push(date);
        }
        expect(listOccurrenceDates(rrule, start, range)).toEqual(expected);
      },
    );
    fc.assert(property, { seed: 5545, numRuns: 200 });
  });
});

describe('findNextOccurrenceDate', () => {
  test('excludes the given date', () => {
    expect(findNextOccurrenceDate('FREQ=WEEKLY', '2027-01-07', '2027-01-14')).toBe('2027-01-21');
  });

  test('returns null after the last occurrence', () => {
    expect(findNextOccurrenceDate('FREQ=DAILY;COUNT=3', '2027-01-07', '2027-01-09')).toBeNull();
  });

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=7;BYDAY=MO;COUNT=5',
    'FREQ=MONTHLY;BYDAY=6MO',
    'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=31',
  ])('returns null for %s, which never occurs', (rrule) => {
    expect(findNextOccurrenceDate(rrule, '2027-01-07', '2027-01-07')).toBeNull();
  });

  test('crosses the longest possible gap', () => {
    const rrule = 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO';
    expect(findNextOccurrenceDate(rrule, '2072-02-29', '2072-02-29')).toBe('2112-02-29');
  });
});

describe('splitting a rule', () => {
  test('the two halves give exactly the original dates', () => {
    const rrule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;COUNT=9';
    const [start, splitDate] = ['2027-01-05', '2027-01-21'];
    expect([
      ...listAllDates(endRuleBefore(rrule, splitDate), start),
      ...listAllDates(continueRule(rrule, start, splitDate), splitDate),
    ]).toEqual(listAllDates(rrule, start));
  });
});
