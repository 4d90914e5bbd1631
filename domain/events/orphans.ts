import { listOwnProperties, setStartDate, type Override } from './overrides';
import { continueSchedule, findScheduleSlot, hasSchedule, type Schedule } from './schedule';
import type { CalendarEvent } from '../records/types';
import { NO_END, setRuleEnd } from '../recurrence/rule';
import { getEarlierStamp } from '../sync/stamps';

// An orphan is an override that has lost its slots to an edit from a device that had not seen it.

/** Whether `override` is what the Undo of its creation leaves. It changes nothing. */
export function isBlankOverride(override: Override): boolean {
  if (override.sequence > 0 || override.cancelled) return false;
  // Deleting a goal also clears the link that an override inherited.
  return listOwnProperties(override).every((name) => name === 'goal_id' && !override.goal_id);
}

/** Whether one of `ranges` has cancelled the date of `override` since its last edit. */
export function isSuperseded(override: Override, ranges: readonly Override[]): boolean {
  return ranges.some(
    ({ cancelled, cancelled_at, updated_at, original_date }) =>
      cancelled &&
      original_date <= override.original_date &&
      // The server clamps only `updated_at`, which therefore bounds a stamp from the future.
      getEarlierStamp(cancelled_at ?? updated_at, updated_at) > override.updated_at,
  );
}

function scheduleOrphan(range: Override, schedule: Schedule): Override {
  const findFirstSlot = (rrule: string) =>
    findScheduleSlot({ ...schedule, rrule }, 'originalDate', range.original_date);
  if (range.cancelled || isBlankOverride(range) || findFirstSlot(schedule.rrule)) return range;

  const endlessRule = setRuleEnd(schedule.rrule, NO_END);
  const slot = findFirstSlot(endlessRule);
  if (!slot) return range;
  const { rrule, original_schedule } = continueSchedule({ ...schedule, rrule: endlessRule }, slot);
  const singleRule = setRuleEnd(rrule, { until: null, count: 1 });
  return { ...setStartDate(range, slot.date), rrule: singleRule, original_schedule };
}

/** Gives each of the sorted `ranges` that starts after the end of its schedule one occurrence. */
export function scheduleOrphans(root: CalendarEvent, ranges: readonly Override[]): Override[] {
  const scheduledRanges: Override[] = [];
  for (const range of ranges) {
    const schedule = [root, ...scheduledRanges, range].findLast(hasSchedule);
    scheduledRanges.push(schedule ? scheduleOrphan(range, schedule) : range);
  }
  return scheduledRanges;
}
