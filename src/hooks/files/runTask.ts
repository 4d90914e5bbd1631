import type { Task } from '@domain/files/task';

const SLICE_DURATION_MS = 20;

/** Each report renders the screen, which shows whole percentages. */
const MIN_PROGRESS_INCREMENT = 0.01;

export type RunOptions = { onProgress?: (progress: number) => void; signal?: AbortSignal };

/** React Native's `AbortSignal` lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The task was aborted.');
}

/** Runs `task` in short slices, between which the screen paints. Rejects once `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: RunOptions = {},
): Promise<Result> {
  let reportedProgress = 0;
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    throwIfAborted(signal);

    const sliceEnd = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;
    if (step.value - reportedProgress >= MIN_PROGRESS_INCREMENT) {
      reportedProgress = step.value;
      onProgress?.(reportedProgress);
    }
  }
}
