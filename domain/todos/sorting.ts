import { compareManualOrder } from './manualOrder';
import { PRIORITIES } from '../records/constants';
import type { Todo } from '../records/types';
import { compareStrings } from '../text/text';

export const TODO_SORTS = ['date', 'priority', 'manual'] as const;
export type TodoSort = (typeof TODO_SORTS)[number];

type Comparator = (left: Todo, right: Todo) => number;

function compareNullsLast(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return compareStrings(left, right);
}

const compareDue: Comparator = (left, right) =>
  compareNullsLast(left.due_date, right.due_date) ||
  compareNullsLast(left.due_time, right.due_time);

const comparePriority: Comparator = (left, right) =>
  PRIORITIES.indexOf(right.priority) - PRIORITIES.indexOf(left.priority);

const COMPARATORS: Record<TodoSort, Comparator> = {
  date: (left, right) =>
    compareDue(left, right) || comparePriority(left, right) || compareManualOrder(left, right),
  priority: (left, right) =>
    comparePriority(left, right) || compareDue(left, right) || compareManualOrder(left, right),
  manual: compareManualOrder,
};

export function sortTodos(todos: readonly Todo[], sort: TodoSort): Todo[] {
  return [...todos].sort(COMPARATORS[sort]);
}

/** The most recently completed to-do comes first. */
export function sortByCompletion(todos: readonly Todo[]): Todo[] {
  return [...todos].sort(
    (left, right) =>
      compareNullsLast(right.done_at, left.done_at) || compareManualOrder(left, right),
  );
}
