import { randomUUID } from 'node:crypto';
import { FakeConnectivity } from '@potluck/dev-app/src/fake-connectivity';
import { FakeStorage } from '@potluck/dev-app/src/fake-storage';
import { FakeTokenStorage } from '@potluck/dev-app/src/fake-token-storage';
import { buildApiQuery } from '@potluck/mobile/src/sync/cache/api-query';
import { applyOutboxEntries } from '@potluck/mobile/src/sync/outbox/apply-outbox-entries';
import { eventWriteOutbox } from '@potluck/mobile/src/sync/outbox/event-writes';
import { listQueuedMessages } from '@potluck/mobile/src/sync/outbox/list-queued-messages';
import { SyncRuntime } from '@potluck/mobile/src/sync/sync-runtime';
import { QueryObserver } from '@tanstack/react-query';
import { onTestFinished, vi } from 'vitest';
import { FaultyNetwork } from './faulty-network';

const TEST_TIMING = {
  requestTimeoutMs: 60_000,
  pingIntervalMs: 60_000,
  minRetryDelayMs: 2,
  maxRetryDelayMs: 30,
  frameBatchIntervalMs: 20,
  cacheSaveIntervalMs: 10,
};

/** Repeats `runAssertions` until it stops throwing. */
export function waitUntilPassing(runAssertions) {
  return vi.waitFor(runAssertions, { timeout: 30_000, interval: 10 });
}

/** One installation of the app without its screens: the real sync layer on fake storage. */
export class TestDevice {
  /** `user` is an account or a link guest from the server's test data. */
  constructor(server, user, eventId, { storage = new FakeStorage(), timing } = {}) {
    Object.assign(this, { user, eventId, storage });
    this.timing = { ...TEST_TIMING, ...timing };
    this.network = new FaultyNetwork(server.address);
    this.connectivity = new FakeConnectivity();
    this.tokenStorage = new FakeTokenStorage(user.token ? { session: user.token } : {});
    this.unsubscribeCallbacks = [];
    onTestFinished(() => this.stop());
  }

  async start() {
    const { network, storage, tokenStorage, connectivity, user, eventId } = this;
    const adapters = { network, storage, tokenStorage, connectivity, generateId: randomUUID };
    this.runtime = new SyncRuntime(adapters, this.timing);
    await this.runtime.start();
    if (user.smsLinkToken && tokenStorage.tokens.size === 0) {
      await this.runtime.openPersonalLink(user.smsLinkToken);
    }
    this.linkClient = await this.runtime.findLinkClient(eventId);
    return this;
  }

  /** A force-quit: nothing is saved on the way out, and requests in transit still reach the server. */
  async stop() {
    for (const unsubscribe of this.unsubscribeCallbacks.splice(0)) unsubscribe();
    this.runtime?.stop();
    await Promise.allSettled(this.network.pendingDeliveries);
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  get syncClient() {
    return this.linkClient ?? this.runtime.account.getSyncClient();
  }

  get outbox() {
    return this.syncClient.outboxes.getOutbox(eventWriteOutbox);
  }

  /** Observes the queries that the event's screens observe. */
  openEvent() {
    const { cache, apiClient } = this.syncClient;
    for (const options of [
      buildApiQuery(apiClient, 'getEvent', { params: { eventId: this.eventId } }),
      cache.messages.buildHistoryQuery(this.eventId),
    ]) {
      const observer = new QueryObserver(cache.queryClient, options);
      this.unsubscribeCallbacks.push(observer.subscribe(() => {}));
    }
  }

  /** Resolves with the id of the new entry. Options other than `body` are path parameters. */
  async enqueueWrite(endpointName, { body, ...params }) {
    const request = { params: { eventId: this.eventId, participantId: 'me', ...params }, body };
    const storageWrite = this.syncClient.enqueueWrite({ endpointName, request });
    const entryId = this.listEntries().at(-1).id;
    await storageWrite;
    return entryId;
  }

  sendMessage(body) {
    return this.enqueueWrite('sendMessage', { body: { id: randomUUID(), body } });
  }

  listEntries(status) {
    return this.outbox.entries.getValue().filter((entry) => !status || entry.status === status);
  }

  /** What the event's screens would render. */
  getView() {
    const { cache } = this.syncClient;
    const detail = cache.getResponse('getEvent', { params: { eventId: this.eventId } });
    const history = cache.messages.getHistory(this.eventId);
    return {
      detail: detail && applyOutboxEntries(detail, this.listEntries()),
      messages: history?.messages,
      queuedMessages: listQueuedMessages(history, this.listEntries()),
    };
  }

  getStoredText() {
    return [...this.storage.values].join();
  }
}
