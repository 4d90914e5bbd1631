import type { EventFields } from './eventFields';
import { setEndTime, setStartTime } from './overnight';
import { addMinutesToTime } from './timing';
import type { Instant } from '../dates/instant';
import { parseSchedule } from '../phrases/parseSchedule';
import type { Schedule } from '../phrases/resolveSchedule';
import type { ScheduleContext } from '../phrases/tokens';
import type { Id } from '../records/ids';
import { putRow, type Mutation } from '../records/mutations';
import { parseRow, type ParseResult } from '../records/validation';
import { createRule, formatRule } from '../recurrence/rule';
import type { TextSpan } from '../text/search';
import { findDismissedSpans, removeSpans } from '../text/spans';

type ParsedEventText = {
  draft: EventFields;
  /** The phrases that set the schedule, which are left out of the title. */
  spans: TextSpan[];
  hasTypedTime: boolean;
};

/** A word of a schedule phrase that also names a shift. */
const LEADING_SHIFT_NAME = /^\s*early\b/i;

/** In "Early Monday 6am–2pm", which has a duration and no other title, the first word is the title. */
function parseEventSchedule(text: string, context: ScheduleContext, excludedSpans: TextSpan[]) {
  const parsed = parseSchedule(text, context, excludedSpans);
  const shiftName = LEADING_SHIFT_NAME.exec(text)?.[0];
  if (!shiftName || !parsed?.schedule.durationMinutes || removeSpans(text, parsed.spans)) {
    return parsed;
  }
  return parseSchedule(text, context, [...excludedSpans, { start: 0, end: shiftName.length }]);
}

function applySchedule(defaults: EventFields, schedule: Schedule): EventFields {
  const { date, endDate, time, durationMinutes, rrule } = schedule;
  const startTime = time ?? defaults.start_time;
  const isTimed = time !== null || durationMinutes !== null || !defaults.all_day;
  if (!isTimed || startTime === null) return { ...defaults, date, end_date: endDate, rrule };

  // A timed event cannot span days, so it repeats on each day of a range.
  const rangeRule = endDate && formatRule(createRule('DAILY', { until: endDate }));
  const draft = { ...defaults, date, all_day: false, rrule: rrule ?? rangeRule };
  if (durationMinutes === null) return setStartTime(draft, startTime);

  const endTime = addMinutesToTime(startTime, durationMinutes);
  return setEndTime({ ...draft, start_time: startTime, continuation_end_time: null }, endTime);
}

/** Reads "Lunch with Sam Friday 1–2pm". What `text` states takes precedence over `defaults`. */
export function parseEventText(
  text: string,
  defaults: EventFields,
  context: ScheduleContext,
  dismissedTexts: readonly string[] = [],
): ParsedEventText {
  const dismissedSpans = findDismissedSpans(text, dismissedTexts);
  const eventContext = { ...context, defaultDate: defaults.date, isMidnightNextDay: true };
  const parsed = parseEventSchedule(text, eventContext, dismissedSpans);
  const title = parsed && removeSpans(text, parsed.spans);

  // Text that is nothing but a phrase is a title, and an event has no completion to repeat from.
  if (!parsed || !title || parsed.schedule.isFromCompletion) {
    return { draft: { ...defaults, title: text.trim() }, spans: [], hasTypedTime: false };
  }
  const { schedule, spans } = parsed;
  const hasTypedTime = schedule.time !== null || schedule.durationMinutes !== null;
  return { draft: { ...applySchedule(defaults, schedule), title }, spans, hasTypedTime };
}

/** Validates `draft`, and adds it. */
export function addEvent(
  draft: EventFields,
  now: Instant,
  createId: () => Id,
): ParseResult<Mutation[]> {
  const result = parseRow('events', { ...draft, id: createId(), updated_at: now });
  return result.ok ? { ok: true, value: [putRow('events', result.value)] } : result;
}
