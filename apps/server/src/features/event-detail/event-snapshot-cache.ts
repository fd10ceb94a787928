import { LRUCache } from 'lru-cache';
import type { PooledDatabase } from '../../database/database';
import { findSerializedSnapshot, parseEventSnapshot, type EventSnapshot } from './event-snapshot';

const MAX_CACHED_BYTES = 24 * 1024 * 1024;

interface CacheEntry {
  revision: string;
  /** A buffer is outside the JavaScript heap, which grows to a multiple of what it retains. */
  content: Buffer;
}

export type SnapshotReader = () => EventSnapshot;

const entriesByEventId = new LRUCache<string, CacheEntry>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: ({ content }) => content.length,
});

// Every guest refetches after a change. They resume together, so they share the parsed result too:
// 1,000 copies of a 1,000-guest event would fill the heap.
const runningLoads = new Map<string, Promise<SnapshotReader | undefined>>();

async function loadSnapshot(database: PooledDatabase, eventId: string) {
  const row = await findSerializedSnapshot(database, { eventId });
  if (!row) return undefined;
  entriesByEventId.set(eventId, { revision: row.revision, content: Buffer.from(row.json) });
  const snapshot = parseEventSnapshot(row.json);
  return () => snapshot;
}

/**
 * Every write to a snapshot's data advances the event's version, and the caller has just read
 * `revision` and its own membership from the database. The result is therefore never stale, and
 * it holds nothing that is particular to a viewer. Callers must not modify it.
 */
export async function getSnapshotReader(
  database: PooledDatabase,
  eventId: string,
  revision: string,
): Promise<SnapshotReader | undefined> {
  const entry = entriesByEventId.get(eventId);
  if (entry?.revision === revision) return () => parseEventSnapshot(entry.content.toString());

  // A load with this key began after `revision` was committed.
  const loadKey = `${eventId}:${revision}`;
  const runningLoad =
    runningLoads.get(loadKey) ??
    loadSnapshot(database, eventId).finally(() => runningLoads.delete(loadKey));
  runningLoads.set(loadKey, runningLoad);
  return runningLoad;
}
