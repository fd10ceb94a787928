import type { InviteeDraft } from '@potluck/domain/guest-list/classify-guest-rows';
import { formatGuestCount } from '@potluck/domain/participant-text';
import { useMemo } from 'react';
import { generateId } from '../../../device/generate-id';
import { useToast } from '../../../ui/overlay/use-toast';
import { useApiMutation } from '../../session/writes/use-api-mutation';

export function useSendInvitations(
  eventId: string,
  invitees: InviteeDraft[],
  shouldSendSms: boolean,
) {
  const { mutate, isPending, error } = useApiMutation('createInvitations');
  const showToast = useToast();
  // A retry after a lost response keeps its key; otherwise guests without a number would double.
  const request = useMemo(
    () => ({
      params: { eventId },
      idempotencyKey: generateId(),
      body: {
        shouldSendSms,
        invitees: invitees.map(({ phone, contactName, displayName }) => ({
          phone,
          contactName,
          displayName,
        })),
      },
    }),
    [eventId, invitees, shouldSendSms],
  );

  function sendInvitations(onSent: () => void) {
    mutate(request, {
      onSuccess({ invitationResults }) {
        const invitedCount = invitationResults.filter(
          ({ invitationStatus }) => invitationStatus === 'invited',
        ).length;
        const skippedCount = invitationResults.length - invitedCount;
        const skippedText = skippedCount > 0 ? ` (${skippedCount} already on the list)` : '';
        showToast(`Invited ${formatGuestCount(invitedCount)}${skippedText}`, { tone: 'success' });
        onSent();
      },
    });
  }

  return { sendInvitations, isPending, error };
}
