import type { Query, QueryClient } from '@tanstack/react-query';

export type QueryPredicate = (query: Query) => boolean;

/**
 * Invalidates queries without cancelling a fetch. React Query alone loses an invalidation during
 * the first fetch and restarts later ones, so that a burst of frames would starve the query.
 */
export class QueryRefresher {
  private readonly queuedRefreshes = new Map<Query, Promise<void>>();
  private readonly batchedQueries = new Set<Query>();
  private batchTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly batchIntervalMs: number,
  ) {}

  /** Resolves once each matching query that is in use has the result of a request started after this call. */
  async refreshQueries(predicate: QueryPredicate): Promise<void> {
    await Promise.all(this.findQueries(predicate).map((query) => this.refreshQuery(query)));
  }

  /** Refreshes at once after a quiet interval, and otherwise when the current interval ends. */
  scheduleRefresh(predicate: QueryPredicate): void {
    for (const query of this.findQueries(predicate)) this.batchedQueries.add(query);
    if (this.batchTimer === undefined) this.flushBatch();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.batchTimer);
  }

  private findQueries(predicate: QueryPredicate): Query[] {
    return this.isStopped ? [] : this.queryClient.getQueryCache().findAll({ predicate });
  }

  private flushBatch(): void {
    this.batchTimer =
      this.batchedQueries.size > 0
        ? setTimeout(() => this.flushBatch(), this.batchIntervalMs)
        : undefined;
    for (const query of this.batchedQueries) void this.refreshQuery(query);
  }

  private async refreshQuery(query: Query): Promise<void> {
    this.batchedQueries.delete(query);
    if (query.state.fetchStatus === 'idle') return this.invalidateQuery(query);
    const queuedRefresh =
      this.queuedRefreshes.get(query) ??
      this.waitUntilIdle(query).then(() => {
        this.queuedRefreshes.delete(query);
        return this.invalidateQuery(query);
      });
    this.queuedRefreshes.set(query, queuedRefresh);
    return queuedRefresh;
  }

  private async invalidateQuery({ queryKey }: Query): Promise<void> {
    if (this.isStopped) return;
    await this.queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  }

  private waitUntilIdle(query: Query): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = this.queryClient.getQueryCache().subscribe((cacheEvent) => {
        if (cacheEvent.query !== query) return;
        if (cacheEvent.type !== 'removed' && query.state.fetchStatus !== 'idle') return;
        unsubscribe();
        resolve();
      });
    });
  }
}
