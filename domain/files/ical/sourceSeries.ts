import type { LocalDate } from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import { continueRule, endRuleBefore, isOccurrenceDate } from '../../recurrence/expand';
import { formatRule, parseRule, type Rule } from '../../recurrence/rule';
import { compareStrings } from '../../text/text';
import type { Adaptations } from '../fitText';
import { getWallDate, type WallTime } from '../timeZones';
import { listProperties } from './components';
import { getSequence, type EventGroup } from './eventGroups';
import { isCancelled, isValidDuration, readEvent, readRule, type SourceEvent } from './readEvent';
import { getSeriesDate, readTimes, toZone, type CalendarTime, type Zones } from './times';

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

/** The id of one of the consecutive series into which RANGE overrides split the series `id`. */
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
    id: getPartId(series.id, index),
    extras: index === 0 ? series.extras : new Map(),
  }));
}

/** Adds the occurrence of an RDATE, unless `series` has it already. */
function addOccurrence(series: SourceSeries, time: CalendarTime, duration: number): void {
  const { startDate, event, rule, overrides, extras } = series;
  const date = getSeriesDate(time, event.start);
  const regular = getOccurrence(series, date);
  const keepsTime = time.isDate || event.start.isDate;
  const occurrence = keepsTime ? regular : { ...event, start: time, duration };

  const isRuleDate = rule
    ? isOccurrenceDate(formatRule(rule), startDate, date)
    : date === startDate;
  const sibling = overrides.get(date) ?? (isRuleDate ? regular : null);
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

/** `event` was read from `main`. Each RANGE=THISANDFUTURE override begins a further series. */
export function readSeries(
  id: Id,
  { main, overrides }: EventGroup,
  event: SourceEvent,
  zones: Zones,
  adaptations: Adaptations,
): SourceSeries[] {
  const startDate = getWallDate(event.start.wallTime);
  const rule = readRule(main, event.start, adaptations);
  const rrule = rule && formatRule(rule);
  const series: SourceSeries = {
    id,
    startDate,
    event,
    rule,
    overrides: new Map(),
    extras: new Map(),
  };
  const rangeOverrides: EventsByDate = new Map();

  for (const { duration, ...time } of readTimes(main, 'rdate', zones, adaptations)) {
    const hasOwnDuration = duration !== undefined && isValidDuration(duration);
    addOccurrence(series, time, hasOwnDuration ? duration : event.duration);
  }
  const excludedTimes = readTimes(main, 'exdate', zones, adaptations);
  const excludedKeys = new Set(excludedTimes.map((time) => getOccurrenceKey(series, time)));
  for (const time of excludedTimes) replaceOccurrence(series, time, null);

  for (const override of overrides) {
    const [time] = readTimes(override, 'recurrence-id', zones, adaptations);
    if (!time) {
      adaptations.add('A change to one of its dates couldn’t be read.');
      continue;
    }
    const isOutdated = getSequence(override) < getSequence(main);
    if (isOutdated && excludedKeys.has(getOccurrenceKey(series, time))) continue;

    const date = getSeriesDate(time, event.start);
    const range = listProperties(override, 'recurrence-id')[0]?.[1].range?.toUpperCase();
    const isRange = range === 'THISANDFUTURE' && rrule && isOccurrenceDate(rrule, startDate, date);
    const replacement = isCancelled(override)
      ? null
      : readEvent(override, zones, adaptations, main);
    if (isRange) rangeOverrides.set(date, replacement);
    else replaceOccurrence(series, time, replacement);
  }
  return rrule && rangeOverrides.size > 0 ? splitSeries(series, rrule, rangeOverrides) : [series];
}
