import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { applyOutboxEntries } from '../../../sync/outbox/apply-outbox-entries';
import { isMessageEntry } from '../../../sync/outbox/event-writes';
import type { EventDetailView } from '../../../sync/outbox/views';
import { useOutboxEntries } from '../writes/use-outbox-entries';
import { useApiQuery } from './use-api-query';

/**
 * Returns `detail`, the result of `useEventDetail`, without its delay, for a control that must show
 * a write in the next frame. A hidden tab keeps the delay. This is not a context, because React
 * searches every mounted tab for the consumers of a context that changes.
 */
export function useLatestEventDetail(detail: EventDetailView): EventDetailView {
  const eventId = detail.event.id;
  const isFocused = useIsFocused();
  // `EventDetailProvider` does the fetching.
  const options = { enabled: false, subscribed: isFocused };
  const { data: response } = useApiQuery('getEvent', { params: { eventId } }, options);
  const entries = useOutboxEntries(
    (entry) => isFocused && entry.eventId === eventId && !isMessageEntry(entry),
  );
  const latestDetail = useMemo(
    () => response && applyOutboxEntries(response, entries),
    [response, entries],
  );
  return isFocused && latestDetail ? latestDetail : detail;
}
