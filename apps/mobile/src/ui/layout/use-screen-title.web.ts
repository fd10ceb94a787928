import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

function isVisible(element: Element): boolean {
  return !element.closest('[aria-hidden=true]');
}

function focusHeading(): void {
  const heading = [...document.querySelectorAll('h1')].find(isVisible);
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/** Names the browser tab. If navigation dropped the focus, the heading takes it and is announced. */
export function useScreenTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      const previousTitle = document.title;
      document.title = `${title} · Potluck`;
      const { activeElement, body } = document;
      const hasFocus = activeElement && activeElement !== body && isVisible(activeElement);
      if (document.title !== previousTitle && !hasFocus) focusHeading();
    }, [title]),
  );
}
