import type { EventDetail } from '@potluck/contract/event-detail';
import { formatGuestCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { isConfirmationDue } from '@potluck/domain/schedule-change';
import { SPACING } from '@potluck/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { CardSegment, getSegmentPosition } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { RSVP_TONES } from '../rsvp/rsvp-tones';

/** Tells hosts, who alone receive the confirmations, who has not seen the latest change. */
export function UnconfirmedGuestsBanner({ detail }: { detail: EventDetail }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guests = detail.participants.filter(
    (participant) =>
      participant.id !== detail.viewerParticipantId && isConfirmationDue(participant, detail.event),
  );
  if (guests.length === 0) return null;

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
        <FlashList
          data={guests}
          keyExtractor={({ id }) => id}
          tabIndex={0}
          contentContainerStyle={styles.list}
          renderItem={({ item: { contactName, displayName, rsvp }, index }) => (
            <CardSegment position={getSegmentPosition(index, guests.length)}>
              <ListRow
                title={contactName ?? displayName}
                leading={<Avatar name={displayName} />}
                trailing={<Badge label={RSVP_LABELS[rsvp]} tone={RSVP_TONES[rsvp]} />}
              />
            </CardSegment>
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg, paddingTop: SPACING.sm } });
