import { roundUpToChecks, sumExpectedUnits } from './expectedUnits';
import { getFrequencyOn, isQuota, listFrequencySpans, type Frequency } from './frequency';
import type { RoutineLog } from './routineLog';
import { sumBy } from '../collections';
import {
  getEarliestDate,
  getLatestDate,
  isInRange,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

/**
 * What a routine asks of one day: a `check`, a share of a `quota`, or nothing, because the day is
 * a `rest` day or lies `outside` the active range.
 */
type Expectation = 'check' | 'quota' | 'rest' | 'outside';

export function getExpectation(log: RoutineLog, date: LocalDate): Expectation {
  if (!isInRange(date, log.activeRange)) return 'outside';
  const frequency = getFrequencyOn(log.routine, date);
  if (isQuota(frequency)) return 'quota';
  return sumExpectedUnits(frequency, { start: date, end: date }) > 0 ? 'check' : 'rest';
}

function listActiveSpans({ routine, activeRange }: RoutineLog, range: DateRange) {
  return listFrequencySpans(routine, {
    start: getLatestDate(range.start, activeRange.start),
    end: getEarliestDate(range.end, activeRange.end),
  });
}

/** The sum of each day's share in `range`, by the frequency then in force, rounded up once. */
export function countExpectedChecks(log: RoutineLog, range: DateRange): number {
  return roundUpToChecks(
    sumBy(listActiveSpans(log, range), (span) => sumExpectedUnits(span.frequency, span)),
  );
}

/**
 * The checks that `frequency` asks of the whole week or month `period`. A quota that shares its
 * period with other frequencies is met at the lowest of their targets.
 */
export function getPeriodTarget(log: RoutineLog, frequency: Frequency, period: DateRange): number {
  const spans = isQuota(frequency) ? listActiveSpans(log, period) : [];
  const frequencies = spans.length > 1 ? spans.map((span) => span.frequency) : [frequency];
  return roundUpToChecks(
    Math.min(...frequencies.map((candidate) => sumExpectedUnits(candidate, period))),
  );
}
