import {
  createAmbiguousTokenizer,
  createTokenizer,
  TOKEN_MASK,
  type ScheduleParts,
  type Tokenizer,
} from './tokens';
import {
  CALENDAR_UNIT,
  DAY_PART,
  FULL_WEEKDAY,
  MONTH,
  NUMBER,
  ORDINAL_DAY,
  parseNumber,
  parseWeekday,
  WEEKDAY,
} from './vocabulary';
import { DAYS_PER_WEEK, type Weekday } from '../dates/localDate';
import { buildDayListParts, WORKING_WEEKDAYS } from '../recurrence/choices';
import { createRule, type Rule, type RuleFrequency } from '../recurrence/rule';

type Cycle = { frequency: RuleFrequency; interval: number };

const WEEKEND_WEEKDAYS: readonly Weekday[] = [0, 6];
const POSITIONS: Record<string, number> = { first: 1, second: 2, third: 3, fourth: 4, last: -1 };

/** The first pattern that matches applies. */
const CYCLES: readonly [RegExp, Cycle][] = [
  [/fortnight|bi-?weekly/, { frequency: 'WEEKLY', interval: 2 }],
  [/week(?!day|end|night)/, { frequency: 'WEEKLY', interval: 1 }],
  [/month/, { frequency: 'MONTHLY', interval: 1 }],
  [/quarter/, { frequency: 'MONTHLY', interval: 3 }],
  [/year|annual/, { frequency: 'YEARLY', interval: 1 }],
];

const LIST_SEPARATOR = '(?:,? (?:and|&) |\\s*[,/+]\\s*| )';

function buildListSource(item: string): string {
  return `${item}(?:${LIST_SEPARATOR}${item})*`;
}

/** As in Todoist, "every!" counts from completion. */
const EVERY = '(?:every!?|each)';
const INTERVAL = `(?:${NUMBER}|other)`;
const UNIT = `(?:${CALENDAR_UNIT}|quarter|${DAY_PART})`;
const NTH = '(?:second|third|fourth|2nd|3rd|[4-9]th)';
const CYCLE = `(?:${EVERY} (?:(?:${INTERVAL}|${NTH}|single) )?${UNIT}s?|once (?:a|per) ${UNIT})`;
const ADVERB =
  '(?:everyday|daily|nightly|(?:bi-?)?weekly|fortnightly|monthly|quarterly|yearly|annually)';

const WORKDAY = '(?:week ?day|weeknight|work ?day|working day|business day)';
/** Only a full name is plural: with two ways to match "tues", a list would backtrack exponentially. */
const WEEKDAY_NAME = `(?:${FULL_WEEKDAY}s|${WEEKDAY})`;
const RANGE_END = `(?: (?:to|through|thru) | ?[-–] ?)${WEEKDAY_NAME}`;
const WEEKDAY_ITEM = `(?:${WEEKDAY_NAME}(?:${RANGE_END})?|(?:${WORKDAY}|weekend)s?)\\b`;
const WEEKDAYS = buildListSource(WEEKDAY_ITEM);
const SEVERAL_WEEKDAYS = `(?<!\\bfrom )${WEEKDAY}(?:${RANGE_END}|${LIST_SEPARATOR}${WEEKDAYS})`;
const EXCEPT = '(?:except(?: for)?|but(?: not)?|apart from|excluding|other than)';

const POSITION = `(?:${ORDINAL_DAY}|${Object.keys(POSITIONS).join('|')})`;
const POSITION_LIST = buildListSource(`(?:the )?${POSITION}`);
const MONTH_DAYS = `${POSITION_LIST}(?: (?:${WEEKDAY}|${WORKDAY}|day))?(?! (?:of )?${MONTH}\\b)`;
const DAYS = `(?:${WEEKDAYS}|${MONTH_DAYS})`;
const DAY_OF_YEAR = `(?:\\d\\d?(?:st|nd|rd|th)? (?:of )?${MONTH}\\b|${MONTH} \\d)`;

const MONTH_CYCLE = `${EVERY} (?:${INTERVAL} )?months?`;
const MONTH_END = '(?:(?:end|last day) of (?:the )?month|month[-\\s]end)';

function listMatches(text: string, source: string): string[] {
  return text.match(new RegExp(`\\b${source}\\b`, 'g')) ?? [];
}

function expandWeekdayItem(item: string): readonly Weekday[] {
  if (item.startsWith('weekend')) return WEEKEND_WEEKDAYS;
  const [first, last = first] = listMatches(item, WEEKDAY_NAME).map(parseWeekday);
  if (first === undefined || last === undefined) return WORKING_WEEKDAYS;
  const length = ((last - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, index) => (first + index) % DAYS_PER_WEEK);
}

function parseWeekdays(text: string): Weekday[] {
  return [...new Set(listMatches(text, WEEKDAY_ITEM).flatMap(expandWeekdayItem))].sort();
}

function parsePosition(word: string): number {
  return POSITIONS[word] ?? parseNumber(word);
}

/** Returns null for a position that no month has, such as the 9th Monday. */
function buildMonthDayParts(positions: number[], weekdays: Weekday[]): Partial<Rule> | null {
  const [weekday] = weekdays;
  if (weekday === undefined) return buildDayListParts(positions);
  if (Math.max(...positions) > 4 * weekdays.length) return null;
  if (weekdays.length === 1) return { byDay: positions.map((ordinal) => ({ weekday, ordinal })) };
  return { byDay: weekdays.map((day) => ({ weekday: day, ordinal: 0 })), bySetPos: positions };
}

/** Returns null if the cycle and the days do not fit together, as in "weekly on the 15th". */
function parseRepeatRule(match: string): Rule | null {
  const [intervalText = ''] = listMatches(
    match,
    `(?:${INTERVAL}|alternate|${NTH}(?= ${UNIT}\\b(?! of)))`,
  );
  const multiplier = /other|alternate/.test(intervalText) ? 2 : parsePosition(intervalText);
  const text = match.replace(intervalText, '');

  const [, cycle] = CYCLES.find(([pattern]) => pattern.test(text)) ?? [];
  const interval = multiplier * (cycle?.interval ?? 1);
  const weekdays = parseWeekdays(text);
  const positions = [...new Set(listMatches(text, POSITION).map(parsePosition))];

  if (positions.length > 0) {
    const dayParts = buildMonthDayParts(positions, weekdays);
    // "The last day of each quarter" means calendar quarters, which an interval does not give.
    const isMonthly = (!cycle || cycle.frequency === 'MONTHLY') && !/of .*quarter/.test(text);
    return dayParts && isMonthly ? createRule('MONTHLY', { interval, ...dayParts }) : null;
  }
  if (weekdays.length > 0) {
    // "Every 3 workdays" counts days, and the interval of a weekly rule counts weeks.
    const countsDays =
      !cycle && interval > 1 && new RegExp(`\\b(?:${UNIT}|${WORKDAY})s?\\b`).test(text);
    if (countsDays || (cycle && cycle.frequency !== 'WEEKLY')) return null;
    const byDay = weekdays.map((weekday) => ({ weekday, ordinal: 0 }));
    return createRule('WEEKLY', { interval, byDay });
  }
  return createRule(cycle?.frequency ?? 'DAILY', { interval });
}

function parseRepeat(match: string): ScheduleParts {
  const rule = parseRepeatRule(match);
  if (!rule) return { isUnsupported: true };
  const [dayPart] = listMatches(match.replace(/nightly|weeknight/, 'night'), `${DAY_PART}s?`);
  return {
    rule,
    isFromCompletion: match.includes('!'),
    ...(dayPart && { dayPart: dayPart.replace(/s$/, '') }),
  };
}

export const REPEAT_TOKENIZERS: readonly Tokenizer[] = [
  createTokenizer(
    [
      `(?:twice|${NUMBER} times|\\d ?x) (?:(?:a|per|${EVERY}) ${UNIT}|${ADVERB})`,
      `${EVERY} (?:${INTERVAL} ?|few |half )?(?:hour|hr|minute|min)s?`,
      `${EVERY} (?:few|0|\\d+ ?(?:[-–.]|or|to) ?\\d+|[a-z]+(?:teen|ty)) ${UNIT}s?`,
      `${EVERY} (?:spring|summer|autumn|fall|winter|${MONTH}(?! \\d))`,
    ],
    () => ({ isUnsupported: true }),
  ),
  createTokenizer([`${EXCEPT} (?:on |at )?${WEEKDAYS}`], (match) => ({
    excludedWeekdays: parseWeekdays(match),
  })),
  createTokenizer([`(?:start|beginning) of ${MONTH_CYCLE}`], (match) =>
    parseRepeat(`first ${match}`),
  ),
  createAmbiguousTokenizer(
    [
      `end of ${MONTH_CYCLE}`,
      `${EVERY} ${MONTH_END}`,
      `(?:${MONTH_CYCLE}|monthly),? (?:(?:at|on|by|from) )?(?:the )?${MONTH_END}`,
      `${MONTH_END},? ${MONTH_CYCLE}`,
    ],
    (match) => parseRepeat(match.replace(/\bend\b/, 'last')),
  ),
  // "Every 21 March" leaves its date to chrono.
  createTokenizer([`${EVERY}(?= ${DAY_OF_YEAR})`], (match) => parseRepeat(`${match} year`)),
  createTokenizer(
    [
      `${EVERY} ${MONTH_DAYS} (?:of|in) (?:the|${EVERY}) month`,
      `${MONTH_DAYS} (?:of|in) ${CYCLE}`,
      `(?<=\\bon )(?<!start\\w* on )${DAYS} ${CYCLE}`,
      `(?:once )?${CYCLE}(?:,? (?:on |every )?${DAYS})?`,
      `${ADVERB},? (?:on|every) ${DAYS}`,
      `(?:${EVERY}(?: ${INTERVAL})?|alternate) ${WEEKDAYS}`,
      `${EVERY} ${POSITION_LIST} (?:${WEEKDAY}|${WORKDAY}|day)`,
    ],
    parseRepeat,
  ),
  createAmbiguousTokenizer(
    [
      `${EVERY} ${buildListSource(ORDINAL_DAY)}`,
      `${POSITION_LIST} ${WEEKDAY} of the month`,
      `${ADVERB}(?:,? ${WEEKDAYS})?`,
      `${WEEKDAYS} ${DAY_PART}s`,
      `${WEEKDAYS}(?<=(?:${FULL_WEEKDAY}|week(?:day|night|end)|on ${WORKDAY})s)`,
    ],
    parseRepeat,
  ),
  // Only repeats are masked so far, so these match if the text has one elsewhere.
  createAmbiguousTokenizer(
    [`${SEVERAL_WEEKDAYS}(?:(?=.*${TOKEN_MASK})|(?<=${TOKEN_MASK}.*))`],
    (match) => ({ includedWeekdays: parseWeekdays(match) }),
  ),
];
