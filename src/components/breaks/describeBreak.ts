import { formatDateRange, formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import type { Break } from '@domain/records/types';

/** "8 Feb – 12 Feb", or "From 8 Feb" for an open end. */
export function describeBreakDates({ start_date, end_date }: Break, today: LocalDate): string {
  return end_date === null
    ? `From ${formatShortDate(start_date, today)}`
    : formatDateRange(start_date, end_date, today);
}

/** "8 Feb – 12 Feb · Flu" */
export function describeBreak(row: Break, today: LocalDate): string {
  return [describeBreakDates(row, today), row.reason].filter(Boolean).join(' · ');
}
