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

/** Runs `task` as the part of a larger task that lies between the progress `from` and `to`. */
export function* runSubtask<Result>(from: number, to: number, task: Task<Result>): Task<Result> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
