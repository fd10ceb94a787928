import { useDeferredValue, type PropsWithChildren } from 'react';
import { EventHeaderContext, useEventHeader } from './event-header-context';

/** While `children` are hidden, a change reaches them after the visible content has drawn it. */
export function DeferredEventHeader({
  isHidden,
  children,
}: PropsWithChildren<{ isHidden: boolean }>) {
  const header = useEventHeader();
  const deferredHeader = useDeferredValue(header);
  return (
    <EventHeaderContext value={isHidden ? deferredHeader : header}>{children}</EventHeaderContext>
  );
}
