import { ApiError } from '@potluck/contract/errors';
import type { ApiClient } from '../api-client';
import { hasErrorCode, isRejection } from '../api-errors';
import type { ObservableValue } from '../observable-value';
import { OUTBOX_NAME_PREFIX, type PrincipalStorage } from '../principal-storage';
import type { SyncEnvironment } from '../sync-environment';
import { computeRetryDelay } from '../sync-timing';
import type { OutboxDefinition, OutboxEntry } from './outbox-entry';
import { OutboxStore } from './outbox-store';

interface OutboxDependencies<Write> {
  environment: SyncEnvironment;
  storage: PrincipalStorage;
  apiClient: ApiClient;
  /** The server acknowledged or rejected `entry`. */
  onEntrySettled(entry: OutboxEntry<Write>): void;
}

/** Stores each write before sending it, and sends the writes of one event one at a time, in order. */
export class Outbox<Write> {
  readonly entries: ObservableValue<OutboxEntry<Write>[]>;
  private readonly store: OutboxStore<Write>;
  private readonly sendingEventIds = new Set<string>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private unsubscribeFromStorage: (() => void) | null = null;

  constructor(
    readonly definition: OutboxDefinition<Write>,
    private readonly dependencies: OutboxDependencies<Write>,
  ) {
    this.store = new OutboxStore(dependencies.storage, OUTBOX_NAME_PREFIX + definition.name);
    this.entries = this.store.entries;
  }

  async start(): Promise<void> {
    this.unsubscribeFromStorage = this.dependencies.storage.subscribeToExternalChanges(
      this.store.storageName,
      () => void this.store.loadEntries(),
    );
    await this.resumeStoredEntries();
  }

  async resumeStoredEntries(): Promise<void> {
    await this.store.loadEntries();
    this.flushEntries();
  }

  stop(): void {
    this.unsubscribeFromStorage?.();
    this.unsubscribeFromStorage = null;
    for (const timer of this.retryTimers.values()) clearTimeout(timer);
  }

  /** Resolves once all entries are durable, and rejects when the device cannot store them. */
  async enqueueWrites(eventId: string, writes: Write[]): Promise<void> {
    const newEntries = writes.map((write): OutboxEntry<Write> => ({
      id: this.dependencies.environment.generateId(),
      eventId,
      write,
      createdAt: new Date().toISOString(),
      status: 'pending',
      failedAttemptCount: 0,
    }));
    await this.store.updateEntries((entries) => [...entries, ...newEntries]);
    if (!this.retryTimers.has(eventId)) void this.sendEventEntries(eventId);
  }

  discardEntry(entryId: string): Promise<void> {
    return this.removeEntries(({ id }) => id === entryId);
  }

  async removeEntries(shouldRemove: (entry: OutboxEntry<Write>) => boolean): Promise<void> {
    const removedEntries = this.entries.getValue().filter(shouldRemove);
    if (removedEntries.length === 0) return;
    const removedIds = new Set(removedEntries.map(({ id }) => id));
    await this.store.updateEntries((entries) => entries.filter(({ id }) => !removedIds.has(id)));
    await Promise.allSettled(
      removedEntries.map(async ({ write }) => this.definition.releaseWrite?.(write)),
    );
  }

  /** Sends pending entries now, without waiting for their backoff. */
  flushEntries(): void {
    const eventIds = new Set(this.store.storedEntries.map(({ eventId }) => eventId));
    for (const eventId of eventIds) void this.sendEventEntries(eventId);
  }

  private get isRunning(): boolean {
    return this.unsubscribeFromStorage !== null;
  }

  private findNextEntry(eventId: string): OutboxEntry<Write> | undefined {
    const isOnline = this.dependencies.environment.connectionMonitor.isOnline.getValue();
    if (!this.isRunning || !isOnline) return undefined;
    return this.store.storedEntries.find(
      (entry) => entry.eventId === eventId && entry.status === 'pending',
    );
  }

  private async sendEventEntries(eventId: string): Promise<void> {
    if (this.sendingEventIds.has(eventId)) return;
    this.sendingEventIds.add(eventId);
    clearTimeout(this.retryTimers.get(eventId));
    this.retryTimers.delete(eventId);
    for (let entry; (entry = this.findNextEntry(eventId));) {
      try {
        await this.sendEntry(entry);
      } catch (error) {
        // After a 401 the queue pauses until the principal has credentials again.
        if (!hasErrorCode(error, 'UNAUTHENTICATED')) this.scheduleRetry(entry, error);
        break;
      }
    }
    this.sendingEventIds.delete(eventId);
  }

  private async sendEntry(entry: OutboxEntry<Write>): Promise<void> {
    try {
      const { eventVersion } = await this.definition.sendEntry(entry, this.dependencies.apiClient);
      await this.updateEntry(entry.id, { status: 'acknowledged', eventVersion, error: undefined });
    } catch (error) {
      if (!isRejection(error)) throw error;
      const { code, message, details } = error;
      await this.updateEntry(entry.id, { status: 'rejected', error: { code, message, details } });
    }
    this.dependencies.onEntrySettled(entry);
  }

  private scheduleRetry(
    { id, eventId, failedAttemptCount }: OutboxEntry<Write>,
    error: unknown,
  ): void {
    if (!this.isRunning) return;
    const retryAfterSeconds = (error instanceof ApiError && error.details.retryAfterSeconds) || 0;
    const delayMs = Math.max(
      retryAfterSeconds * 1000,
      computeRetryDelay(this.dependencies.environment.timing, failedAttemptCount + 1),
    );
    this.retryTimers.set(
      eventId,
      setTimeout(() => void this.sendEventEntries(eventId), delayMs),
    );
    // The retry does not depend on this count being saved.
    this.updateEntry(id, { failedAttemptCount: failedAttemptCount + 1 }).catch(() => {});
  }

  /** An acknowledgement is final, whatever another tab's attempt at the same entry returned. */
  private updateEntry(entryId: string, changes: Partial<OutboxEntry<Write>>): Promise<void> {
    return this.store.updateEntries((entries) =>
      entries.map((entry) =>
        entry.id === entryId && entry.status !== 'acknowledged' ? { ...entry, ...changes } : entry,
      ),
    );
  }
}
