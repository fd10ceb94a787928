import type { PushChannelId } from '@potluck/contract/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAdapter, PushPermission } from './push-adapter';

const CHANNEL_NAMES: Record<PushChannelId, string> = {
  events: 'Invitations and changes',
  rsvps: 'RSVPs',
  chat: 'Chat',
  reminders: 'Reminders',
};

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNEL_NAMES).map(([channelId, name]) =>
      Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),
    ),
  );
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createExpoPush(projectId: string): PushAdapter {
  // The handler decides about pushes that arrive in the foreground, where chat has unread badges.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isVisible = request.content.data?.type !== 'chat-message';
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async getPushDevice() {
      await createAndroidChannels();
      const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId });
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    subscribeToOpenedPushes(onOpen) {
      // The push that started the app can arrive both as the last response and through the listener.
      let lastIdentifier: string | undefined;
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response || response.notification.request.identifier === lastIdentifier) return;
        const { identifier, content } = response.notification.request;
        lastIdentifier = identifier;
        Notifications.clearLastNotificationResponse();
        onOpen(content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    dismissPushes: () => Notifications.dismissAllNotificationsAsync(),
  };
}
