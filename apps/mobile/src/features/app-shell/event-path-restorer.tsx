import { router, useIsFocused, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSyncRuntime } from '../session/sync-runtime-context';
import { useObservableValue } from '../session/use-observable-value';

/**
 * A change of account or link remounts the event's navigators, which then forget their route.
 * The render that unmounts them still has the old path, and this component opens it again.
 */
export function EventPathRestorer({ accountClientId }: { accountClientId: string }) {
  const linkRemovalCount = useObservableValue(useSyncRuntime().links.removalCount);
  const principalRevision = `${accountClientId}/${linkRemovalCount}`;
  const previousRevision = useRef(principalRevision);
  const pathname = usePathname();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (previousRevision.current === principalRevision) return;
    previousRevision.current = principalRevision;
    if (isFocused) router.replace(pathname);
  }, [principalRevision, isFocused, pathname]);
  return null;
}
