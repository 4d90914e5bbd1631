import { groupBy } from '../../collections';
import { addDays, getYear, type LocalDate } from '../../dates/localDate';
import { findNextOccurrenceDate, listOccurrenceDates } from '../../recurrence/expand';
import { getExpansionEnd } from '../limits';
import type { TimeZone } from '../timeZones';
import { getOccurrence, type SourceSeries } from './sourceSeries';
import { toZone } from './times';

export type LocalCalendar = {
  deviceZone: TimeZone;
  today: LocalDate;
  /** Whether the event is already stored with a row for each of its days, and stays so. */
  hasSegmentRows?: boolean;
  /** Whether the series is already stored as single events, and stays so if its days shift. */
  hasSingleRows?: boolean;
};

type LocalTimeDates = {
  /** A date whose local time the series takes. */
  referenceDate: LocalDate;
  /** The dates that have another local time, and therefore need an exception. */
  deviatingDates: LocalDate[];
  /** Set if dates after this one would need an exception too. */
  lastDate?: LocalDate;
};

/** The time zone database is reliable from this date on. */
const FIRST_EXCEPTION_DATE = '1970-01-01';

/** A series takes the local time that is most frequent in these years around its next date. */
const PAST_SAMPLE_YEAR_COUNT = 1;
const FUTURE_SAMPLE_YEAR_COUNT = 3;

/**
 * A stored series has one floating time, but a series from a zone with other daylight saving rules
 * has several local times. It takes the most frequent one.
 */
export function groupDatesByLocalTime(
  series: SourceSeries,
  rrule: string,
  { deviceZone, today }: LocalCalendar,
): LocalTimeDates {
  const { startDate } = series;
  const { zone, isDate } = series.event.start;
  if (isDate || zone === deviceZone) return { referenceDate: startDate, deviatingDates: [] };

  const range = { start: FIRST_EXCEPTION_DATE, end: getExpansionEnd(startDate, today) };
  const occurrences = listOccurrenceDates(rrule, startDate, range).map((date) => {
    const { start } = getOccurrence(series, date);
    return { date, offset: toZone(start, deviceZone) - start.wallTime };
  });

  const nextDate = findNextOccurrenceDate(rrule, startDate, addDays(today, -1)) ?? startDate;
  const sample = occurrences.filter(({ date }) => {
    const yearCount = getYear(date) - getYear(nextDate);
    return yearCount >= -PAST_SAMPLE_YEAR_COUNT && yearCount <= FUTURE_SAMPLE_YEAR_COUNT;
  });
  const sampleGroups = [...groupBy(sample, ({ offset }) => offset).values()].sort(
    (left, right) => right.length - left.length,
  );
  const reference = sampleGroups[0]?.[0] ?? occurrences[0];
  const deviatingDates = occurrences
    .filter(({ offset }) => offset !== reference?.offset)
    .map(({ date }) => date);
  const deviatesLater =
    deviatingDates.some((date) => date >= today) &&
    findNextOccurrenceDate(rrule, startDate, range.end) !== null;
  return {
    referenceDate: reference?.date ?? nextDate,
    deviatingDates,
    lastDate: deviatesLater ? range.end : undefined,
  };
}
