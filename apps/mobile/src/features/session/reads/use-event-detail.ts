import { createContext, useContext } from 'react';
import type { EventDetailView } from '../../../sync/outbox/views';
import type { QueryState } from './query-state';

export const EventDetailContext = createContext<QueryState<EventDetailView> | null>(null);

/** The open event. A change renders the caller in the background, where a tap can interrupt it. */
export function useEventDetail(): QueryState<EventDetailView> {
  const query = useContext(EventDetailContext);
  if (!query) throw new Error('useEventDetail requires a route under /events/[eventId]');
  return query;
}
