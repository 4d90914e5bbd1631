import { addDays, countDaysBetween, type LocalDate } from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import type { CalendarEvent } from '../../records/types';
import { isOccurrenceDate, listOccurrenceDates } from '../../recurrence/expand';
import { formatRule, type Rule } from '../../recurrence/rule';
import { shiftRule } from '../adaptRule';
import type { Adaptations } from '../fitText';
import { describeExpansionEnd, getExpansionEnd } from '../limits';
import type { WallTime } from '../timeZones';
import { groupDatesByLocalTime, type LocalCalendar } from './daylightSaving';
import type { SourceEvent } from './readEvent';
import { joinOvernightSegments, MAX_SEGMENT_COUNT, splitIntoSegments } from './segments';
import { getOccurrence, type SourceSeries } from './sourceSeries';
import { toZone } from './times';

export type EventInput = Omit<CalendarEvent, 'created_at' | 'updated_at' | 'sequence'>;

/** The single events for a series that no local rule can express. */
const MAX_EXPANDED_COUNT = 1000;

function getSegmentId(id: Id, index: number): Id {
  return index === 0 ? id : deriveId(id, `segment:${index}`);
}

/** The ids that the segments of the event `id` can have. */
export function listSegmentIds(id: Id): Id[] {
  return Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) => getSegmentId(id, index));
}

/** The id of an occurrence of the series `id` that is stored as an event of its own. */
export function getSingleId(id: Id, occurrenceKey: LocalDate | WallTime): Id {
  return deriveId(id, `single:${occurrenceKey}`);
}

/** One row for each local segment of `event`. Only the first keeps the reminders. */
export function buildSingleRows(
  id: Id,
  { start, duration, details }: SourceEvent,
  { deviceZone, hasSegmentRows }: LocalCalendar,
  adaptations: Adaptations,
): EventInput[] {
  const interval = {
    start: toZone(start, deviceZone),
    end: toZone({ ...start, wallTime: start.wallTime + duration }, deviceZone),
    isAllDay: start.isDate,
  };
  const segments = splitIntoSegments(interval, adaptations);
  return (hasSegmentRows ? segments : joinOvernightSegments(segments)).map((segment, index) => ({
    id: getSegmentId(id, index),
    ...details,
    ...segment,
    remind_min: index === 0 ? details.remind_min : null,
    second_remind_min: index === 0 ? details.second_remind_min : null,
    color: null,
    goal_id: null,
    rrule: null,
    original_schedule: null,
    series_id: null,
    original_date: null,
    this_and_following: false,
    inherited: null,
    series_properties: null,
    detached: false,
    cancelled: false,
    cancelled_at: null,
  }));
}

/** A series row, and the number of days by which its dates follow those in the file. */
type LocalSeries = { row: EventInput; dayShift: number };

/**
 * One series for each local segment of the occurrence for `referenceDate`, or null if `rule` cannot
 * be shifted to one of them.
 */
function buildLocalSeries(
  source: SourceSeries,
  rule: Rule,
  referenceDate: LocalDate,
  calendar: LocalCalendar,
  adaptations: Adaptations,
): LocalSeries[] | null {
  const { id, startDate } = source;
  const rows = buildSingleRows(id, getOccurrence(source, referenceDate), calendar, adaptations);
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

export function buildException(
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
    original_schedule: null,
    series_id: row.id,
    original_date,
  };
}

/** At most `MAX_EXPANDED_COUNT`: the next dates take precedence, then the latest past ones. */
function listExpandedDates(rule: Rule, start: LocalDate, today: LocalDate): LocalDate[] {
  const range = { start, end: getExpansionEnd(start, today) };
  const dates = listOccurrenceDates(formatRule(rule), start, range);
  const pastCount = dates.filter((date) => date < today).length;
  return dates.slice(0, pastCount + MAX_EXPANDED_COUNT).slice(-MAX_EXPANDED_COUNT);
}

/** The occurrences for `dates` and every override, each with the rows that would hold it alone. */
function listDateRows(
  source: SourceSeries,
  dates: readonly LocalDate[],
  calendar: LocalCalendar,
  adaptations: Adaptations,
): { date: LocalDate; rows: EventInput[] }[] {
  const { id, startDate, rule, overrides } = source;
  const events = new Map([
    ...dates.map((date) => [date, getOccurrence(source, date)] as const),
    ...overrides,
  ]);
  return [...events].map(([date, event]) => {
    const rowId = !rule && date === startDate ? id : getSingleId(id, date);
    return { date, rows: event ? buildSingleRows(rowId, event, calendar, adaptations) : [] };
  });
}

function buildRuleRows(
  source: SourceSeries,
  calendar: LocalCalendar,
  adaptations: Adaptations,
): EventInput[] {
  const { startDate, rule } = source;
  const buildSingleEvents = (dates: readonly LocalDate[]) =>
    listDateRows(source, dates, calendar, adaptations).flatMap(({ rows }) => rows);
  if (!rule) return buildSingleEvents([startDate]);

  const { referenceDate, deviatingDates, lastDate } = groupDatesByLocalTime(
    source,
    formatRule(rule),
    calendar,
  );
  const endedRule = lastDate ? { ...rule, count: null, until: lastDate } : rule;
  const localSeries = buildLocalSeries(source, endedRule, referenceDate, calendar, adaptations);
  if (
    !localSeries ||
    (calendar.hasSingleRows && localSeries.some(({ dayShift }) => dayShift !== 0))
  ) {
    const rows = buildSingleEvents(listExpandedDates(rule, startDate, calendar.today));
    const dates = rows.map(({ date }) => date).sort();
    adaptations.add(
      `Its repeat can’t be said in local dates, so it comes in as single events, from ${dates[0] ?? startDate} to ${dates.at(-1) ?? startDate}.`,
    );
    return rows;
  }

  if (lastDate) {
    const cause = 'Its time follows clocks that change differently from yours';
    adaptations.add(describeExpansionEnd(cause, lastDate));
  }
  const rrule = formatRule(endedRule);
  const exceptions = listDateRows(source, deviatingDates, calendar, adaptations).flatMap(
    ({ date, rows }) => {
      if (!isOccurrenceDate(rrule, startDate, date)) return rows;
      return [
        ...localSeries.map((series, index) => buildException(series, date, rows[index])),
        ...rows.slice(localSeries.length),
      ];
    },
  );
  return [...localSeries.map(({ row }) => row), ...exceptions];
}

/** The rows that hold `source` in the device's local time. Series precede their exceptions. */
export function buildEventRows(
  source: SourceSeries,
  calendar: LocalCalendar,
  adaptations: Adaptations,
): EventInput[] {
  const extraRows = [...source.extras].flatMap(([wallTime, event]) =>
    event ? buildSingleRows(getSingleId(source.id, wallTime), event, calendar, adaptations) : [],
  );
  return [...buildRuleRows(source, calendar, adaptations), ...extraRows];
}
