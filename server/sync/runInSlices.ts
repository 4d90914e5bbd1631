import { setImmediate } from 'node:timers/promises';

const SLICE_DURATION_MS = 10;

/** Runs `steps` to its end, and serves other requests whenever it has used up a slice. */
export async function runInSlices<Result>(steps: Iterator<void, Result>): Promise<Result> {
  for (;;) {
    const sliceEnd = performance.now() + SLICE_DURATION_MS;
    let step = steps.next();
    while (!step.done && performance.now() < sliceEnd) step = steps.next();
    if (step.done) return step.value;
    await setImmediate();
  }
}
