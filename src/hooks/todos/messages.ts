import { formatNumber, formatRelativeDay } from '@/shared/format';
import { toLocalDate, type Instant } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import type { Todo } from '@domain/records/types';
import {
  buildSuccessor,
  findRoundAfterSkip,
  hasTouchedSuccessor,
  type FindTodo,
} from '@domain/todos/actions';

/** "tomorrow" or "Thu 14 Jan" */
export function formatDayInSentence(date: LocalDate, today: LocalDate): string {
  const label = formatRelativeDay(date, today);
  return /\d/.test(label) ? label : label.toLowerCase();
}

export function describeSubject(todos: readonly Todo[]): string {
  return todos.length === 1 ? 'To-do' : `${formatNumber(todos.length)} to-dos`;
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
  findTodo: FindTodo,
): string {
  const [todo] = todos;
  const successor = todo && todos.length === 1 ? buildSuccessor(todo, now) : null;
  const nextDate = successor && !findTodo(successor.id) ? successor.due_date : null;
  if (!nextDate) return `${describeSubject(todos)} completed`;
  return `Completed. Next due ${formatDayInSentence(nextDate, toLocalDate(now))}`;
}

export function describeReopening(todos: readonly Todo[], findTodo: FindTodo): string {
  const message = `${describeSubject(todos)} reopened`;
  if (!todos.some((todo) => hasTouchedSuccessor(todo, findTodo))) return message;
  return todos.length === 1
    ? 'Reopened. The next one has your changes, so it stays'
    : `${message}. Next ones with your changes stay`;
}

export function describeSkip(todo: Todo, today: LocalDate): string {
  const nextRound = findRoundAfterSkip(todo, today);
  if (!nextRound) return 'Skipped';
  return `Skipped. Next due ${formatDayInSentence(nextRound.due_date, today)}`;
}

export function describeMove(todos: readonly Todo[], date: LocalDate | null, now: Instant): string {
  const target = date ? formatDayInSentence(date, toLocalDate(now)) : 'Anytime';
  return `${describeSubject(todos)} moved to ${target}`;
}
