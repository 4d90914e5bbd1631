import { getPeriodCount } from './dueRule';
import { getExpectation } from './expectation';
import {
  getPeriodUnit,
  isQuota,
  listFrequencySpans,
  type Frequency,
  type PeriodUnit,
} from './frequency';
import { findCheckBefore, getLifetimeLog, isCheckedOn, type RoutineLog } from './routineLog';
import {
  addDays,
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { formatCount } from '../text/text';

type StreakUnit = 'day' | PeriodUnit;

export type Streak = { length: number; unit: StreakUnit };

/** The dates are those of its first and last period, within the routine's own. */
export type DatedStreak = Streak & DateRange;

type UnitSpan = DateRange & { unit: StreakUnit };

const UNIT_ABBREVIATIONS: Record<StreakUnit, string> = { day: 'd', week: 'wk', month: 'mo' };

const APPROXIMATE_UNIT_DAYS: Record<StreakUnit, number> = { day: 1, week: 7, month: 30 };

function getStreakUnit(frequency: Frequency): StreakUnit {
  return isQuota(frequency) ? getPeriodUnit(frequency) : 'day';
}

/** The active days up to `today`, split wherever the streak unit changes. Newest first. */
function listUnitSpans({ routine, activeRange }: RoutineLog, today: LocalDate): UnitSpan[] {
  const range = { start: activeRange.start, end: getEarliestDate(today, activeRange.end) };
  const spans: UnitSpan[] = [];
  for (const { start, end, frequency } of listFrequencySpans(routine, range)) {
    const unit = getStreakUnit(frequency);
    if (spans[0]?.unit === unit) spans[0].end = end;
    else spans.unshift({ start, end, unit });
  }
  return spans;
}

function getDayCount(log: RoutineLog, date: LocalDate) {
  return {
    period: { start: date, end: date },
    checkCount: Number(isCheckedOn(log, date)),
    target: Number(getExpectation(log, date) === 'check'),
  };
}

/**
 * Newest first, starting with the current streak. An empty streak is null. An unmet period ends a
 * streak only if it is over and lies wholly within its span. After a miss the search resumes at the
 * previous check, so its cost depends on the checks and not on the dates.
 */
function* iterateStreaks(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): Generator<DatedStreak | null> {
  for (const { start, end, unit } of listUnitSpans(log, today)) {
    let streak: DatedStreak | null = null;
    let date: LocalDate | undefined = end;
    while (date !== undefined && date >= start) {
      const { period, checkCount, target }: ReturnType<typeof getDayCount> =
        unit === 'day' ? getDayCount(log, date) : getPeriodCount(log, date, weekStart);
      const canBeMissed = period.start >= start && period.end <= end && period.end < today;
      if (checkCount < target && canBeMissed) {
        yield streak;
        streak = null;
        date = findCheckBefore(log, period.start);
      } else {
        if (target > 0 && checkCount >= target) {
          streak ??= { length: 0, unit, start, end: getEarliestDate(period.end, end) };
          streak.length += 1;
          streak.start = getLatestDate(period.start, start);
        }
        date = addDays(period.start, -1);
      }
    }
    yield streak;
  }
}

/** Within the routine's own dates. Newest first, and without empty streaks. */
export function listStreaks(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): DatedStreak[] {
  return [...iterateStreaks(log, today, weekStart)].filter((streak) => streak !== null);
}

export function getCurrentStreak(log: RoutineLog, today: LocalDate, weekStart: WeekStart): Streak {
  const [streak] = iterateStreaks(getLifetimeLog(log), today, weekStart);
  return streak ?? { length: 0, unit: getStreakUnit(log.routine) };
}

export function getBestStreak(log: RoutineLog, today: LocalDate, weekStart: WeekStart): Streak {
  const streak = findLongestStreak(listStreaks(getLifetimeLog(log), today, weekStart));
  return streak ?? { length: 0, unit: getStreakUnit(log.routine) };
}

/** An approximation, for comparing streaks of different units. */
export function countStreakDays(streak: Streak | null): number {
  return streak ? streak.length * APPROXIMATE_UNIT_DAYS[streak.unit] : 0;
}

/** The streak that spans the most days, or null if every streak is empty. */
export function findLongestStreak<Item extends Streak>(streaks: readonly Item[]): Item | null {
  return streaks.reduce<Item | null>(
    (longest, streak) => (countStreakDays(streak) > countStreakDays(longest) ? streak : longest),
    null,
  );
}

/** "31 d", "6 wk" or "2 mo". */
export function formatStreak({ length, unit }: Streak): string {
  return `${length} ${UNIT_ABBREVIATIONS[unit]}`;
}

/** "31 days", "6 weeks" or "1 month". */
export function describeStreak({ length, unit }: Streak): string {
  return formatCount(length, unit);
}
