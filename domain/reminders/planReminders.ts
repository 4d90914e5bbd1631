import { dequal } from 'dequal/lite';

import {
  delayReminder,
  listAppointmentReminders,
  iterateDailyReminders,
  type ReminderSources,
} from './candidates';
import type { Reminder } from './types';
import { addMinutes, toLocalDate, type Instant } from '../dates/instant';
import { addDays, getEarliestDate, type DateRange } from '../dates/localDate';
import { MS_PER_DAY } from '../dates/units';
import { compareStrings } from '../text/text';

/** The lower of the documented limits on pending notifications: 50 on Android, 64 on iOS. */
export const MAX_PENDING_REMINDERS = 50;

const SNOOZE_MINUTES = 10;

/** An inexact alarm can be delivered this long after its time. */
const MAX_DELIVERY_DELAY_MINUTES = 120;

const IMMINENT_DAYS = 2;
const NEAR_APPOINTMENT_DAYS = 14;
const HORIZON_DAYS = 120;
const MAX_DAYS_PER_MONTH = 31;

const OPEN_APP_PROMPT = 'Open Waylight to keep your reminders coming.';

/** The reminders in `pending` that are snoozed or delayed, and that the system can still deliver. */
export function listLateReminders(pending: readonly Reminder[], now: Instant): Reminder[] {
  const oldestFireAt = addMinutes(now, -MAX_DELIVERY_DELAY_MINUTES);
  return pending.filter(
    ({ fireAt, isSnoozed }) => fireAt >= oldestFireAt && (isSnoozed || fireAt <= now),
  );
}

/** The dates that `ReminderSources` must cover. They include those of the late `pending` reminders. */
export function getPlanningRange(now: Instant, pending: readonly Reminder[] = []): DateRange {
  const today = toLocalDate(now);
  const lateDates = listLateReminders(pending, now).map(({ target }) => target.date);
  return { start: getEarliestDate(today, ...lateDates), end: addDays(today, HORIZON_DAYS) };
}

export function snoozeReminder(reminder: Reminder, now: Instant): Reminder {
  return { ...delayReminder(reminder, addMinutes(now, SNOOZE_MINUTES)), isSnoozed: true };
}

function compareFireTimes(left: Reminder, right: Reminder): number {
  return compareStrings(left.fireAt, right.fireAt);
}

/** The reminders to cancel before one more can be scheduled: the latest of a full `pending`. */
export function listDisplacedReminders(pending: readonly Reminder[]): Reminder[] {
  return [...pending].sort(compareFireTimes).slice(MAX_PENDING_REMINDERS - 1);
}

/** Stops after the day on which the future reminders exceed what can be pending. */
function listDailyCandidates(sources: ReminderSources, range: DateRange, now: Instant): Reminder[] {
  const candidates: Reminder[] = [];
  for (const reminders of iterateDailyReminders(sources, range)) {
    candidates.push(...reminders);
    if (candidates.filter(({ fireAt }) => fireAt > now).length > MAX_PENDING_REMINDERS) break;
  }
  return candidates;
}

/** Lower is more important: the next 48 hours, then two weeks of appointments, then the rest. */
function getPriority({ fireAt }: Reminder, isAppointment: boolean, now: Instant): number {
  const daysAhead = (Date.parse(fireAt) - Date.parse(now)) / MS_PER_DAY;
  if (daysAhead <= IMMINENT_DAYS) return 0;
  return isAppointment && daysAhead <= NEAR_APPOINTMENT_DAYS ? 1 : 2;
}

/** An edit can change the id of a reminder. A past reminder of its target then replaces it. */
function findCurrentReminder(
  candidates: readonly Reminder[],
  { id, target }: Reminder,
  now: Instant,
): Reminder | undefined {
  return (
    candidates.find((candidate) => candidate.id === id) ??
    candidates.find((candidate) => candidate.fireAt <= now && dequal(candidate.target, target))
  );
}

/** The snoozed or delayed reminders in `pending` whose records still require a reminder. */
function listUndelivered(
  pending: readonly Reminder[],
  candidates: readonly Reminder[],
  now: Instant,
): Reminder[] {
  return listLateReminders(pending, now).flatMap((reminder) => {
    const { fireAt, isSnoozed } = reminder;
    const current = findCurrentReminder(candidates, reminder, now);
    if (!current || current.fireAt > now) return [];
    // The record may have been edited since the reminder was snoozed.
    return isSnoozed ? { ...delayReminder(current, fireAt), isSnoozed } : reminder;
  });
}

/** Whether a reminder in the planning range's last month may belong to a series that outlasts it. */
function mayRepeatPastHorizon({ target }: Reminder, isAppointment: boolean, now: Instant): boolean {
  const lastMonthStart = addDays(getPlanningRange(now).end, -MAX_DAYS_PER_MONTH);
  const isOpenRound = target.kind === 'todo' && isAppointment;
  return !isOpenRound && target.date >= lastMonthStart;
}

/** The last of `planned` that a closed app delivers before it misses one. Both lists are by time. */
function findLastBeforeGap(
  planned: readonly Reminder[],
  [firstOmitted]: readonly Reminder[],
  mayRepeat: (reminder: Reminder) => boolean,
): Reminder | undefined {
  return planned.findLast((reminder) =>
    firstOmitted ? reminder.fireAt <= firstOmitted.fireAt : mayRepeat(reminder),
  );
}

/**
 * The reminders that should be pending, at most `MAX_PENDING_REMINDERS`. If others are left out,
 * the last one before that gap, and every one after it, asks the user to open the app.
 */
export function planReminders(
  sources: ReminderSources,
  pending: readonly Reminder[],
  now: Instant,
): Reminder[] {
  if (!sources.user.notify) return [];

  const appointments = new Set(listAppointmentReminders(sources));
  const dailyCandidates = listDailyCandidates(sources, getPlanningRange(now, pending), now);
  const candidates = [...appointments, ...dailyCandidates];
  const undelivered = listUndelivered(pending, candidates, now);
  const upcoming = candidates
    .filter(({ fireAt }) => fireAt > now)
    .map((reminder) => ({
      reminder,
      priority: getPriority(reminder, appointments.has(reminder), now),
    }))
    .sort(
      (left, right) =>
        left.priority - right.priority || compareFireTimes(left.reminder, right.reminder),
    )
    .map(({ reminder }) => reminder);

  const freeSlotCount = Math.max(0, MAX_PENDING_REMINDERS - undelivered.length);
  const planned = upcoming.slice(0, freeSlotCount).sort(compareFireTimes);
  const omitted = upcoming.slice(freeSlotCount).sort(compareFireTimes);
  const lastBeforeGap = findLastBeforeGap(planned, omitted, (reminder) =>
    mayRepeatPastHorizon(reminder, appointments.has(reminder), now),
  );
  return [
    ...undelivered,
    ...planned.map((reminder) =>
      lastBeforeGap && reminder.fireAt >= lastBeforeGap.fireAt
        ? { ...reminder, body: `${reminder.body}\n${OPEN_APP_PROMPT}` }
        : reminder,
    ),
  ];
}
