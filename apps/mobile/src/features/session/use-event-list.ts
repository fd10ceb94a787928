import { useMemo } from 'react';
import { selectPastEvents, selectUpcomingEvents } from '../../sync/cache/select-events';
import { applyToEventSummary } from '../../sync/outbox/apply-to-event-summary';
import type { EventSummaryView } from '../../sync/outbox/views';
import type { QueryState } from './query-state';
import { useApiQuery } from './use-api-query';
import { useNow } from './use-now';
import { useOutboxEntries } from './use-outbox-entries';

export function useEventList(period: 'upcoming' | 'past'): QueryState<EventSummaryView[]> {
  const { data: response, error, refetch } = useApiQuery('listEvents', { query: { period } });
  const upcomingEvents = useApiQuery('listEvents', { query: { period: 'upcoming' } }).data?.events;
  const entries = useOutboxEntries();
  const now = useNow();
  const data = useMemo(() => {
    if (!response) return undefined;
    const events =
      period === 'upcoming'
        ? selectUpcomingEvents(response.events, now)
        : selectPastEvents(response.events, upcomingEvents ?? [], now);
    return events.map((summary) => applyToEventSummary(summary, entries));
  }, [response, upcomingEvents, period, entries, now]);
  return { data, error, refetch };
}
