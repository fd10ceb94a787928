import type { Versioned } from '@potluck/contract/endpoint';
import type { EventSummary } from '@potluck/contract/events';
import { QueryObserver, type FetchQueryOptions, type QueryKey } from '@tanstack/react-query';
import type { ApiClient } from '../api-client';
import type { ObservableValue } from '../observable-value';
import { buildApiQuery, UPCOMING_EVENTS_REQUEST } from './api-query';
import { parseQueryKey } from './query-keys';
import type { ReadCache } from './read-cache';

/**
 * Keeps every upcoming event's detail and newest messages cached for offline use. The event list
 * carries each event's version, so only events that changed are fetched, one at a time.
 * Returns the function that stops it.
 */
export function prefetchUpcomingEvents(
  cache: ReadCache,
  apiClient: ApiClient,
  isOnline: ObservableValue<boolean>,
): () => void {
  const { queryClient } = cache;
  let pendingSummaries: EventSummary[] = [];
  let isPrefetching = false;
  let previousSummaries = cache.listUpcomingEvents();

  async function prefetchIfOutdated<Data extends Versioned, Key extends QueryKey>(
    options: FetchQueryOptions<Data, Error, Data, Key>,
    eventVersion: number,
  ): Promise<void> {
    const state = queryClient.getQueryState<Versioned>(options.queryKey);
    if (state?.data && !(state.isInvalidated && state.data.eventVersion !== eventVersion)) return;
    await queryClient.prefetchQuery(options);
  }

  async function prefetchEvent({ id: eventId, eventVersion, viewerRsvp }: EventSummary) {
    const detailQuery = buildApiQuery(apiClient, 'getEvent', { params: { eventId } });
    await prefetchIfOutdated(detailQuery, eventVersion);
    if (viewerRsvp !== 'declined') {
      return prefetchIfOutdated(cache.messages.buildHistoryQuery(eventId), eventVersion);
    }
    // A declined guest keeps the header only.
    queryClient.removeQueries({
      predicate(query) {
        const parsedKey = parseQueryKey(query.queryKey);
        const isEventContent = parsedKey.eventId === eventId && parsedKey.queryName !== 'getEvent';
        return isEventContent && query.getObserversCount() === 0;
      },
    });
  }

  async function prefetchPendingEvents(): Promise<void> {
    if (isPrefetching) return;
    isPrefetching = true;
    for (let summary; isOnline.getValue() && (summary = pendingSummaries.shift());) {
      await prefetchEvent(summary);
    }
    isPrefetching = false;
  }

  /** An event that leaves the upcoming list must be in the past list before the connection is lost. */
  function prefetchPastList(): void {
    const summaries = cache.listUpcomingEvents();
    const eventIds = new Set(summaries.map(({ id }) => id));
    const hasRemovedEvent = previousSummaries.some(({ id }) => !eventIds.has(id));
    previousSummaries = summaries;
    const pastListQuery = buildApiQuery(apiClient, 'listEvents', { query: { period: 'past' } });
    if (hasRemovedEvent || !queryClient.getQueryData(pastListQuery.queryKey)) {
      void queryClient.prefetchQuery({ ...pastListQuery, staleTime: 0 });
    }
  }

  const listObserver = new QueryObserver(
    queryClient,
    buildApiQuery(apiClient, 'listEvents', UPCOMING_EVENTS_REQUEST),
  );
  // The observer keeps the list in use on every screen, so that each invalidation refetches it.
  const unsubscribeFromList = listObserver.subscribe(() => {});
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((cacheEvent) => {
    if (cacheEvent.type !== 'updated') return;
    const { action, query } = cacheEvent;
    const isListFetched = action.type === 'success' && query === listObserver.getCurrentQuery();
    if (!isListFetched && action.type !== 'invalidate') return;
    if (isListFetched) prefetchPastList();
    pendingSummaries = [...cache.listUpcomingEvents()];
    void prefetchPendingEvents();
  });

  return () => {
    pendingSummaries = [];
    unsubscribeFromCache();
    unsubscribeFromList();
  };
}
