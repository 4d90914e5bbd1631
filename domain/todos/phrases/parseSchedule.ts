import { DATE_PATTERN, parseDatePhrase, type DateContext } from './datePhrase';
import { PhraseScanner } from './PhraseScanner';
import { parseRepeatPhrase, REPEAT_PATTERN, startRepeat } from './repeatPhrase';
import { DELAY_PATTERN, parseDelayPhrase, parseTimePhrase, TIME_PATTERN } from './timePhrase';
import { resolveInstant, toLocalDate, toLocalTime } from '../../dates/instant';
import { addDays, type LocalDate } from '../../dates/localDate';
import type { LocalTime } from '../../dates/localTime';
import type { TextSpan } from '../../text/search';
import { toHalfWidth } from '../../text/text';
import { EMPTY_SCHEDULE, type TodoSchedule } from '../schedule';

export type ScheduleContext = DateContext & {
  /** A time before this one, typed without a date, means tomorrow. */
  currentTime?: LocalTime;
  /** The date for a time or repeat typed without one. Defaults to today. */
  defaultDate?: LocalDate | null;
};

/** `spans` locate the phrases in the text, in order. */
export type ParsedSchedule = { schedule: TodoSchedule; spans: TextSpan[] };

function getImpliedDate(time: LocalTime | null, context: ScheduleContext): LocalDate {
  const { today, currentTime = '00:00' } = context;
  const date = context.defaultDate ?? today;
  const hasPassed = date === today && time !== null && time < currentTime;
  return hasPassed ? addDays(today, 1) : date;
}

function scanOnce(scanner: PhraseScanner, context: DateContext) {
  return {
    repeat: scanner.consume(REPEAT_PATTERN, parseRepeatPhrase),
    time: scanner.consume(TIME_PATTERN, parseTimePhrase),
    date: scanner.consume(DATE_PATTERN, (phrase) => parseDatePhrase(phrase, context)),
  };
}

function scanPhrases(scanner: PhraseScanner, context: ScheduleContext) {
  // A consumed phrase disambiguates the one before it, as in "daily at 8", hence the second pass.
  const firstPass = scanOnce(scanner, context);
  const secondPass = scanOnce(scanner, context);
  const repeat = firstPass.repeat ?? secondPass.repeat;
  const time = firstPass.time ?? secondPass.time;
  const date = firstPass.date ?? secondPass.date;
  if (time || date || !context.currentTime) return { repeat, time, date };

  const now = resolveInstant(context.today, context.currentTime);
  const dueAt = scanner.consume(DELAY_PATTERN, (phrase) => parseDelayPhrase(phrase, now));
  return { repeat, time: dueAt && toLocalTime(dueAt), date: dueAt && toLocalDate(dueAt) };
}

/**
 * Reads at most one date, one time and one repeat from English `text`, such as "Team call every
 * Tuesday at 8am". A time sets a reminder at that time. Returns null if `text` has no such phrase.
 */
export function parseSchedule(text: string, context: ScheduleContext): ParsedSchedule | null {
  const scanner = new PhraseScanner(toHalfWidth(text));
  const { repeat, time, date } = scanPhrases(scanner, context);
  if (!repeat && !time && !date) return null;

  const dueDate = date ?? getImpliedDate(time, context);
  const schedule: TodoSchedule = {
    ...EMPTY_SCHEDULE,
    due_date: dueDate,
    ...(time && { due_time: time, remind_min: 0 }),
    ...(repeat && startRepeat(repeat, dueDate, context.weekStart)),
  };
  return { schedule, spans: scanner.listSpans() };
}
