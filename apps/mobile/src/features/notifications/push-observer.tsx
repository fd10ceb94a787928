import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { subscribeToForeground } from '../../device/connectivity/subscribe-to-foreground';
import { useDeviceAdapters } from '../../device/device-adapters';
import { useIsOnline } from '../session/use-is-online';
import { useSession } from '../session/use-session';
import { ACTIVITY_PATH, getNotificationPath, isPushData } from './notification-path';
import { updatePushRegistration } from './update-push-registration';

/** Registers the device for the signed-in account and opens tapped pushes. It never prompts. */
export function PushObserver() {
  const { push } = useDeviceAdapters();
  const { state } = useSession();
  const isOnline = useIsOnline();
  const pathname = usePathname();
  const syncClient = state.status === 'signedIn' ? state.syncClient : null;
  const isSignedOut = state.status === 'signedOut';

  useEffect(() => {
    if (!syncClient || !isOnline) return;
    const updateRegistration = () => void updatePushRegistration(push, syncClient);
    updateRegistration();
    return subscribeToForeground(updateRegistration);
  }, [push, syncClient, isOnline]);

  const openPush = useEffectEvent((data: unknown) => {
    const path = isPushData(data) ? getNotificationPath(data) : ACTIVITY_PATH;
    if (path !== pathname) router.push(path);
  });

  useEffect(() => {
    if (!syncClient) return;
    return push.subscribeToOpenedPushes((data) => openPush(data));
  }, [push, syncClient]);

  // The next user of the device must not read the previous account's pushes.
  useEffect(() => {
    if (isSignedOut) void push.dismissPushes();
  }, [push, isSignedOut]);

  return null;
}
