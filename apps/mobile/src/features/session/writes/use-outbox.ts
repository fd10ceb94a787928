import type { OutboxDefinition } from '../../../sync/outbox/outbox-entry';
import { useSyncClient } from '../sync-client-context';
import { useObservableValue } from '../use-observable-value';

export function useOutbox<Write>(definition: OutboxDefinition<Write>) {
  const outbox = useSyncClient().outboxes.getOutbox(definition);
  return { outbox, entries: useObservableValue(outbox.entries) };
}
