import {
  addDays,
  addMonths,
  countDaysBetween,
  getLatestDate,
  toEpochDay,
  type LocalDate,
} from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import type { CalendarEvent } from '../../records/types';
import {
  findNextOccurrenceDate,
  isOccurrenceDate,
  listOccurrenceDates,
} from '../../recurrence/expand';
import { formatRule, type Rule } from '../../recurrence/rule';
import { shiftRule } from '../adaptRule';
import type { Adaptations } from '../fitText';
import { getEpochDay, getWallDate, MS_PER_DAY, type TimeZone } from '../timeZones';
import type { SourceEvent } from './readEvent';
import { splitIntoSegments } from './segments';
import { toZone } from './times';

export type EventInput = Omit<CalendarEvent, 'created_at' | 'updated_at'>;

/** Everything that a file says about one UID. Dates are in the zone of `event.start`. */
export type SourceSeries = {
  id: Id;
  event: SourceEvent;
  rule: Rule | null;
  /** What happens on a date instead of, or in addition to, the rule. Null cancels that date. */
  overrides: Map<LocalDate, SourceEvent | null>;
};

/** How far a series that no local rule can express is written out as single events. */
const EXPANSION_YEARS = 5;
const MAX_EXPANDED_COUNT = 1000;
const OFFSET_SAMPLE_DAYS = [91, 182, 273];

export function getSegmentId(id: Id, index: number): Id {
  return index === 0 ? id : deriveId(id, `segment:${index}`);
}

export function moveEvent(event: SourceEvent, date: LocalDate): SourceEvent {
  const dayCount = toEpochDay(date) - getEpochDay(event.start.wallTime);
  const wallTime = event.start.wallTime + dayCount * MS_PER_DAY;
  return { ...event, start: { ...event.start, wallTime } };
}

/** One row for each local segment of `event`. Only the first keeps the reminder. */
function buildSingleRows(
  id: Id,
  { start, duration, details }: SourceEvent,
  deviceZone: TimeZone,
  adaptations: Adaptations,
): EventInput[] {
  const interval = {
    start: toZone(start, deviceZone),
    end: toZone({ ...start, wallTime: start.wallTime + duration }, deviceZone),
    isAllDay: start.isDate,
  };
  return splitIntoSegments(interval, adaptations).map((segment, index) => ({
    id: getSegmentId(id, index),
    ...details,
    ...segment,
    remind_min: index === 0 ? details.remind_min : null,
    rrule: null,
    series_id: null,
    original_date: null,
    cancelled: false,
  }));
}

/** Whether the gap between the two zones changes in the year after `epochMs`. */
function hasSeasonalGap(zone: TimeZone, deviceZone: TimeZone, epochMs: number): boolean {
  const getGap = (time: number) => zone(time) - deviceZone(time);
  return OFFSET_SAMPLE_DAYS.some((days) => getGap(epochMs + days * MS_PER_DAY) !== getGap(epochMs));
}

/** A series row, and the number of days by which its dates follow those in the file. */
type LocalSeries = { row: EventInput; dayShift: number };

/** One series for each local segment, or null if `rule` cannot be shifted to one of them. */
function buildLocalSeries(
  { id, event }: SourceSeries,
  rule: Rule,
  { deviceZone, today }: LocalCalendar,
  adaptations: Adaptations,
): LocalSeries[] | null {
  const startDate = getWallDate(event.start.wallTime);

  // A stored series has one floating time, so it takes the time that is right for its next date.
  let referenceDate = startDate;
  if (!event.start.isDate && event.start.zone !== deviceZone) {
    const nextDate = findNextOccurrenceDate(formatRule(rule), startDate, addDays(today, -1));
    referenceDate = nextDate ?? startDate;
    if (
      rule.frequency !== 'YEARLY' &&
      hasSeasonalGap(event.start.zone, deviceZone, Date.parse(referenceDate))
    ) {
      adaptations.add(
        'It keeps one local time all year, though its time zone’s clocks change differently from yours.',
      );
    }
  }

  const rows = buildSingleRows(id, moveEvent(event, referenceDate), deviceZone, adaptations);
  const toFirstOccurrence = (date: LocalDate) =>
    addDays(startDate, countDaysBetween(referenceDate, date));
  const series = rows.map((row) => {
    const dayShift = countDaysBetween(referenceDate, row.date);
    const localRule = shiftRule(rule, startDate, dayShift);
    const dates = {
      date: toFirstOccurrence(row.date),
      end_date: row.end_date && toFirstOccurrence(row.end_date),
    };
    return localRule && { row: { ...row, ...dates, rrule: formatRule(localRule) }, dayShift };
  });
  return series.every((entry) => entry !== null) ? series : null;
}

function buildException(
  { row, dayShift }: LocalSeries,
  date: LocalDate,
  replacement?: EventInput,
): EventInput {
  const original_date = addDays(date, dayShift);
  const fields = replacement ?? {
    ...row,
    date: original_date,
    end_date: null,
    note: null,
    cancelled: true,
  };
  return {
    ...fields,
    id: deriveId(row.id, original_date),
    rrule: null,
    series_id: row.id,
    original_date,
  };
}

function listExpandedDates(rule: Rule, start: LocalDate, today: LocalDate): LocalDate[] {
  const anchor = getLatestDate(start, today);
  const range = { start, end: addMonths(anchor, EXPANSION_YEARS * 12) };
  return listOccurrenceDates(formatRule(rule), start, range).slice(-MAX_EXPANDED_COUNT);
}

type LocalCalendar = { deviceZone: TimeZone; today: LocalDate };

/** The rows that hold `source` in the device's local time. Series precede their exceptions. */
export function buildEventRows(
  source: SourceSeries,
  calendar: LocalCalendar,
  adaptations: Adaptations,
): EventInput[] {
  const { id, event, rule, overrides } = source;
  const startDate = getWallDate(event.start.wallTime);
  const buildDateRows = (date: LocalDate, dateEvent: SourceEvent | null) => {
    if (!dateEvent) return [];
    const rowId = !rule && date === startDate ? id : deriveId(id, `single:${date}`);
    return buildSingleRows(rowId, dateEvent, calendar.deviceZone, adaptations);
  };

  const localSeries = rule && buildLocalSeries(source, rule, calendar, adaptations);
  if (!localSeries) {
    if (rule) {
      adaptations.add(
        `Its repeat can’t be said in local dates, so it comes in as single events, up to ${EXPANSION_YEARS} years ahead.`,
      );
    }
    const dates = rule ? listExpandedDates(rule, startDate, calendar.today) : [startDate];
    const events = new Map([
      ...dates.map((date) => [date, moveEvent(event, date)] as const),
      ...overrides,
    ]);
    return [...events].flatMap(([date, dateEvent]) => buildDateRows(date, dateEvent));
  }

  const exceptions = [...overrides].flatMap(([date, dateEvent]) => {
    const rows = buildDateRows(date, dateEvent);
    if (!isOccurrenceDate(formatRule(rule), startDate, date)) return rows;
    return [
      ...localSeries.map((series, index) => buildException(series, date, rows[index])),
      ...rows.slice(localSeries.length),
    ];
  });
  return [...localSeries.map(({ row }) => row), ...exceptions];
}
