import { isValidDate, type LocalDate, type Weekday } from '../dates/localDate';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type RuleFrequency = (typeof FREQUENCIES)[number];

export const MAX_INTERVAL = 9999;
export const MAX_COUNT = 9999;

/** `ordinal` is 2 for "the second Tuesday", -1 for "the last Tuesday" and 0 for every Tuesday. */
export type OrdinalWeekday = { weekday: Weekday; ordinal: number };

/** A date-level RFC 5545 recurrence rule. An empty list means that the part is absent. */
export type Rule = {
  frequency: RuleFrequency;
  interval: number;
  count: number | null;
  until: LocalDate | null;
  byMonth: readonly number[];
  byWeekNo: readonly number[];
  byYearDay: readonly number[];
  byMonthDay: readonly number[];
  byDay: readonly OrdinalWeekday[];
  bySetPos: readonly number[];
  firstWeekday: Weekday;
};

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MAX_WEEKS_PER_YEAR = 53;
const MAX_DAYS_PER_YEAR = 366;

const RULE_DEFAULTS: Omit<Rule, 'frequency'> = {
  interval: 1,
  count: null,
  until: null,
  byMonth: [],
  byWeekNo: [],
  byYearDay: [],
  byMonthDay: [],
  byDay: [],
  bySetPos: [],
  firstWeekday: 1,
};

export function createRule(frequency: RuleFrequency, parts: Partial<Rule> = {}): Rule {
  return { ...RULE_DEFAULTS, ...parts, frequency };
}

type ValueParser<Value> = (text: string) => Value | null;

function createIntegerParser(min: number, max: number): ValueParser<number> {
  return (text) => {
    const value = /^[+-]?\d+$/.test(text) ? Number(text) : 0;
    return value !== 0 && value >= min && value <= max ? value : null;
  };
}

function createListParser<Value>(parseItem: ValueParser<Value>): ValueParser<Value[]> {
  return (text) => {
    const items = [...new Set(text.split(','))].map(parseItem);
    return items.every((item) => item !== null) ? items : null;
  };
}

function createPositionListParser(max: number): ValueParser<number[]> {
  return createListParser(createIntegerParser(-max, max));
}

function parseFrequency(text: string): RuleFrequency | null {
  return FREQUENCIES.find((frequency) => frequency === text) ?? null;
}

function parseWeekday(text: string): Weekday | null {
  return WEEKDAY_CODES.includes(text) ? WEEKDAY_CODES.indexOf(text) : null;
}

const parseOrdinal = createIntegerParser(-MAX_WEEKS_PER_YEAR, MAX_WEEKS_PER_YEAR);

function parseOrdinalWeekday(text: string): OrdinalWeekday | null {
  const weekday = parseWeekday(text.slice(-2));
  const ordinal = text.length > 2 ? parseOrdinal(text.slice(0, -2)) : 0;
  return weekday === null || ordinal === null ? null : { weekday, ordinal };
}

/** Drops the time of a date-time, so an importer converts UNTIL to the local date first. */
function parseUntil(text: string): LocalDate | null {
  const match = /^(\d{4})(\d{2})(\d{2})(?:T\d{6}Z?)?$/.exec(text);
  const date = match?.slice(1).join('-');
  return date && isValidDate(date) ? date : null;
}

function createPartParser<Key extends keyof Rule>(
  key: Key,
  parseValue: ValueParser<Rule[Key]>,
): ValueParser<Partial<Rule>> {
  return (text) => {
    const value = parseValue(text);
    return value === null ? null : { [key]: value };
  };
}

/** One time of day changes no date. Several would mean several occurrences on a date. */
const parseTimePart: ValueParser<Partial<Rule>> = (text) => (/^\d{1,2}$/.test(text) ? {} : null);

const PART_PARSERS = new Map([
  ['FREQ', createPartParser('frequency', parseFrequency)],
  ['INTERVAL', createPartParser('interval', createIntegerParser(1, MAX_INTERVAL))],
  ['COUNT', createPartParser('count', createIntegerParser(1, MAX_COUNT))],
  ['UNTIL', createPartParser('until', parseUntil)],
  ['BYMONTH', createPartParser('byMonth', createListParser(createIntegerParser(1, 12)))],
  ['BYWEEKNO', createPartParser('byWeekNo', createPositionListParser(MAX_WEEKS_PER_YEAR))],
  ['BYYEARDAY', createPartParser('byYearDay', createPositionListParser(MAX_DAYS_PER_YEAR))],
  ['BYMONTHDAY', createPartParser('byMonthDay', createPositionListParser(31))],
  ['BYDAY', createPartParser('byDay', createListParser(parseOrdinalWeekday))],
  ['BYSETPOS', createPartParser('bySetPos', createPositionListParser(MAX_DAYS_PER_YEAR))],
  ['WKST', createPartParser('firstWeekday', parseWeekday)],
  ['BYHOUR', parseTimePart],
  ['BYMINUTE', parseTimePart],
  ['BYSECOND', parseTimePart],
]);

/** Returns null if `rrule` is malformed, has an unknown part, or repeats within a day. */
export function parseRule(rrule: string): Rule | null {
  const parts: Partial<Rule> = {};
  const names = new Set<string>();
  for (const text of rrule.split(';').filter(Boolean)) {
    const [name = '', value = '', ...rest] = text.split('=');
    const part = PART_PARSERS.get(name)?.(value);
    if (!part || rest.length > 0 || names.has(name)) return null;
    names.add(name);
    Object.assign(parts, part);
  }
  return parts.frequency ? createRule(parts.frequency, parts) : null;
}

/** The inverse of `parseRule`. Parts that have their default value are omitted. */
export function formatRule(rule: Rule): string {
  const parts = {
    FREQ: rule.frequency,
    INTERVAL: rule.interval === RULE_DEFAULTS.interval ? null : rule.interval,
    BYMONTH: rule.byMonth.join(),
    BYWEEKNO: rule.byWeekNo.join(),
    BYYEARDAY: rule.byYearDay.join(),
    BYMONTHDAY: rule.byMonthDay.join(),
    BYDAY: rule.byDay.map((day) => `${day.ordinal || ''}${WEEKDAY_CODES[day.weekday]}`).join(),
    BYSETPOS: rule.bySetPos.join(),
    WKST:
      rule.firstWeekday === RULE_DEFAULTS.firstWeekday ? null : WEEKDAY_CODES[rule.firstWeekday],
    COUNT: rule.count,
    UNTIL: rule.until?.replaceAll('-', ''),
  };
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

export type RuleEnd = Pick<Rule, 'until' | 'count'>;

export const NO_END: RuleEnd = { until: null, count: null };

export function getRuleEnd(rrule: string): RuleEnd {
  const { until, count } = parseRule(rrule) ?? NO_END;
  return { until, count };
}

export function setRuleEnd(rrule: string, end: RuleEnd): string {
  const rule = parseRule(rrule);
  return rule ? formatRule({ ...rule, ...end }) : rrule;
}
