import type { Participant } from '@potluck/contract/event-detail';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Sheet } from '../../ui/overlay/sheet';
import { GuestChecklist } from '../guests/guest-checklist';

interface CopiedGuestsSheetProps {
  guests: Participant[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  onClose: () => void;
}

function describePreviousRsvp({ rsvp }: Participant): string {
  return `Last time: ${rsvp === 'pending' ? 'No answer' : RSVP_LABELS[rsvp]}`;
}

export function CopiedGuestsSheet({ onClose, ...checklistProps }: CopiedGuestsSheetProps) {
  const { guests, selectedIds, onChange } = checklistProps;
  const areAllSelected = selectedIds.length >= guests.length;
  return (
    <Sheet
      hasList
      title="Who's invited?"
      subtitle={`${selectedIds.length} of ${guests.length} chosen`}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label={areAllSelected ? 'Clear all' : 'Choose all'}
            variant="secondary"
            onPress={() => onChange(areAllSelected ? [] : guests.map(({ id }) => id))}
            style={styles.button}
          />
          <Button label="Done" onPress={onClose} style={styles.button} />
        </View>
      }
    >
      <GuestChecklist describeGuest={describePreviousRsvp} {...checklistProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
