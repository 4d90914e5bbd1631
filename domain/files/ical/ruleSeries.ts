import type { LocalDate } from '../../dates/localDate';
import { findNextOccurrenceDate, listOccurrenceDates } from '../../recurrence/expand';
import { formatRule, type Rule } from '../../recurrence/rule';
import type { Adaptations } from '../fitText';
import { describeExpansionEnd, getExpansionEnd } from '../limits';
import { getMinuteOfDay, getWallDate, type WallTime } from '../timeZones';
import { listProperties, type Component } from './components';
import { readRule } from './readEvent';
import { splitByTimeOfDay, type RuleParts, type TimedRule } from './timedRules';
import type { CalendarTime } from './times';

/** `excludedDates` are those that an EXRULE removes, or that an earlier series already has. */
type RuleSeries = { rule: Rule | null; wallTime: WallTime; excludedDates: LocalDate[] };

/** Null if one of the properties called `name` cannot be expressed. */
function readTimedRules(component: Component, name: string, start: CalendarTime) {
  const lists = listProperties(component, name).map((property) =>
    splitByTimeOfDay(property[3] as RuleParts, start),
  );
  return lists.every((list) => list !== null) ? lists.flat() : null;
}

function listDates({ rule, wallTime }: TimedRule, end: LocalDate): LocalDate[] {
  const start = getWallDate(wallTime);
  return listOccurrenceDates(formatRule(rule), start, { start, end });
}

function continuesAfter({ rule, wallTime }: TimedRule, date: LocalDate): boolean {
  return findNextOccurrenceDate(formatRule(rule), getWallDate(wallTime), date) !== null;
}

/** `timedRule` without the occurrences of `otherRules`. It stops on `end` if they overlap beyond it. */
function subtractRules(
  timedRule: TimedRule,
  otherRules: readonly TimedRule[],
  end: LocalDate,
  adaptations: Adaptations,
): RuleSeries {
  const overlaps = otherRules
    .filter(({ wallTime }) => getMinuteOfDay(wallTime) === getMinuteOfDay(timedRule.wallTime))
    .map((other) => {
      const dates = new Set(listDates(timedRule, end));
      return { other, sharedDates: listDates(other, end).filter((date) => dates.has(date)) };
    });
  const excludedDates = overlaps.flatMap(({ sharedDates }) => sharedDates);
  const overlapsLater =
    overlaps.some(
      ({ other, sharedDates }) => sharedDates.length > 0 && continuesAfter(other, end),
    ) && continuesAfter(timedRule, end);
  if (!overlapsLater) return { ...timedRule, excludedDates };

  adaptations.add(describeExpansionEnd('Its repeat rules overlap', end));
  return { ...timedRule, rule: { ...timedRule.rule, count: null, until: end }, excludedDates };
}

/** Whether `component` has several rules, or one that can repeat within a day. */
function needsSeveralSeries(component: Component): boolean {
  const [first, ...others] = listProperties(component, 'rrule');
  if (!first) return false;
  const { freq, byhour, byminute } = first[3] as RuleParts;
  const hasSeveralTimes =
    freq === 'HOURLY' || freq === 'MINUTELY' || [byhour, byminute].some(Array.isArray);
  return hasSeveralTimes || others.length > 0 || component.hasProperty('exrule');
}

/** The series that together have the occurrences of `component`. The first begins at `start`. */
export function readRuleSeries(
  component: Component,
  start: CalendarTime,
  today: LocalDate,
  adaptations: Adaptations,
): RuleSeries[] {
  const startOnly = { rule: null, wallTime: start.wallTime, excludedDates: [] };
  const rules = needsSeveralSeries(component) && readTimedRules(component, 'rrule', start);
  const exclusions = rules && readTimedRules(component, 'exrule', start);
  if (!rules || !exclusions)
    return [{ ...startOnly, rule: readRule(component, start, adaptations) }];

  const end = getExpansionEnd(getWallDate(start.wallTime), today);
  rules.sort((left, right) => left.wallTime - right.wallTime);
  const series = rules.map((timedRule, index) =>
    subtractRules(timedRule, [...exclusions, ...rules.slice(0, index)], end, adaptations),
  );
  if (series.length > 1) adaptations.add(`It comes in as ${series.length} repeating events.`);

  const isStartCovered = [...rules, ...exclusions].some(
    ({ wallTime }) => wallTime === start.wallTime,
  );
  return isStartCovered ? series : [startOnly, ...series];
}
