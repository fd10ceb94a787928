import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ScrollableList } from './event-tab-context';

/** By this offset the buttons over the cover have scrolled out of view. */
const TITLE_BAR_OFFSET = 120;

/** `titled` pins the title bar over the scrolling header; `collapsed` also pins the tab strip. */
type HeaderState = 'expanded' | 'titled' | 'collapsed';

type MeasuredPart = 'viewport' | 'overview' | 'titleBar' | 'tabStrip';

function getHeaderState(scrollOffset: number, collapseOffset: number): HeaderState {
  // Browsers round the scroll offset.
  if (scrollOffset >= collapseOffset - 1) return 'collapsed';
  return scrollOffset > TITLE_BAR_OFFSET ? 'titled' : 'expanded';
}

/** Follows the scroll offset of the current tab's list, and renders only when the state changes. */
export function useCollapsingHeader() {
  const [heights, setHeights] = useState({ viewport: 0, overview: 0, titleBar: 60, tabStrip: 48 });
  const [headerState, setHeaderState] = useState<HeaderState>('expanded');
  const [list, setList] = useState<ScrollableList | null>(null);
  const scrollOffsetRef = useRef(0);
  const collapseOffset = Math.max(heights.overview - heights.titleBar, TITLE_BAR_OFFSET);

  const attachList = useCallback((attachedList: ScrollableList) => {
    setList(attachedList);
    return () => setList(null);
  }, []);

  function setScrollOffset(offset: number) {
    scrollOffsetRef.current = offset;
    setHeaderState(getHeaderState(offset, collapseOffset));
  }

  // A live update can resize the header without a scroll event.
  useEffect(() => {
    setHeaderState(getHeaderState(scrollOffsetRef.current, collapseOffset));
  }, [collapseOffset]);

  function createLayoutHandler(part: MeasuredPart) {
    return (event: LayoutChangeEvent) => {
      const { height } = event.nativeEvent.layout;
      // A browser reports 0 while another screen covers this one.
      if (height > 0 && height !== heights[part])
        setHeights((current) => ({ ...current, [part]: height }));
    };
  }

  return {
    headerState,
    tabStripHeight: heights.tabStrip,
    list,
    createLayoutHandler,
    listBindings: {
      minContentHeight: heights.viewport + collapseOffset,
      pinnedHeight: heights.titleBar + heights.tabStrip,
      collapseHeader: () => list?.scrollToOffset({ offset: collapseOffset, animated: false }),
      getInitialScrollOffset: () => Math.max(0, Math.min(scrollOffsetRef.current, collapseOffset)),
      attachList,
      setScrollOffset,
    },
  };
}
