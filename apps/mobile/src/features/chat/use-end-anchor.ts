import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

/** Covers the rounding of a scroll offset. */
const END_TOLERANCE = 2;

/**
 * Keeps the list at its end until the reader scrolls back. A message that arrives while the chat is
 * hidden returns it there. FlashList alone stops following once new rows exceed their estimated height.
 */
export function useEndAnchor(lastMessageId: string | undefined, scrollToEnd: () => void) {
  const isFocused = useIsFocused();
  const stateRef = useRef({
    lastMessageId,
    isAnchored: false,
    isOverscrolled: false,
    scrollOffset: 0,
  });

  useLayoutEffect(() => {
    const state = stateRef.current;
    if (lastMessageId === state.lastMessageId) return;
    state.lastMessageId = lastMessageId;
    // A new message is followed even during a bounce.
    state.isOverscrolled = false;
    if (!isFocused) state.isAnchored = true;
  }, [isFocused, lastMessageId]);

  return {
    restoreAnchor() {
      requestAnimationFrame(() => {
        // FlashList also commits as rows leave the viewport, and a scroll would cancel iOS's bounce.
        const { isAnchored, isOverscrolled } = stateRef.current;
        if (isAnchored && !isOverscrolled) scrollToEnd();
      });
    },
    updateAnchor({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
      const state = stateRef.current;
      const endOffset = Math.max(0, contentSize.height - layoutMeasurement.height);
      const endDistance = endOffset - contentOffset.y;
      state.isOverscrolled = endDistance < -END_TOLERANCE;
      if (endDistance <= END_TOLERANCE) state.isAnchored = true;
      else if (isFocused && contentOffset.y < state.scrollOffset) state.isAnchored = false;
      state.scrollOffset = contentOffset.y;
    },
  };
}
