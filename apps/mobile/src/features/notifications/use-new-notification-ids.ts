import type { Notification } from '@potluck/contract/notifications';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApiClient } from '../session/use-api-client';
import { useIsOnline } from '../session/use-is-online';

/**
 * Marks `notifications` as read on the server, then calls `onMarked`, which must be stable. Returns
 * the ids that were unread at any time during this visit, so that their rows stay highlighted.
 */
export function useNewNotificationIds(
  notifications: Notification[],
  onMarked: () => unknown,
): ReadonlySet<string> {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [throughId] = unreadIds;
  useEffect(() => {
    if (!throughId || !isFocused || !isOnline) return;
    apiClient.callApi('markNotificationsRead', { body: { throughId } }).then(
      () => onMarked(),
      // The rows stay unread, and the next visit marks them.
      () => undefined,
    );
  }, [apiClient, throughId, isFocused, isOnline, onMarked]);

  return newIds;
}
