import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { listClaimedItemNames } from '@potluck/domain/item';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { formatPhoneNumber } from '@potluck/domain/phone-number';
import { useState } from 'react';
import { Field } from '../../../ui/forms/field';
import { ActionSheet } from '../../../ui/overlay/action-sheet';
import { Text } from '../../../ui/text';
import { useModerationActions } from '../../moderation/use-moderation-actions';
import { PartySheet } from '../../rsvp/party-sheet';
import { RsvpButtons } from '../../rsvp/rsvp-buttons';
import { useEventPermissions } from '../../session/reads/use-event-permissions';
import { GuestMergeSheets } from '../duplicates/guest-merge-sheets';
import { CorrectPhoneSheet } from './correct-phone-sheet';
import { GuestClaimSheets } from './guest-claim-sheets';
import { RenameGuestSheet } from './rename-guest-sheet';
import { useGuestActions, type GuestFormType } from './use-guest-actions';

interface GuestSheetsProps {
  detail: EventDetail;
  participant: Participant;
  isMenuOpen: boolean;
  onMenuClose: () => void;
}

/** One participant's menu and the forms that it opens. It stays mounted after the menu closes. */
export function GuestSheets({ detail, participant, isMenuOpen, onMenuClose }: GuestSheetsProps) {
  const eventId = detail.event.id;
  const [formType, setFormType] = useState<GuestFormType | null>(null);
  const { isPermitted } = useEventPermissions();
  const { getBlockAction } = useModerationActions(eventId);
  const actions = useGuestActions(detail, participant, setFormType);

  const { rsvp, phone, contactName } = participant;
  const guestName = getGuestName(participant);
  const claimedItemNames = listClaimedItemNames(detail.items, participant.id);
  const subtitle = [contactName, phone && formatPhoneNumber(phone)]
    .filter((text) => text && text !== guestName)
    .join(' · ');
  // Somebody whom only a host has entered has done nothing to be blocked for.
  const isBlockOffered =
    !isPermitted('manageGuests') ||
    participant.hasAccountActed ||
    (rsvp !== 'pending' && !participant.isRsvpEnteredByHost);
  const formProps = { participant, onClose: () => setFormType(null) };

  return (
    <>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={onMenuClose}
        title={guestName}
        subtitle={subtitle}
        actions={[...actions, isBlockOffered && getBlockAction(participant)]}
      >
        {claimedItemNames.length > 0 && <Text>Bringing {formatConjunction(claimedItemNames)}</Text>}
        {participant.role !== 'host' &&
          participant.id !== detail.viewerParticipantId &&
          isPermitted('setRsvpForOthers') && (
            <Field label="Answer for them">
              <RsvpButtons
                eventId={eventId}
                rsvp={rsvp}
                guest={participant}
                claimedItemNames={claimedItemNames}
              />
            </Field>
          )}
      </ActionSheet>
      {formType === 'party' && rsvp !== 'pending' && (
        <PartySheet detail={detail} rsvp={rsvp} {...formProps} />
      )}
      <GuestClaimSheets detail={detail} isOpen={formType === 'claim'} {...formProps} />
      <GuestMergeSheets detail={detail} isOpen={formType === 'merge'} {...formProps} />
      {formType === 'name' && <RenameGuestSheet eventId={eventId} {...formProps} />}
      {formType === 'phone' && <CorrectPhoneSheet eventId={eventId} {...formProps} />}
    </>
  );
}
