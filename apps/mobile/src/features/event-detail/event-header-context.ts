import { createContext, useContext } from 'react';
import type { CollapsingHeader } from './use-collapsing-header';

/** Each tab's list draws the event's header, and all of the copies share this state. */
interface EventHeader extends CollapsingHeader {
  isDescriptionExpanded: boolean;
  setIsDescriptionExpanded(isExpanded: boolean): void;
  selectTab(tabName: string): void;
  openMenu(): void;
}

export const EventHeaderContext = createContext<EventHeader | null>(null);

export function useEventHeader(): EventHeader {
  const header = useContext(EventHeaderContext);
  if (!header) throw new Error('useEventHeader requires EventTabsLayout');
  return header;
}
