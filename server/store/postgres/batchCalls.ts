import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/**
 * Collects the calls made in one turn of the event loop, and runs them as one. A statement costs
 * far more than a row, so the cost of a request falls as the load rises, and an idle server
 * adds no delay. `runBatch` returns one output for each input, in the same order.
 */
export function batchCalls<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let openBatch: { inputs: Input[]; outputs: Promise<Output[]> } | undefined;

  function createBatch() {
    const inputs: Input[] = [];
    const outputs = waitForNextTurn().then(() => {
      openBatch = undefined;
      return runBatch(inputs);
    });
    return { inputs, outputs };
  }

  return async (input) => {
    openBatch ??= createBatch();
    const index = openBatch.inputs.push(input) - 1;
    return (await openBatch.outputs)[index] as Output;
  };
}
