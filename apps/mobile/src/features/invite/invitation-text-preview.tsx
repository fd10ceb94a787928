import type { EventHeader } from '@potluck/contract/event-detail';
import { buildSmsText } from '@potluck/domain/sms-text';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { useProfile } from '../session/use-profile';

interface InvitationTextPreviewProps {
  event: EventHeader;
  shouldSendSms: boolean;
  onShouldSendSmsChange: (shouldSendSms: boolean) => void;
}

export function InvitationTextPreview({
  event,
  shouldSendSms,
  onShouldSendSmsChange,
}: InvitationTextPreviewProps) {
  const styles = useStyles();
  const actorName = useProfile()?.displayName ?? event.hostName;
  const { name: eventName, startsAt, timeZone } = event;
  const smsText = buildSmsText(
    { type: 'invitation-received', actorName, eventName, startsAt, timeZone },
    '[their own link]',
  );
  return (
    <Card isPadded={false}>
      <SwitchRow
        label="Text them for me"
        description={
          shouldSendSms
            ? 'They can answer without the app'
            : "You'll send each link from the Guests tab"
        }
        value={shouldSendSms}
        onChange={onShouldSendSmsChange}
      />
      {shouldSendSms && (
        <View style={styles.bubble}>
          <Text variant="caption">{smsText}</Text>
        </View>
      )}
    </Card>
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
