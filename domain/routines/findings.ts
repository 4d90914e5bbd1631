import { getExpectation } from './expectation';
import { getFrequencyOn } from './frequency';
import { findLastActiveDate, isBreakDay, isCheckedOn, type RoutineLog } from './routineLog';
import { sumBy } from '../collections';
import {
  addDays,
  DAYS_PER_WEEK,
  getLatestDate,
  getWeekday,
  listDates,
  listWeekdays,
  type DateRange,
  type LocalDate,
  type Weekday,
  type WeekStart,
} from '../dates/localDate';
import type { DiaryEntry } from '../records/types';

const MIN_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 52;
const MIN_MOOD_DAY_COUNT = 7;
const MAX_OUTLIER_COUNT = 3;
const MIN_USUAL_CHECK_COUNT = 2;

type WeekdayCount = { weekday: Weekday; checkCount: number; dayCount: number; share: number };

export type WeekdayFinding = {
  /** In the order of the week. */
  counts: WeekdayCount[];
  /** A quota cannot miss a day, so it has a `usual` weekday in place of a `hardest` one. */
  kind: 'hardest' | 'usual';
  /** The weekdays that tie for `kind`. Empty if all do, more than three, or too seldom to be usual. */
  outliers: WeekdayCount[];
};

type MoodSample = { dayCount: number; meanMood: number };

export type MoodFinding = { checked: MoodSample; unchecked: MoodSample };

/** The routine's latest 52 weeks, or null before its start. */
export function findSampleRange(log: RoutineLog, today: LocalDate): DateRange | null {
  const end = findLastActiveDate(log, isCheckedOn(log, today) ? today : addDays(today, -1));
  if (end === null) return null;
  const start = addDays(end, 1 - MAX_WEEK_COUNT * DAYS_PER_WEEK);
  return { start: getLatestDate(start, log.activeRange.start), end };
}

/** The sample range without break days. Empty unless four weeks remain. */
function listSampleDates(log: RoutineLog, today: LocalDate): LocalDate[] {
  const range = findSampleRange(log, today);
  const dates = range ? listDates(range).filter((date) => !isBreakDay(log, date)) : [];
  return dates.length < MIN_WEEK_COUNT * DAYS_PER_WEEK ? [] : dates;
}

/** Whether the weekdays `tied` hold half of the checks in `counts`, or are checked on half of their dates. */
function areUsual(tied: readonly WeekdayCount[], counts: readonly WeekdayCount[]): boolean {
  const sumChecks = (items: readonly WeekdayCount[]) => sumBy(items, (item) => item.checkCount);
  return (
    tied.every(({ checkCount }) => checkCount >= MIN_USUAL_CHECK_COUNT) &&
    (sumChecks(tied) >= sumChecks(counts) / 2 || tied.every(({ share }) => share >= 0.5))
  );
}

/**
 * Compares only the days that are of the same kind, due or quota, as the latest one, and only the
 * weekdays that the routine still has.
 */
export function findWeekdayFinding(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): WeekdayFinding | null {
  const { weekdays } = getFrequencyOn(log.routine, findLastActiveDate(log, today) ?? today);
  const days = listSampleDates(log, today)
    .filter((date) => weekdays === null || weekdays.includes(getWeekday(date)))
    .map((date) => ({ date, expectation: getExpectation(log, date) }))
    .filter(({ expectation }) => expectation !== 'rest');
  const latestExpectation = days.at(-1)?.expectation;
  const counts = listWeekdays(weekStart).map((weekday) => {
    const matches = days.filter(
      ({ date, expectation }) => expectation === latestExpectation && getWeekday(date) === weekday,
    );
    const checkCount = matches.filter(({ date }) => isCheckedOn(log, date)).length;
    const dayCount = matches.length;
    return { weekday, checkCount, dayCount, share: dayCount === 0 ? 0 : checkCount / dayCount };
  });

  const kind = latestExpectation === 'quota' ? 'usual' : 'hardest';
  const direction = kind === 'usual' ? -1 : 1;
  const ranked = counts
    .filter(({ dayCount }) => dayCount >= MIN_WEEK_COUNT)
    .sort((left, right) => direction * (left.share - right.share));
  const [first, second] = ranked;
  if (!first || !second || counts.every(({ checkCount }) => checkCount === 0)) return null;

  const tied = ranked.filter(({ share }) => share === first.share);
  const isDistinct = tied.length < ranked.length && tied.length <= MAX_OUTLIER_COUNT;
  const isEstablished = kind === 'hardest' || areUsual(tied, counts);
  return { counts, kind, outliers: isDistinct && isEstablished ? tied : [] };
}

/** Mean moods are rounded to one decimal, so that they compare as they are shown. */
export function findMoodFinding(
  log: RoutineLog,
  entries: readonly DiaryEntry[],
  today: LocalDate,
): MoodFinding | null {
  const sampleDates = new Set(listSampleDates(log, today));

  function findSample(isChecked: boolean): MoodSample | null {
    const moods = entries
      .filter(({ date }) => sampleDates.has(date) && isCheckedOn(log, date) === isChecked)
      .flatMap(({ mood }) => mood ?? []);
    if (moods.length < MIN_MOOD_DAY_COUNT) return null;
    const meanMood = sumBy(moods, (mood) => mood) / moods.length;
    return { dayCount: moods.length, meanMood: Number(meanMood.toFixed(1)) };
  }

  const [checked, unchecked] = [findSample(true), findSample(false)];
  return checked && unchecked && { checked, unchecked };
}
