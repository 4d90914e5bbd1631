import type { LocalDate } from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import { continueRule, endRuleBefore, isOccurrenceDate } from '../../recurrence/expand';
import { formatRule, parseRule, type Rule } from '../../recurrence/rule';
import { compareStrings } from '../../text/text';
import type { Adaptations } from '../fitText';
import { getWallDate, type WallTime } from '../timeZones';
import { listProperties } from './components';
import { getSequence, type EventGroup } from './eventGroups';
import { isCancelled, isValidDuration, readEvent, type SourceEvent } from './readEvent';
import { readRuleSeries } from './ruleSeries';
import { getSeriesDate, readTimes, toZone, type CalendarTime, type Zones } from './times';

const UNREAD_CHANGE_MESSAGE = 'A change to one of its dates couldn’t be read.';

/** By the date that the rule gives. Null cancels that date. */
type EventsByDate = Map<LocalDate, SourceEvent | null>;

/** An event or a series as the file describes it. Dates are in the zone of its DTSTART. */
export type SourceSeries = {
  id: Id;
  startDate: LocalDate;
  /** The occurrence for `startDate`. A RANGE override may have moved it to another date. */
  event: SourceEvent;
  rule: Rule | null;
  /** What happens on a date instead of, or in addition to, the rule. */
  overrides: EventsByDate;
  /** Further occurrences on dates that already have one, by their start. Null cancels one. */
  extras: Map<WallTime, SourceEvent | null>;
};

/** The occurrence of `series` for `date`, without its override. */
export function getOccurrence({ event, startDate }: SourceSeries, date: LocalDate): SourceEvent {
  const wallTime = event.start.wallTime + Date.parse(date) - Date.parse(startDate);
  return { ...event, start: { ...event.start, wallTime } };
}

/** The id of one of the series into which its rules and RANGE overrides split the event `id`. */
export function getPartId(id: Id, index: number): Id {
  return index === 0 ? id : deriveId(id, `part:${index}`);
}

/** Starts a new series on each date of `rangeOverrides`, and ends the one before it. */
function splitSeries(
  series: SourceSeries,
  rrule: string,
  rangeOverrides: EventsByDate,
): SourceSeries[] {
  const starts = [...new Map([[series.startDate, series.event], ...rangeOverrides])].sort(
    ([left], [right]) => compareStrings(left, right),
  );
  const parts = starts.flatMap(([startDate, event], index) => {
    if (!event) return [];

    const nextStart = starts[index + 1]?.[0];
    const rule = nextStart
      ? endRuleBefore(rrule, nextStart)
      : continueRule(rrule, series.startDate, startDate);
    const overrides = [...series.overrides].filter(
      ([date]) => (index === 0 || date >= startDate) && (!nextStart || date < nextStart),
    );
    return { startDate, event, rule: parseRule(rule), overrides: new Map(overrides) };
  });
  return parts.map((part, index) => ({
    ...part,
    id: series.id,
    extras: index === 0 ? series.extras : new Map(),
  }));
}

function isRuleDate({ rule, startDate }: SourceSeries, date: LocalDate): boolean {
  return rule ? isOccurrenceDate(formatRule(rule), startDate, date) : date === startDate;
}

/** Adds the occurrence of an RDATE, unless `series` has it already. */
function addOccurrence(series: SourceSeries, time: CalendarTime, duration: number): void {
  const { event, overrides, extras } = series;
  const date = getSeriesDate(time, event.start);
  const regular = getOccurrence(series, date);
  const keepsTime = time.isDate || event.start.isDate;
  const occurrence = keepsTime ? regular : { ...event, start: time, duration };

  const sibling = overrides.get(date) ?? (isRuleDate(series, date) ? regular : null);
  const getStart = ({ start }: SourceEvent) => toZone(start, event.start.zone);
  if (sibling && getStart(sibling) !== getStart(occurrence)) {
    extras.set(getStart(occurrence), occurrence);
  } else if (sibling?.duration !== occurrence.duration) {
    overrides.set(date, occurrence);
  }
}

/** Replaces the occurrence that starts at `time`, or else the one on that date. */
function replaceOccurrence(series: SourceSeries, time: CalendarTime, event: SourceEvent | null) {
  const key = getOccurrenceKey(series, time);
  if (typeof key === 'number') series.extras.set(key, event);
  else series.overrides.set(key, event);
}

function getOccurrenceKey({ event, extras }: SourceSeries, time: CalendarTime) {
  const wallTime = toZone(time, event.start.zone);
  return extras.has(wallTime) ? wallTime : getSeriesDate(time, event.start);
}

/**
 * Applies the RDATEs, EXDATEs and overrides of `group` for which `isOwnTime` holds. Each
 * RANGE=THISANDFUTURE override begins a further series.
 */
function applyExceptions(
  series: SourceSeries,
  { main, overrides }: EventGroup,
  { zones, isOwnTime }: { zones: Zones; isOwnTime: (time: CalendarTime) => boolean },
  adaptations: Adaptations,
): SourceSeries[] {
  const { startDate, event, rule } = series;
  const rrule = rule && formatRule(rule);
  const rangeOverrides: EventsByDate = new Map();

  for (const { duration, ...time } of readTimes(main, 'rdate', zones, adaptations)) {
    const hasOwnDuration = duration !== undefined && isValidDuration(duration);
    if (isOwnTime(time)) addOccurrence(series, time, hasOwnDuration ? duration : event.duration);
  }
  const excludedTimes = readTimes(main, 'exdate', zones, adaptations).filter(
    (time) => time.isDate || isOwnTime(time),
  );
  const excludedKeys = new Set(excludedTimes.map((time) => getOccurrenceKey(series, time)));
  for (const time of excludedTimes) replaceOccurrence(series, time, null);

  for (const override of overrides) {
    const [time] = readTimes(override, 'recurrence-id', zones, adaptations);
    if (!time) adaptations.add(UNREAD_CHANGE_MESSAGE);
    if (!time || !isOwnTime(time)) continue;
    const isOutdated = getSequence(override) < getSequence(main);
    if (isOutdated && excludedKeys.has(getOccurrenceKey(series, time))) continue;

    const date = getSeriesDate(time, event.start);
    const range = listProperties(override, 'recurrence-id')[0]?.[1].range?.toUpperCase();
    const isRange = range === 'THISANDFUTURE' && rrule && isOccurrenceDate(rrule, startDate, date);
    const replacement = isCancelled(override)
      ? null
      : readEvent(override, zones, adaptations, main);
    if (!replacement && !isCancelled(override)) adaptations.add(UNREAD_CHANGE_MESSAGE);
    else if (isRange) rangeOverrides.set(date, replacement);
    else replaceOccurrence(series, time, replacement);
  }
  return rrule && rangeOverrides.size > 0 ? splitSeries(series, rrule, rangeOverrides) : [series];
}

function hasOccurrenceAt(series: SourceSeries, time: CalendarTime): boolean {
  const { start } = series.event;
  const date = getSeriesDate(time, start);
  return (
    getOccurrence(series, date).start.wallTime === toZone(time, start.zone) &&
    isRuleDate(series, date)
  );
}

/** `event` was read from the main component of `group`. */
export function readSeries(
  id: Id,
  group: EventGroup,
  event: SourceEvent,
  { zones, today }: { zones: Zones; today: LocalDate },
  adaptations: Adaptations,
): SourceSeries[] {
  const allSeries = readRuleSeries(group.main, event.start, today, adaptations).map(
    ({ rule, wallTime, excludedDates }): SourceSeries => ({
      id,
      startDate: getWallDate(wallTime),
      event: { ...event, start: { ...event.start, wallTime } },
      rule,
      overrides: new Map(excludedDates.map((date) => [date, null])),
      extras: new Map(),
    }),
  );
  const findOwner = (time: CalendarTime) =>
    (allSeries.length > 1 && allSeries.find((series) => hasOccurrenceAt(series, time))) ||
    allSeries[0];
  return allSeries
    .flatMap((series) => {
      const isOwnTime = (time: CalendarTime) => findOwner(time) === series;
      return applyExceptions(series, group, { zones, isOwnTime }, adaptations);
    })
    .map((series, index) => ({ ...series, id: getPartId(id, index) }));
}
