import type { Item } from '@potluck/contract/items';
import { getClaimedQuantity } from '@potluck/domain/item';
import { MAX_ITEM_QUANTITY } from '@potluck/domain/limits';
import { formatQuantity } from '@potluck/domain/menu/item-text';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { useEnqueueWrite } from '../session/use-enqueue-write';

interface ItemQuantitySheetProps {
  eventId: string;
  item: Item;
  onClose: () => void;
}

/** The quantity is the only field of a claimed item that can change. */
export function ItemQuantitySheet({ eventId, item, onClose }: ItemQuantitySheetProps) {
  const enqueueWrite = useEnqueueWrite();
  const [quantityNeeded, setQuantityNeeded] = useState(item.quantityNeeded);
  const claimedQuantity = getClaimedQuantity(item);

  async function saveQuantity() {
    const request = { params: { eventId, itemId: item.id }, body: { quantityNeeded } };
    if (await enqueueWrite('updateItem', request)) onClose();
  }

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<Button label="Save" onPress={saveQuantity} />}
    >
      <Stepper
        label="Quantity needed"
        description={`${formatQuantity(claimedQuantity, item.unit)} already coming`}
        value={quantityNeeded}
        minimum={Math.max(claimedQuantity, 1)}
        maximum={MAX_ITEM_QUANTITY}
        onChange={setQuantityNeeded}
      />
    </Sheet>
  );
}
