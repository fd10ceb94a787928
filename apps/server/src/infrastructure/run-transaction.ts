import type { Transaction } from '../database/database';
import { isTransientDatabaseError } from '../database/database-errors';
import type { Change } from './changes/change';
import type { ServerContext } from './server-context';

/** Inside a transaction, query only through `transaction`: a second connection can exhaust the pool. */
export interface TransactionScope {
  context: ServerContext;
  transaction: Transaction;
  now: Date;
  publishAfterCommit(change: Change): void;
}

export async function runTransaction<Result>(
  context: ServerContext,
  runOperation: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  function publishChanges(): void {
    for (const change of changes) context.changePublisher.publishChange(change);
  }
  try {
    const result = await context.database.runInTransaction((transaction) =>
      runOperation({
        context,
        transaction,
        now: context.clock.getNow(),
        publishAfterCommit: (change) => changes.push(change),
      }),
    );
    publishChanges();
    return result;
  } catch (error) {
    // The commit may have succeeded with only its reply lost. A needless change costs one refetch.
    if (isTransientDatabaseError(error)) publishChanges();
    throw error;
  }
}
