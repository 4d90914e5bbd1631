import type { DayContents } from './dayContents';
import type { Occurrence } from '../events/occurrences';
import type { DiaryEntry, Goal, Todo } from '../records/types';

/** A row of the day's list or of the agenda. */
export type CalendarItem =
  | { kind: 'event'; key: string; occurrence: Occurrence }
  | { kind: 'deadline'; key: string; goal: Goal }
  | { kind: 'todo'; key: string; todo: Todo }
  | { kind: 'diary'; key: string; entry: DiaryEntry };

export type ItemSources = Pick<DayContents, 'occurrences' | 'deadlines' | 'todos'> & {
  diaryEntry?: DiaryEntry | null;
};

export function listItems({
  occurrences,
  deadlines,
  todos,
  diaryEntry: entry,
}: ItemSources): CalendarItem[] {
  return [
    ...occurrences.map((occurrence) => ({
      kind: 'event' as const,
      key: occurrence.key,
      occurrence,
    })),
    ...deadlines.map((goal) => ({ kind: 'deadline' as const, key: goal.id, goal })),
    ...todos.map((todo) => ({ kind: 'todo' as const, key: todo.id, todo })),
    ...(entry ? [{ kind: 'diary' as const, key: entry.id, entry }] : []),
  ];
}
