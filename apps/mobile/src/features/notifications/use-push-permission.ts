import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { subscribeToForeground } from '../../device/connectivity/subscribe-to-foreground';
import { useDeviceAdapters } from '../../device/device-adapters';
import type { PushPermission } from '../../device/push/push-adapter';

/** `permission` is `undefined` until the system has answered. */
export function usePushPermission() {
  const { push } = useDeviceAdapters();
  const [permission, setPermission] = useState<PushPermission>();
  const refreshPermission = useCallback(() => {
    void push.getPermission().then(setPermission);
  }, [push]);

  // It changes through a prompt on another screen, or in the system settings.
  useFocusEffect(refreshPermission);
  useEffect(() => subscribeToForeground(refreshPermission), [refreshPermission]);
  return { permission, refreshPermission };
}
