import type { EventDetail, EventHeader, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { formatGuestCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { isConfirmationDue } from '@potluck/domain/schedule-change';
import { SPACING } from '@potluck/theme/tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { CardSegment, getSegmentPosition } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { VirtualList } from '../../ui/layout/virtual-list';
import { Sheet } from '../../ui/overlay/sheet';
import { Text } from '../../ui/text';
import { getDeliveryFailureLabel, requiresSharedLink } from '../guests/guest-status';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';

function UnconfirmedGuestRow({ event, guest }: { event: EventHeader; guest: Participant }) {
  const enqueueWrite = useEnqueueWrite();
  const guestName = getGuestName(guest);
  const failureLabel = getDeliveryFailureLabel(guest);

  function confirmForGuest() {
    void enqueueWrite('confirmScheduleChange', {
      params: { eventId: event.id },
      body: { scheduleRevision: event.scheduleRevision, participantId: guest.id },
    });
  }

  return (
    <ListRow
      title={guestName}
      subtitle={`${RSVP_LABELS[guest.rsvp]}\n${guest.phone ? formatPhoneNumber(guest.phone) : 'No phone number'}`}
      action={
        <Button
          label="I told them"
          aria-label={`I told them: ${guestName}`}
          variant="tonal"
          size="small"
          onPress={confirmForGuest}
        />
      }
    >
      {failureLabel ? (
        <Text variant="caption" color="danger">
          {failureLabel}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Tells hosts, who alone receive the confirmations, who has not seen the latest change. */
export function UnconfirmedGuestsBanner({ detail }: { detail: EventDetail }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guests = detail.participants
    .filter(
      (participant) =>
        participant.id !== detail.viewerParticipantId &&
        isConfirmationDue(participant, detail.event),
    )
    // Guests whom no text has reached need the host most.
    .sort((left, right) => Number(requiresSharedLink(right)) - Number(requiresSharedLink(left)));
  if (guests.length === 0) {
    // Otherwise the sheet would reopen by itself after the next change.
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }

  return (
    <>
      <Banner
        icon={CalendarClock}
        message={`${formatGuestCount(guests.length)} ${guests.length === 1 ? "hasn't" : "haven't"} confirmed the change`}
        action={{ label: 'See who', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet
        hasList
        title="Not confirmed yet"
        subtitle="They may not have seen the new time or location."
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <VirtualList
          data={guests}
          keyExtractor={({ id }) => id}
          tabIndex={0}
          contentContainerStyle={styles.list}
          renderItem={({ item: guest, index }) => (
            <CardSegment position={getSegmentPosition(index, guests.length)}>
              <UnconfirmedGuestRow event={detail.event} guest={guest} />
            </CardSegment>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg, paddingTop: SPACING.sm } });
