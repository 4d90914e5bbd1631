import type { Reminder } from './types';
import { addMinutes, resolveInstant, toLocalDate } from '../dates/instant';
import { countDaysBetween, type LocalDate } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import { listReminderMinutes } from '../events/eventFields';
import type { Occurrence } from '../events/occurrences';
import { ALL_DAY_START } from '../events/timing';
import type { Todo, User } from '../records/types';
import { needsReminderOn } from '../routines/dueRule';
import type { RoutineLog } from '../routines/routineLog';

export type ReminderSources = {
  user: User;
  occurrences: readonly Occurrence[];
  openTodos: readonly Todo[];
  routineLogs: readonly RoutineLog[];
  /** True once every active vision has been reviewed on `date`. */
  isReviewComplete: (date: LocalDate) => boolean;
  formatTime: (time: LocalTime) => string;
};

/** `index` distinguishes the reminders of one target. */
function buildReminder(fields: Omit<Reminder, 'id' | 'isSnoozed'>, index = 0): Reminder {
  const { kind, id, date } = fields.target;
  return { ...fields, id: `${kind}:${id}:${date}:${index}`, isSnoozed: false };
}

function describeDayOffset(dayCount: number): string {
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

/** When a reminder fires, and how it names the appointment's date at that moment. */
function getReminderTiming(date: LocalDate, time: LocalTime, leadMinutes: number) {
  const fireAt = addMinutes(resolveInstant(date, time), -leadMinutes);
  return { fireAt, dayLabel: describeDayOffset(countDaysBetween(toLocalDate(fireAt), date)) };
}

function listEventReminders({ occurrences, formatTime }: ReminderSources): Reminder[] {
  return occurrences.flatMap(({ event, date }) => {
    const { id, title, start_time, location } = event;
    return listReminderMinutes(event).map((minutes, index) => {
      const { fireAt, dayLabel } = getReminderTiming(date, start_time ?? ALL_DAY_START, minutes);
      const when = start_time === null ? dayLabel : `${dayLabel} at ${formatTime(start_time)}`;
      const body = location ? `${when} · ${location}` : when;
      return buildReminder({ target: { kind: 'event', id, date }, fireAt, title, body }, index);
    });
  });
}

function listTodoReminders({ openTodos, formatTime }: ReminderSources): Reminder[] {
  return openTodos.flatMap(({ id, title, due_date, due_time, remind_min }) => {
    if (due_date === null || due_time === null || remind_min === null) return [];

    const { fireAt, dayLabel } = getReminderTiming(due_date, due_time, remind_min);
    const body = `${dayLabel} at ${formatTime(due_time)}`;
    return buildReminder({ target: { kind: 'todo', id, date: due_date }, fireAt, title, body });
  });
}

function listRoutineReminders(
  { routineLogs, user }: ReminderSources,
  date: LocalDate,
  today: LocalDate,
): Reminder[] {
  return routineLogs.flatMap((log) => {
    const { id, title, reminder_time } = log.routine;
    if (reminder_time === null || !needsReminderOn(log, date, today, user.week_start)) return [];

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

/** Reminders for routines and the review on `date`, including those whose time has passed. */
export function listDailyReminders(
  sources: ReminderSources,
  date: LocalDate,
  today: LocalDate,
): Reminder[] {
  return [...listRoutineReminders(sources, date, today), ...listReviewReminders(sources, date)];
}
