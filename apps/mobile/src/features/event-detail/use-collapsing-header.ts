import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from '../../ui/use-reduced-motion';

/** By this offset the buttons over the cover have scrolled out of view. */
const TITLE_BAR_OFFSET = 120;

/** `titled` pins the title bar over the scrolling header; `collapsed` also pins the tab strip. */
type HeaderState = 'expanded' | 'titled' | 'collapsed';

type MeasuredPart = 'viewport' | 'overview' | 'titleBar' | 'tabStrip';

interface ScrollableList {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export interface CollapsingHeader {
  headerState: HeaderState;
  /** Lets a short list scroll far enough to collapse the header. */
  minContentHeight: number;
  /** The height of the title bar and tab strip that cover the top of a scrolled list. */
  pinnedHeight: number;
  collapseHeader(tabName: string): void;
  expandHeader(tabName: string): void;
  /** Returns the function that detaches `list`. */
  attachList(tabName: string, list: ScrollableList): () => void;
  setScrollOffset(tabName: string, offset: number): void;
  createLayoutHandler(part: MeasuredPart): (event: LayoutChangeEvent) => void;
}

function getHeaderState(scrollOffset: number, collapseOffset: number): HeaderState {
  // Browsers round the scroll offset.
  if (scrollOffset >= collapseOffset - 1) return 'collapsed';
  return scrollOffset > TITLE_BAR_OFFSET ? 'titled' : 'expanded';
}

/** Follows the scroll offset of the list of `activeTab`, and renders only when the state changes. */
export function useCollapsingHeader(activeTab: string): CollapsingHeader {
  const isMotionReduced = useReducedMotion();
  const [heights, setHeights] = useState({ viewport: 0, overview: 0, titleBar: 60, tabStrip: 49 });
  const [headerState, setHeaderState] = useState<HeaderState>('expanded');
  const listsRef = useRef(new Map<string, { list: ScrollableList; offset: number }>());
  const activeRef = useRef({ tabName: activeTab, offset: 0 });
  const collapseOffset = Math.max(heights.overview - heights.titleBar, TITLE_BAR_OFFSET);

  // The tab strip stays where the previous tab left it. Under a collapsed header, each list keeps
  // its own position. A live update can also resize the header without a scroll event.
  useLayoutEffect(() => {
    const entry = listsRef.current.get(activeTab);
    const previousOffset = activeRef.current.offset;
    const nextState = getHeaderState(previousOffset, collapseOffset);
    const offset =
      nextState === 'collapsed' ? Math.max(entry?.offset ?? 0, collapseOffset) : previousOffset;
    activeRef.current = { tabName: activeTab, offset };
    setHeaderState(nextState);
    if (entry && entry.offset !== offset) entry.list.scrollToOffset({ offset, animated: false });
  }, [activeTab, collapseOffset]);

  const attachList = useCallback((tabName: string, list: ScrollableList) => {
    listsRef.current.set(tabName, { list, offset: 0 });
    return () => {
      listsRef.current.delete(tabName);
      activeRef.current.offset = 0;
      setHeaderState('expanded');
    };
  }, []);

  return useMemo(() => {
    const scrollList = (tabName: string, offset: number, animated: boolean) =>
      listsRef.current.get(tabName)?.list.scrollToOffset({ offset, animated });
    return {
      headerState,
      minContentHeight: heights.viewport + collapseOffset,
      pinnedHeight: heights.titleBar + heights.tabStrip,
      collapseHeader: (tabName) => scrollList(tabName, collapseOffset, false),
      expandHeader: (tabName) => scrollList(tabName, 0, !isMotionReduced),
      attachList,
      setScrollOffset(tabName, offset) {
        const entry = listsRef.current.get(tabName);
        if (entry) entry.offset = offset;
        if (tabName !== activeRef.current.tabName) return;
        activeRef.current.offset = offset;
        setHeaderState(getHeaderState(offset, collapseOffset));
      },
      createLayoutHandler: (part) => (event) => {
        const { height } = event.nativeEvent.layout;
        if (height !== heights[part]) setHeights((current) => ({ ...current, [part]: height }));
      },
    };
  }, [headerState, heights, collapseOffset, attachList, isMotionReduced]);
}
