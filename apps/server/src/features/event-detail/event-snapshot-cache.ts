import { LRUCache } from 'lru-cache';
import type { PooledDatabase } from '../../database/database';
import { findSerializedSnapshot, parseEventSnapshot, type EventSnapshot } from './event-snapshot';

const MAX_CACHED_BYTES = 24 * 1024 * 1024;

interface CacheEntry {
  revision: string;
  /** A buffer is outside the JavaScript heap, which grows to a multiple of what it retains. */
  content: Buffer;
}

// Every guest refetches after a change, and `fetch` lets them share one load.
const entriesByEventId = new LRUCache<string, CacheEntry, PooledDatabase>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: ({ content }) => content.length,
  ignoreFetchAbort: true,
  async fetchMethod(eventId, _staleEntry, { context: database }) {
    const row = await findSerializedSnapshot(database, { eventId });
    return row && { revision: row.revision, content: Buffer.from(row.json) };
  },
});

/**
 * Every write to a snapshot's data advances the event's version, and the caller has just read
 * `revision` and its own membership from the database. The result is therefore never stale, and
 * it holds nothing that is particular to a viewer.
 */
export async function getEventSnapshot(
  database: PooledDatabase,
  eventId: string,
  revision: string,
): Promise<EventSnapshot | undefined> {
  // This waits for a running load, so the one that the second call joins began after `revision`.
  let entry = await entriesByEventId.fetch(eventId, { context: database });
  if (entry?.revision !== revision)
    entry = await entriesByEventId.fetch(eventId, { context: database, forceRefresh: true });
  return entry && parseEventSnapshot(entry.content.toString());
}
