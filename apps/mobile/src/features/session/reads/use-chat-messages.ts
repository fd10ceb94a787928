import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { getFirstSequenceNumber } from '../../../sync/cache/message-history';
import { isMessageEntry } from '../../../sync/outbox/event-writes';
import { listQueuedMessages } from '../../../sync/outbox/list-queued-messages';
import { useSyncClient } from '../sync-client-context';
import { useOutboxEntries } from '../writes/use-outbox-entries';

/** `data` is in ascending order; `queuedMessages` follow it. */
export function useChatMessages(eventId: string) {
  const messageCache = useSyncClient().cache.messages;
  const { data: history, error, refetch } = useQuery(messageCache.buildHistoryQuery(eventId));
  const olderPage = useMutation({ mutationFn: () => messageCache.loadOlderMessages(eventId) });
  const entries = useOutboxEntries((entry) => entry.eventId === eventId && isMessageEntry(entry));
  const queuedMessages = useMemo(() => listQueuedMessages(history, entries), [history, entries]);
  const hasOlderMessages = history !== undefined && getFirstSequenceNumber(history) > 1;

  useEffect(() => () => messageCache.dropOlderMessages(eventId), [messageCache, eventId]);

  return {
    data: history?.messages,
    error,
    refetch,
    queuedMessages,
    hasOlderMessages,
    isLoadingOlderMessages: olderPage.isPending,
    olderMessagesError: olderPage.error,
    loadOlderMessages() {
      if (hasOlderMessages && !olderPage.isPending) olderPage.mutate();
    },
  };
}
