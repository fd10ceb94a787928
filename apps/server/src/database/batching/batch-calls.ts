import DataLoader from 'dataloader';

export const MAX_BATCH_SIZE = 32;
const BUSY_COLLECTION_INTERVAL_MS = 4;

function createLoader<Input, Output>(runBatch: (inputs: readonly Input[]) => Promise<Output[]>) {
  let runningBatchCount = 0;
  return new DataLoader<Input, Output>(
    (inputs) => {
      runningBatchCount += 1;
      return runBatch(inputs).finally(() => (runningBatchCount -= 1));
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatchBatch) =>
        runningBatchCount > 0
          ? setTimeout(dispatchBatch, BUSY_COLLECTION_INTERVAL_MS)
          : setImmediate(dispatchBatch),
    },
  );
}

/**
 * Returns a function whose simultaneous calls for the same `owner` become one call of `runBatch`.
 * The batch starts after all of them and nothing is cached. It collects calls for one event-loop
 * iteration, or for a few milliseconds while an earlier batch runs, so a lone call never waits.
 */
export function batchCalls<Owner extends object, Input, Output>(
  runBatch: (owner: Owner, inputs: readonly Input[]) => Promise<Output[]>,
): (owner: Owner, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Owner, DataLoader<Input, Output>>();
  return (owner, input) => {
    const loader =
      loaders.get(owner) ?? createLoader((inputs: readonly Input[]) => runBatch(owner, inputs));
    loaders.set(owner, loader);
    return loader.load(input);
  };
}
