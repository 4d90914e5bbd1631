import { dequal } from 'dequal/lite';

import type { LocalDate } from '../../dates/localDate';
import { deriveId, type Id } from '../../records/ids';
import { continueRule, endRuleBefore, isOccurrenceDate } from '../../recurrence/expand';
import { formatRule, parseRule, type Rule } from '../../recurrence/rule';
import { compareStrings } from '../../text/text';
import type { Adaptations } from '../fitText';
import { getWallDate } from '../timeZones';
import { listProperties, type Component } from './components';
import { isCancelled, readEvent, readRule, type SourceEvent } from './readEvent';
import { getSeriesDate, readTimes, type Zones } from './times';

/** A VEVENT with those that override its occurrences. `key` identifies it across imports. */
export type EventGroup = { key: string; main: Component; overrides: Component[] };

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
  return parts.map((part, index) => ({ ...part, id: getPartId(series.id, index) }));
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
  const series: SourceSeries = { id, startDate, event, rule, overrides: new Map() };
  const rangeOverrides: EventsByDate = new Map();

  for (const time of readTimes(main, 'rdate', zones, adaptations)) {
    if (dequal(time, event.start)) continue;
    const date = getSeriesDate(time, event.start);
    const keepsTime = time.isDate || event.start.isDate;
    series.overrides.set(date, keepsTime ? getOccurrence(series, date) : { ...event, start: time });
  }
  for (const time of readTimes(main, 'exdate', zones, adaptations)) {
    series.overrides.set(getSeriesDate(time, event.start), null);
  }
  for (const override of overrides) {
    const [time] = readTimes(override, 'recurrence-id', zones, adaptations);
    if (!time) {
      adaptations.add('A change to one of its dates couldn’t be read.');
      continue;
    }
    const date = getSeriesDate(time, event.start);
    const range = listProperties(override, 'recurrence-id')[0]?.[1].range?.toUpperCase();
    const isRange = range === 'THISANDFUTURE' && rrule && isOccurrenceDate(rrule, startDate, date);
    const replacement = isCancelled(override)
      ? null
      : readEvent(override, zones, adaptations, main);
    (isRange ? rangeOverrides : series.overrides).set(date, replacement);
  }
  return rrule && rangeOverrides.size > 0 ? splitSeries(series, rrule, rangeOverrides) : [series];
}
