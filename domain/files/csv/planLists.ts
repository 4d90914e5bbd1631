import { groupBy } from '../../collections';
import type { Mutation } from '../../records/mutations';
import type { TodoListRow } from '../../records/types';
import type { Fields } from '../../sync/mergeValues';
import { MAX_TITLE_LENGTH } from '../../text/text';
import { findOrCreateList, getNameKey } from '../../todos/namedLists';
import { suggestVisionColor } from '../../visions/visionColor';
import { shortenText, toSingleLine } from '../fitText';
import { saveSource } from '../importSources';
import { planAddition } from '../planAddition';
import type { SourceTodo } from '../sourceTodo';
import { mapItems, type Task } from '../task';
import type { PlanContext, PlanItem } from '../types';

/** The lists that a file names, stored or not, by the key of their import source. */
type ListsByKey = Map<string, TodoListRow>;

/** A name that no list has now keeps the id that an earlier import gave it. */
function resolveList(key: string, title: string, resolved: ListsByKey, context: PlanContext) {
  const { account, rows, userId, now } = context;
  const color = suggestVisionColor([...rows.todo_lists, ...resolved.values()]);
  const { list } = findOrCreateList(title, { lists: rows.todo_lists, userId, now }, color);
  const formerId = account.findSource(key)?.target_id ?? list.id;
  const storedList =
    account.findRow('todo_lists', list.id) ?? account.findRow('todo_lists', formerId);
  return storedList ?? { ...list, id: formerId };
}

/** Adds a link, or a null `list_id`, to each of `todos` that has a `listName`. */
export function* assignLists(todos: readonly SourceTodo[], context: PlanContext): Task<ListsByKey> {
  const lists: ListsByKey = new Map();
  const storedLists = groupBy(context.rows.todo_lists, ({ title }) => getNameKey(title));
  yield* mapItems(todos, (todo) => {
    const { listName, fields, paragraphs, adaptations } = todo;
    if (listName === undefined) return;
    const fullTitle = toSingleLine(listName);
    const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
    if (title !== fullTitle) {
      paragraphs.push(`List: ${fullTitle}`);
      adaptations.add('Its list’s name was too long, so all of it is in the note.');
    }
    const nameKey = getNameKey(title);
    const key = `list:${nameKey}`;
    // In a person's own table, a dash stands for no list.
    const hasList = todo.exportedId ? title !== '' : nameKey !== '';
    if (!hasList) {
      fields.list_id = null;
      return;
    }
    const list = lists.get(key) ?? resolveList(key, title, lists, context);
    lists.set(key, list);
    const matchingIds = storedLists.get(nameKey)?.map(({ id }) => id) ?? [];
    todo.links.push({ field: 'list_id', name: nameKey, preferredId: list.id, matchingIds });
  });
  return lists;
}

function getWrittenFields(mutation: Mutation): Fields {
  if (mutation.kind === 'delete') return {};
  return mutation.kind === 'update' ? mutation.patch : mutation.row;
}

/** Adds and records only the lists into which `todoItems` put a to-do. */
export function* planLists(
  lists: ListsByKey,
  todoItems: readonly PlanItem[],
  { account, now }: PlanContext,
): Task<{ items: PlanItem[]; mutations: Mutation[] }> {
  const usedIds = new Set<unknown>();
  const idsUsedByAdditions = new Set<unknown>();
  yield* mapItems(todoItems, ({ outcome, mutations }) => {
    for (const { list_id } of mutations.map(getWrittenFields)) {
      usedIds.add(list_id);
      if (outcome === 'added') idsUsedByAdditions.add(list_id);
    }
  });
  const usedLists = [...lists].filter(([, list]) => usedIds.has(list.id));

  const items: PlanItem[] = [];
  const mutations: Mutation[] = [];
  for (const [key, list] of usedLists) {
    const { id } = list;
    const source = { id: account.getSourceId(key), target_id: id, snapshots: { [id]: {} } };
    const stored = account.findSource(key);
    const sourceMutations = saveSource({ ...source, kind: 'item', modified_at: null }, stored, now);
    if (account.findRow('todo_lists', id)) {
      mutations.push(...sourceMutations);
      continue;
    }
    const addition = planAddition('todo_lists', list);
    items.push({
      ...addition,
      isOnlyForChanges: !idsUsedByAdditions.has(id),
      mutations: [...addition.mutations, ...sourceMutations],
    });
  }
  return { items, mutations };
}
