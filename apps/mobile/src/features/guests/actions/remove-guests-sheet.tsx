import type { EventDetail } from '@potluck/contract/event-detail';
import { formatGuestCount, RSVP_LABELS } from '@potluck/domain/participant-text';
import { useState } from 'react';
import { Button } from '../../../ui/controls/button';
import { Sheet } from '../../../ui/overlay/sheet';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { GuestChecklist } from '../guest-checklist';
import { useRemoveGuests } from './use-remove-guests';

export function RemoveGuestsSheet({
  detail,
  onClose,
}: {
  detail: EventDetail;
  onClose: () => void;
}) {
  const { removeGuests, isRemoving } = useRemoveGuests(detail);
  const showError = useErrorToast();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const guests = detail.participants.filter(({ role }) => role === 'guest');
  const selectedGuests = guests.filter(({ id }) => selectedIds.includes(id));

  async function removeSelectedGuests() {
    if (await removeGuests(selectedGuests)) onClose();
  }

  return (
    <Sheet
      hasList
      title="Remove guests"
      onClose={onClose}
      footer={
        <Button
          label={
            selectedGuests.length > 0
              ? `Remove ${formatGuestCount(selectedGuests.length)}`
              : 'Choose who to remove'
          }
          variant="danger"
          isLoading={isRemoving}
          isDisabled={selectedGuests.length === 0}
          onPress={() => void removeSelectedGuests().catch(showError)}
        />
      }
    >
      <GuestChecklist
        guests={guests}
        selectedIds={selectedIds}
        describeGuest={({ rsvp }) => RSVP_LABELS[rsvp]}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
