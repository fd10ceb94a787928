import { useEffect } from 'react';
import {
  createFocusPosition,
  DIALOG_SELECTOR,
  focusNearestControl,
  type FocusPosition,
} from './focus-nearest-control';

function startFocusRecovery(): () => void {
  /** The last position on the screen, then the last one in each dialog above it. */
  let positions: FocusPosition[] = [];
  let focusedElement: Element | undefined;
  const isFocusLost = () => document.activeElement === document.body;

  function recoverFocus() {
    const position = positions.filter(({ scope }) => scope.isConnected).at(-1);
    if (position && isFocusLost()) focusNearestControl(position);
  }

  // The frame's delay gives precedence to `autoFocus` and to a dialog that restores its opener.
  const observer = new MutationObserver(() => {
    if (focusedElement?.isConnected) return;
    observer.disconnect();
    requestAnimationFrame(recoverFocus);
  });

  function recordPosition() {
    const element = document.activeElement;
    if (!element || isFocusLost()) return;
    focusedElement = element;
    const dialog = element.closest(DIALOG_SELECTOR);
    positions = [
      ...positions.filter(({ scope }) => dialog && scope !== dialog && scope.isConnected),
      createFocusPosition(element),
    ];
    // Observing the whole subtree would create a record for every mutation of every render.
    observer.disconnect();
    for (let ancestor = element.parentNode; ancestor; ancestor = ancestor.parentNode) {
      observer.observe(ancestor, { childList: true });
    }
  }

  document.addEventListener('focusin', recordPosition);
  return () => {
    document.removeEventListener('focusin', recordPosition);
    observer.disconnect();
  };
}

/**
 * Moves the focus to the nearest control when the focused element is removed. After a navigation,
 * `useScreenTitle` moves it instead.
 */
export function useFocusRecovery(): void {
  useEffect(() => startFocusRecovery(), []);
}
