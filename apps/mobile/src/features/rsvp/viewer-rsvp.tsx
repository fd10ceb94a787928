import { formatPartySize } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventDetailView } from '../../sync/outbox/views';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useEnqueueWrite } from '../session/use-enqueue-write';
import { useEventPermissions } from '../session/use-event-permissions';
import { PartySheet } from './party-sheet';
import { getParty, hasDietaryDetails, isDefaultParty } from './party-summary';
import { RsvpButtons } from './rsvp-buttons';
import { SavedPartyOffer } from './saved-party-offer';
import { listClaimedItemNames } from './use-set-rsvp';

/** The viewer's RSVP and party in the event header. The host, who always goes, gets nothing. */
export function ViewerRsvp({ detail }: { detail: EventDetailView }) {
  const eventId = detail.event.id;
  const denial = useEventPermissions(eventId).checkPermission('setOwnRsvp');
  const enqueueWrite = useEnqueueWrite();
  const [isPartySheetOpen, setIsPartySheetOpen] = useState(false);
  const viewer = detail.participants.find(({ id }) => id === detail.viewerParticipantId);
  if (!viewer || viewer.role === 'host' || denial === 'EVENT_ENDED') return null;

  const { rsvp } = viewer;
  const party = getParty(viewer);
  const hasFood = detail.items.some(({ category }) => category === 'food');
  const partyPrompt = hasFood ? 'Add people, diets or allergies' : 'Bringing anyone?';
  const partyLabel = `${formatPartySize(party)}${hasDietaryDetails(party) ? ' · Dietary needs' : ''}`;

  return (
    <View style={styles.container}>
      {rsvp === 'pending' && !denial && <Text variant="heading">Can you come?</Text>}
      <RsvpButtons
        eventId={eventId}
        rsvp={rsvp}
        claimedItemNames={listClaimedItemNames(detail.items, viewer.id)}
        isDisabled={denial !== null}
      />
      {denial === 'EVENT_STARTED' && (
        <Text variant="caption" color="textMuted">
          The event has started. A host can change your answer.
        </Text>
      )}
      {!denial && (rsvp === 'going' || rsvp === 'maybe') && (
        <>
          {isDefaultParty(party) && hasFood && (
            <SavedPartyOffer
              onAccept={(savedParty) =>
                void enqueueWrite('setRsvp', {
                  params: { eventId, participantId: 'me' },
                  body: { rsvp, ...savedParty },
                })
              }
            />
          )}
          <Button
            label={isDefaultParty(party) ? partyPrompt : partyLabel}
            variant="plain"
            size="small"
            icon={Users}
            onPress={() => setIsPartySheetOpen(true)}
          />
          {isPartySheetOpen && (
            <PartySheet
              detail={detail}
              participant={viewer}
              rsvp={rsvp}
              onClose={() => setIsPartySheetOpen(false)}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
