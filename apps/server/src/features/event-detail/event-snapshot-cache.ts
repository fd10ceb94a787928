import { LRUCache } from 'lru-cache';
import type { PooledDatabase } from '../../database/database';
import { loadEventSnapshot, type EventSnapshot } from './event-snapshot';

const MAX_CACHED_ROW_COUNT = 100_000;

const snapshotsByEventId = new LRUCache<string, EventSnapshot>({
  maxSize: MAX_CACHED_ROW_COUNT,
  sizeCalculation: ({ participants, items }) => 1 + participants.length + items.length,
});

/**
 * Every write to a snapshot's data advances the event's version, and the caller has just read
 * `revision` and its own membership from the database. A cached snapshot is therefore never
 * stale, and it holds nothing that is particular to a viewer.
 */
export async function getEventSnapshot(
  database: PooledDatabase,
  eventId: string,
  revision: string,
): Promise<EventSnapshot | undefined> {
  const cachedSnapshot = snapshotsByEventId.get(eventId);
  if (cachedSnapshot?.revision === revision) return cachedSnapshot;
  const snapshot = await loadEventSnapshot(database, eventId);
  snapshotsByEventId.set(eventId, snapshot);
  return snapshot;
}
