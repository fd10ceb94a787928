import type { EventDetail } from '@potluck/contract/event-detail';
import { formatEventTimeRange } from '@potluck/domain/event-time-format';
import { buildStillNeededText } from '@potluck/domain/menu/item-text';
import { shareText } from '../../device/share-text';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { useToast } from '../../ui/overlay/use-toast';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useErrorToast } from '../session/errors/use-error-toast';

/** Sharing turns the group link on when `currentUrl` is `null`. */
export function useGroupLinkActions({ event, items }: EventDetail, currentUrl: string | null) {
  const request = { params: { eventId: event.id } };
  const enableMutation = useApiMutation('enableGroupLink');
  const disableMutation = useApiMutation('disableGroupLink');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  async function shareMessage(buildMessage: (url: string) => string) {
    const url = currentUrl ?? (await enableMutation.mutateAsync(request)).url;
    if ((await shareText(buildMessage(url))) === 'copied')
      showToast('Copied. Paste it into your group chat.');
  }

  async function disableLink() {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off the group link?',
      message: 'The link and its QR code stop working for good. Guests who already joined stay.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) await disableMutation.mutateAsync(request);
  }

  return {
    isEnabling: enableMutation.isPending,
    enableLink: () =>
      enableMutation.mutate(request, {
        onSuccess: () => showToast('The group link is on', { tone: 'success' }),
        onError: showError,
      }),
    disableLink: () => void disableLink().catch(showError),
    shareLink: () =>
      void shareMessage(
        (url) =>
          `You're invited to ${event.name}, ${formatEventTimeRange(event)}. Can you come? ${url}`,
      ).catch(showError),
    shareOpenItems: () =>
      void shareMessage((url) => buildStillNeededText({ eventName: event.name, items, url })).catch(
        showError,
      ),
  };
}
