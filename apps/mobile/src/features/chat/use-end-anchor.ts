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
  const stateRef = useRef({ lastMessageId, isAnchored: false, scrollOffset: 0 });

  useLayoutEffect(() => {
    const state = stateRef.current;
    if (!isFocused && lastMessageId !== state.lastMessageId) state.isAnchored = true;
    state.lastMessageId = lastMessageId;
  }, [isFocused, lastMessageId]);

  return {
    restoreAnchor() {
      requestAnimationFrame(() => {
        if (stateRef.current.isAnchored) scrollToEnd();
      });
    },
    updateAnchor({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
      const state = stateRef.current;
      const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (endDistance <= END_TOLERANCE) state.isAnchored = true;
      else if (isFocused && contentOffset.y < state.scrollOffset) state.isAnchored = false;
      state.scrollOffset = contentOffset.y;
    },
  };
}
