import { getCalendars, getLocales } from 'expo-localization';

import { formatLocaleAmount, formatLocaleAmountOfTarget } from '@domain/amounts/amounts';
import {
  addDays,
  getYear,
  toEpochDay,
  type LocalDate,
  type Month,
  type Weekday,
} from '@domain/dates/localDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type LocalTime } from '@domain/dates/localTime';
import { formatCount } from '@domain/text/text';

// The examples below are en-GB. Where a function takes `today`, it adds the year to a date in
// another year.

type NameWidth = 'long' | 'short' | 'narrow';

const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export const locale = getLocales()[0].languageTag;
// Hermes on iOS ignores the `calendar` option. The device's tag may name a calendar of its own.
const gregorianLocale = `${locale.split('-u-')[0]}-u-ca-gregory`;
const hourCycle = getHourCycle();
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatter = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

/** Undefined selects the locale's default, where the platform does not expose the setting. */
function getHourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

// Floating values are parsed and formatted in UTC, so the device's time zone cannot shift them.
function formatIsoString(isoString: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(gregorianLocale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  dateFormatters.set(key, formatter);
  return formatter.format(Date.parse(isoString));
}

function getYearOption(date: LocalDate, today: LocalDate): 'numeric' | undefined {
  return getYear(date) === getYear(today) ? undefined : 'numeric';
}

/** "21 Mar" */
export function formatShortDate(date: LocalDate, today = date): string {
  return formatIsoString(date, {
    day: 'numeric',
    month: 'short',
    year: getYearOption(date, today),
  });
}

/** "Thu 7 Jan" */
export function formatWeekdayDate(date: LocalDate, today = date): string {
  const year = getYearOption(date, today);
  return formatIsoString(date, { weekday: 'short', day: 'numeric', month: 'short', year });
}

/** "Thursday 7 January" */
export function formatLongDate(date: LocalDate, today = date): string {
  const year = getYearOption(date, today);
  return formatIsoString(date, { weekday: 'long', day: 'numeric', month: 'long', year });
}

/** "7 January 2027" */
export function formatFullDate(date: LocalDate): string {
  return formatIsoString(date, { day: 'numeric', month: 'long', year: 'numeric' });
}

/** "5 Jan – 21 Mar". With `today`, a range across years names both: "5 Oct 2026 – 21 Mar 2027". */
export function formatDateRange(start: LocalDate, end: LocalDate, today?: LocalDate): string {
  if (start === end) return formatShortDate(start, today);
  if (today && getYear(start) !== getYear(end)) {
    return `${formatShortDate(start, end)} – ${formatShortDate(end, start)}`;
  }
  return `${formatShortDate(start, today)} – ${formatShortDate(end, today)}`;
}

/** "Yesterday", "Today", "Tomorrow", or "Thu 14 Jan" */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  const dayOffset = toEpochDay(date) - toEpochDay(today);
  return RELATIVE_DAY_NAMES.get(dayOffset) ?? formatWeekdayDate(date, today);
}

/** "January 2027" */
export function formatMonthYear(value: Month | LocalDate): string {
  return formatIsoString(value, { month: 'long', year: 'numeric' });
}

/** "January", "Jan" or "J" */
export function formatMonthName(value: Month | LocalDate, width: NameWidth = 'long'): string {
  return formatIsoString(value, { month: width });
}

/** "Monday", "Mon" or "M" */
export function formatWeekdayName(weekday: Weekday, width: NameWidth = 'long'): string {
  return formatIsoString(addDays(REFERENCE_SUNDAY, weekday), { weekday: width });
}

/** "15:30" or "3:30 pm" */
export function formatTime(time: LocalTime): string {
  // Hermes prints `h23` as "24:30" on Android, and ignores `hourCycle` beside `timeStyle` on iOS.
  if (hourCycle === 'h23') return time;
  return formatIsoString(
    `${REFERENCE_SUNDAY}T${time}:00Z`,
    hourCycle ? { hour: 'numeric', minute: '2-digit', hourCycle } : { timeStyle: 'short' },
  );
}

/** "15" or "3 pm" */
export function formatHour(time: LocalTime): string {
  return formatIsoString(`${REFERENCE_SUNDAY}T${time}:00Z`, { hour: 'numeric', hourCycle });
}

/** "10:00 – 10:45" */
export function formatTimeRange(start: LocalTime, end: LocalTime): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "40 min", "1 h 30 min" or "2 days" */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && `${hours} h`,
    (minutes > 0 || totalMinutes === 0) && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** "10,000" */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "2,140 pages" or "£2,350" */
export function formatAmount(amount: number, unit: string | null = null): string {
  return formatLocaleAmount(amount, unit, locale);
}

/** "5 of 8 glasses" or "£2,350 of £5,000" */
export function formatAmountOfTarget(amount: number, target: number, unit: string | null): string {
  return formatLocaleAmountOfTarget(amount, target, unit, locale);
}
