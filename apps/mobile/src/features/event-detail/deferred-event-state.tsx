import { useDeferredValue, type PropsWithChildren } from 'react';
import { EventDetailContext, useEventDetail } from '../session/reads/use-event-detail';
import { EventHeaderContext, useEventHeader } from './event-header-context';

/** While `children` are hidden, a change reaches them after the visible content has drawn it. */
export function DeferredEventState({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>) {
  const query = useEventDetail();
  const header = useEventHeader();
  const deferredQuery = useDeferredValue(query);
  const deferredHeader = useDeferredValue(header);
  return (
    <EventDetailContext value={isHidden ? deferredQuery : query}>
      <EventHeaderContext value={isHidden ? deferredHeader : header}>{children}</EventHeaderContext>
    </EventDetailContext>
  );
}
