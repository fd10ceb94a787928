import type { Notification } from '@potluck/contract/notifications';
import { formatDayLabel } from '@potluck/domain/event-time-format';
import { groupByKey } from '@potluck/domain/group-by-key';
import { SPACING } from '@potluck/theme/tokens';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SkeletonList } from '../../ui/feedback/skeleton';
import { CardSegment, getSegmentPosition } from '../../ui/layout/card';
import { SectionHeading } from '../../ui/layout/section-heading';
import { VirtualList } from '../../ui/layout/virtual-list';
import { getErrorMessage } from '../session/errors/error-messages';
import { useNow } from '../session/use-now';
import { ActivityRow } from './activity-row';
import { PushPermissionBanner } from './push-permission-banner';
import { useNewNotificationIds } from './use-new-notification-ids';
import { useNotificationHistory, type NotificationPage } from './use-notification-history';

function buildRows(notifications: Notification[], now: Date) {
  const notificationsByDay = groupByKey(notifications, ({ createdAt }) =>
    formatDayLabel(createdAt, now),
  );
  return [...notificationsByDay].flatMap(([dayLabel, dayNotifications]) =>
    dayNotifications.map((notification, index) => ({
      notification,
      heading: index === 0 ? dayLabel : null,
      position: getSegmentPosition(index, dayNotifications.length),
    })),
  );
}

interface ActivityListProps {
  latestPage: NotificationPage;
  onMarkedRead: () => unknown;
}

export function ActivityList({ latestPage, onMarkedRead }: ActivityListProps) {
  const { notifications, isLoadingOlderPage, olderPageError, loadOlderPage } =
    useNotificationHistory(latestPage);
  const newIds = useNewNotificationIds(latestPage.notifications, onMarkedRead);
  const insets = useSafeAreaInsets();
  const now = useNow();
  const rows = useMemo(() => buildRows(notifications, now), [notifications, now]);

  return (
    <VirtualList
      data={rows}
      keyExtractor={({ notification }) => notification.id}
      renderItem={({ item: { notification, heading, position } }) => (
        <>
          {heading ? <SectionHeading title={heading} /> : null}
          <CardSegment position={position}>
            <ActivityRow notification={notification} isNew={newIds.has(notification.id)} />
          </CardSegment>
        </>
      )}
      // By default FlashList would keep a new first row above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadOlderPage}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom }}
      ListHeaderComponent={PushPermissionBanner}
      ListEmptyComponent={
        <EmptyState
          icon={Bell}
          title="Nothing yet"
          message="Invitations, answers and changes to your events will show up here."
        />
      }
      ListFooterComponent={
        <View style={{ paddingVertical: SPACING.md }}>
          {isLoadingOlderPage && <SkeletonList rowCount={2} />}
          {olderPageError && (
            <Banner
              message={getErrorMessage(olderPageError)}
              action={{ label: 'Try again', onPress: loadOlderPage }}
            />
          )}
        </View>
      }
    />
  );
}
