import type { LocalDate } from '../dates/localDate';
import type { Occurrence } from '../events/occurrences';
import type { Goal, Todo } from '../records/types';
import type { DayContents } from './dayContents';

/** A row of the day's list or of the agenda. */
export type CalendarItem = { key: string; date: LocalDate } & (
  | { kind: 'event'; occurrence: Occurrence }
  | { kind: 'deadline'; goal: Goal }
  | { kind: 'todo'; todo: Todo }
);

export type ItemSources = Pick<DayContents, 'occurrences' | 'deadlines' | 'todos'>;

/** Events, then deadlines, then to-dos. `undatedDate` is the date of a to-do without a due date. */
export function listItems(sources: ItemSources, undatedDate: LocalDate): CalendarItem[] {
  return [
    ...sources.occurrences.map((occurrence): CalendarItem => ({
      kind: 'event',
      key: occurrence.key,
      date: occurrence.date,
      occurrence,
    })),
    ...sources.deadlines.map((goal): CalendarItem => ({
      kind: 'deadline',
      key: goal.id,
      date: goal.deadline,
      goal,
    })),
    ...sources.todos.map((todo): CalendarItem => ({
      kind: 'todo',
      key: todo.id,
      date: todo.due_date ?? undatedDate,
      todo,
    })),
  ];
}
