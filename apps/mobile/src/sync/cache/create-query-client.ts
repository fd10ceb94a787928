import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isRejection, isTransientServerError } from '../api-errors';
import { computeRetryDelay, type SyncTiming } from '../sync-timing';
import { parseQueryKey } from './query-keys';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

export function createQueryClient(timing: SyncTiming): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    // Cached data outlives a failed refresh, but not the viewer's access to it.
    onError(error, failedQuery) {
      if (!isRejection(error)) return;
      failedQuery.setState({ data: undefined });
      if (error.code !== 'EVENT_NOT_FOUND') return;
      const { eventId } = parseQueryKey(failedQuery.queryKey);
      for (const query of queryCache.getAll()) {
        if (eventId && parseQueryKey(query.queryKey).eventId === eventId) {
          query.setState({ data: undefined, error, status: 'error' });
        }
      }
    },
  });

  // `ConnectionMonitor` decides what "online" means, and its resume signal causes the refetches.
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchInterval: ({ state }) =>
          isTransientServerError(state.error) && timing.maxRetryDelayMs,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientServerError(error),
        retryDelay: (retryCount) => computeRetryDelay(timing, retryCount + 1),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
