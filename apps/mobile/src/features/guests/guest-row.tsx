import type { EventHeader } from '@potluck/contract/event-detail';
import { DIETARY_NEEDS, isDiet } from '@potluck/domain/dietary-needs';
import { getGuestName } from '@potluck/domain/guest-name';
import { DIETARY_NEED_LABELS } from '@potluck/domain/menu/labels';
import { SPACING } from '@potluck/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParticipantView } from '../../sync/outbox/views';
import { Badge } from '../../ui/feedback/badge';
import { Avatar } from '../../ui/images/avatar';
import { CardSegment, type SegmentPosition } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { getParty, hasDietaryDetails } from '../rsvp/party-summary';
import { useImageSource } from '../session/reads/use-image-source';
import { RemindButton } from './actions/remind-button';
import { SendLinkButton } from './actions/send-link-button';
import { getAvatarName, getDeliveryFailureLabel, requiresSharedLink } from './guest-status';

interface GuestRowProps {
  event: EventHeader;
  participant: ParticipantView;
  position: SegmentPosition;
  subtitle: string;
  canRemind: boolean;
  /** The row has room for the avatar or the reminder button, but not both. */
  isNarrow: boolean;
  onOpenMenu?: (participantId: string) => void;
}

function ReminderAction({ event, participant }: Pick<GuestRowProps, 'event' | 'participant'>) {
  if (requiresSharedLink(participant))
    return <SendLinkButton event={event} participant={participant} />;
  return (
    <RemindButton
      eventId={event.id}
      participantId={participant.id}
      label="Remind"
      aria-label={`Remind ${getGuestName(participant)}`}
      variant="tonal"
      size="small"
    />
  );
}

export const GuestRow = memo(function GuestRow({
  event,
  participant,
  position,
  subtitle,
  canRemind,
  isNarrow,
  onOpenMenu,
}: GuestRowProps) {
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
    <CardSegment position={position}>
      <ListRow
        title={getGuestName(participant)}
        leading={
          !(isNarrow && canRemind) && (
            <Avatar name={getAvatarName(participant)} source={avatarSource} />
          )
        }
        subtitle={subtitle}
        hasChevron={Boolean(onOpenMenu) && !canRemind}
        // The key keeps a button's pending state from moving to another guest in a recycled row.
        action={
          canRemind && (
            <ReminderAction key={participant.id} event={event} participant={participant} />
          )
        }
        onPress={onOpenMenu && (() => onOpenMenu(participant.id))}
      >
        {failureLabel ? (
          <Text
            variant="caption"
            color={participant.deliveryStatus === 'failed' ? 'danger' : 'warning'}
          >
            {failureLabel}
          </Text>
        ) : null}
        {canRemind && requiresSharedLink(participant) && (
          <Text variant="small" color="textMuted">
            Tap to answer or edit
          </Text>
        )}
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
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  needs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
  note: { width: '100%' },
});
