import { useEffect } from 'react';
import { acceptPress, recordPointerDown, recordTouchStart } from './double-tap';

/** `Touchable` sets this attribute while it is enabled. */
const CONTROL_SELECTOR = '[data-feedback]';

/** Stops the events of a second tap or click before React receives them. */
export function useDoubleTapGuard(): void {
  useEffect(() => {
    const abortController = new AbortController();
    let isSecondTap = false;

    function addListener<Type extends keyof WindowEventMap>(
      type: Type,
      listener: (event: WindowEventMap[Type]) => void,
    ) {
      addEventListener(type, listener, { capture: true, signal: abortController.signal });
    }
    function cancelSecondTap(event: Event) {
      if (!isSecondTap) return;
      event.stopPropagation();
      if (event.cancelable) event.preventDefault();
    }

    // Its default action is kept, so that the second touch can still scroll.
    addListener('touchstart', (event) => {
      for (const { pageX, pageY } of event.changedTouches)
        isSecondTap = recordTouchStart({ pageX, pageY, timestamp: event.timeStamp });
      if (isSecondTap) event.stopPropagation();
    });
    addListener('touchend', cancelSecondTap);
    addListener('mousedown', (event) => {
      isSecondTap = recordPointerDown(event.detail > 1);
      cancelSecondTap(event);
    });
    addListener('mouseup', cancelSecondTap);
    addListener('click', (event) => {
      const isFromKeyboard = event.detail === 0;
      if (isFromKeyboard) return;
      cancelSecondTap(event);
      if (event.target instanceof Element && event.target.closest(CONTROL_SELECTOR)) acceptPress();
    });
    return () => abortController.abort();
  }, []);
}
