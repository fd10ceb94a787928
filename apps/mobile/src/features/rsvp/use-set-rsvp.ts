import { formatConjunction } from '@potluck/domain/menu/labels';
import type { RsvpChoice } from '@potluck/domain/participant';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { usePushPermissionPrompt } from '../notifications/use-push-permission-prompt';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';

export interface RsvpTarget {
  eventId: string;
  /** The claims that a decline would release. */
  claimedItemNames: readonly string[];
  /** The guest for whom a host answers. Absent for the viewer's own RSVP. */
  guest?: { id: string; displayName: string };
}

/** Queues an RSVP and resolves with whether it did. A decline that releases claims asks first. */
export function useSetRsvp({ eventId, claimedItemNames, guest }: RsvpTarget) {
  const enqueueWrite = useEnqueueWrite();
  const requestConfirmation = useConfirm();
  const promptForPushPermission = usePushPermissionPrompt();

  function confirmDecline() {
    const subjectText = guest ? `${guest.displayName} is` : "You're";
    return requestConfirmation({
      title: "Can't make it?",
      message: `${subjectText} bringing ${formatConjunction(claimedItemNames)}. Decline anyway?`,
      confirmLabel: 'Decline',
      cancelLabel: 'Go back',
      isDestructive: true,
    });
  }

  return async function setRsvp(rsvp: RsvpChoice): Promise<boolean> {
    if (rsvp === 'declined' && claimedItemNames.length > 0 && !(await confirmDecline()))
      return false;
    const isStored = await enqueueWrite('setRsvp', {
      params: { eventId, participantId: guest?.id ?? 'me' },
      body: { rsvp },
    });
    if (isStored && !guest && rsvp !== 'declined') void promptForPushPermission();
    return isStored;
  };
}
