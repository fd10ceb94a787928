import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { getGuestName } from '@potluck/domain/guest-name';
import { listClaimedItemNames } from '@potluck/domain/item';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { formatGuestCount } from '@potluck/domain/participant-text';
import { useConfirm } from '../../../ui/overlay/use-confirm';
import { useToast } from '../../../ui/overlay/use-toast';
import { useGroupLinkReplacementOffer } from '../../links/use-group-link-replacement-offer';
import { useApiMutation } from '../../session/writes/use-api-mutation';

const MAX_NAMED_ITEM_COUNT = 5;

function describeRemoval({ items }: EventDetail, participants: Participant[]): string {
  const accessText = 'They lose access to the event, and their links stop working.';
  const itemNames = [...new Set(participants.flatMap(({ id }) => listClaimedItemNames(items, id)))];
  if (itemNames.length === 0) return accessText;
  const itemsText =
    itemNames.length > MAX_NAMED_ITEM_COUNT
      ? `${itemNames.length} items`
      : formatConjunction(itemNames);
  return `${accessText} ${itemsText} will be needed again.`;
}

export function useRemoveGuests(detail: EventDetail) {
  const eventId = detail.event.id;
  const removalMutation = useApiMutation('removeParticipants');
  const offerLinkReplacement = useGroupLinkReplacementOffer(eventId);
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  /** Resolves to `false` when the host does not confirm. */
  async function removeGuests(participants: Participant[]): Promise<boolean> {
    const guestsText =
      participants.length > 2
        ? formatGuestCount(participants.length)
        : formatConjunction(participants.map(getGuestName));
    const isConfirmed = await requestConfirmation({
      title: `Remove ${guestsText}?`,
      message: describeRemoval(detail, participants),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await removalMutation.mutateAsync({
      params: { eventId },
      body: { participantIds: participants.map(({ id }) => id) },
    });
    showToast(`Removed ${guestsText}`, { tone: 'success' });
    await offerLinkReplacement();
    return true;
  }

  return { removeGuests, isRemoving: removalMutation.isPending };
}
