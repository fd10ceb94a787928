import { createContext, useContext } from 'react';
import type { EventDetailView } from '../../../sync/outbox/views';
import type { QueryState } from './query-state';

export const EventDetailContext = createContext<QueryState<EventDetailView> | null>(null);
export const LatestEventDetailContext = createContext<EventDetailView | undefined>(undefined);

/** The open event. A change renders the caller in the background, where a tap can interrupt it. */
export function useEventDetail(): QueryState<EventDetailView> {
  const query = useContext(EventDetailContext);
  if (!query) throw new Error('useEventDetail requires a route under /events/[eventId]');
  return query;
}

/** Returns `detail` without that delay, for a control that must show a write in the next frame. */
export function useLatestEventDetail(detail: EventDetailView): EventDetailView {
  return useContext(LatestEventDetailContext) ?? detail;
}
