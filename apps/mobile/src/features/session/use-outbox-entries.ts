import { useMemo } from 'react';
import { eventWriteOutbox, type EventOutboxEntry } from '../../sync/outbox/event-writes';
import { useOutbox } from './use-outbox';

/** The queued RSVPs, items, claims and messages of `eventId`, or of every event. */
export function useOutboxEntries(eventId?: string): EventOutboxEntry[] {
  const { entries } = useOutbox(eventWriteOutbox);
  return useMemo(
    () => (eventId ? entries.filter((entry) => entry.eventId === eventId) : entries),
    [entries, eventId],
  );
}
