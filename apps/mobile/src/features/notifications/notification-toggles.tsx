import { SPACING } from '@potluck/theme/tokens';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserCheck from 'lucide-react-native/icons/user-check';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../ui/forms/switch-row';
import { ListCard } from '../../ui/layout/card';
import { SectionHeading } from '../../ui/layout/section-heading';
import { Text } from '../../ui/text';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useProfile } from '../session/reads/use-profile';
import { PushPermissionBanner } from './push-permission-banner';

const TOGGLES = [
  {
    fieldName: 'isRsvpNotificationEnabled',
    label: 'RSVPs',
    description: 'When one of your guests answers',
    icon: UserCheck,
  },
  {
    fieldName: 'isChatNotificationEnabled',
    label: 'Chat',
    description: 'New messages in your events',
    icon: MessageCircle,
  },
  {
    fieldName: 'isReminderNotificationEnabled',
    label: 'Reminders',
    description: 'To answer, and the day before',
    icon: AlarmClock,
  },
] as const;

type NotificationToggleProps = (typeof TOGGLES)[number] & { isEnabled: boolean };

function NotificationToggle({ fieldName, isEnabled, ...rowProps }: NotificationToggleProps) {
  const profileUpdate = useApiMutation('updateProfile');
  const showError = useErrorToast();
  const pendingValue = profileUpdate.isPending ? profileUpdate.variables?.body?.[fieldName] : null;

  function saveValue(value: boolean) {
    profileUpdate.mutateAsync({ body: { [fieldName]: value } }).catch(showError);
  }

  return <SwitchRow {...rowProps} value={pendingValue ?? isEnabled} onChange={saveValue} />;
}

export function NotificationToggles() {
  const profile = useProfile();
  if (!profile) return null;
  return (
    <>
      <SectionHeading title="Notifications" />
      <PushPermissionBanner />
      <ListCard>
        {TOGGLES.map((toggle) => (
          <NotificationToggle
            key={toggle.fieldName}
            {...toggle}
            isEnabled={profile[toggle.fieldName]}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        Invitations, changes and cancellations always come, as a notification or a text.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: SPACING.sm },
});
