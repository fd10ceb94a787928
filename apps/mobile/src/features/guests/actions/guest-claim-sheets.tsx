import type { EventDetail, Participant } from '@potluck/contract/event-detail';
import { findClaim } from '@potluck/domain/item';
import { formatClaimedDish, formatRemainingQuantity } from '@potluck/domain/menu/item-text';
import { useState } from 'react';
import { PickerSheet } from '../../../ui/overlay/picker-sheet';
import { ClaimSheet } from '../../items/claims/claim-sheet';

interface GuestClaimSheetsProps {
  detail: EventDetail;
  participant: Participant;
  isOpen: boolean;
  onClose: () => void;
}

/** A host picks an item and then enters the claim of `participant`. `isOpen` controls the picker. */
export function GuestClaimSheets({ detail, participant, ...pickerProps }: GuestClaimSheetsProps) {
  const [itemId, setItemId] = useState<string>();
  const selectedItem = detail.items.find(({ id }) => id === itemId);
  const options = detail.items.flatMap((item) => {
    const claim = findClaim(item, participant.id);
    if (!claim && item.remainingQuantity <= 0) return [];
    const description = claim
      ? `Already bringing ${formatClaimedDish(item, claim)}`
      : formatRemainingQuantity(item);
    return { value: item.id, label: item.name, description };
  });

  return (
    <>
      <PickerSheet
        {...pickerProps}
        title={`What is ${participant.displayName} bringing?`}
        subtitle="To add something that isn't here, use the Items tab."
        searchLabel="Search items"
        options={options}
        onSelect={setItemId}
      />
      {selectedItem && (
        <ClaimSheet
          detail={detail}
          item={selectedItem}
          claimant={participant}
          onClose={() => setItemId(undefined)}
        />
      )}
    </>
  );
}
