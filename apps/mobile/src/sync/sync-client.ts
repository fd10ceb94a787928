import type { EndpointName } from '@potluck/contract/endpoints';
import type { Principal } from '@potluck/domain/principal';
import {
  ApiClient,
  type ApiCredentials,
  type ApiResponse,
  type UntypedApiRequest,
} from './api-client';
import { persistQueryCache, QUERY_CACHE_STORAGE_NAME } from './cache/persist-query-cache';
import { prefetchUpcomingEvents } from './cache/prefetch-upcoming-events';
import { ReadCache } from './cache/read-cache';
import { RealtimeConnection } from './connection/realtime-connection';
import { applyOutboxEntries } from './outbox/apply-outbox-entries';
import { eventWriteOutbox, type EventWrite } from './outbox/event-writes';
import { OutboxRegistry } from './outbox/outbox-registry';
import { readMarkerOutbox } from './outbox/read-markers';
import { PrincipalStorage } from './principal-storage';
import type { SyncEnvironment } from './sync-environment';

function isProfileResponse(response: unknown): response is ApiResponse<'getProfile'> {
  return typeof response === 'object' && response !== null && 'profile' in response;
}

/** The API client, cache, outboxes and socket of one principal, or of nobody while signed out. */
export class SyncClient {
  /** Distinguishes two clients of the same principal. */
  readonly id: string;
  readonly principal: Principal | null;
  readonly apiClient: ApiClient;
  readonly storage: PrincipalStorage;
  readonly cache: ReadCache;
  readonly outboxes: OutboxRegistry;
  private readonly stopCallbacks: (() => void)[] = [];
  isStopped = false;

  constructor(
    private readonly environment: SyncEnvironment,
    credentials: ApiCredentials = {},
  ) {
    this.id = environment.generateId();
    this.principal = credentials.principal ?? null;
    this.apiClient = new ApiClient(environment, credentials);
    this.storage = new PrincipalStorage(environment.storage, this.principal);
    this.cache = new ReadCache(this.apiClient, environment.timing);
    this.outboxes = new OutboxRegistry(environment, this.storage, this.apiClient, this.cache);
  }

  /** Resolves once the stored cache and writes are loaded; it never waits for the network. */
  async start(): Promise<void> {
    const { timing, connectionMonitor } = this.environment;
    const stopPersisting = await persistQueryCache({
      queryClient: this.cache.queryClient,
      storage: this.storage,
      saveIntervalMs: timing.cacheSaveIntervalMs,
      listUpcomingEventIds: () => this.cache.listUpcomingEvents().map(({ id }) => id),
      onSaved: () => void this.outboxes.removeAppliedEntries(),
    });
    if (!this.isStopped) await this.outboxes.start();
    if (this.isStopped) return stopPersisting();

    this.stopCallbacks.push(stopPersisting, this.connectRealtime());
    if (this.principal?.type === 'session') {
      this.stopCallbacks.push(
        prefetchUpcomingEvents(this.cache, this.apiClient, connectionMonitor.isOnline),
      );
    }
  }

  stop(): void {
    this.isStopped = true;
    for (const stopService of this.stopCallbacks.splice(0)) stopService();
    this.outboxes.stop();
    this.cache.stop();
    this.storage.close();
  }

  /** After the credentials ended. Unsent writes and drafts stay for this principal's next sign-in. */
  stopAndEraseCache(): Promise<void> {
    this.stop();
    return this.storage.removeItem(QUERY_CACHE_STORAGE_NAME);
  }

  async stopAndEraseAllData(): Promise<void> {
    this.stop();
    await this.outboxes.removeAllEntries();
    await this.storage.removeAllItems();
  }

  /** Sends a write that bypasses the outbox, and resolves once the reads in use show its effect. */
  async sendMutation<Name extends EndpointName>(
    endpointName: Name,
    request?: UntypedApiRequest,
  ): Promise<ApiResponse<Name>> {
    await this.environment.connectionMonitor.requireConnection();
    const response = await this.apiClient.callEndpoint(endpointName, request);
    if (!this.principal) return response;
    if (isProfileResponse(response)) this.cache.setProfile(response);
    else await this.cache.refreshAfterMutation(endpointName, request?.params?.eventId);
    return response;
  }

  enqueueWrite(write: EventWrite): Promise<void> {
    const { params } = write.request;
    const { eventId } = params;
    const outbox = this.outboxes.getOutbox(eventWriteOutbox);
    const detail = this.cache.getResponse('getEvent', { params: { eventId } });
    const view = detail && applyOutboxEntries(detail, outbox.entries.getValue());
    const event = view?.event ?? this.cache.listUpcomingEvents().find(({ id }) => id === eventId);
    const item = view?.items.find(({ id }) => 'itemId' in params && id === params.itemId);
    return outbox.enqueueWrites(eventId, [
      { ...write, eventName: event?.name, itemName: item?.name },
    ]);
  }

  /** Only the newest marker of an event is kept, so a burst of messages causes few requests. */
  async markChatRead(eventId: string, lastReadSequenceNumber: number): Promise<void> {
    const outbox = this.outboxes.getOutbox(readMarkerOutbox);
    this.cache.clearUnreadCount(eventId);
    await Promise.allSettled([
      outbox.removeEntries((entry) => entry.eventId === eventId),
      outbox.enqueueWrites(eventId, [{ lastReadSequenceNumber }]),
    ]);
  }

  /** The socket is not the record: the cache catches up through ordinary reads after any interruption. */
  private connectRealtime(): () => void {
    const { connectionMonitor } = this.environment;
    const realtime = new RealtimeConnection(this.environment, {
      eventId: this.principal?.type === 'link' ? this.principal.eventId : undefined,
      headers: this.apiClient.getHeaders(),
      onOpen: () => void this.cache.refreshAllQueries(),
      onFrame: (frame) => this.cache.applyFrame(frame),
      // A refused handshake gives no reason. The reads reveal a lost connection or a revoked
      // credential, and serve as polling on a network that blocks WebSockets.
      onClose: () => {
        if (connectionMonitor.isOnline.getValue()) void this.cache.refreshAllQueries();
      },
    });
    realtime.ensureConnection();
    const unsubscribe = connectionMonitor.resumeCount.subscribe(() => {
      realtime.ensureConnection();
      this.outboxes.flushEntries();
      void this.cache.refreshAllQueries();
    });
    return () => {
      unsubscribe();
      realtime.closeSocket();
    };
  }
}
