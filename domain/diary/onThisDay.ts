import { countMonthsBetween, getDayOfMonth, type LocalDate } from '../dates/localDate';
import { MONTHS_PER_YEAR } from '../dates/units';
import type { DiaryEntry } from '../records/types';
import { formatCount } from '../text/text';

/** Within the last year only the nearest entries are shown, so that earlier years stay in view. */
const MAX_RECENT_COUNT = 2;

export type EarlierEntry = { entry: DiaryEntry; ageLabel: string };

function formatAge(monthCount: number): string {
  return monthCount < MONTHS_PER_YEAR
    ? `${formatCount(monthCount, 'month')} ago`
    : `${formatCount(monthCount / MONTHS_PER_YEAR, 'year')} ago`;
}

/** Entries on the same day of a recent month or the same date of an earlier year, newest first. */
export function listOnThisDay(entries: readonly DiaryEntry[], date: LocalDate): EarlierEntry[] {
  const matches = entries
    .filter((entry) => entry.date < date && getDayOfMonth(entry.date) === getDayOfMonth(date))
    .map((entry) => ({ entry, monthCount: countMonthsBetween(entry.date, date) }))
    .sort((left, right) => left.monthCount - right.monthCount);

  return [
    ...matches.filter(({ monthCount }) => monthCount < MONTHS_PER_YEAR).slice(0, MAX_RECENT_COUNT),
    ...matches.filter(({ monthCount }) => monthCount % MONTHS_PER_YEAR === 0),
  ].map(({ entry, monthCount }) => ({ entry, ageLabel: formatAge(monthCount) }));
}
