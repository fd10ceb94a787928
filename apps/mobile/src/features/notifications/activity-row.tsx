import { buildPushData, type Notification } from '@potluck/contract/notifications';
import { formatTime } from '@potluck/domain/event-time-format';
import type { NotificationType } from '@potluck/domain/notification';
import { buildNotificationText } from '@potluck/domain/notification-text';
import type { RsvpChoice } from '@potluck/domain/participant';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';
import type { IconComponent } from '../../ui/images/icon';
import { IconCircle } from '../../ui/images/icon-circle';
import { ListRow } from '../../ui/layout/list-row';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import type { Tone } from '../../ui/tone';
import { RSVP_TONES } from '../rsvp/rsvp-tones';
import { getNotificationPath } from './notification-path';

type IconKey = Exclude<NotificationType, 'rsvp-received'> | RsvpChoice;

const ICONS: Record<IconKey, { icon: IconComponent; tone: Tone }> = {
  'invitation-received': { icon: Mail, tone: 'accent' },
  'invite-reminder': { icon: Bell, tone: 'accent' },
  'event-changed': { icon: CalendarClock, tone: 'warning' },
  'event-cancelled': { icon: CalendarX, tone: 'danger' },
  'event-reminder': { icon: AlarmClock, tone: 'accent' },
  'chat-message': { icon: MessageCircle, tone: 'neutral' },
  going: { icon: UserCheck, tone: RSVP_TONES.going },
  maybe: { icon: CircleQuestionMark, tone: RSVP_TONES.maybe },
  declined: { icon: UserX, tone: RSVP_TONES.declined },
};

export function ActivityRow({
  notification,
  isNew,
}: {
  notification: Notification;
  isNew: boolean;
}) {
  const styles = useStyles();
  const { type, eventName, createdAt, isEventDeleted } = notification;
  const { summary, detailLines } = buildNotificationText(notification);

  return (
    <ListRow
      title={summary}
      subtitle={`${eventName} · ${preventTimeWrapping(formatTime(createdAt))}`}
      leading={<IconCircle {...ICONS[type === 'rsvp-received' ? notification.rsvp : type]} />}
      trailing={
        isNew && <View accessible role="img" aria-label="New" style={styles.newIndicator} />
      }
      onPress={
        isEventDeleted
          ? undefined
          : () => router.push(getNotificationPath(buildPushData(notification)))
      }
      style={styles.row}
    >
      {detailLines.map((line) => (
        <Text
          key={line}
          variant="caption"
          numberOfLines={type === 'chat-message' ? 2 : undefined}
          style={styles.detail}
        >
          {line}
        </Text>
      ))}
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  detail: { paddingTop: SPACING.xs },
  newIndicator: {
    width: SPACING.sm,
    height: SPACING.sm,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
