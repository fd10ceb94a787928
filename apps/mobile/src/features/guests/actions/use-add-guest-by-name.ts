import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { useApiMutation } from '../../session/writes/use-api-mutation';
import { useErrorToast } from '../../session/errors/use-error-toast';
import { useEventPermissions } from '../../session/reads/use-event-permissions';

/** Adds `searchText` as a guest without a number. Returns `null` when that is not possible. */
export function useAddGuestByName(
  eventId: string,
  searchText: string,
  onAdded: (participantId: string) => void,
) {
  const { isPermitted } = useEventPermissions();
  const { mutate, isPending } = useApiMutation('createInvitations');
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  const contactName = searchText.trim();

  function addGuest() {
    mutate(
      { params: { eventId }, body: { invitees: [{ phone: null, contactName }] } },
      {
        onSuccess({ invitationResults: [result] }) {
          if (result?.participantId) onAdded(result.participantId);
        },
        onError: showError,
      },
    );
  }

  async function offerToAddGuest() {
    const isConfirmed = await requestConfirmation({
      title: `Add ${contactName}?`,
      message: 'Nobody on the guest list has this name.',
      confirmLabel: 'Add guest',
    });
    if (isConfirmed) addGuest();
  }

  // Every guest sees the name, so text with a digit, which may be a phone number, is not offered.
  const isName = /^\D+$/.test(contactName) && contactName.length <= MAX_TEXT_LENGTH.displayName;
  return isName && isPermitted('inviteGuests')
    ? { contactName, isPending, addGuest, offerToAddGuest }
    : null;
}
