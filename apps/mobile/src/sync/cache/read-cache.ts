import type { Versioned } from '@potluck/contract/endpoint';
import type { EndpointName } from '@potluck/contract/endpoints';
import type { EventSummary } from '@potluck/contract/events';
import type { ResourceType, SocketFrame } from '@potluck/contract/socket';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient, ApiResponse, UntypedApiRequest } from '../api-client';
import type { SyncTiming } from '../sync-timing';
import { UPCOMING_EVENTS_REQUEST } from './api-query';
import { createQueryClient } from './create-query-client';
import { MessageCache } from './message-cache';
import { buildQueryKey, isQueryAffected, isServerQuery, parseQueryKey } from './query-keys';
import { QueryRefresher, type QueryPredicate } from './query-refresher';

/** Any change may restore access, as a new RSVP after a decline does, so failed queries match too. */
function matchEventChange(eventId: string, resourceTypes: ResourceType[]): QueryPredicate {
  return ({ queryKey, state }) =>
    isQueryAffected(queryKey, eventId, resourceTypes) ||
    (state.status === 'error' && parseQueryKey(queryKey).eventId === eventId);
}

/** The server counts unread messages, so that all devices of an account agree. */
function matchUnreadCounts(eventId: string): QueryPredicate {
  return ({ queryKey }) =>
    parseQueryKey(queryKey).queryName !== 'messageHistory' &&
    isQueryAffected(queryKey, eventId, ['messages']);
}

/** The queries of `eventId`, and those that belong to no event. */
function matchEventScope(eventId: string): QueryPredicate {
  return (query) =>
    isServerQuery(query) && (parseQueryKey(query.queryKey).eventId ?? eventId) === eventId;
}

/** The server's responses for one principal, and the rules for when each is fetched again. */
export class ReadCache {
  readonly queryClient: QueryClient;
  readonly messages: MessageCache;
  private readonly refresher: QueryRefresher;

  constructor(apiClient: ApiClient, timing: SyncTiming) {
    this.queryClient = createQueryClient(timing);
    this.refresher = new QueryRefresher(this.queryClient, timing.frameBatchIntervalMs);
    this.messages = new MessageCache(this.queryClient, apiClient, this.refresher);
  }

  getResponse<Name extends EndpointName>(endpointName: Name, request?: UntypedApiRequest) {
    return this.queryClient.getQueryData<ApiResponse<Name>>(buildQueryKey(endpointName, request));
  }

  setProfile({ profile }: ApiResponse<'getProfile'>): void {
    const queryKey = buildQueryKey('getProfile');
    // A fetch that started earlier would overwrite the new profile with the old one.
    void this.queryClient.cancelQueries({ queryKey });
    this.queryClient.setQueryData(queryKey, { profile });
  }

  /** Unlike `setQueryData`, `setState` leaves an invalidated query invalidated. */
  clearUnreadCount(eventId: string): void {
    const queryCache = this.queryClient.getQueryCache();
    const detailRequest = { params: { eventId } };
    const detail = this.getResponse('getEvent', detailRequest);
    if (detail?.viewer.unreadMessageCount) {
      queryCache
        .find({ queryKey: buildQueryKey('getEvent', detailRequest) })
        ?.setState({ data: { ...detail, viewer: { ...detail.viewer, unreadMessageCount: 0 } } });
    }
    const summaries = this.listUpcomingEvents();
    if (summaries.some(({ id, unreadMessageCount }) => id === eventId && unreadMessageCount > 0)) {
      const events = summaries.map((summary) =>
        summary.id === eventId ? { ...summary, unreadMessageCount: 0 } : summary,
      );
      queryCache
        .find({ queryKey: buildQueryKey('listEvents', UPCOMING_EVENTS_REQUEST) })
        ?.setState({ data: { events } });
    }
  }

  listUpcomingEvents(): EventSummary[] {
    return this.getResponse('listEvents', UPCOMING_EVENTS_REQUEST)?.events ?? [];
  }

  /** Whether a cached response shows that the principal takes part in the event. */
  hasEvent(eventId: string): boolean {
    const eventLists = this.queryClient.getQueriesData<ApiResponse<'listEvents'>>({
      queryKey: ['listEvents'],
    });
    return (
      this.getResponse('getEvent', { params: { eventId } }) !== undefined ||
      eventLists.some(([, response]) => response?.events.some(({ id }) => id === eventId))
    );
  }

  /** The oldest version among the cached reads that show `resourceTypes` of the event. */
  getOldestEventVersion(eventId: string, resourceTypes: ResourceType[]): number {
    const responses = this.queryClient
      .getQueriesData<Partial<Versioned>>({ predicate: matchEventChange(eventId, resourceTypes) })
      .map(([, response]) => response);
    const summary = this.listUpcomingEvents().find(({ id }) => id === eventId);
    return Math.min(...[...responses, summary].map((read) => read?.eventVersion ?? Infinity));
  }

  refreshAllQueries(): Promise<void> {
    return this.refresher.refreshQueries(isServerQuery);
  }

  refreshEventQueries(eventId: string, resourceTypes: ResourceType[]): Promise<void> {
    return this.refresher.refreshQueries(matchEventChange(eventId, resourceTypes));
  }

  refreshAfterMutation(endpointName: EndpointName, eventId: string | undefined): Promise<void> {
    if (!eventId) return this.refreshAllQueries();
    if (endpointName === 'blockParticipant') this.messages.dropOlderMessages(eventId);
    return this.refresher.refreshQueries(matchEventScope(eventId));
  }

  refreshProfile(): Promise<void> {
    return this.refresher.refreshQueries(
      ({ queryKey }) => parseQueryKey(queryKey).queryName === 'getProfile',
    );
  }

  applyFrame(frame: SocketFrame): void {
    if (frame.type === 'eventChanged') {
      this.refresher.scheduleRefresh(matchEventChange(frame.eventId, frame.changedResourceTypes));
    } else if (frame.type === 'messageAdded') {
      this.messages.addMessage(frame);
      this.refresher.scheduleRefresh(matchUnreadCounts(frame.eventId));
    }
  }

  stop(): void {
    this.refresher.stop();
  }
}
