/** Leaves the screen's first frames to rendering. */
const DEFAULT_DELAY_MS = 200;
const TICK_DURATION_MS = 8;

/** Runs `tasks` in order, in short ticks, and returns the function that cancels the remaining ones. */
export function scheduleIdleTasks(
  tasks: readonly (() => void)[],
  delayMs = DEFAULT_DELAY_MS,
): () => void {
  const queue = [...tasks];
  let timer = setTimeout(runTick, delayMs);

  function runTick() {
    const deadline = performance.now() + TICK_DURATION_MS;
    while (queue.length > 0 && performance.now() < deadline) queue.shift()?.();
    if (queue.length > 0) timer = setTimeout(runTick, 0);
  }

  return () => clearTimeout(timer);
}
