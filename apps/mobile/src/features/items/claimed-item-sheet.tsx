import type { Item } from '@potluck/contract/items';
import { getClaimedQuantity } from '@potluck/domain/item';
import { MAX_ITEM_QUANTITY } from '@potluck/domain/limits';
import { formatQuantity } from '@potluck/domain/menu/item-text';
import { useState } from 'react';
import { Button } from '../../ui/controls/button';
import { Stepper } from '../../ui/forms/stepper';
import { Sheet } from '../../ui/overlay/sheet';
import { PermissionGate } from '../session/writes/permission-gate';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';
import { CourseField } from './item-form-fields';

interface ClaimedItemSheetProps {
  eventId: string;
  item: Item;
  onClose: () => void;
}

/** Edits the fields that leave each claimant's promise unchanged: quantity needed and course. */
export function ClaimedItemSheet({ eventId, item, onClose }: ClaimedItemSheetProps) {
  const enqueueWrite = useEnqueueWrite();
  const [initialItem] = useState(item);
  const [quantityNeeded, setQuantityNeeded] = useState(item.quantityNeeded);
  const [course, setCourse] = useState(item.course);
  const claimedQuantity = getClaimedQuantity(item);

  async function saveChanges() {
    const request = { params: { eventId, itemId: item.id }, body: { quantityNeeded, course } };
    if (await enqueueWrite('updateItem', request)) onClose();
  }

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      hasUnsavedChanges={
        quantityNeeded !== initialItem.quantityNeeded || course !== initialItem.course
      }
      footer={
        <PermissionGate action="manageItems">
          <Button label="Save" onPress={saveChanges} />
        </PermissionGate>
      }
    >
      {item.category === 'food' && <CourseField value={course} onChange={setCourse} />}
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
