import type { Adaptations } from './fitText';
import { addDays, DAYS_PER_WEEK, getDayOfMonth, type LocalDate } from '../dates/localDate';
import { SHORTEST_MONTH_LENGTH } from '../dates/units';
import { parseRule, type Rule } from '../recurrence/rule';

const SUB_DAILY_FREQUENCY = /^FREQ=(SECONDLY|MINUTELY|HOURLY)$/;

function isSupportedPart(part: string): boolean {
  return parseRule(part.startsWith('FREQ=') ? part : `FREQ=DAILY;${part}`) !== null;
}

/** The nearest date-level rule to the RRULE value `text`, or null if there is none. */
export function adaptRule(text: string, adaptations: Adaptations): Rule | null {
  const exactRule = parseRule(text);
  if (exactRule) return exactRule;

  const parts = text.split(';');
  if (parts.some((part) => SUB_DAILY_FREQUENCY.test(part))) {
    // INTERVAL and COUNT measure the original frequency, so neither carries over to days.
    if (parts.some((part) => part.startsWith('COUNT='))) {
      adaptations.add('It repeated within a day, so only its first time is kept.');
      return null;
    }
    adaptations.add('It repeated within a day, so it now repeats once a day.');
    const limits = parts.filter((part) => !part.startsWith('INTERVAL=') && isSupportedPart(part));
    return parseRule(['FREQ=DAILY', ...limits].join(';'));
  }

  const rule = parseRule(parts.filter(isSupportedPart).join(';'));
  adaptations.add(
    rule
      ? 'Part of its repeat rule couldn’t be kept, so check its dates.'
      : 'Its repeat rule couldn’t be read, so only its first date is kept.',
  );
  return rule;
}

/**
 * The rule whose every date lies `dayCount` days after a date of `rule`, for a series that moves
 * with its `start`. Returns null if no RRULE can express that, as for "the day after the last Friday".
 */
export function shiftRule(rule: Rule, start: LocalDate, dayCount: number): Rule | null {
  if (dayCount === 0) return rule;
  if (rule.byWeekNo.length + rule.byYearDay.length + rule.bySetPos.length > 0) return null;
  const until = rule.until && addDays(rule.until, dayCount);

  if (rule.frequency === 'DAILY' || rule.frequency === 'WEEKLY') {
    if (rule.byMonth.length + rule.byMonthDay.length > 0) return null;
    const shiftWeekday = (weekday: number) =>
      (weekday + (dayCount % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
    return {
      ...rule,
      until,
      byDay: rule.byDay.map((day) => ({ ...day, weekday: shiftWeekday(day.weekday) })),
      firstWeekday: rule.interval > 1 ? shiftWeekday(rule.firstWeekday) : rule.firstWeekday,
    };
  }

  const existsInEveryMonth = (day: number) => day >= 1 && day <= SHORTEST_MONTH_LENGTH;
  const staysInMonth = [getDayOfMonth(start), ...rule.byMonthDay].every(
    (day) => existsInEveryMonth(day) && existsInEveryMonth(day + dayCount),
  );
  if (rule.byDay.length > 0 || !staysInMonth) return null;
  return { ...rule, until, byMonthDay: rule.byMonthDay.map((day) => day + dayCount) };
}
