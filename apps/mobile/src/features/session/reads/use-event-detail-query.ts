import { useMemo } from 'react';
import { applyOutboxEntries } from '../../../sync/outbox/apply-outbox-entries';
import { isMessageEntry } from '../../../sync/outbox/event-writes';
import type { EventDetailView } from '../../../sync/outbox/views';
import type { QueryState } from './query-state';
import { useApiQuery } from './use-api-query';
import { useOutboxEntries } from '../writes/use-outbox-entries';

export function useEventDetailQuery(eventId: string): QueryState<EventDetailView> {
  const { data: detail, error, refetch } = useApiQuery('getEvent', { params: { eventId } });
  const entries = useOutboxEntries((entry) => entry.eventId === eventId && !isMessageEntry(entry));
  const data = useMemo(() => detail && applyOutboxEntries(detail, entries), [detail, entries]);
  return useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
}
