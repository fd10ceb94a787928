import { useEffect } from 'react';

const DIALOG_SELECTOR = '[aria-modal]';
/** Excludes text fields, whose focus opens a touch screen's keyboard. */
const CONTROL_SELECTOR = 'button, a[href], [role][tabindex="0"]:not([role=none])';

interface FocusPosition {
  /** The dialog or screen that a recovered focus must stay in. */
  scope: Element;
  /** Starts before the focused element. The browser moves it to where a removed ancestor was. */
  range: Range;
}

function tryFocus(control: HTMLElement): boolean {
  if (!control.closest('[aria-hidden=true]')) control.focus({ preventScroll: true });
  return document.activeElement === control;
}

/** Searches outwards from `range`, in each ancestor first forwards and then backwards. */
function focusNearestControl({ scope, range }: FocusPosition): void {
  let ancestor: Node | null = range.startContainer;
  for (; ancestor instanceof Element && scope.contains(ancestor); ancestor = ancestor.parentNode) {
    const controls = [...ancestor.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];
    const followingControls = controls.filter((control) => range.comparePoint(control, 0) > 0);
    if (followingControls.some(tryFocus) || controls.reverse().some(tryFocus)) return;
  }
}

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
    const range = new Range();
    range.setStartBefore(element);
    positions = [
      ...positions.filter(({ scope }) => dialog && scope !== dialog && scope.isConnected),
      { scope: dialog ?? element.closest('[role=main]') ?? document.body, range },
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
