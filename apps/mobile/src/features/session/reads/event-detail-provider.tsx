import { useDeferredValue, type PropsWithChildren } from 'react';
import { EventDetailContext } from './use-event-detail';
import { useEventDetailQuery } from './use-event-detail-query';

/** Subscribes to the event once, so that all of its screens share one view of it. */
export function EventDetailProvider({ eventId, children }: PropsWithChildren<{ eventId: string }>) {
  const query = useEventDetailQuery(eventId);
  const deferredQuery = useDeferredValue(query);
  // The first response and a loss of access are not deferred.
  const isUpdate = query.data && deferredQuery.data;
  return (
    <EventDetailContext value={isUpdate ? deferredQuery : query}>{children}</EventDetailContext>
  );
}
