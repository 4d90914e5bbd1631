import { groupBy } from '../../collections';
import {
  addDays,
  buildDate,
  DAYS_PER_WEEK,
  getYear,
  MAX_DATE,
  type LocalDate,
} from '../../dates/localDate';
import { MS_PER_DAY } from '../../dates/units';
import { findNextOccurrenceDate, listOccurrenceDates } from '../../recurrence/expand';
import type { Adaptations } from '../fitText';
import type { TimeZone } from '../timeZones';
import { getOccurrence, type SourceSeries } from './sourceSeries';
import { toZone } from './times';

export type LocalCalendar = { deviceZone: TimeZone; today: LocalDate };

type LocalTimeDates = {
  /** A date whose local time the series takes. */
  referenceDate: LocalDate;
  /** The dates that have another local time, and therefore need an exception. */
  deviatingDates: LocalDate[];
};

/** Exceptions cover these numbers of years around the year of a series' next date. */
const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 3;

const MAX_WEEKS_PER_YEAR = 53;

/** Whether the difference between the two zones changes in the year after `date`. */
function hasVaryingOffset(zone: TimeZone, deviceZone: TimeZone, date: LocalDate): boolean {
  const differences = Array.from({ length: MAX_WEEKS_PER_YEAR }, (_, weekIndex) => {
    const epochMs = Date.parse(date) + weekIndex * DAYS_PER_WEEK * MS_PER_DAY;
    return zone(epochMs) - deviceZone(epochMs);
  });
  return new Set(differences).size > 1;
}

/**
 * A stored series has one floating time, but a series from a zone with other daylight saving rules
 * has several local times. It takes the most frequent one.
 */
export function groupDatesByLocalTime(
  series: SourceSeries,
  rrule: string,
  { deviceZone, today }: LocalCalendar,
  adaptations: Adaptations,
): LocalTimeDates {
  const { startDate } = series;
  const { zone, isDate } = series.event.start;
  if (isDate || zone === deviceZone) return { referenceDate: startDate, deviatingDates: [] };

  const nextDate = findNextOccurrenceDate(rrule, startDate, addDays(today, -1)) ?? startDate;
  if (!hasVaryingOffset(zone, deviceZone, nextDate)) {
    return { referenceDate: nextDate, deviatingDates: [] };
  }

  const lastYear = Math.min(getYear(nextDate) + FUTURE_YEAR_COUNT, getYear(MAX_DATE));
  const range = {
    start: buildDate(getYear(nextDate) - PAST_YEAR_COUNT, 1, 1),
    end: buildDate(lastYear, 12, 31),
  };
  const datesByOffset = groupBy(listOccurrenceDates(rrule, startDate, range), (date) => {
    const { start } = getOccurrence(series, date);
    return toZone(start, deviceZone) - start.wallTime;
  });
  const [regularDates = [], ...otherGroups] = [...datesByOffset.values()].sort(
    (left, right) => right.length - left.length,
  );
  if (otherGroups.length > 0 && findNextOccurrenceDate(rrule, startDate, range.end)) {
    adaptations.add(
      `Its time zone’s clocks change differently from yours. Its time follows them until the end of ${lastYear}.`,
    );
  }
  return { referenceDate: regularDates[0] ?? nextDate, deviatingDates: otherGroups.flat() };
}
