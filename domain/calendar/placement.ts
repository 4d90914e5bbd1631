import { getItemTitle, isItemDone, type CalendarItem, type ItemOfKind } from './items';
import { canPlanOn, listOpenQuotas, type WeekContext } from './sessions';
import type { Interval } from './timeline';
import { sumBy } from '../collections';
import type { LocalDate } from '../dates/localDate';
import { fromMinuteOfDay } from '../dates/localTime';
import type { Id } from '../records/ids';
import { updateRow, type Mutation } from '../records/mutations';
import type { Routine, Todo } from '../records/types';
import type { RoutineLog } from '../routines/routineLog';
import { moveRound } from '../todos/schedule';
import { sortTodos } from '../todos/sorting';
import { isOverdue } from '../todos/views';

/** The `count` sessions of a routine that have no day yet. */
type QuotaItem = { kind: 'quota'; key: string; routine: Routine; count: number };

export type TrayItem = QuotaItem | ItemOfKind<'todo'>;

/** What can be dropped on a day. */
type MovableItem = QuotaItem | ItemOfKind<'event' | 'todo' | 'session'>;

/** An item that is dragged or selected. `sourceDate` is null for an item of the tray. */
export type PendingMove = { item: MovableItem; sourceDate: LocalDate | null };

export function isMovable(item: CalendarItem | TrayItem): item is MovableItem {
  if (item.kind === 'quota' || item.kind === 'event') return true;
  return (item.kind === 'todo' || (item.kind === 'session' && item.isPlanned)) && !isItemDone(item);
}

export function getMovableTitle(item: MovableItem): string {
  return item.kind === 'quota' ? item.routine.title : getItemTitle(item);
}

/** Only an event can move into the past. */
export function canMoveTo(
  { item, sourceDate }: PendingMove,
  date: LocalDate,
  today: LocalDate,
  findLog: (routineId: Id) => RoutineLog | undefined,
): boolean {
  if (date === sourceDate) return false;
  if (item.kind === 'event') return true;
  if (item.kind === 'todo') return date >= today;
  const log = findLog(item.routine.id);
  return log !== undefined && canPlanOn(log, date, today);
}

function isUnplaced(todo: Todo, today: LocalDate): boolean {
  return todo.due_date === null || isOverdue(todo, today);
}

/** The week's open sessions, then overdue to-dos, then undated ones. A past week has none. */
export function listTrayItems(
  logs: readonly RoutineLog[],
  openTodos: readonly Todo[],
  context: WeekContext,
): TrayItem[] {
  if (context.week.end < context.today) return [];
  const quotas = logs.flatMap((log): TrayItem[] => {
    const count = sumBy(listOpenQuotas(log, context), (quota) => quota.count);
    return count > 0 ? [{ kind: 'quota', key: log.routine.id, routine: log.routine, count }] : [];
  });
  const todos = openTodos.filter((todo) => isUnplaced(todo, context.today));
  return [
    ...quotas,
    ...sortTodos(todos, 'date').map((todo): TrayItem => ({ kind: 'todo', key: todo.id, todo })),
  ];
}

/**
 * The unplaced to-dos, and the untimed ones of `date`, that are no longer than `gap`. Those without
 * a duration come last. Repeating to-dos are left out, because a time applies to all their rounds.
 */
export function listFittingTodos(
  openTodos: readonly Todo[],
  date: LocalDate,
  gap: Interval,
  today: LocalDate,
): Todo[] {
  const candidates = openTodos
    .filter((todo) => isUnplaced(todo, today) || (todo.due_date === date && !todo.due_time))
    .filter((todo) => todo.rrule === null && (todo.duration_min ?? 0) <= gap.end - gap.start);
  return sortTodos(candidates, 'date').sort(
    (left, right) => Number(left.duration_min === null) - Number(right.duration_min === null),
  );
}

export function scheduleTodoInGap(todo: Todo, date: LocalDate, gap: Interval): Mutation {
  const due_time = fromMinuteOfDay(gap.start);
  return updateRow('todos', todo.id, { ...moveRound(todo, date), due_time });
}
