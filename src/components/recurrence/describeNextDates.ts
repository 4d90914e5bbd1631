import { formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { listNextOccurrenceDates } from '@domain/recurrence/expand';

const PREVIEW_LENGTH = 3;

export type ListNextDates = typeof listNextOccurrenceDates;

/** "Then 14 Jan · 21 Jan · 28 Jan…" */
export function describeNextDates(
  rrule: string,
  start: LocalDate,
  today: LocalDate,
  listNextDates: ListNextDates = listNextOccurrenceDates,
): string {
  const dates = listNextDates(rrule, start, PREVIEW_LENGTH + 1);
  if (dates.length === 0) return 'There are no later dates.';
  const labels = dates.slice(0, PREVIEW_LENGTH).map((date) => formatShortDate(date, today));
  return `Then ${labels.join(' · ')}${dates.length > PREVIEW_LENGTH ? '…' : ''}`;
}
