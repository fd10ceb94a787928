import type { EventHeader, Participant } from '@potluck/contract/event-detail';
import { useTransition } from 'react';
import { Button } from '../../../ui/controls/button';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { getGuestName } from '../guest-status';
import { useGuestLinks } from './use-guest-links';

export function SendLinkButton({
  event,
  participant,
}: {
  event: EventHeader;
  participant: Participant;
}) {
  const { sendLink } = useGuestLinks(event, participant);
  const showError = useErrorToast();
  const [isPending, startTransition] = useTransition();
  return (
    <Button
      label="Send link"
      aria-label={`Send link to ${getGuestName(participant)}`}
      variant="tonal"
      size="small"
      isLoading={isPending}
      onPress={() => startTransition(() => sendLink().catch(showError))}
    />
  );
}
