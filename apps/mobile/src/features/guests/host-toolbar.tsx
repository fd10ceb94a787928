import type { EventDetail } from '@potluck/contract/event-detail';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { RemindButton } from './actions/remind-button';

export function HostToolbar({ detail }: { detail: EventDetail }) {
  const eventId = detail.event.id;
  const { isPermitted } = useEventPermissions();
  if (!isPermitted('inviteGuests')) return null;
  return (
    <View style={styles.row}>
      <Button
        label="Invite"
        icon={UserPlus}
        style={styles.button}
        onPress={() => router.push(`/events/${eventId}/invite`)}
      />
      {isPermitted('remindGuests') &&
        detail.participants.some(({ rsvp }) => rsvp === 'pending') && (
          <RemindButton
            eventId={eventId}
            label="Remind pending"
            icon={Bell}
            variant="secondary"
            style={styles.button}
          />
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
