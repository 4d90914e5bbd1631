import {
  formatDuration,
  formatNumber,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
} from '@/shared/format';
import { toLocalDate, type Instant } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay } from '@domain/dates/localTime';
import type { Todo } from '@domain/records/types';
import { truncateText } from '@domain/text/text';
import {
  buildMissingSuccessor,
  findRoundAfterSkip,
  hasTouchedSuccessor,
} from '@domain/todos/actions';
import type { TodoIndex } from '@domain/todos/rounds';

/** Leaves room in a toast for what happened to the to-do. */
const MAX_SUBJECT_LENGTH = 32;

/** "tomorrow" or "Thu 14 Jan" */
export function formatDayInSentence(date: LocalDate, today: LocalDate): string {
  const label = formatRelativeDay(date, today);
  return /\d/.test(label) ? label : label.toLowerCase();
}

type TodoTiming = Pick<Todo, 'due_date' | 'due_time' | 'duration_min'>;

/** "15:00", "14:00 – 16:00" or "45 min" */
export function describeTime({ due_time, duration_min }: TodoTiming): string | null {
  if (due_time === null) return duration_min === null ? null : formatDuration(duration_min);
  if (duration_min === null) return formatTime(due_time);
  const endMinute = (toMinuteOfDay(due_time) + duration_min) % MINUTES_PER_DAY;
  return formatTimeRange(due_time, fromMinuteOfDay(endMinute));
}

/** "Tomorrow, 15:00", "Fri 12 Feb, 14:00 – 16:00" or "Today, 45 min" */
export function describeDueDate(todo: TodoTiming, today: LocalDate): string | null {
  if (todo.due_date === null) return null;
  return [formatRelativeDay(todo.due_date, today), describeTime(todo)].filter(Boolean).join(', ');
}

/** "“Call Sam”" or "3 to-dos" */
export function describeSubject(todos: readonly Todo[]): string {
  const [todo] = todos;
  if (!todo || todos.length > 1) return `${formatNumber(todos.length)} to-dos`;
  const title = truncateText(todo.title, MAX_SUBJECT_LENGTH);
  return title === todo.title ? `“${title}”` : `“${title.trimEnd()}…”`;
}

export function describeAddition(todos: readonly Todo[], today: LocalDate): string {
  const [todo] = todos;
  if (!todo || todos.length > 1) return `${describeSubject(todos)} added`;
  const target = todo.due_date ? `for ${formatDayInSentence(todo.due_date, today)}` : 'to Anytime';
  return `To-do added ${target}`;
}

export function describeCompletedTodos(
  todos: readonly Todo[],
  now: Instant,
  todoIndex: TodoIndex,
): string {
  const [todo] = todos;
  const successor = todo && todos.length === 1 ? buildMissingSuccessor(todo, now, todoIndex) : null;
  const nextDate = successor?.due_date;
  const message = `${describeSubject(todos)} completed`;
  if (!nextDate) return message;
  return `${message}. Next due ${formatDayInSentence(nextDate, toLocalDate(now))}`;
}

export function describeReopening(todos: readonly Todo[], todoIndex: TodoIndex): string {
  const message = `${describeSubject(todos)} reopened`;
  if (!todos.some((todo) => hasTouchedSuccessor(todo, todoIndex))) return message;
  return todos.length === 1
    ? `${message}. The next one has changed, so it stays`
    : `${message}. Next ones that have changed stay`;
}

export function describeSkip(todo: Todo, today: LocalDate): string {
  const nextRound = findRoundAfterSkip(todo, today);
  const message = `${describeSubject([todo])} skipped`;
  if (!nextRound) return message;
  return `${message}. Next due ${formatDayInSentence(nextRound.due_date, today)}`;
}

export function describeMove(todos: readonly Todo[], date: LocalDate | null, now: Instant): string {
  const target = date ? formatDayInSentence(date, toLocalDate(now)) : 'Anytime';
  return `${describeSubject(todos)} moved to ${target}`;
}
