import {
  getPeriod,
  getPeriodTarget,
  getPeriodUnit,
  isDayOff,
  isQuota,
  type Frequency,
  type PeriodUnit,
} from './frequency';
import {
  findCheckBefore,
  isCheckedOn,
  listLineage,
  listLineageCheckDates,
  type RoutineLog,
} from './routineLog';
import { addDays, getEarliestDate, type LocalDate, type WeekStart } from '../dates/localDate';
import { formatCount } from '../text/text';

type StreakUnit = 'day' | PeriodUnit;

export type Streak = { length: number; unit: StreakUnit };

type Outcome = 'met' | 'missed';

const UNIT_ABBREVIATIONS: Record<StreakUnit, string> = { day: 'd', week: 'wk', month: 'mo' };

const APPROXIMATE_UNIT_DAYS: Record<StreakUnit, number> = { day: 1, week: 7, month: 30 };

function getStreakUnit(frequency: Frequency): StreakUnit {
  return isQuota(frequency) ? getPeriodUnit(frequency) : 'day';
}

/** The lineage of `log` up to the first member that counts in another unit, newest first. */
function listStreakLineage(log: RoutineLog): RoutineLog[] {
  const lineage = listLineage(log);
  const unit = getStreakUnit(log.routine);
  const endIndex = lineage.findIndex(({ routine }) => getStreakUnit(routine) !== unit);
  return endIndex < 0 ? lineage : lineage.slice(0, endIndex);
}

function* iterateDayOutcomes(log: RoutineLog, today: LocalDate): Generator<Outcome> {
  for (const member of listStreakLineage(log)) {
    let date: LocalDate | undefined = getEarliestDate(today, member.activeRange.end);
    while (date !== undefined && date >= member.activeRange.start) {
      const isDue = !isDayOff(member.routine, date);
      if (isDue && isCheckedOn(member, date)) {
        yield 'met';
      } else if (isDue && date !== today) {
        yield 'missed';
        date = findCheckBefore([member], date);
        continue;
      }
      date = addDays(date, -1);
    }
  }
}

function* iteratePeriodOutcomes(
  log: RoutineLog,
  today: LocalDate,
  weekStart: WeekStart,
): Generator<Outcome> {
  const lineage = listStreakLineage(log);
  const firstDate = (lineage.at(-1) ?? log).activeRange.start;

  let date: LocalDate | undefined = getEarliestDate(today, log.activeRange.end);
  while (date !== undefined && date >= firstDate) {
    const period = getPeriod(log.routine, date, weekStart);
    const checkCount = listLineageCheckDates(log, period).length;
    const members = lineage.filter(
      ({ activeRange }) => activeRange.start <= period.end && activeRange.end >= period.start,
    );
    const isWholePeriod = members.some(
      ({ activeRange }) => activeRange.start <= period.start && activeRange.end >= period.end,
    );

    // A period that spans a frequency change is met by either quota.
    if (members.some(({ routine }) => checkCount >= getPeriodTarget(routine, period.start))) {
      yield 'met';
    } else if (isWholePeriod && period.end < today) {
      yield 'missed';
      date = findCheckBefore(lineage, period.start);
      continue;
    }
    date = addDays(period.start, -1);
  }
}

/**
 * Newest first. Skips days off, and unmet days and periods that are partial or still running. After
 * a miss it resumes at the previous check, so its cost depends on the checks and not on the dates.
 */
function iterateOutcomes(log: RoutineLog, today: LocalDate, weekStart: WeekStart) {
  return isQuota(log.routine)
    ? iteratePeriodOutcomes(log, today, weekStart)
    : iterateDayOutcomes(log, today);
}

export function getCurrentStreak(log: RoutineLog, today: LocalDate, weekStart: WeekStart): Streak {
  let length = 0;
  for (const outcome of iterateOutcomes(log, today, weekStart)) {
    if (outcome === 'missed') break;
    length += 1;
  }
  return { length, unit: getStreakUnit(log.routine) };
}

export function getBestStreak(log: RoutineLog, today: LocalDate, weekStart: WeekStart): Streak {
  let bestLength = 0;
  let runLength = 0;
  for (const outcome of iterateOutcomes(log, today, weekStart)) {
    runLength = outcome === 'met' ? runLength + 1 : 0;
    bestLength = Math.max(bestLength, runLength);
  }
  return { length: bestLength, unit: getStreakUnit(log.routine) };
}

/** The streak that spans the most days, or null if every streak is empty. */
export function findLongestStreak(streaks: readonly Streak[]): Streak | null {
  const countDays = (streak: Streak | null) =>
    streak ? streak.length * APPROXIMATE_UNIT_DAYS[streak.unit] : 0;
  return streaks.reduce<Streak | null>(
    (longest, streak) => (countDays(streak) > countDays(longest) ? streak : longest),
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
