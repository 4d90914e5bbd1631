import type { DayContents } from './dayContents';
import type { Occurrence } from '../events/occurrences';
import type { Goal, Todo } from '../records/types';

/** A row of the day's list or of the agenda. */
export type CalendarItem =
  | { kind: 'event'; key: string; occurrence: Occurrence }
  | { kind: 'deadline'; key: string; goal: Goal }
  | { kind: 'todo'; key: string; todo: Todo };

export type ItemSources = Pick<DayContents, 'occurrences' | 'deadlines' | 'todos'>;

export function listItems({ occurrences, deadlines, todos }: ItemSources): CalendarItem[] {
  return [
    ...occurrences.map((occurrence) => ({
      kind: 'event' as const,
      key: occurrence.key,
      occurrence,
    })),
    ...deadlines.map((goal) => ({ kind: 'deadline' as const, key: goal.id, goal })),
    ...todos.map((todo) => ({ kind: 'todo' as const, key: todo.id, todo })),
  ];
}
