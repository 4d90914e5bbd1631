import type { Reminder, ReminderTarget } from './types';
import { groupBy } from '../collections';
import { addMinutes, resolveInstant, toLocalDate, type Instant } from '../dates/instant';
import {
  addDays,
  countDaysBetween,
  getLatestDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from '../dates/localTime';
import { listReminderMinutes } from '../events/eventFields';
import type { Occurrence } from '../events/occurrences';
import { ALL_DAY_START } from '../events/timing';
import type { Todo, User } from '../records/types';
import { needsReminderOn } from '../routines/dueRule';
import { listContinuationLogs, type RoutineLog } from '../routines/routineLog';
import { listFollowingDates } from '../todos/schedule';

export type ReminderSources = {
  user: User;
  occurrences: readonly Occurrence[];
  openTodos: readonly Todo[];
  /** Those of `openTodos` from which a repeat continues. */
  lastRounds: readonly Todo[];
  routineLogs: readonly RoutineLog[];
  /** True once every active vision has been reviewed on `date`. */
  isReviewComplete: (date: LocalDate) => boolean;
  formatTime: (time: LocalTime) => string;
};

/** `index` distinguishes the reminders of one target. `key` identifies a target whose id can change. */
function buildReminder(
  fields: Omit<Reminder, 'id' | 'isSnoozed'>,
  index = 0,
  key: string = fields.target.id,
): Reminder {
  const { kind, date } = fields.target;
  return { ...fields, id: `${kind}:${key}:${date}:${index}`, isSnoozed: false };
}

/** How a reminder that fires at `fireAt` names `date`. */
function describeDay(date: LocalDate, fireAt: Instant): string {
  const dayCount = countDaysBetween(toLocalDate(fireAt), date);
  if (dayCount < -1) return `${-dayCount} days ago`;
  return ['Yesterday', 'Today', 'Tomorrow'][dayCount + 1] ?? `In ${dayCount} days`;
}

/** Moves `reminder` to `fireAt`, and updates the relative day that starts an appointment's body. */
export function delayReminder(reminder: Reminder, fireAt: Instant): Reminder {
  const { date } = reminder.target;
  const dayLabel = new RegExp(`^${describeDay(date, reminder.fireAt)}`);
  return { ...reminder, fireAt, body: reminder.body.replace(dayLabel, describeDay(date, fireAt)) };
}

/** When a reminder fires, and how it names the appointment's date at that moment. */
function getReminderTiming(date: LocalDate, time: LocalTime, leadMinutes: number) {
  // Whole days are calendar days, so that a clock change does not shift the time of day.
  const leadDate = addDays(date, -Math.floor(leadMinutes / MINUTES_PER_DAY));
  const fireAt = addMinutes(resolveInstant(leadDate, time), -(leadMinutes % MINUTES_PER_DAY));
  return { fireAt, dayLabel: describeDay(date, fireAt) };
}

function listEventReminders({ occurrences, formatTime }: ReminderSources): Reminder[] {
  return occurrences.flatMap(({ key, event, date }) => {
    const { id, title, start_time, location } = event;
    return listReminderMinutes(event).map((minutes, index) => {
      const { fireAt, dayLabel } = getReminderTiming(date, start_time ?? ALL_DAY_START, minutes);
      const when = start_time === null ? dayLabel : `${dayLabel} at ${formatTime(start_time)}`;
      const body = location ? `${when} · ${location}` : when;
      return buildReminder(
        { target: { kind: 'event', id, date }, fireAt, title, body },
        index,
        key,
      );
    });
  });
}

function listRoundReminders(
  { id, title, due_date, due_time, remind_min, series_date }: Todo,
  date: LocalDate | null,
  { formatTime }: ReminderSources,
): Reminder[] {
  if (date === null || due_time === null || remind_min === null) return [];
  const { fireAt, dayLabel } = getReminderTiming(date, due_time, remind_min);
  const body = `${dayLabel} at ${formatTime(due_time)}`;
  const target: ReminderTarget = { kind: 'todo', id, date };
  if (series_date !== null && date === due_date) target.seriesDate = series_date;
  return [buildReminder({ target, fireAt, title, body })];
}

function getReminderDate({ due_time, remind_min }: Todo, dueDate: LocalDate): LocalDate {
  if (due_time === null || remind_min === null) return dueDate;
  return addDays(dueDate, Math.floor((toMinuteOfDay(due_time) - remind_min) / MINUTES_PER_DAY));
}

function listTodoReminders(sources: ReminderSources): Reminder[] {
  return sources.openTodos.flatMap((todo) => listRoundReminders(todo, todo.due_date, sources));
}

function listRoutineReminders({ routineLogs, user }: ReminderSources, date: LocalDate): Reminder[] {
  return routineLogs.flatMap((log) => {
    const { id, title, reminder_time } = log.routine;
    if (reminder_time === null) return [];
    const continuations = listContinuationLogs(log, routineLogs);
    if (!needsReminderOn(log, date, user.week_start, continuations)) return [];

    const fireAt = resolveInstant(date, reminder_time);
    const body = `A step towards “${log.goal.title}”.`;
    return buildReminder({ target: { kind: 'routine', id, date }, fireAt, title, body });
  });
}

function listReviewReminders(sources: ReminderSources, date: LocalDate): Reminder[] {
  const { id, review_time } = sources.user;
  if (review_time === null || sources.isReviewComplete(date)) return [];
  return [
    buildReminder({
      target: { kind: 'review', id, date },
      fireAt: resolveInstant(date, review_time),
      title: 'Your daily review',
      body: 'Take a moment with your visions and your day.',
    }),
  ];
}

/** Reminders for events and timed to-dos, including those whose time has passed. */
export function listAppointmentReminders(sources: ReminderSources): Reminder[] {
  return [...listEventReminders(sources), ...listTodoReminders(sources)];
}

/**
 * For each date of `range`, the reminders of routines, the review and the later rounds of repeating
 * to-dos, including those whose time has passed. A missed round therefore silences no later one.
 */
export function* iterateDailyReminders(
  sources: ReminderSources,
  range: DateRange,
): Generator<Reminder[]> {
  const rounds = sources.lastRounds
    .filter((todo) => todo.remind_min !== null)
    .flatMap((todo) => listFollowingDates(todo, range).map((date) => ({ todo, date })));
  // The caller stops early, so a round is listed on the date on which it reminds.
  const roundsByDate = groupBy(rounds, ({ todo, date }) =>
    getLatestDate(range.start, getReminderDate(todo, date)),
  );

  for (const date of listDates(range)) {
    const dayRounds = roundsByDate.get(date) ?? [];
    yield [
      ...dayRounds.flatMap((round) => listRoundReminders(round.todo, round.date, sources)),
      ...listRoutineReminders(sources, date),
      ...listReviewReminders(sources, date),
    ];
  }
}
