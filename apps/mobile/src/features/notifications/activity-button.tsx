import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/controls/icon-button';
import { CountBadge } from '../../ui/feedback/badge';
import { ACTIVITY_PATH } from './notification-path';
import { useLatestNotifications } from './use-latest-notifications';

export function ActivityButton() {
  const notifications = useLatestNotifications().data?.notifications ?? [];
  // Event rows already show unread chat.
  const unreadCount = notifications.filter(
    ({ isRead, type }) => !isRead && type !== 'chat-message',
  ).length;
  const unreadLabel = `${unreadCount} new`;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Activity, ${unreadLabel}` : 'Activity'}
        onPress={() => router.push(ACTIVITY_PATH)}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} label={unreadLabel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
