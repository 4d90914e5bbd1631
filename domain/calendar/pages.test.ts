import { countWeekRows, getPageStart, turnPage } from './pages';

const TODAY = '2027-01-07';

describe('turnPage', () => {
  test('does not skip February from 31 January', () => {
    expect(turnPage('2027-01-31', 'month', 1, TODAY)).toBe('2027-02-01');
  });

  test('selects today on returning to its month', () => {
    expect(turnPage('2027-02-20', 'full', -1, TODAY)).toBe(TODAY);
  });

  test('keeps the weekday in the week view', () => {
    expect(turnPage(TODAY, 'week', -1, TODAY)).toBe('2026-12-31');
  });

  test('stops at the end of the calendar', () => {
    expect(turnPage('9998-12-01', 'month', 1, TODAY)).toBe('9998-12-01');
  });
});

describe('countWeekRows', () => {
  test.each([
    ['2027-01', 'mon', 5],
    ['2027-01', 'sun', 6],
    ['2027-02', 'mon', 4],
    ['2027-02', 'sun', 5],
  ])('%s with weeks from %s has %i', (month, weekStart, expected) => {
    expect(countWeekRows(month, weekStart)).toBe(expected);
  });
});

describe('getPageStart', () => {
  test.each([
    ['month', 'mon', '2027-01-01'],
    ['week', 'mon', '2027-01-04'],
    ['week', 'sun', '2027-01-03'],
  ])('a %s with weeks from %s starts on %s', (view, weekStart, expected) => {
    expect(getPageStart(TODAY, view, weekStart)).toBe(expected);
  });
});
