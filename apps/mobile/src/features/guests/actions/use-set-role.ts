import type { Participant } from '@potluck/contract/event-detail';
import type { ParticipantRole } from '@potluck/domain/participant';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { useToast } from '../../../ui/overlay/use-toast';
import { useApiMutation } from '../../session/writes/use-api-mutation';

function getRoleWording(role: ParticipantRole, name: string) {
  return {
    host: {
      title: `Hand the event over to ${name}?`,
      message: `You become a co-host. Only ${name} will be able to cancel or delete the event, or hand it back.`,
      confirmLabel: 'Hand over',
      successMessage: `${name} is now the host`,
    },
    cohost: {
      title: `Make ${name} a co-host?`,
      message:
        "Co-hosts invite, remind, edit and moderate, and they see guests' phone numbers and dietary needs.",
      confirmLabel: 'Make co-host',
      successMessage: `${name} is now a co-host`,
    },
    guest: {
      title: `Remove ${name} as co-host?`,
      message: 'They stay on the list as a guest.',
      confirmLabel: 'Remove as co-host',
      successMessage: `${name} is no longer a co-host`,
    },
  }[role];
}

export function useSetRole(eventId: string, participant: Participant) {
  const roleMutation = useApiMutation('setParticipantRole');
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async function setRole(role: ParticipantRole): Promise<void> {
    const { successMessage, ...confirmation } = getRoleWording(role, participant.displayName);
    if (!(await requestConfirmation({ ...confirmation, isDestructive: role !== 'cohost' }))) return;
    await roleMutation.mutateAsync({
      params: { eventId, participantId: participant.id },
      body: { role },
    });
    showToast(successMessage, { tone: 'success' });
  };
}
