import type { DayContents, DeviceOccurrence } from './dayContents';
import type { LaterRound } from './laterRounds';
import type { Session } from './sessions';
import type { Occurrence } from '../events/occurrences';
import type { DiaryEntry, Goal, Todo } from '../records/types';

/** A row of the day's list or of the agenda, a chip of the week, or a title in a cell. */
export type CalendarItem =
  | { kind: 'achievement'; key: string; goal: Goal }
  | { kind: 'event'; key: string; occurrence: Occurrence }
  | { kind: 'deviceEvent'; key: string; occurrence: DeviceOccurrence }
  | { kind: 'deadline'; key: string; goal: Goal }
  | ({ kind: 'session'; key: string } & Session)
  | { kind: 'todo'; key: string; todo: Todo }
  | ({ kind: 'laterRound'; key: string } & LaterRound)
  | { kind: 'diary'; key: string; entry: DiaryEntry };

export type ItemOfKind<Kind extends CalendarItem['kind']> = Extract<CalendarItem, { kind: Kind }>;

export type ItemSources = Partial<DayContents>;

function mapItems<Source>(
  sources: readonly Source[] | undefined,
  createItem: (source: Source) => CalendarItem,
): CalendarItem[] {
  return sources?.map(createItem) ?? [];
}

/** Ordered by kind, and within a kind as in `sources`. An achievement replaces its goal's deadline. */
export function listItems(sources: ItemSources): CalendarItem[] {
  const entries = sources.diaryEntry ? [sources.diaryEntry] : [];
  const deadlines = sources.deadlines?.filter((goal) => !sources.achievements?.includes(goal));
  return [
    mapItems(sources.achievements, (goal) => ({
      kind: 'achievement',
      key: `${goal.id}/achievement`,
      goal,
    })),
    mapItems(sources.occurrences, (occurrence) => ({
      kind: 'event',
      key: occurrence.key,
      occurrence,
    })),
    mapItems(sources.deviceOccurrences, (occurrence) => ({
      kind: 'deviceEvent',
      key: occurrence.key,
      occurrence,
    })),
    mapItems(deadlines, (goal) => ({ kind: 'deadline', key: goal.id, goal })),
    mapItems(sources.sessions, (session) => ({
      kind: 'session',
      key: `${session.routine.id}/${session.date}`,
      ...session,
    })),
    mapItems(sources.todos, (todo) => ({ kind: 'todo', key: todo.id, todo })),
    mapItems(sources.laterRounds, (round) => ({
      kind: 'laterRound',
      key: `${round.todo.id}/${round.date}`,
      ...round,
    })),
    mapItems(entries, (entry) => ({ kind: 'diary', key: entry.id, entry })),
  ].flat();
}

export function isEventItem(item: CalendarItem): item is ItemOfKind<'event' | 'deviceEvent'> {
  return item.kind === 'event' || item.kind === 'deviceEvent';
}

export function isFreeEvent(item: CalendarItem): boolean {
  return item.kind === 'deviceEvent' && item.occurrence.isFree;
}

export function isItemDone(item: CalendarItem): boolean {
  return (item.kind === 'todo' && item.todo.done) || (item.kind === 'session' && item.isChecked);
}

export function getItemTitle(item: CalendarItem): string {
  switch (item.kind) {
    case 'event':
    case 'deviceEvent':
      return item.occurrence.event.title;
    case 'achievement':
    case 'deadline':
      return item.goal.title;
    case 'session':
      return item.routine.title;
    case 'todo':
    case 'laterRound':
      return item.todo.title;
    case 'diary':
      return 'Diary';
  }
}
