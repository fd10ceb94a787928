import type { EventDetail } from '@potluck/contract/event-detail';
import type { Item } from '@potluck/contract/items';
import { findClaim, getServingCountPerUnit } from '@potluck/domain/item';
import { formatRemainingQuantity } from '@potluck/domain/menu/item-text';
import { CATEGORY_LABELS, COURSE_LABELS } from '@potluck/domain/menu/labels';
import Diff from 'lucide-react-native/icons/diff';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ListCard } from '../../ui/layout/card';
import { ActionSheet } from '../../ui/overlay/action-sheet';
import { useConfirm } from '../../ui/overlay/use-confirm';
import { Text } from '../../ui/text';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { ClaimRow } from './claims/claim-row';
import type { OpenItemSheet } from './item-sheet-state';

interface ItemDetailSheetProps {
  detail: EventDetail;
  item: Item;
  onOpenSheet: OpenItemSheet;
  onClose: () => void;
}

function describeItem(item: Item): string {
  const servingCount = getServingCountPerUnit(item);
  return [
    item.course ? COURSE_LABELS[item.course] : CATEGORY_LABELS[item.category],
    formatRemainingQuantity(item),
    ...(servingCount > 0 ? [`Each serves ${servingCount}`] : []),
  ].join(' · ');
}

export function ItemDetailSheet({ detail, item, onOpenSheet, onClose }: ItemDetailSheetProps) {
  const { event, participants, viewerParticipantId } = detail;
  const enqueueWrite = useEnqueueWrite();
  const requestConfirmation = useConfirm();
  const { isPermitted } = useEventPermissions();
  const itemId = item.id;
  const canContribute = isPermitted('contributeItems');
  const canManage = isPermitted('manageItems');
  const canEdit =
    canManage || (canContribute && item.createdByParticipantId === viewerParticipantId);
  const isClaimed = item.claims.length > 0;
  const isClaimable = item.remainingQuantity > 0;

  function openClaim(participantId: string) {
    onOpenSheet({ type: 'claim', itemId, participantId });
  }

  async function deleteItem() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${item.name}?`,
      message: 'It comes off the list for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await enqueueWrite('deleteItem', { params: { eventId: event.id, itemId } });
  }

  return (
    <ActionSheet
      title={item.name}
      subtitle={describeItem(item)}
      onClose={onClose}
      actions={[
        canContribute &&
          isClaimable &&
          !findClaim(item, viewerParticipantId) && {
            label: "I'll bring",
            icon: HandPlatter,
            onPress: () => openClaim(viewerParticipantId),
          },
        canManage &&
          isClaimable &&
          participants.length > 1 && {
            label: 'Sign up a guest',
            description: 'For someone who told you what they will bring',
            icon: UserPlus,
            onPress: () => onOpenSheet({ type: 'claimantPicker', itemId }),
          },
        canManage &&
          isClaimed && {
            label:
              item.category === 'food' ? 'Change course or quantity' : 'Change quantity needed',
            icon: Diff,
            onPress: () => onOpenSheet({ type: 'editClaimedItem', itemId }),
          },
        canEdit &&
          !isClaimed && {
            label: 'Edit item',
            icon: Pencil,
            onPress: () => onOpenSheet({ type: 'editItem', itemId }),
          },
        canEdit &&
          !isClaimed && {
            label: 'Delete item',
            icon: Trash,
            isDestructive: true,
            onPress: deleteItem,
          },
      ]}
    >
      {isClaimed ? (
        <ListCard>
          {item.claims.map((claim) => {
            const claimant = participants.find(({ id }) => id === claim.participantId);
            if (!claimant) return null;
            const canChange = claimant.id === viewerParticipantId ? canContribute : canManage;
            return (
              <ClaimRow
                key={claimant.id}
                item={item}
                claim={claim}
                claimant={claimant}
                onPress={canChange ? () => openClaim(claimant.id) : undefined}
              />
            );
          })}
        </ListCard>
      ) : (
        <Text color="textMuted">Nobody has signed up for this.</Text>
      )}
      {canEdit && isClaimed && (
        <Text variant="caption" color="textMuted">
          {"Once claimed, it can't be renamed or deleted."}
        </Text>
      )}
    </ActionSheet>
  );
}
