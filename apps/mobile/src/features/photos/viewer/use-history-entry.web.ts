import { useEffect, useEffectEvent } from 'react';

/**
 * While mounted, adds a history entry with the same URL, so that Back calls `onBack` and stays on
 * the screen. `useNavigationGuard` adds its entry after Back, without a user activation, and
 * Chrome's next Back would then skip every entry of the app.
 */
export function useHistoryEntry(onBack: () => void): void {
  const notifyBack = useEffectEvent(onBack);

  useEffect(() => {
    const handlePopState = () => notifyBack();
    history.pushState({ ...history.state, isModalEntry: true }, '');
    addEventListener('popstate', handlePopState);
    return () => {
      removeEventListener('popstate', handlePopState);
      if (history.state?.isModalEntry) history.back();
    };
  }, []);
}
