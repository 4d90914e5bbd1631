import { subtractRanges } from './breakRanges';
import { roundUpToChecks, sumExpectedUnits } from './expectedUnits';
import { getFrequencyOn, isQuota, listFrequencySpans, type Frequency } from './frequency';
import { isBreakDay, type RoutineLog } from './routineLog';
import { sumBy } from '../collections';
import { intersectRanges, isInRange, type DateRange, type LocalDate } from '../dates/localDate';

/**
 * What a routine asks of one day: a `check`, a share of a `quota`, or nothing, because the day is
 * a `rest` day, a `break` day or `outside` the active range.
 */
type Expectation = 'check' | 'quota' | 'rest' | 'break' | 'outside';

/** Whether `date` is not one of the routine's chosen weekdays, regardless of breaks. */
export function isRestDay({ routine }: RoutineLog, date: LocalDate): boolean {
  return sumExpectedUnits(getFrequencyOn(routine, date), { start: date, end: date }) === 0;
}

export function getExpectation(log: RoutineLog, date: LocalDate): Expectation {
  if (!isInRange(date, log.activeRange)) return 'outside';
  if (isBreakDay(log, date)) return 'break';
  if (isQuota(getFrequencyOn(log.routine, date))) return 'quota';
  return isRestDay(log, date) ? 'rest' : 'check';
}

function listActiveSpans({ routine, activeRange }: RoutineLog, range: DateRange) {
  return listFrequencySpans(routine, intersectRanges(range, activeRange));
}

function sumUnitsOutsideBreaks(log: RoutineLog, frequency: Frequency, range: DateRange): number {
  return sumBy(subtractRanges(range, log.breakRanges), (part) => sumExpectedUnits(frequency, part));
}

/** The sum of each day's share in `range`, by the frequency then in force, rounded up once. */
export function countExpectedChecks(log: RoutineLog, range: DateRange): number {
  return roundUpToChecks(
    sumBy(listActiveSpans(log, range), (span) => sumUnitsOutsideBreaks(log, span.frequency, span)),
  );
}

/**
 * The checks that `frequency` asks of the week or month `period`, less its break days. A quota that
 * shares its period with other frequencies is met at the lowest of their targets.
 */
export function getPeriodTarget(log: RoutineLog, frequency: Frequency, period: DateRange): number {
  const spans = isQuota(frequency) ? listActiveSpans(log, period) : [];
  const frequencies = [frequency, ...spans.map((span) => span.frequency)];
  return roundUpToChecks(
    Math.min(...frequencies.map((candidate) => sumUnitsOutsideBreaks(log, candidate, period))),
  );
}
