import type { EventHeader, Participant } from '@potluck/contract/event-detail';
import { formatEventStartForSms } from '@potluck/domain/event-time-format';
import { getGuestName } from '@potluck/domain/guest-name';
import { shareText } from '../../../device/share-text';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { useToast } from '../../../ui/overlay/use-toast';
import { useApiClient } from '../../session/use-api-client';
import { useApiMutation } from '../../session/writes/use-api-mutation';

export function useGuestLinks(event: EventHeader, participant: Participant) {
  const apiClient = useApiClient();
  const revocationMutation = useApiMutation('revokePersonalLinks');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const params = { eventId: event.id, participantId: participant.id };
  const guestName = getGuestName(participant);

  async function sendLink() {
    const { url } = await apiClient.callApi('getSharedLink', { params });
    const outcome = await shareText(
      `You're invited to ${event.name} on ${formatEventStartForSms(event)}. This link is just for you: ${url}`,
    );
    if (outcome === 'copied') showToast(`Link for ${guestName} copied`, { tone: 'success' });
  }

  async function revokeLinks() {
    const isConfirmed = await requestConfirmation({
      title: `Revoke the links of ${guestName}?`,
      message:
        'The links sent so far stop working. They stay on the list, and you can send a new link.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocationMutation.mutateAsync({ params });
    showToast('Links revoked', { tone: 'success' });
  }

  return { sendLink, revokeLinks };
}
