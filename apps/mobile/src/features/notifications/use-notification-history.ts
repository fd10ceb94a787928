import type { Notification } from '@potluck/contract/notifications';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ApiResponse } from '../../sync/api-client';
import { useApiClient } from '../session/use-api-client';

export type NotificationPage = ApiResponse<'listNotifications'>;

function listOlderNotifications(notifications: Notification[], beforeId = '0'): Notification[] {
  return notifications.filter(({ id }) => Number(id) < Number(beforeId));
}

/** Extends the live `latestPage` with older pages, which are kept only while the screen is open. */
export function useNotificationHistory(latestPage: NotificationPage) {
  const apiClient = useApiClient();
  const [history, setHistory] = useState<NotificationPage>();
  const notifications = useMemo(
    () => [
      ...latestPage.notifications,
      ...listOlderNotifications(history?.notifications ?? [], latestPage.notifications.at(-1)?.id),
    ],
    [latestPage, history],
  );

  const olderPageRequest = useMutation({
    async mutationFn() {
      const beforeId = notifications.at(-1)?.id;
      const page = await apiClient.callApi('listNotifications', { query: { beforeId } });
      // Keeping the newer rows too leaves no gap when new arrivals push them out of `latestPage`.
      setHistory({ ...page, notifications: [...notifications, ...page.notifications] });
    },
  });

  return {
    notifications,
    isLoadingOlderPage: olderPageRequest.isPending,
    olderPageError: olderPageRequest.error,
    loadOlderPage() {
      if ((history ?? latestPage).hasMore && !olderPageRequest.isPending) olderPageRequest.mutate();
    },
  };
}
