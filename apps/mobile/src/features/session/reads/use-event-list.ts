import { useDeferredValue, useMemo } from 'react';
import { selectPastEvents, selectUpcomingEvents } from '../../../sync/cache/select-events';
import { applyToEventSummary } from '../../../sync/outbox/apply-to-event-summary';
import { isMessageEntry } from '../../../sync/outbox/event-writes';
import type { EventSummaryView } from '../../../sync/outbox/views';
import type { QueryState } from './query-state';
import { useApiQuery } from './use-api-query';
import { useNow } from '../use-now';
import { useOutboxEntries } from '../writes/use-outbox-entries';

export function useEventList(
  period: 'upcoming' | 'past',
  options?: { enabled: boolean },
): QueryState<EventSummaryView[]> {
  const {
    data: response,
    error,
    refetch,
  } = useApiQuery('listEvents', { query: { period } }, options);
  const upcomingEvents = useApiQuery('listEvents', { query: { period: 'upcoming' } }).data?.events;
  const now = useNow();
  const events = useMemo(() => {
    if (!response) return undefined;
    return period === 'upcoming'
      ? selectUpcomingEvents(response.events, now)
      : selectPastEvents(response.events, upcomingEvents ?? [], now);
  }, [response, upcomingEvents, period, now]);
  const entries = useOutboxEntries(
    (entry) => !isMessageEntry(entry) && Boolean(events?.some(({ id }) => id === entry.eventId)),
  );
  // Most writes are made while an event covers the list.
  const deferredEntries = useDeferredValue(entries);
  const data = useMemo(
    () => events?.map((summary) => applyToEventSummary(summary, deferredEntries)),
    [events, deferredEntries],
  );
  return useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
}
