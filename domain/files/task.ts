import { addToGroup } from '../collections';

/**
 * A long synchronous computation that yields its progress, from 0 to 1, between small steps. The
 * caller decides when to return to the event loop, so this layer needs no timers.
 */
export type Task<Result> = Generator<number, Result, void>;

export function* mapItems<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    yield results.length / items.length;
  }
  return results;
}

/** As `groupBy`. */
export function* groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Task<Map<Key, Item[]>> {
  const groups = new Map<Key, Item[]>();
  yield* mapItems(items, (item) => addToGroup(groups, getKey(item), item));
  return groups;
}

/** Runs `task` as the part of a larger task that lies between the progress `from` and `to`. */
export function* runSubtask<Result>(from: number, to: number, task: Task<Result>): Task<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Runs a task for each item in turn. Each takes an equal share of the progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item, index: number) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const task = createTask(item, index);
    results.push(yield* runSubtask(index / items.length, (index + 1) / items.length, task));
  }
  return results;
}
