import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/**
 * Each list and the pinned header have a tab strip of their own. When a browser hides the strip
 * that has the keyboard focus, this moves the focus to the visible one.
 */
export function useTabFocus(activeTab: string, isStripPinned: boolean): void {
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || document.activeElement?.role !== 'tab') return;
    const screen = document.activeElement.closest('[role=main]');
    // A hidden element ignores `focus`.
    for (const tab of screen?.querySelectorAll<HTMLElement>('[role=tab][aria-selected=true]') ?? [])
      tab.focus({ preventScroll: true });
  }, [activeTab, isStripPinned]);
}
