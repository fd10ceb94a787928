import { DIETARY_NEEDS, isDiet } from '@potluck/domain/dietary-needs';
import { DIETARY_NEED_LABELS } from '@potluck/domain/menu/labels';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import type { ParticipantView } from '../../sync/outbox/views';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { getParty, hasDietaryDetails } from '../rsvp/party-summary';
import { useImageSource } from '../session/use-image-source';
import { getDeliveryFailureLabel, getGuestName } from './guest-status';

interface GuestRowProps extends Pick<ListRowProps, 'subtitle' | 'action' | 'onPress'> {
  participant: ParticipantView;
}

export function GuestRow({ participant, ...listRowProps }: GuestRowProps) {
  const avatarSource = useImageSource(participant.avatarUrl);
  const failureLabel = getDeliveryFailureLabel(participant);
  const party = getParty(participant);
  const needBadges = DIETARY_NEEDS.flatMap((need) => {
    const personCount = party.dietaryNeedCounts[need];
    if (!personCount) return [];
    const label = `${DIETARY_NEED_LABELS[need]}${personCount > 1 ? ` × ${personCount}` : ''}`;
    return <Badge key={need} label={label} tone={isDiet(need) ? 'success' : 'warning'} />;
  });

  return (
    <ListRow
      title={getGuestName(participant)}
      leading={<Avatar name={participant.displayName} source={avatarSource} />}
      hasChevron={Boolean(listRowProps.onPress) && !listRowProps.action}
      {...listRowProps}
    >
      {failureLabel ? (
        <Text
          variant="caption"
          color={participant.deliveryStatus === 'failed' ? 'danger' : 'warning'}
        >
          {failureLabel}
        </Text>
      ) : null}
      {participant.rsvp !== 'declined' && hasDietaryDetails(party) && (
        <View style={styles.needs}>
          {needBadges}
          {party.dietaryNote ? (
            <Text variant="caption" color="textMuted" style={styles.note}>
              “{party.dietaryNote}”
            </Text>
          ) : null}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  needs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  note: { width: '100%' },
});
