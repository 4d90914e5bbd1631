import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthRange,
  getWeekday,
  getWeekRange,
  isValidDate,
  listDates,
  listMonths,
} from './localDate';
import { setTimeZone } from '../../test/support/timeZone';

test.each(['2027', '2027-2-1', '2027-02-30', '2027-13-01', '0000-01-01', '2027-02-01T00:00'])(
  'rejects %s as a date',
  (value) => expect(isValidDate(value)).toBe(false),
);

test('accepts 29 February only in a leap year', () => {
  expect(['2027-02-29', '2028-02-29'].map(isValidDate)).toEqual([false, true]);
});

describe.each(['America/Denver', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('numbers weekdays from Sunday', () => {
    expect(['2027-01-31', '2027-02-01', '1969-12-27'].map(getWeekday)).toEqual([0, 1, 6]);
  });

  test.each([
    ['mon', { start: '2027-02-01', end: '2027-02-07' }],
    ['sun', { start: '2027-02-07', end: '2027-02-13' }],
  ])('finds the week of a Sunday when weeks start on %s', (weekStart, expected) => {
    expect(getWeekRange('2027-02-07', weekStart)).toEqual(expected);
  });

  test('clamps added months to the end of a shorter month', () => {
    expect([1, 2].map((count) => addMonths('2027-01-31', count))).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  test('finds the range of a leap February', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
  });

  test('lists every month that a range touches', () => {
    expect(listMonths({ start: '2026-12-31', end: '2027-02-01' })).toEqual([
      '2026-12',
      '2027-01',
      '2027-02',
    ]);
  });

  test('lists no date for a reversed range', () => {
    expect(listDates({ start: '2027-02-10', end: '2027-02-01' })).toEqual([]);
  });

  test('countDaysBetween inverts addDays', () => {
    fc.assert(
      fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
        expect(countDaysBetween('2027-03-28', addDays('2027-03-28', dayCount))).toBe(dayCount);
      }),
      { seed: 1 },
    );
  });
});

describe('arithmetic past the year 9999', () => {
  test('addDays stops at the last date', () => {
    expect(addDays('9999-12-30', 7)).toBe('9999-12-31');
  });

  test('addMonths stops at the last date', () => {
    expect(addMonths('9999-11-15', 3)).toBe('9999-12-31');
  });
});
