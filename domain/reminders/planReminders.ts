import { listAppointmentReminders, listDailyReminders, type ReminderSources } from './candidates';
import type { Reminder } from './types';
import { addMinutes, toLocalDate, type Instant } from '../dates/instant';
import { addDays, listDates, type DateRange } from '../dates/localDate';
import { MINUTES_PER_DAY } from '../dates/localTime';
import { compareStrings } from '../text/text';

/** The lower of the documented limits on pending notifications: 50 on Android, 64 on iOS. */
export const MAX_PENDING_REMINDERS = 50;

const SNOOZE_MINUTES = 10;

/** An inexact alarm can be delivered this long after its time. */
const MAX_DELIVERY_DELAY_MINUTES = 120;

const APPOINTMENT_HORIZON_DAYS = 120;
const NEAR_APPOINTMENT_DAYS = 14;
const NEAR_DAILY_REMINDER_DAYS = 2;

// Ranges start yesterday, because a reminder can be snoozed or delayed past midnight.
function getRange(now: Instant, dayCount: number): DateRange {
  const today = toLocalDate(now);
  return { start: addDays(today, -1), end: addDays(today, dayCount) };
}

/** The dates that `ReminderSources` must cover. */
export function getPlanningRange(now: Instant): DateRange {
  return getRange(now, APPOINTMENT_HORIZON_DAYS);
}

export function snoozeReminder(reminder: Reminder, now: Instant): Reminder {
  return { ...reminder, fireAt: addMinutes(now, SNOOZE_MINUTES), isSnoozed: true };
}

/** Splits the future `reminders`, soonest first, at `nearDayCount` days from now. */
function splitUpcoming(reminders: readonly Reminder[], now: Instant, nearDayCount: number) {
  const boundary = addMinutes(now, nearDayCount * MINUTES_PER_DAY);
  const upcoming = reminders
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => compareStrings(left.fireAt, right.fireAt));
  return {
    near: upcoming.filter(({ fireAt }) => fireAt <= boundary),
    far: upcoming.filter(({ fireAt }) => fireAt > boundary),
  };
}

/** The snoozed or delayed reminders in `pending` whose records still require a reminder. */
function listUndelivered(
  pending: readonly Reminder[],
  candidates: readonly Reminder[],
  now: Instant,
): Reminder[] {
  const pastIds = new Set(candidates.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id));
  const oldestFireAt = addMinutes(now, -MAX_DELIVERY_DELAY_MINUTES);
  return pending.filter(
    ({ id, fireAt, isSnoozed }) =>
      pastIds.has(id) && fireAt >= oldestFireAt && (isSnoozed || fireAt <= now),
  );
}

/**
 * The reminders that should be pending, at most `MAX_PENDING_REMINDERS`. Appointments take
 * priority over daily reminders, except that distant appointments yield to imminent ones.
 */
export function planReminders(
  sources: ReminderSources,
  pending: readonly Reminder[],
  now: Instant,
): Reminder[] {
  if (!sources.user.notify) return [];

  const today = toLocalDate(now);
  const appointmentReminders = listAppointmentReminders(sources);
  const dailyReminders = listDates(getRange(now, MAX_PENDING_REMINDERS)).flatMap((date) =>
    listDailyReminders(sources, date, today),
  );
  const appointments = splitUpcoming(appointmentReminders, now, NEAR_APPOINTMENT_DAYS);
  const daily = splitUpcoming(dailyReminders, now, NEAR_DAILY_REMINDER_DAYS);

  return [
    ...listUndelivered(pending, [...appointmentReminders, ...dailyReminders], now),
    ...appointments.near,
    ...daily.near,
    ...appointments.far,
    ...daily.far,
  ].slice(0, MAX_PENDING_REMINDERS);
}
