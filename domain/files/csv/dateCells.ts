import { strict } from 'chrono-node/en';

import { resolveInstant } from '../../dates/instant';
import {
  addDays,
  addMonths,
  buildDate,
  getYear,
  isValidDate,
  type LocalDate,
} from '../../dates/localDate';
import {
  buildTime,
  fromMinuteOfDay,
  isValidTime,
  MINUTES_PER_DAY,
  type LocalTime,
} from '../../dates/localTime';
import { mapItems, type Task } from '../task';
import { getMinuteOfDay, getWallDate, toWallTime, type TimeZone } from '../timeZones';
import type { AmbiguousDate, DateOrder } from '../types';
import type { Column, TableRow } from './table';

export type DateSettings = {
  today: LocalDate;
  dateOrder: DateOrder;
  /** Set for what has already happened: a date without a year is then the last up to this one. */
  latestDate?: LocalDate;
};

type YearSettings = Omit<DateSettings, 'dateOrder'>;

export type DateCell = {
  date: LocalDate;
  time: LocalTime | null;
  /** Set when the cell states its UTC offset. */
  epochMs?: number;
  isYearInferred?: boolean;
};

const DATE_COLUMNS: readonly Column[] = [
  'date',
  'deadline',
  'doneAt',
  'createdAt',
  'startDate',
  'endDate',
  'fullDate',
];

/** Five consecutive years hold a 29 February on either side of any date in the first. */
const YEAR_OFFSETS = [0, 1, 2, 3, 4];

const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:Z|([+-]\d\d):?(\d\d))$/;
const YEAR_FIRST = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?(?:[T,\s]+(.+))?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?(\d{4}|\d\d))?\.?(?:[,\s]+(.+))?$/;
const CLOCK_TIME = /^(?:at )?(\d\d?)(?:[:.](\d\d))?(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;

/** Spreadsheets count days from `SERIAL_EPOCH`. Five digits cover the years 1927 to 2173. */
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_EPOCH: LocalDate = '1899-12-30';

export function parseTimeCell(text: string): LocalTime | null {
  const [, hour, minute, meridiem] = CLOCK_TIME.exec(text) ?? [];
  if (!hour || (!minute && !meridiem)) return null;
  const offset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const time = buildTime(
    meridiem ? (Number(hour) % 12) + offset : Number(hour),
    Number(minute ?? 0),
  );
  return isValidTime(time) ? time : null;
}

function buildCell(year: number, month: number, day: number, timeText?: string): DateCell | null {
  const date = buildDate(year, month, day);
  const time = timeText ? parseTimeCell(timeText) : null;
  return isValidDate(date) && (time || !timeText) ? { date, time } : null;
}

/** The next such date, unless the last was within a month or `latestDate` is set. */
function buildYearlessCell(
  month: number,
  day: number,
  timeText: string | undefined,
  { today, latestDate }: YearSettings,
): DateCell | null {
  const bound = latestDate ?? addMonths(today, -1);
  for (const offset of YEAR_OFFSETS) {
    const cell = buildCell(getYear(bound) + (latestDate ? -offset : offset), month, day, timeText);
    if (cell && (latestDate ? cell.date <= bound : cell.date >= bound)) {
      return { ...cell, isYearInferred: true };
    }
  }
  return null;
}

/** As in POSIX, the two-digit years from 69 belong to the 1900s. */
function parseYear(text: string): number {
  return Number(text.padStart(4, Number(text) >= 69 ? '19' : '20'));
}

/** Both readings of a date such as 3/4/2027. Returns null if `text` has another form. */
function readBothOrders(
  text: string,
  settings: YearSettings,
): Record<DateOrder, DateCell | null> | null {
  const [, first, second, yearText, timeText] = YEAR_LAST.exec(text) ?? [];
  if (!first) return null;
  const readCell = (month: number, day: number) =>
    yearText
      ? buildCell(parseYear(yearText), month, day, timeText)
      : buildYearlessCell(month, day, timeText, settings);
  return {
    dayFirst: readCell(Number(second), Number(first)),
    monthFirst: readCell(Number(first), Number(second)),
  };
}

/**
 * Looks for dates that are valid in one order only. If they are absent or disagree, and some date
 * depends on the order, that date is returned so that the user can be asked.
 */
export function* inferDateOrder(
  rows: readonly TableRow[],
  today: LocalDate,
): Task<{ dateOrder: DateOrder; ambiguousDate: AmbiguousDate | null }> {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;
  yield* mapItems(rows, (row) => {
    for (const text of DATE_COLUMNS.flatMap((column) => row[column] || [])) {
      const { dayFirst, monthFirst } = readBothOrders(text, { today }) ?? {};
      if (dayFirst && !monthFirst) provenOrders.add('dayFirst');
      if (monthFirst && !dayFirst) provenOrders.add('monthFirst');
      if (dayFirst && monthFirst && dayFirst.date !== monthFirst.date) {
        ambiguousDate ??= { text, dayFirst: dayFirst.date, monthFirst: monthFirst.date };
      }
    }
  });
  const [dateOrder = 'dayFirst'] = provenOrders;
  return { dateOrder, ambiguousDate: provenOrders.size === 1 ? null : ambiguousDate };
}

function parseSerialNumber(text: string): DateCell {
  const minutes = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
  const minuteOfDay = minutes % MINUTES_PER_DAY;
  const date = addDays(SERIAL_EPOCH, Math.floor(minutes / MINUTES_PER_DAY));
  return { date, time: minuteOfDay > 0 ? fromMinuteOfDay(minuteOfDay) : null };
}

/** A date with an English month name. The whole cell must be that date. */
function parseNamedDate(text: string, settings: YearSettings): DateCell | null {
  const [result] = strict.parse(text, new Date(resolveInstant(settings.today, '12:00')));
  if (!result || result.text !== text || result.end || !result.start.isCertain('day')) return null;
  const { start } = result;
  const getPart = (part: Parameters<typeof start.get>[0]) => start.get(part) ?? 0;
  const timeText = start.isCertain('hour')
    ? buildTime(getPart('hour'), getPart('minute'))
    : undefined;
  return start.isCertain('year')
    ? buildCell(getPart('year'), getPart('month'), getPart('day'), timeText)
    : buildYearlessCell(getPart('month'), getPart('day'), timeText, settings);
}

/** Reads an absolute date, with or without a time, in any spelling that spreadsheets produce. */
export function parseDateCell(text: string, settings: DateSettings): DateCell | null {
  if (text === '') return null;
  if (SERIAL_NUMBER.test(text)) return parseSerialNumber(text);

  const [, date, time, seconds = '', offsetHours = '+00', offsetMinutes = '00'] =
    INSTANT.exec(text) ?? [];
  if (date && time) {
    const epochMs = Date.parse(`${date}T${time}${seconds}${offsetHours}:${offsetMinutes}`);
    return isValidDate(date) && !Number.isNaN(epochMs) ? { date, time, epochMs } : null;
  }

  const [year, month, day, timeText] = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean) ?? [];
  if (year) return buildCell(Number(year), Number(month), Number(day), timeText);

  const readings = readBothOrders(text, settings);
  if (readings) return readings[settings.dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
  return /[a-z]{3}/i.test(text) ? parseNamedDate(text, settings) : null;
}

export function convertInstant(epochMs: number, zone: TimeZone): DateCell {
  const wallTime = toWallTime(epochMs, zone);
  return { date: getWallDate(wallTime), time: fromMinuteOfDay(getMinuteOfDay(wallTime)) };
}

/** Whether `cell` is a moment in time. Spreadsheets write a plain date as its midnight. */
export function isInstant(cell: DateCell): cell is DateCell & { epochMs: number } {
  return cell.epochMs !== undefined && cell.time !== '00:00';
}
