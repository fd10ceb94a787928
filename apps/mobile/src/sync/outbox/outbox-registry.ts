import type { ApiClient } from '../api-client';
import type { ReadCache } from '../cache/read-cache';
import { ObservableValue } from '../observable-value';
import type { PrincipalStorage } from '../principal-storage';
import type { SyncEnvironment } from '../sync-environment';
import { eventWriteOutbox } from './event-writes';
import { Outbox } from './outbox';
import { isEntryApplicable, type OutboxDefinition } from './outbox-entry';
import { readMarkerOutbox } from './read-markers';

/** The outboxes of one principal, connected to its cache. */
export class OutboxRegistry {
  readonly pendingEntryCount = new ObservableValue(0);
  private readonly outboxesByName = new Map<string, Outbox<unknown>>();
  private isRunning = false;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly storage: PrincipalStorage,
    private readonly apiClient: ApiClient,
    private readonly cache: ReadCache,
  ) {
    this.getOutbox(eventWriteOutbox);
    this.getOutbox(readMarkerOutbox);
  }

  /** Creates the outbox on first use, which also resumes its stored entries. */
  getOutbox<Write>(definition: OutboxDefinition<Write>): Outbox<Write> {
    const existingOutbox = this.outboxesByName.get(definition.name);
    if (existingOutbox) return existingOutbox as Outbox<Write>;

    const outbox = new Outbox(definition, {
      environment: this.environment,
      storage: this.storage,
      apiClient: this.apiClient,
      onEntrySettled: ({ eventId, write }) => {
        const resourceTypes = definition.listChangedResourceTypes(write);
        void this.cache.refreshEventQueries(eventId, resourceTypes);
        // An RSVP also stores its party in the profile.
        if (resourceTypes.includes('participants')) void this.cache.refreshProfile();
      },
    });
    this.outboxesByName.set(definition.name, outbox as Outbox<unknown>);
    outbox.entries.subscribe(() => this.countPendingEntries());
    if (this.isRunning) void outbox.start();
    return outbox;
  }

  async start(): Promise<void> {
    this.isRunning = true;
    await Promise.all(this.listOutboxes().map((outbox) => outbox.start()));
  }

  stop(): void {
    this.isRunning = false;
    for (const outbox of this.listOutboxes()) outbox.stop();
  }

  async resumeStoredEntries(): Promise<void> {
    await Promise.all(this.listOutboxes().map((outbox) => outbox.resumeStoredEntries()));
  }

  flushEntries(): void {
    for (const outbox of this.listOutboxes()) outbox.flushEntries();
  }

  /** Removes the acknowledged entries that every cached read reflects. A failure leaves them for the next call. */
  async removeAppliedEntries(): Promise<void> {
    const removals = this.listOutboxes().map((outbox) =>
      outbox.removeEntries((entry) => {
        if (entry.status !== 'acknowledged') return false;
        const resourceTypes = outbox.definition.listChangedResourceTypes(entry.write);
        const cachedVersion = this.cache.getOldestEventVersion(entry.eventId, resourceTypes);
        return !isEntryApplicable(entry, cachedVersion);
      }),
    );
    await Promise.allSettled(removals);
  }

  async removeAllEntries(): Promise<void> {
    await Promise.all(this.listOutboxes().map((outbox) => outbox.removeEntries(() => true)));
  }

  private listOutboxes(): Outbox<unknown>[] {
    return [...this.outboxesByName.values()];
  }

  private countPendingEntries(): void {
    const entries = this.listOutboxes()
      .filter(({ definition }) => definition.name !== readMarkerOutbox.name)
      .flatMap((outbox) => outbox.entries.getValue());
    this.pendingEntryCount.setValue(entries.filter(({ status }) => status === 'pending').length);
  }
}
