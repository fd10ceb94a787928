import { useConfirm } from '../../ui/overlay/use-confirm';
import { useToast } from '../../ui/overlay/use-toast';
import { useApiMutation } from '../session/writes/use-api-mutation';
import { useApiQuery } from '../session/reads/use-api-query';
import { useErrorToast } from '../session/errors/use-error-toast';
import { useEventPermissions } from '../session/reads/use-event-permissions';

/** Returns a function that asks whether to replace the group link, if that is on. */
export function useGroupLinkReplacementOffer(eventId: string): () => Promise<void> {
  const request = { params: { eventId } };
  const canReplace = useEventPermissions().isPermitted('inviteGuests');
  const groupLinkQuery = useApiQuery('getGroupLink', request, { enabled: false });
  const replacement = useApiMutation('replaceGroupLink');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();

  return async () => {
    if (!canReplace || !(await groupLinkQuery.refetch()).data?.url) return;
    const isConfirmed = await requestConfirmation({
      title: 'Replace the group link?',
      message:
        'Anyone with the current link can join, even someone you removed. Replacing it stops that link and its QR code. Guests who already joined stay.',
      confirmLabel: 'Replace link',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await replacement.mutateAsync(request).then(() => showToast('Group link replaced'), showError);
  };
}
