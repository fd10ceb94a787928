import { useEffect, useEffectEvent } from 'react';

/** One per enabled guard, with the latest last. */
const popStateHandlers: ((event: PopStateEvent) => void)[] = [];

// This listener must be added before the router's. Chromium ignores `capture` for this event.
addEventListener('popstate', (event) => popStateHandlers.at(-1)?.(event));

/**
 * While `isEnabled`, Back and Forward call `onBlocked` instead of navigating, and the browser asks
 * before it unloads the page. The router's `usePreventRemove` misses both: the router answers
 * `popstate` by resetting its root navigator, whose only route is never removed.
 */
export function useNavigationGuard(isEnabled: boolean, onBlocked: () => void): void {
  const notifyBlocked = useEffectEvent(onBlocked);

  useEffect(() => {
    if (!isEnabled) return;
    const { state } = history;
    const { href } = location;

    function restoreHistoryEntry(event: PopStateEvent) {
      event.stopImmediatePropagation();
      history.pushState(state, '', href);
      notifyBlocked();
    }
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();

    popStateHandlers.push(restoreHistoryEntry);
    addEventListener('beforeunload', preventUnload);
    return () => {
      popStateHandlers.splice(popStateHandlers.indexOf(restoreHistoryEntry), 1);
      removeEventListener('beforeunload', preventUnload);
    };
  }, [isEnabled]);
}
