import ICAL from 'ical.js';

import { groupBy } from '../../collections';
import { toEpochDay, type LocalDate } from '../../dates/localDate';
import { MINUTES_PER_DAY } from '../../dates/localTime';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../dates/units';
import { findNextOccurrenceDate, listNextOccurrenceDates } from '../../recurrence/expand';
import { addImpliedParts, getPeriodIndex, listPeriodDays } from '../../recurrence/periods';
import { formatRule, MAX_COUNT, parseRule, type Rule } from '../../recurrence/rule';
import { getWallDate, type WallTime } from '../timeZones';
import { getLastDate } from './readEvent';
import { parseTime, type CalendarTime } from './times';

// A stored series has one time of day, so an RRULE with several becomes one rule for each.

/** A date-level rule, and the start of its first occurrence. */
export type TimedRule = { rule: Rule; wallTime: WallTime };

/** An RRULE in jCal, which gives a list of one value as that value. */
export type RuleParts = {
  freq?: string;
  interval?: number;
  count?: number;
  until?: string;
  byhour?: number | number[];
  byminute?: number | number[];
  bysetpos?: unknown;
  rscale?: string;
};

const MAX_TIME_COUNT = 48;

const STEP_MINUTES: Partial<Record<string, number>> = { HOURLY: 60, MINUTELY: 1 };

const getHour = (wallTime: WallTime) => new Date(wallTime).getUTCHours();
const getMinute = (wallTime: WallTime) => new Date(wallTime).getUTCMinutes();

function moveToDate(wallTime: WallTime, date: LocalDate): WallTime {
  return wallTime + Date.parse(date) - Date.parse(getWallDate(wallTime));
}

/** The steps from `start` until their time of day recurs, and the number of days that this takes. */
function listCycle(start: WallTime, stepMinutes: number) {
  const times: WallTime[] = [];
  do times.push(start + times.length * stepMinutes * MS_PER_MINUTE);
  while ((times.length * stepMinutes) % MINUTES_PER_DAY !== 0);
  return { times, dayCount: (times.length * stepMinutes) / MINUTES_PER_DAY };
}

/** As in RFC 5545, a part adds times if its unit is smaller than `freq`, and limits them otherwise. */
function applyTimeParts(times: readonly WallTime[], { freq = '', byhour, byminute }: RuleParts) {
  return times.flatMap((time) => {
    const hourShifts = [byhour ?? getHour(time)].flat().map((hour) => hour - getHour(time));
    const minuteShifts = [byminute ?? getMinute(time)]
      .flat()
      .map((minute) => minute - getMinute(time));
    return hourShifts
      .filter((hours) => hours === 0 || !STEP_MINUTES[freq])
      .flatMap((hours) =>
        minuteShifts
          .filter((minutes) => minutes === 0 || freq !== 'MINUTELY')
          .map((minutes) => time + hours * MS_PER_HOUR + minutes * MS_PER_MINUTE),
      );
  });
}

/** The first date from that of `wallTime` on that `rule` selects, at a time that is not before `start`. */
function findFirstDate({ rule, wallTime }: TimedRule, start: WallTime): LocalDate | null {
  const date = getWallDate(wallTime);
  const day = toEpochDay(date);
  const fullRule = addImpliedParts(rule, day);
  const isSelected = listPeriodDays(fullRule, getPeriodIndex(fullRule, day)).includes(day);
  return isSelected && wallTime >= start
    ? date
    : findNextOccurrenceDate(formatRule(rule), date, date);
}

/** Gives each rule its share of the first `count` occurrences of them all. */
function distributeCount(timedRules: readonly TimedRule[], count: number): TimedRule[] {
  const occurrences = timedRules.flatMap((timedRule) => {
    const { rule, wallTime } = timedRule;
    const firstDate = getWallDate(wallTime);
    const dates = [firstDate, ...listNextOccurrenceDates(formatRule(rule), firstDate, count)];
    return dates.map((date) => ({ timedRule, time: moveToDate(wallTime, date) }));
  });
  const counted = occurrences.sort((left, right) => left.time - right.time).slice(0, count);
  return [...groupBy(counted, ({ timedRule }) => timedRule)].map(([{ rule, wallTime }, share]) => ({
    rule: { ...rule, count: share.length },
    wallTime,
  }));
}

/** The rules that together select what `parts` does, earliest first, or null if none can. */
export function splitByTimeOfDay(parts: RuleParts, start: CalendarTime): TimedRule[] | null {
  const { count, until, byhour, byminute, rscale = 'GREGORIAN', ...dateParts } = parts;
  const { freq = '', interval = 1, bysetpos } = dateParts;
  if (rscale !== 'GREGORIAN' || Math.max(count ?? 0, interval) > MAX_COUNT) return null;

  const stepMinutes = STEP_MINUTES[freq];
  const cycle = stepMinutes ? listCycle(start.wallTime, stepMinutes * interval) : undefined;
  const times = [...new Set(applyTimeParts(cycle?.times ?? [start.wallTime], parts))];
  const dailyParts = cycle && { freq: 'DAILY', interval: cycle.dayCount };
  const rule = parseRule(ICAL.Recur.fromData({ ...dateParts, ...dailyParts } as object).toString());
  if (!rule || times.length > (bysetpos ? 1 : MAX_TIME_COUNT)) return null;

  const end = parseTime(until, start.zone);
  const timedRules = times.flatMap((wallTime) => {
    const firstDate = findFirstDate({ rule, wallTime }, start.wallTime);
    const lastDate = end && getLastDate(end, { ...start, wallTime });
    if (!firstDate || (lastDate && lastDate < firstDate)) return [];
    return { rule: { ...rule, until: lastDate }, wallTime: moveToDate(wallTime, firstDate) };
  });
  timedRules.sort((left, right) => left.wallTime - right.wallTime);
  return count ? distributeCount(timedRules, count) : timedRules;
}
