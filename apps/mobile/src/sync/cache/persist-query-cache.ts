import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { PrincipalStorage } from '../principal-storage';
import { trimToNewestPage, type MessageHistory } from './message-history';
import { isServerQuery, parseQueryKey } from './query-keys';

export const QUERY_CACHE_STORAGE_NAME = 'query-cache';

/** Change it when a release cannot render the responses that an earlier one stored. */
const CACHE_FORMAT_VERSION = '1';
/** Queries of events that are not upcoming; the most recently fetched are kept. */
export const MAX_PERSISTED_PAST_QUERY_COUNT = 30;

type DehydratedQuery = DehydratedState['queries'][number];

interface PersistenceOptions {
  queryClient: QueryClient;
  storage: PrincipalStorage;
  saveIntervalMs: number;
  listUpcomingEventIds(): string[];
  onSaved(): void;
}

/** A restored query has data to draw at once and is refetched as soon as it is used. */
function convertToRestorableQuery(query: DehydratedQuery): DehydratedQuery {
  const { state, queryKey } = query;
  const isHistory = parseQueryKey(queryKey).queryName === 'messageHistory';
  return {
    ...query,
    state: {
      ...state,
      data: isHistory ? trimToNewestPage(state.data as MessageHistory) : state.data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function selectPersistedQueries(queries: DehydratedQuery[], upcomingEventIds: Set<string>) {
  const isRequired = ({ queryKey }: DehydratedQuery) => {
    const { eventId } = parseQueryKey(queryKey);
    return !eventId || upcomingEventIds.has(eventId);
  };
  const recentPastQueries = queries
    .filter((query) => !isRequired(query))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_PAST_QUERY_COUNT);
  return [...queries.filter(isRequired), ...recentPastQueries].map(convertToRestorableQuery);
}

/** Restores the stored cache, then saves each change. Resolves with the function that stops saving. */
export async function persistQueryCache(options: PersistenceOptions): Promise<() => void> {
  const { queryClient, storage } = options;
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_NAME,
    throttleTime: options.saveIntervalMs,
    storage: {
      getItem: (name) => storage.getItem(name),
      setItem: (name, value) => storage.setItem(name, value).then(options.onSaved),
      removeItem: (name) => storage.removeItem(name),
    },
    serialize({ clientState, ...metadata }) {
      const upcomingEventIds = new Set(options.listUpcomingEventIds());
      const queries = selectPersistedQueries(clientState.queries, upcomingEventIds);
      return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
    },
  });
  const persistOptions = { queryClient, persister, buster: CACHE_FORMAT_VERSION };
  // The library has removed an unreadable cache before it throws; the server refills it.
  await persistQueryClientRestore({ ...persistOptions, maxAge: Infinity }).catch(() => {});
  return persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      // By default one failed refetch would drop the query from storage.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && isServerQuery(query),
    },
  });
}
