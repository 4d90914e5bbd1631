import { createSortKeys } from './manualOrder';
import { groupBy } from '../collections';
import type { Instant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { putRow, updateRow, type Mutation } from '../records/mutations';
import type { TodoListRow } from '../records/types';
import { buildRow } from '../records/validation';
import { foldText } from '../text/search';
import { compareStrings } from '../text/text';
import { suggestVisionColor } from '../visions/visionColor';

/** A list as users see it. `namesakeIds` are the other rows that it stands for. */
export type NamedList = TodoListRow & { namesakeIds?: readonly Id[] };

type ListContext = { lists: readonly NamedList[]; userId: Id; now: Instant };

type ListFields = Pick<TodoListRow, 'title' | 'color'>;

type ListCreation = { list: TodoListRow; mutations: Mutation[] };

/** Equal for names that differ only in case, accents and separators: "Side project", "side-project". */
export function getNameKey(name: string): string {
  return foldText(name).replace(/[\s_-]/g, '');
}

/**
 * One list for each name. Offline devices can give one name to several rows, by a rename or under
 * different derived ids. The oldest row supplies the values.
 */
export function joinNamesakes(rows: readonly TodoListRow[]): NamedList[] {
  const oldestFirst = [...rows].sort(
    (left, right) =>
      compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id),
  );
  const groups = groupBy(oldestFirst, ({ title }) => getNameKey(title));
  return [...groups.values()].flatMap(([oldest, ...namesakes]) =>
    oldest && namesakes.length > 0
      ? { ...oldest, namesakeIds: namesakes.map(({ id }) => id) }
      : (oldest ?? []),
  );
}

export function listRowIds({ id, namesakeIds = [] }: NamedList): Id[] {
  return [id, ...namesakeIds];
}

/** Each of `lists` under the id of every row that it stands for. */
export function indexListsById(lists: readonly NamedList[]): Map<Id | null, NamedList> {
  return new Map(lists.flatMap((list) => listRowIds(list).map((id) => [id, list] as const)));
}

export function findListById(lists: readonly NamedList[], id?: Id | null): NamedList | undefined {
  return id ? lists.find((list) => list.id === id || list.namesakeIds?.includes(id)) : undefined;
}

/** Accompanies an edit of `list`, so that its rows keep one name. */
export function renameNamesakes(list: NamedList, title: string): Mutation[] {
  if (title === list.title) return [];
  return (list.namesakeIds ?? []).map((id) => updateRow('todo_lists', id, { title }));
}

export function findListByName(
  lists: readonly TodoListRow[],
  name: string,
): TodoListRow | undefined {
  return lists.find((list) => getNameKey(list.title) === getNameKey(name));
}

/**
 * Derived from the name, so that devices that create the same list offline write one row. A list
 * that was created under this name and renamed since still holds its id, so the next one is used.
 */
function deriveListId(name: string, { lists, userId }: ListContext): Id {
  for (let attempt = 0; ; attempt += 1) {
    const id = deriveId(userId, `list/${getNameKey(name)}/${attempt}`);
    if (!findListById(lists, id)) return id;
  }
}

/**
 * Creates a list from valid fields. It is a put, because an insert would lose to an earlier deletion
 * of a list with the same name that this device has not pulled.
 */
export function createList({ title, color }: ListFields, context: ListContext): ListCreation {
  const [sortKey] = createSortKeys(context.now, 1);
  const id = deriveListId(title, context);
  const list = buildRow('todo_lists', { id, title, color, sort_key: sortKey }, context.now);
  return { list, mutations: [putRow('todo_lists', list)] };
}

/** The list called `title`, which must be valid, and the mutations that create it if it is new. */
export function findOrCreateList(
  title: string,
  context: ListContext,
  color: string = suggestVisionColor(context.lists),
): ListCreation {
  const existingList = findListByName(context.lists, title);
  if (existingList) return { list: existingList, mutations: [] };
  return createList({ title, color }, context);
}
