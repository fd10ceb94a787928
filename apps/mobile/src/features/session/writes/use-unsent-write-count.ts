import { useSyncClient } from '../sync-client-context';
import { useObservableValue } from '../use-observable-value';

/** Counts the pending entries of every outbox, photos included. */
export function useUnsentWriteCount(): number {
  return useObservableValue(useSyncClient().outboxes.pendingEntryCount);
}
