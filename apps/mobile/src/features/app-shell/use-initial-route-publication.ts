import { useNavigationContainerRef } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../session/use-session';

/**
 * The router does not notice the navigators that `RouteGuard` mounts once the session has loaded.
 * A browser would show an incomplete URL, and its next navigation would replace the history entry.
 * The caller must be an ancestor of the navigators, so that their effects run first.
 */
export function useInitialRoutePublication(): void {
  const navigationRef = useNavigationContainerRef();
  const isSessionLoaded = useSession().state.status !== 'loading';

  useEffect(() => {
    if (Platform.OS !== 'web' || !isSessionLoaded) return;
    const mountedState = navigationRef.getRootState();
    const requestedRoute = findFocusedRoute(navigationRef.getState());
    // A navigator that mounts later still publishes the state itself.
    if (findFocusedRoute(mountedState)?.name === requestedRoute?.name)
      navigationRef.resetRoot(mountedState);
  }, [navigationRef, isSessionLoaded]);
}
