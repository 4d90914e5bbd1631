import { dequal } from 'dequal/lite';

import { buildDayListParts, WORKING_WEEKDAYS } from './choices';
import { addImpliedParts } from './periods';
import { parseRule, type RuleFrequency, type OrdinalWeekday, type Rule } from './rule';
import { DAYS_PER_WEEK, toEpochDay, type LocalDate } from '../dates/localDate';
import { SHORTEST_MONTH_LENGTH } from '../dates/units';
import { formatList } from '../text/text';

export const FREQUENCY_UNITS: Record<RuleFrequency, string> = {
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};

export const FREQUENCY_LABELS: Record<RuleFrequency, string> = {
  DAILY: 'Daily',
  WEEKLY: 'Weekly',
  MONTHLY: 'Monthly',
  YEARLY: 'Yearly',
};

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const POSITION_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(isTeen ? undefined : ORDINAL_SUFFIXES[value % 10]) ?? 'th'}`;
}

function describePosition(position: number): string {
  if (position === -1) return 'last';
  if (position < 0) return `${describePosition(-position)} to last`;
  return POSITION_WORDS[position - 1] ?? formatOrdinal(position);
}

function describeDayNumbers(days: readonly number[]): string {
  const words = days.map((day) => (day > 0 ? formatOrdinal(day) : `${describePosition(day)} day`));
  return `the ${formatList(words)}`;
}

/** "weekday" or "day" if `byDay` is exactly that set. */
function findWeekdaySetName(byDay: readonly OrdinalWeekday[]): string | null {
  if (byDay.some(({ ordinal }) => ordinal !== 0)) return null;
  const weekdays = byDay.map(({ weekday }) => weekday).sort();
  if (dequal(weekdays, WORKING_WEEKDAYS)) return 'weekday';
  return weekdays.length === DAYS_PER_WEEK ? 'day' : null;
}

function describeWeekdays(byDay: readonly OrdinalWeekday[]): string {
  const getSortKey = ({ weekday }: OrdinalWeekday) => weekday || DAYS_PER_WEEK;
  const words = [...byDay]
    .sort((left, right) => getSortKey(left) - getSortKey(right))
    .map(({ weekday, ordinal }) => {
      const prefix = ordinal === 0 ? '' : `the ${describePosition(ordinal)} `;
      return `${prefix}${WEEKDAY_NAMES[weekday]}`;
    });
  return formatList(words);
}

function describeDays({ byDay, byMonthDay, byYearDay, bySetPos }: Rule): string {
  const days = [
    ...byMonthDay.filter((day) => day < SHORTEST_MONTH_LENGTH),
    Math.max(0, ...byMonthDay),
  ];
  const isClamped =
    bySetPos.length > 0 && dequal(buildDayListParts(days), { byMonthDay, bySetPos });
  if (isClamped && byDay.length === 0) return describeDayNumbers(days);

  const setName = findWeekdaySetName(byDay);
  const numbers = [
    byMonthDay.length > 0 && describeDayNumbers(byMonthDay),
    byYearDay.length > 0 && `the ${formatList(byYearDay.map(describePosition))} day of the year`,
  ].filter(Boolean);
  if (bySetPos.length > 0) {
    const noun = setName ?? (describeWeekdays(byDay) || 'day');
    return [`the ${formatList(bySetPos.map(describePosition))} ${noun}`, ...numbers].join(
      ' among ',
    );
  }
  const weekdays = setName === 'weekday' ? 'weekdays' : describeWeekdays(byDay);
  return [weekdays, ...numbers].filter(Boolean).join(' ');
}

/** Whether `rule` selects the same named weekdays in every week. */
function repeatsOnWeekdays({ interval, byDay, byMonthDay, byYearDay, bySetPos }: Rule): boolean {
  return (
    interval === 1 &&
    byDay.length > 0 &&
    byDay.every(({ ordinal }) => ordinal === 0) &&
    byMonthDay.length + byYearDay.length + bySetPos.length === 0
  );
}

function describePattern(rule: Rule): string {
  const { frequency, interval, byDay, byWeekNo } = rule;
  const months = formatList(rule.byMonth.map((month) => MONTH_NAMES[month - 1] ?? ''));
  const weeks =
    byWeekNo.length > 0 ? ` in the ${formatList(byWeekNo.map(describePosition))} week` : '';
  const limits = `${months && ` ${frequency === 'YEARLY' ? 'of' : 'in'} ${months}`}${weeks}`;

  if (repeatsOnWeekdays(rule))
    return `Every ${findWeekdaySetName(byDay) ?? describeWeekdays(byDay)}${limits}`;

  const unit = FREQUENCY_UNITS[frequency];
  const days = describeDays(rule);
  return `Every ${interval === 1 ? unit : `${interval} ${unit}s`}${days && ` on ${days}`}${limits}`;
}

/**
 * `rrule` in the user's words, such as "Every month on the last Friday, 6 times". The end of the
 * series is included only if `formatDate` is given.
 */
export function describeRule(
  rrule: string,
  start: LocalDate,
  formatDate?: (date: LocalDate) => string,
): string {
  const rule = parseRule(rrule);
  if (!rule) return 'Does not repeat';

  const pattern = describePattern(addImpliedParts(rule, toEpochDay(start)));
  if (!formatDate) return pattern;
  if (rule.until !== null) return `${pattern}, until ${formatDate(rule.until)}`;
  if (rule.count === null) return pattern;
  return `${pattern}, ${rule.count === 1 ? 'once' : `${rule.count} times`}`;
}

/** The short form for a list row: "Monthly", "Every 2 weeks", "Every weekday" or "3 days a week". */
export function describeRuleFrequency(rrule: string): string {
  const rule = parseRule(rrule);
  if (!rule) return 'Does not repeat';

  const { frequency, interval, byDay } = rule;
  if (interval > 1) return `Every ${interval} ${FREQUENCY_UNITS[frequency]}s`;
  if (!repeatsOnWeekdays(rule)) return FREQUENCY_LABELS[frequency];
  if (byDay.length === 1) return FREQUENCY_LABELS.WEEKLY;
  const setName = findWeekdaySetName(byDay);
  return setName ? `Every ${setName}` : `${byDay.length} days a week`;
}

/** Only the days of `rrule`, such as "the last Friday". */
export function describeRuleDays(rrule: string, start: LocalDate): string {
  const rule = parseRule(rrule);
  return rule ? describeDays(addImpliedParts(rule, toEpochDay(start))) : '';
}
