import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { formatGuestCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { CardSegment, getSegmentPosition, ListCard } from '../../ui/card';
import { CheckboxIndicator } from '../../ui/checkbox';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { InvitationText } from '../invite/invitation-text';
import { buildSchedule } from './event-form-values';
import { useEventForm } from './use-event-form';

function listOtherParticipants({ participants, viewerParticipantId }: EventDetail) {
  return participants.filter(({ id }) => id !== viewerParticipantId);
}

/** What "Host again" takes over from `source`. */
export function CopyOptions({ source }: { source: EventDetail }) {
  const { form, values } = useEventForm();
  const { participantIds = [], shouldCopyItems = true } = values;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const guests = listOtherParticipants(source);
  const schedule = buildSchedule(values);
  if (guests.length === 0 && source.items.length === 0) return null;

  return (
    <>
      <ListCard>
        {source.items.length > 0 && (
          <SwitchRow
            icon={CookingPot}
            label="Copy the list"
            description="Nothing starts out claimed"
            value={shouldCopyItems}
            onChange={(value) => form.setValue('shouldCopyItems', value)}
          />
        )}
        {guests.length > 0 && (
          <View>
            <ListRow
              icon={Users}
              title={
                participantIds.length > 0
                  ? `Invite ${formatGuestCount(participantIds.length)} again`
                  : 'Choose guests to invite again'
              }
              subtitle="Invitations go out when you save"
              hasChevron
              onPress={() => setIsSheetOpen(true)}
            />
            {schedule && participantIds.length > 0 && (
              <InvitationText event={{ ...schedule, name: values.name }} />
            )}
          </View>
        )}
      </ListCard>
      {isSheetOpen && (
        <GuestSelectionSheet
          guests={guests}
          selectedIds={participantIds}
          onChange={(selectedIds) => form.setValue('participantIds', selectedIds)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface GuestSelectionSheetProps {
  guests: Participant[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

function GuestSelectionSheet({ guests, selectedIds, onChange, onClose }: GuestSelectionSheetProps) {
  const areAllSelected = selectedIds.length >= guests.length;
  const footer = (
    <View style={styles.buttons}>
      <Button
        label={areAllSelected ? 'Clear' : 'Choose everyone'}
        variant="secondary"
        onPress={() => onChange(areAllSelected ? [] : guests.map(({ id }) => id))}
        style={styles.button}
      />
      <Button label="Done" onPress={onClose} style={styles.button} />
    </View>
  );

  return (
    <Sheet
      hasList
      title="Who's invited?"
      subtitle={`${selectedIds.length} of ${guests.length} chosen`}
      footer={footer}
      onClose={onClose}
    >
      <FlashList
        data={guests}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item: guest, index }) => {
          const isSelected = selectedIds.includes(guest.id);
          const otherIds = selectedIds.filter((id) => id !== guest.id);
          return (
            <CardSegment position={getSegmentPosition(index, guests.length)}>
              <ListRow
                role="checkbox"
                aria-checked={isSelected}
                title={guest.contactName ?? guest.displayName}
                subtitle={`Last time: ${RSVP_LABELS[guest.rsvp]}`}
                trailing={<CheckboxIndicator isChecked={isSelected} />}
                onPress={() => onChange(isSelected ? otherIds : [...otherIds, guest.id])}
              />
            </CardSegment>
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
