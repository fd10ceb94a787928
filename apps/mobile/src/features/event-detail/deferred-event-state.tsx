import { useContext, useDeferredValue, type PropsWithChildren } from 'react';
import { LatestEventDetailContext, useEventDetail } from '../session/reads/use-event-detail';
import { EventHeaderContext, useEventHeader } from './event-header-context';

/** While `children` are hidden, a change reaches them after the visible content has drawn it. */
export function DeferredEventState({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>) {
  const detail = useContext(LatestEventDetailContext);
  const deferredDetail = useEventDetail().data;
  const header = useEventHeader();
  const deferredHeader = useDeferredValue(header);
  return (
    <LatestEventDetailContext value={isHidden ? deferredDetail : detail}>
      <EventHeaderContext value={isHidden ? deferredHeader : header}>{children}</EventHeaderContext>
    </LatestEventDetailContext>
  );
}
