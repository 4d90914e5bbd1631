import type { Adaptations } from './fitText';
import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonth,
  getMonthOfYear,
  type LocalDate,
} from '../dates/localDate';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SHORTEST_MONTH_LENGTH,
} from '../dates/units';
import { buildClampedDayParts } from '../recurrence/choices';
import { MAX_COUNT, parseRule, type Rule } from '../recurrence/rule';

const SUB_DAILY_STEPS_MS: Partial<Record<string, number>> = {
  SECONDLY: MS_PER_SECOND,
  MINUTELY: MS_PER_MINUTE,
  HOURLY: MS_PER_HOUR,
};

const TIME_PARTS = ['BYHOUR', 'BYMINUTE', 'BYSECOND'];

/** 29 February in a leap year, and 1 March in any other. */
const LEAP_DAY_OF_YEAR = 60;

/** The values of an RRULE, by the name of their part. */
type RuleValues = Map<string, string>;

function parseValues(values: RuleValues): Rule | null {
  return parseRule([...values].map((entry) => entry.join('=')).join(';'));
}

/** The rule for the dates of a rule that has several times a day, or null if they depend on those. */
function buildDateRule(values: RuleValues): Rule | null {
  if (values.has('COUNT') || values.has('BYSETPOS')) return null;
  const dateValues = new Map([...values].filter(([name]) => !TIME_PARTS.includes(name)));
  const stepMs = SUB_DAILY_STEPS_MS[values.get('FREQ') ?? ''];
  if (!stepMs) return parseValues(dateValues);
  if (stepMs * Number(values.get('INTERVAL') ?? 1) > MS_PER_DAY) return null;
  return parseValues(dateValues.set('FREQ', 'DAILY').set('INTERVAL', '1'));
}

/** A date-level rule that has only dates of the RRULE value `text`, or null if there is none. */
export function adaptRule(text: string, adaptations: Adaptations): Rule | null {
  const values: RuleValues = new Map();
  for (const [name = '', value = ''] of text.split(';').map((part) => part.split('='))) {
    if (name !== '' && !name.startsWith('X-')) values.set(name, value);
  }
  const exceedsMaxCount = Number(values.get('COUNT')) > MAX_COUNT;
  if (exceedsMaxCount) values.set('COUNT', String(MAX_COUNT));

  const rule = parseValues(values);
  if (rule && exceedsMaxCount) {
    adaptations.add(`It now stops after ${MAX_COUNT.toLocaleString('en')} times.`);
  }
  if (rule) return rule;

  const dateRule = buildDateRule(values);
  if (dateRule)
    adaptations.add('It repeated within a day, so it now comes once on each of its days.');
  return dateRule;
}

/** Expresses RFC 7529's `SKIP`, which moves a date that its month lacks, in a plain rule. */
export function applySkip(
  rule: Rule,
  skip: unknown,
  start: LocalDate,
  adaptations: Adaptations,
): Rule {
  const { frequency, byMonthDay, byDay, bySetPos, byWeekNo, byYearDay } = rule;
  const otherPartCount = byDay.length + byWeekNo.length + byYearDay.length;
  const days = byMonthDay.length + otherPartCount > 0 ? byMonthDay : [getDayOfMonth(start)];
  const day = days.find((candidate) => Math.abs(candidate) > SHORTEST_MONTH_LENGTH);
  if (!skip || skip === 'OMIT' || !day || frequency === 'DAILY' || frequency === 'WEEKLY')
    return rule;

  const isYearly = frequency === 'YEARLY';
  const byMonth = isYearly && rule.byMonth.length === 0 ? [getMonthOfYear(start)] : rule.byMonth;
  const hasOneDatePerPeriod =
    days.length === 1 &&
    otherPartCount + bySetPos.length === 0 &&
    (!isYearly || byMonth.length === 1);
  if (!hasOneDatePerPeriod || day < 0) {
    adaptations.add('It skips any month that is too short for its date.');
    return rule;
  }
  if (skip === 'FORWARD' && isYearly && start.endsWith('-02-29')) {
    return { ...rule, byMonth: [], byMonthDay: [], byYearDay: [LEAP_DAY_OF_YEAR] };
  }
  if (skip === 'FORWARD')
    adaptations.add('In a month too short for its date, it falls on the last day.');
  return { ...rule, byMonth, ...buildClampedDayParts(day) };
}

/** The days of the month on which `rule` can fall. Empty if they and its weekdays do not define it. */
function listMonthDays({
  frequency,
  byMonth,
  byMonthDay,
  byDay,
  bySetPos,
}: Rule): readonly number[] {
  const ordinals = new Set(byDay.map(({ ordinal }) => ordinal).filter(Boolean));
  if (byMonthDay.length > 0) return ordinals.size + bySetPos.length === 0 ? byMonthDay : [];

  const hasOneWeekday = new Set(byDay.map(({ weekday }) => weekday)).size === 1;
  const countsInMonth = frequency === 'MONTHLY' || byMonth.length === 1;
  const expectedOrdinalCount = bySetPos.length > 0 ? 0 : byDay.length;
  if (!hasOneWeekday || !countsInMonth || ordinals.size !== expectedOrdinalCount) return [];
  return [...ordinals, ...bySetPos].flatMap((ordinal) => {
    const firstDay = ordinal > 0 ? (ordinal - 1) * DAYS_PER_WEEK + 1 : ordinal * DAYS_PER_WEEK;
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) => firstDay + index);
  });
}

/** There is no day 0: the day before 1 is -1, the last of the previous month. */
function shiftMonthDay(day: number, dayCount: number): number {
  const sum = day + dayCount;
  return day * sum > 0 ? sum : sum + Math.sign(dayCount);
}

/**
 * The rule whose every date lies `dayCount` days after a date of `rule`, for a series that moves
 * with its `start`. Returns null if no RRULE can express that, as for "the day after the 30th".
 */
export function shiftRule(rule: Rule, start: LocalDate, dayCount: number): Rule | null {
  if (dayCount === 0) return rule;
  if (rule.byWeekNo.length + rule.byYearDay.length > 0) return null;
  const until = rule.until && addDays(rule.until, dayCount);
  const shiftWeekday = (weekday: number) =>
    (weekday + (dayCount % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekdays = new Set(rule.byDay.map(({ weekday }) => shiftWeekday(weekday)));
  const byDay = [...weekdays].map((weekday) => ({ weekday, ordinal: 0 }));

  if (rule.frequency === 'DAILY' || rule.frequency === 'WEEKLY') {
    if (rule.byMonth.length + rule.byMonthDay.length + rule.bySetPos.length > 0) return null;
    return {
      ...rule,
      until,
      byDay,
      firstWeekday: rule.interval > 1 ? shiftWeekday(rule.firstWeekday) : rule.firstWeekday,
    };
  }

  const isImplied = rule.byDay.length + rule.byMonthDay.length === 0;
  const days = isImplied ? [getDayOfMonth(start)] : listMonthDays(rule);
  const shiftedDays = days.map((day) => shiftMonthDay(day, dayCount));
  const existsInEveryMonth = (day: number) => Math.abs(day) <= SHORTEST_MONTH_LENGTH;
  if (days.length === 0 || ![...days, ...shiftedDays].every(existsInEveryMonth)) return null;

  const staysInMonth =
    days.every((day) => day * (day + dayCount) > 0) &&
    getMonth(addDays(start, dayCount)) === getMonth(start);
  const isEveryMonth = rule.frequency === 'MONTHLY' && rule.interval === 1 && !rule.byMonth.length;
  if (!staysInMonth && !isEveryMonth) return null;
  const byMonthDay = isImplied && staysInMonth ? [] : shiftedDays;
  return { ...rule, until, byDay, byMonthDay, bySetPos: [] };
}
