import type { EventHeader, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { useTransition } from 'react';
import { Button } from '../../../ui/controls/button';
import { useErrorToast } from '../../session/errors/use-error-toast';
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
