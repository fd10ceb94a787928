import DataLoader from 'dataloader';

export const MAX_BATCH_SIZE = 32;

/**
 * Returns a function whose calls within one event-loop iteration, for the same `owner`, become one
 * call of `runBatch`. The batch starts after all of them and nothing is cached. An idle server has
 * batches of one, and a busy one shares the cost of each statement.
 */
export function batchCalls<Owner extends object, Input, Output>(
  runBatch: (owner: Owner, inputs: readonly Input[]) => Promise<Output[]>,
): (owner: Owner, input: Input) => Promise<Output> {
  const loaders = new WeakMap<Owner, DataLoader<Input, Output>>();
  return (owner, input) => {
    let loader = loaders.get(owner);
    if (!loader) {
      loader = new DataLoader((inputs) => runBatch(owner, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
      });
      loaders.set(owner, loader);
    }
    return loader.load(input);
  };
}
