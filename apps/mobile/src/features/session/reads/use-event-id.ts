import { createContext, useContext } from 'react';

/** Provided by the event's layout: a tab opened from the tab bar has no route parameters of its own. */
export const EventIdContext = createContext<string | null>(null);

export function useEventId(): string {
  const eventId = useContext(EventIdContext);
  if (!eventId) throw new Error('useEventId requires a route under /events/[eventId]');
  return eventId;
}
