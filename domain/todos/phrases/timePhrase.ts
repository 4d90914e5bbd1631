import { casual } from 'chrono-node/en';

import { QUANTITY, WEEKDAY } from './datePhrase';
import { AT_END, compilePhrase } from './PhraseScanner';
import type { Instant } from '../../dates/instant';
import { buildTime, type LocalTime } from '../../dates/localTime';

const DAY_PART_TIMES: Record<string, LocalTime> = {
  morning: '09:00',
  noon: '12:00',
  midday: '12:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '21:00',
};

const DAY_PART = `(?:${Object.keys(DAY_PART_TIMES).join('|')})`;
const PREPOSITION = '(?:at|by|before|@)';
const TWELVE_HOUR_TIME = '(?:1[0-2]|0?[1-9])(?:[:.][0-5]\\d)?';

export const TIME_PATTERN = compilePhrase(
  `(?:this |(?<=\\b(?:today|tomorrow|${WEEKDAY})\\s))${DAY_PART}` +
    `(?: at ${TWELVE_HOUR_TIME}(?:\\s?[ap]m)?)?${AT_END}`,
  `(?:${PREPOSITION} )?${TWELVE_HOUR_TIME}\\s?[ap]m`,
  `${PREPOSITION} (?:\\d{1,2}:[0-5]\\d|noon|midday)`,
  `(?:\\d\\d:[0-5]\\d|\\d:[0-5][05]|at (?:1\\d|2[0-3]|[1-9]))${AT_END}`,
  `tonight at ${TWELVE_HOUR_TIME}${AT_END}`,
);

export const DELAY_PATTERN = compilePhrase(
  `in (?:${QUANTITY}|half an) (?:hour|hr|minute|min)s?${AT_END}`,
);

/** Without "am" or a leading zero, the hours 1 to 7 are after noon unless `phrase` says otherwise. */
function impliesAfterNoon(clockTime: string, phrase: string): boolean {
  if (clockTime.endsWith('m') || phrase.includes('morning')) return false;
  return /afternoon|evening|night/.test(phrase) || /^[1-7]\b/.test(clockTime);
}

export function parseTimePhrase(phrase: string): LocalTime | null {
  const clockTime = /\d.*/.exec(phrase)?.[0];
  if (!clockTime) return DAY_PART_TIMES[phrase.replace(/.* /, '')] ?? null;

  const [result] = casual.parse(
    `at ${clockTime}${impliesAfterNoon(clockTime, phrase) ? 'pm' : ''}`,
  );
  if (!result) return null;
  return buildTime(result.start.get('hour') ?? 0, result.start.get('minute') ?? 0);
}

export function parseDelayPhrase(phrase: string, now: Instant): Instant | null {
  return casual.parseDate(phrase, new Date(now))?.toISOString() ?? null;
}
