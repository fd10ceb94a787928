import { getGuestName } from '@potluck/domain/guest-name';
import { findClaim } from '@potluck/domain/item';
import { formatClaimedDish } from '@potluck/domain/menu/item-text';
import type { EventDetailView } from '../../sync/outbox/views';
import { PickerSheet } from '../../ui/overlay/picker-sheet';
import { TemplateSheet } from '../menu/template-sheet';
import { ClaimedItemSheet } from './claimed-item-sheet';
import { ClaimSheet } from './claims/claim-sheet';
import { ItemDetailSheet } from './item-detail-sheet';
import { ItemFormSheet } from './item-form-sheet';
import type { ItemSheetState, OpenItemSheet } from './item-sheet-state';

interface ItemSheetsProps {
  sheet: ItemSheetState;
  detail: EventDetailView;
  onOpenSheet: OpenItemSheet;
  onClose: () => void;
}

/** Renders the sheet that `sheet` names, or nothing once its item or claimant is gone. */
export function ItemSheets({ sheet, detail, onOpenSheet, onClose }: ItemSheetsProps) {
  if (sheet.type === 'template') return <TemplateSheet detail={detail} onClose={onClose} />;
  if (sheet.type === 'addItem') return <ItemFormSheet detail={detail} onClose={onClose} />;

  const item = detail.items.find(({ id }) => id === sheet.itemId);
  if (!item) return null;
  switch (sheet.type) {
    case 'itemDetail':
      return (
        <ItemDetailSheet detail={detail} item={item} onOpenSheet={onOpenSheet} onClose={onClose} />
      );
    case 'editItem':
      return <ItemFormSheet detail={detail} item={item} onClose={onClose} />;
    case 'editClaimedItem':
      return <ClaimedItemSheet eventId={detail.event.id} item={item} onClose={onClose} />;
    case 'claimantPicker':
      return (
        <PickerSheet
          title="Who's bringing it?"
          subtitle={item.name}
          searchLabel="Search guests"
          options={detail.participants
            .filter(({ id, rsvp }) => rsvp !== 'declined' && id !== detail.viewerParticipantId)
            .map((participant) => {
              const { id, displayName } = participant;
              const claim = findClaim(item, id);
              return {
                value: id,
                label: getGuestName(participant),
                keywords: displayName,
                description: claim && `Already bringing ${formatClaimedDish(item, claim)}`,
              };
            })}
          onSelect={(participantId) =>
            onOpenSheet({ type: 'claim', itemId: item.id, participantId })
          }
          onClose={onClose}
        />
      );
    case 'claim': {
      const claimant = detail.participants.find(({ id }) => id === sheet.participantId);
      return (
        claimant && <ClaimSheet detail={detail} item={item} claimant={claimant} onClose={onClose} />
      );
    }
  }
}
