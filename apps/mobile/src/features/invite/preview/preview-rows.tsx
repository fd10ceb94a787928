import type {
  InviteeDraft,
  SkippedRow,
  SkipReason,
} from '@potluck/domain/guest-list/classify-guest-rows';
import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { TextField } from '../../../ui/forms/text-field';
import { ListRow } from '../../../ui/layout/list-row';
import { Text } from '../../../ui/text';
import { SKIP_REASON_MESSAGES } from '../skip-reason-messages';
import type { InviteeSelection } from '../use-invitee-selection';

/** The guest is on the list already, so the row needs no correction. */
const REDUNDANT_ROW_REASONS: SkipReason[] = ['ownNumber', 'alreadyInvited'];

export function InviteePreviewRow({
  invitee,
  selection,
}: {
  invitee: InviteeDraft;
  selection: InviteeSelection;
}) {
  const phoneText = invitee.phone ? formatPhoneNumber(invitee.phone) : 'No number, no text';
  const inviteeName = invitee.contactName || phoneText;
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{inviteeName}</Text>
          {invitee.contactName ? (
            <Text variant="caption" color="textMuted">
              {phoneText}
            </Text>
          ) : null}
        </View>
        <TextField
          label={`Name that guests see for ${inviteeName}`}
          isLabelHidden
          placeholder={DEFAULT_GUEST_NAME}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_TEXT_LENGTH.displayName}
          value={invitee.displayName}
          onChangeText={(displayName) => selection.renameInvitee(invitee.key, displayName)}
          containerStyle={styles.nameField}
          frameStyle={styles.nameFrame}
        />
      </View>
      <IconButton
        icon={X}
        label={`Remove ${inviteeName}`}
        color="textMuted"
        onPress={() => selection.removeInvitee(invitee.key)}
      />
    </View>
  );
}

export function SkippedPreviewRow({
  row,
  onFix,
}: {
  row: SkippedRow;
  onFix: (row: SkippedRow) => void;
}) {
  const title =
    row.contactName ||
    row.phoneInput ||
    (row.sourceText ?? '').slice(0, MAX_TEXT_LENGTH.contactName);
  const isRedundant = REDUNDANT_ROW_REASONS.includes(row.skipReason);
  return (
    <ListRow
      title={title}
      subtitle={row.contactName && row.phoneInput}
      action={
        !isRedundant && (
          <Button
            label="Fix"
            aria-label={`Fix ${title}`}
            variant="tonal"
            size="small"
            onPress={() => onFix(row)}
          />
        )
      }
    >
      <Text variant="caption" color={isRedundant ? 'textMuted' : 'danger'}>
        {SKIP_REASON_MESSAGES[row.skipReason]}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexBasis: 140 },
  nameField: { flexGrow: 1, flexBasis: 128 },
  nameFrame: { minHeight: MIN_TOUCH_TARGET },
});
