import { listClaimedItemNames } from '@potluck/domain/item';
import { SPACING } from '@potluck/theme/tokens';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDetailView } from '../../sync/outbox/views';
import { Text } from '../../ui/text';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useLatestEventDetail } from '../session/reads/use-latest-event-detail';
import { useIsOnline } from '../session/use-is-online';
import { RsvpButtons } from './rsvp-buttons';

/** The viewer's RSVP in the event header. The host, who always goes, gets nothing. */
export function ViewerRsvp({ detail }: { detail: EventDetailView }) {
  const { event, participants, viewer, viewerParticipantId } = useLatestEventDetail(detail);
  const denial = useEventPermissions().checkPermission('setOwnRsvp');
  const isOnline = useIsOnline();
  const claimedItemNames = useMemo(
    () => listClaimedItemNames(detail.items, viewerParticipantId),
    [detail.items, viewerParticipantId],
  );
  if (viewer.role === 'host' || denial === 'EVENT_ENDED') return null;
  const isUnconfirmed = participants.find(({ id }) => id === viewerParticipantId)?.isUnconfirmed;

  return (
    <View style={styles.container}>
      {viewer.rsvp === 'pending' && !denial && <Text variant="heading">Can you come?</Text>}
      <RsvpButtons
        eventId={event.id}
        rsvp={viewer.rsvp}
        claimedItemNames={claimedItemNames}
        isDisabled={denial !== null}
      />
      {isUnconfirmed && !isOnline && (
        <Text variant="caption" color="textMuted">
          Your answer will be sent when you&apos;re back online.
        </Text>
      )}
      {denial === 'EVENT_STARTED' && (
        <Text variant="caption" color="textMuted">
          The event has started. A host can change your answer.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, paddingVertical: SPACING.xs } });
