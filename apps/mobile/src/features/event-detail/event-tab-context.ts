import { createContext, type ReactNode } from 'react';

export interface ScrollableList {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export interface EventTabContextValue {
  /** The event's header and tab strip, which scroll as the first part of the tab's list. */
  header: ReactNode;
  /** Lets a short list scroll far enough to collapse the header. */
  minContentHeight: number;
  /** The height of the title bar and tab strip that cover the top of a scrolled list. */
  pinnedHeight: number;
  collapseHeader(): void;
  /** Keeps the tab strip where the previous tab left it. */
  getInitialScrollOffset(): number;
  /** Returns the function that detaches `list`. */
  attachList(list: ScrollableList): () => void;
  setScrollOffset(offset: number): void;
}

export const EventTabContext = createContext<EventTabContextValue | null>(null);
