import { useLayoutEffect } from 'react';
import { runAfterPaint } from '../../ui/run-after-paint';

const SELECTED_TAB_SELECTOR =
  '[role=main] [role=tab][aria-selected=true]:not([aria-hidden=true] *)';

function focusSelectedTab(options?: FocusOptions): void {
  const tab = document.querySelector<HTMLElement>(SELECTED_TAB_SELECTOR);
  tab?.focus({ preventScroll: true, ...options });
}

/**
 * Each list and the pinned header have a tab strip of their own. When the strip that has the
 * keyboard focus is hidden, this moves the focus to the visible one.
 */
export function useTabFocus(activeTab: string, isStripPinned: boolean): void {
  useLayoutEffect(() => {
    if (document.activeElement?.matches('[role=tab]:focus-visible')) focusSelectedTab();
  }, [activeTab, isStripPinned]);
}

/** A touch does not focus a tab, but a screen reader's cursor must follow to the visible strip. */
export function focusSelectedTabAfterPaint(): void {
  const previousElement = document.activeElement;
  runAfterPaint(() => {
    const { activeElement, body } = document;
    if (activeElement === previousElement || activeElement === body)
      focusSelectedTab({ focusVisible: false });
  });
}
