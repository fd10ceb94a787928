import { useRef, useState } from 'react';
import { Animated, type GestureResponderHandlers } from 'react-native';
import { OVERLAY_TIMING } from './use-entrance-progress';

const DISMISSAL_DISTANCE = 80;

/** Follows a downward drag on the view that gets `dragHandlers`, and calls `onDismiss` after a long one. */
export function useDragToDismiss(onDismiss: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  function resetOffset() {
    Animated.timing(dragOffset, { ...OVERLAY_TIMING, toValue: 0 }).start();
  }

  const dragHandlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      startY.current = nativeEvent.pageY;
    },
    onResponderMove: ({ nativeEvent }) =>
      dragOffset.setValue(Math.max(0, nativeEvent.pageY - startY.current)),
    onResponderRelease: ({ nativeEvent }) => {
      resetOffset();
      if (nativeEvent.pageY - startY.current > DISMISSAL_DISTANCE) onDismiss();
    },
    onResponderTerminate: resetOffset,
  };
  return { dragOffset, dragHandlers };
}
