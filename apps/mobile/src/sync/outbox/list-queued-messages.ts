import type { MessageHistory } from '../cache/message-history';
import type { EventOutboxEntry } from './event-writes';
import { isEntryApplicable } from './outbox-entry';
import type { QueuedMessage } from './views';

/** `entries` belong to the event of `history`. */
export function listQueuedMessages(
  history: MessageHistory | undefined,
  entries: EventOutboxEntry[],
): QueuedMessage[] {
  return entries.flatMap((entry) => {
    const { write, createdAt, status } = entry;
    if (write.endpointName !== 'sendMessage') return [];
    const { id, body } = write.request.body;
    const isQueued =
      isEntryApplicable(entry, history?.eventVersion ?? 0) &&
      !history?.messages.some((message) => message.id === id);
    return isQueued ? [{ id, body, createdAt, isUnconfirmed: status === 'pending' }] : [];
  });
}
