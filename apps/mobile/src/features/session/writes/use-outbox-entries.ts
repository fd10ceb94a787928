import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { eventWriteOutbox, type EventOutboxEntry } from '../../../sync/outbox/event-writes';
import { useSyncClient } from '../sync-client-context';

/**
 * The queued RSVPs, items, claims and messages that satisfy `isRelevant`. A change to any other
 * entry does not render the caller, so a write leaves the screens that it does not affect alone.
 */
export function useOutboxEntries(
  isRelevant: (entry: EventOutboxEntry) => boolean,
): EventOutboxEntry[] {
  const { entries } = useSyncClient().outboxes.getOutbox(eventWriteOutbox);
  const snapshotRef = useRef<EventOutboxEntry[]>([]);
  return useSyncExternalStore(entries.subscribe, () => {
    snapshotRef.current = replaceEqualDeep(
      snapshotRef.current,
      entries.getValue().filter(isRelevant),
    );
    return snapshotRef.current;
  });
}
