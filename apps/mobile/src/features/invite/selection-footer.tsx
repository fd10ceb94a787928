import type { InviteeDraft } from '@potluck/domain/guest-list/classify-guest-rows';
import { formatGuestCount } from '@potluck/domain/participant-text';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { Text } from '../../ui/text';

const MAX_NAMED_INVITEE_COUNT = 12;

interface SelectionFooterProps extends Pick<ButtonProps, 'isDisabled' | 'onPress'> {
  invitees: InviteeDraft[];
}

/** Names the latest selections first, because the line is cut at the screen's edge. */
export function SelectionFooter({ invitees, ...buttonProps }: SelectionFooterProps) {
  const insets = useSafeAreaInsets();
  const latestNames = invitees
    .slice(-MAX_NAMED_INVITEE_COUNT)
    .reverse()
    .map(
      ({ displayName, contactName, phone }) =>
        displayName || contactName || formatPhoneNumber(phone ?? ''),
    );
  return (
    <View style={[styles.footer, { marginBottom: insets.bottom }]}>
      {invitees.length > 0 && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          aria-live="polite"
        >
          {formatGuestCount(invitees.length)}: {latestNames.join(', ')}
        </Text>
      )}
      <Button label="Review and send" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
