import type { TouchEvent } from 'react';
import { acceptPress } from './double-tap';

let isStationaryTouch = false;

/**
 * Calls `onRelease` as a finger lifts without having moved, and cancels the mouse, focus and click
 * events that a browser would emulate next. Any other input still produces a click.
 */
export function createTouchReleaseHandlers(onRelease: () => void) {
  return {
    onTouchStart(event: TouchEvent) {
      isStationaryTouch = event.touches.length === 1;
    },
    onTouchMove() {
      isStationaryTouch = false;
    },
    onTouchEnd(event: TouchEvent) {
      if (!isStationaryTouch || event.touches.length > 0 || !event.cancelable) return;
      event.preventDefault();
      if (acceptPress()) onRelease();
    },
  };
}
