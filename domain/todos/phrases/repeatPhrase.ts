import { DAY_OF_YEAR, ORDINAL_DAY, WEEKDAY } from './datePhrase';
import { AT_END, compilePhrase } from './PhraseScanner';
import { addDays, type LocalDate, type Weekday, type WeekStart } from '../../dates/localDate';
import {
  buildClampedDayParts,
  buildRule,
  createChoices,
  WORKING_WEEKDAYS,
} from '../../recurrence/choices';
import { findNextOccurrenceDate } from '../../recurrence/expand';
import { createRule, formatRule, type RuleFrequency, type Rule } from '../../recurrence/rule';
import type { TodoSchedule } from '../schedule';

export type Repeat = { rule: Rule; from: TodoSchedule['repeat_from'] };

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKEND_WEEKDAYS: readonly Weekday[] = [0, 6];
const INTERVAL_WORDS: Record<string, number> = { other: 2, two: 2, three: 3, four: 4, six: 6 };
const POSITION_WORDS: Record<string, number> = {
  first: 1,
  second: 2,
  third: 3,
  fourth: 4,
  last: -1,
};

const INTERVAL = `(?:[1-9]\\d{0,2}|${Object.keys(INTERVAL_WORDS).join('|')})`;
const POSITION = `(?:1st|2nd|3rd|4th|${Object.keys(POSITION_WORDS).join('|')})`;
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:,? and | & |[,/]\\s*| )${WEEKDAY})*`;
const NAMED_DAY = `(?:${POSITION} ${WEEKDAY}|last day)`;

/** As in Todoist, "every!" counts from completion. */
const EVERY = 'every!?';

export const REPEAT_PATTERN = compilePhrase(
  `${EVERY} (?:${INTERVAL} )?months? on the (?:${NAMED_DAY}|${ORDINAL_DAY})`,
  `${EVERY} ${NAMED_DAY}(?: of the month)?`,
  `${EVERY} ${ORDINAL_DAY}(?: of the month|${AT_END})`,
  `${EVERY} (?:${INTERVAL} )?(?:weeks? on )?${WEEKDAY_LIST}`,
  `${EVERY} (?:${INTERVAL} )?(?:weekday|workday|weekend|day|week|month|year)s?`,
  // "every 21 March" leaves its date to the date pattern.
  `${EVERY}(?= ${DAY_OF_YEAR}${AT_END})`,
  `(?:daily|weekly|fortnightly|monthly|yearly|annually)${AT_END}`,
);

function parseInterval(phrase: string): number {
  if (phrase === 'fortnightly') return 2;
  const word = phrase.split(' ')[1] ?? '';
  return INTERVAL_WORDS[word] ?? (Number(word) || 1);
}

function parseWeekdays(phrase: string): readonly Weekday[] {
  if (/weekday|workday/.test(phrase)) return WORKING_WEEKDAYS;
  if (phrase.includes('weekend')) return WEEKEND_WEEKDAYS;
  const names = phrase.match(new RegExp(`\\b${WEEKDAY}\\b`, 'g')) ?? [];
  return [...new Set(names.map((name) => WEEKDAY_PREFIXES.indexOf(name.slice(0, 3))))].sort();
}

function parsePosition(phrase: string): number | null {
  const word = new RegExp(`\\b(?:${POSITION}|${ORDINAL_DAY})\\b`).exec(phrase)?.[0];
  return word ? (POSITION_WORDS[word] ?? parseInt(word, 10)) : null;
}

function parseFrequency(phrase: string): RuleFrequency {
  if (/\bda(?:y|ily)/.test(phrase)) return 'DAILY';
  if (/week|fortnight/.test(phrase)) return 'WEEKLY';
  return phrase.includes('month') ? 'MONTHLY' : 'YEARLY';
}

function buildMonthDayParts(day: number): Partial<Rule> {
  const clampedParts = buildClampedDayParts(day);
  return clampedParts.byMonthDay.length > 0 ? clampedParts : { byMonthDay: [day] };
}

function parseRulePhrase(phrase: string): Rule {
  const interval = parseInterval(phrase);
  const position = parsePosition(phrase);
  const byDay = parseWeekdays(phrase).map((weekday) => ({ weekday, ordinal: position ?? 0 }));

  if (byDay.length > 0) return createRule(position ? 'MONTHLY' : 'WEEKLY', { interval, byDay });
  if (position) return createRule('MONTHLY', { interval, ...buildMonthDayParts(position) });
  return createRule(parseFrequency(phrase), { interval });
}

export function parseRepeatPhrase(phrase: string): Repeat {
  return { rule: parseRulePhrase(phrase), from: phrase.includes('!') ? 'completion' : 'due' };
}

/** The first occurrence of `repeat` on or after `date`, and the rule that continues from it. */
export function startRepeat(
  { rule, from }: Repeat,
  date: LocalDate,
  weekStart: WeekStart,
): Partial<TodoSchedule> {
  if (rule.byDay.length === 0 && rule.byMonthDay.length === 0) {
    const choices = createChoices(rule.frequency, { interval: rule.interval });
    return { due_date: date, rrule: buildRule(choices, date, weekStart), repeat_from: from };
  }

  const dayBefore = addDays(date, -1);
  const everyPeriod = formatRule({ ...rule, interval: 1 });
  const firstDate = findNextOccurrenceDate(everyPeriod, dayBefore, dayBefore) ?? date;
  return { due_date: firstDate, rrule: formatRule(rule), repeat_from: from };
}
