import { createSortKeys } from './manualOrder';
import type { Instant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import type { TodoListRow } from '../records/types';
import { buildRow } from '../records/validation';
import { foldText } from '../text/search';
import { suggestVisionColor } from '../visions/visionColor';

type ListContext = { lists: readonly TodoListRow[]; userId: Id; now: Instant };

/** Equal for names that differ only in case, accents and separators: "Side project", "side-project". */
export function getNameKey(name: string): string {
  return foldText(name).replace(/[\s_-]/g, '');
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
    if (!lists.some((list) => list.id === id)) return id;
  }
}

/** The list called `title`, which must be valid, and the mutations that create it if it is new. */
export function findOrCreateList(
  title: string,
  context: ListContext,
  color: string = suggestVisionColor(context.lists),
): { list: TodoListRow; mutations: Mutation[] } {
  const { lists, now } = context;
  const existingList = findListByName(lists, title);
  if (existingList) return { list: existingList, mutations: [] };

  const [sortKey] = createSortKeys(now, 1);
  const id = deriveListId(title, context);
  const list = buildRow('todo_lists', { id, title, color, sort_key: sortKey }, now);
  return { list, mutations: [insertRow('todo_lists', list)] };
}
