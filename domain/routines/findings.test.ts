import { findMoodFinding, findWeekdayFinding } from './findings';
import { buildLog, buildMonthly, buildWeekdays, buildWeekly } from '../../test/support/routineLogs';
import { getWeekday, listDates } from '../dates/localDate';

const TODAY = '2027-02-01';
const START = '2027-01-04';
const FOUR_WEEKS = listDates({ start: START, end: '2027-01-31' });

const buildSampleLog = (fields) => buildLog({ start_date: START, ...fields });

describe('findWeekdayFinding', () => {
  const findFinding = (fields, today = TODAY) =>
    findWeekdayFinding(buildSampleLog(fields), today, 'mon');
  const checks = FOUR_WEEKS.filter((date) => date !== '2027-01-08' && date !== '2027-01-15');

  test('names the hardest weekday with its counts', () => {
    expect(findFinding({ checks })).toMatchObject({
      kind: 'hardest',
      outliers: [{ weekday: 5, checkCount: 2, dayCount: 4 }],
    });
  });

  test('needs four weeks', () => {
    expect(findFinding({ checks }, '2027-01-30')).toBeNull();
  });

  test('does not count break days towards the four weeks', () => {
    expect(findFinding({ checks, breaks: [['2027-01-08', '2027-01-08']] })).toBeNull();
  });

  test('names no weekday if all tie, and does not count an unchecked today', () => {
    expect(findFinding({ checks: FOUR_WEEKS }).outliers).toEqual([]);
  });

  test('names the weekdays that tie for hardest', () => {
    const workdays = FOUR_WEEKS.filter((date) => ![6, 0].includes(getWeekday(date)));
    expect(findFinding({ checks: workdays }).outliers).toMatchObject([
      { weekday: 6 },
      { weekday: 0 },
    ]);
  });

  test('never names a rest day', () => {
    const keptDates = checks.filter((date) => [1, 5].includes(getWeekday(date)));
    expect(findFinding({ ...buildWeekdays(1, 5), checks: keptDates }).outliers).toMatchObject([
      { weekday: 5 },
    ]);
  });

  test('never names a weekday that a new frequency has dropped', () => {
    const workdays = checks.filter((date) => ![6, 0].includes(getWeekday(date)));
    const earlier_frequencies = [{ freq_type: 'daily', end_date: '2027-01-31' }];
    const fields = { ...buildWeekdays(1, 2, 3, 4, 5), earlier_frequencies, checks: workdays };
    expect(findFinding(fields).outliers).toMatchObject([{ weekday: 5 }]);
  });

  test('names the usual weekday of a quota', () => {
    const quotaChecks = ['2027-01-05', '2027-01-12', '2027-01-14'];
    expect(findFinding({ ...buildWeekly(2), checks: quotaChecks })).toMatchObject({
      kind: 'usual',
      outliers: [{ weekday: 2, checkCount: 2 }],
    });
  });

  test('calls no weekday usual after a single check on it', () => {
    const quotaChecks = ['2027-01-09', '2027-01-24'];
    expect(findFinding({ ...buildWeekly(1), checks: quotaChecks }).outliers).toEqual([]);
  });

  test('calls no weekday usual that has under half of the checks and is mostly unchecked', () => {
    // Two of the five checks fall on a Tuesday.
    const quotaChecks = ['2027-01-05', '2027-02-09', '2027-03-10', '2027-04-08', '2027-05-07'];
    const finding = findFinding({ ...buildMonthly(1), checks: quotaChecks }, '2027-05-31');
    expect(finding.outliers).toEqual([]);
  });

  test('needs a check', () => {
    expect(findFinding({})).toBeNull();
  });
});

describe('findMoodFinding', () => {
  const log = buildSampleLog({ checks: FOUR_WEEKS.slice(7) });
  const entries = FOUR_WEEKS.map((date, index) => ({ date, mood: index < 6 ? 3 : 4 }));

  test('gives the mean mood and the count of each side', () => {
    expect(findMoodFinding(log, entries, TODAY)).toEqual({
      checked: { dayCount: 21, meanMood: 4 },
      unchecked: { dayCount: 7, meanMood: 3.1 },
    });
  });

  test('needs seven moods on each side', () => {
    const fewerMoods = [{ date: START, mood: null }, ...entries.slice(1)];
    expect(findMoodFinding(log, fewerMoods, TODAY)).toBeNull();
  });

  test('needs four weeks', () => {
    expect(findMoodFinding(log, entries, '2027-01-30')).toBeNull();
  });
});
