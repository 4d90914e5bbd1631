import type { Task } from '@domain/files/task';

const SLICE_DURATION_MS = 20;

export type RunOptions = { onProgress?: (progress: number) => void; signal?: AbortSignal };

/** Runs `task` in short slices, between which the screen paints. Rejects once `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  { onProgress, signal }: RunOptions = {},
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new Error('The task was aborted.');

    const sliceEnd = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
  }
}
