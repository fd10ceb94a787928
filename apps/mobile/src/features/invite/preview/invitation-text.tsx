import type { EventHeader } from '@potluck/contract/event-detail';
import { buildSmsText } from '@potluck/domain/sms-text';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { useProfile } from '../../session/reads/use-profile';

/** The SMS that the viewer's invitation to `event` would send. */
export function InvitationText({
  event,
}: {
  event: Pick<EventHeader, 'name' | 'startsAt' | 'timeZone'>;
}) {
  const styles = useStyles();
  const actorName = useProfile()?.displayName ?? null;
  const { name: eventName, startsAt, timeZone } = event;
  return (
    <View style={styles.bubble}>
      <Text variant="caption">
        {buildSmsText(
          { type: 'invitation-received', actorName, eventName, startsAt, timeZone },
          '[their own link]',
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    margin: SPACING.lg,
    marginTop: 0,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.accentSurface,
  },
}));
