import { formatGuestCount } from '@potluck/domain/participant-text';
import { Button, type ButtonProps } from '../../../ui/controls/button';
import { useToast } from '../../../ui/overlay/use-toast';
import { useApiMutation } from '../../session/writes/use-api-mutation';
import { useErrorToast } from '../../session/errors/use-error-toast';

interface RemindButtonProps extends ButtonProps {
  eventId: string;
  /** Absent to remind every pending guest. */
  participantId?: string;
}

/** Stays enabled within the reminder interval, so that a press reports "Already reminded". */
export function RemindButton({ eventId, participantId, ...buttonProps }: RemindButtonProps) {
  const reminderMutation = useApiMutation('sendReminders');
  const showToast = useToast();
  const showError = useErrorToast();

  async function sendReminders() {
    const { remindedCount } = await reminderMutation.mutateAsync({
      params: { eventId },
      body: { participantId },
    });
    if (remindedCount > 0)
      showToast(`Reminded ${formatGuestCount(remindedCount)}`, { tone: 'success' });
    else showToast("We can't text them. Use Send link instead.");
  }

  return (
    <Button
      isLoading={reminderMutation.isPending}
      onPress={() => void sendReminders().catch(showError)}
      {...buttonProps}
    />
  );
}
