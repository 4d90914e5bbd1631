import { getHistoryPage } from './historyPage';
import { MAX_DATE } from '../dates/localDate';

const getPage = (start, end, pageIndex = 0) =>
  getHistoryPage(
    { start, end },
    { pageIndex, weekCount: 2, today: '2027-02-10', weekStart: 'mon' },
  );

describe('getHistoryPage', () => {
  test('ends the first page with today', () => {
    expect(getPage('2027-01-01', MAX_DATE)).toEqual({ start: '2027-02-01', end: '2027-02-10' });
  });

  test('ends the next page on the day before the first', () => {
    expect(getPage('2027-01-01', MAX_DATE, 1).end).toBe('2027-01-31');
  });

  test('ends with the last day of an ended routine', () => {
    expect(getPage('2026-12-01', '2027-01-13').end).toBe('2027-01-13');
  });

  test('starts with the first day of a new routine', () => {
    expect(getPage('2027-02-09', MAX_DATE).start).toBe('2027-02-09');
  });
});
