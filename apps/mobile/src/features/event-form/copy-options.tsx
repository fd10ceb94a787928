import type { EventDetail } from '@potluck/contract/event-detail';
import { formatGuestCount } from '@potluck/domain/participant-text';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Banner } from '../../ui/feedback/banner';
import { SwitchRow } from '../../ui/forms/switch-row';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { hasJoinedByName } from '../guests/guest-status';
import { InvitationTextPreview } from '../invite/preview/invitation-text-preview';
import { CopiedGuestsSheet } from './copied-guests-sheet';
import { buildSchedule } from './event-form-values';
import { useEventForm } from './use-event-form';

/** What "Host again" takes over from `source`. */
export function CopyOptions({ source }: { source: EventDetail }) {
  const { form, values } = useEventForm();
  const { participantIds = [], shouldCopyItems = true, shouldSendSms = true } = values;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A copy of a guest who joined by name would stay pending beside the row that they join with next.
  const guests = source.participants.filter(
    (guest) => guest.id !== source.viewerParticipantId && !hasJoinedByName(guest),
  );
  const groupLinkGuestCount = source.participants.filter(hasJoinedByName).length;
  const schedule = buildSchedule(values);

  return (
    <>
      {(source.items.length > 0 || guests.length > 0) && (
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
          )}
        </ListCard>
      )}
      {schedule && participantIds.length > 0 && (
        <InvitationTextPreview
          event={{ ...schedule, name: values.name }}
          shouldSendSms={shouldSendSms}
          onShouldSendSmsChange={(value) => form.setValue('shouldSendSms', value)}
        />
      )}
      {groupLinkGuestCount > 0 && (
        <Banner
          tone="accent"
          icon={QrCode}
          message={`${formatGuestCount(groupLinkGuestCount)} used the group link and left no number. After saving, share the new link with them.`}
        />
      )}
      {isSheetOpen && (
        <CopiedGuestsSheet
          guests={guests}
          selectedIds={participantIds}
          onChange={(selectedIds) => form.setValue('participantIds', selectedIds)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
