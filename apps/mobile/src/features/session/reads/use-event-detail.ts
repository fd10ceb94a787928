import { createContext, useContext } from 'react';
import type { EventDetailView } from '../../../sync/outbox/views';
import type { QueryState } from './query-state';

/** The event's layout subscribes once, so all of its screens share one view of the event. */
export const EventDetailContext = createContext<QueryState<EventDetailView> | null>(null);

export function useEventDetail(): QueryState<EventDetailView> {
  const query = useContext(EventDetailContext);
  if (!query) throw new Error('useEventDetail requires a route under /events/[eventId]');
  return query;
}
