import { yupResolver } from '@hookform/resolvers/yup';
import type { EventDetail } from '@potluck/contract/event-detail';
import { createItemSchema, type CreateItemInput, type Item } from '@potluck/contract/items';
import { hasFood, isConsumable } from '@potluck/domain/item';
import { MAX_ITEM_QUANTITY, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { generateId } from '../../device/generate-id';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/forms/checkbox';
import { FormTextField } from '../../ui/forms/form-text-field';
import { Sheet } from '../../ui/overlay/sheet';
import { useToast } from '../../ui/overlay/use-toast';
import { PermissionGate } from '../session/writes/permission-gate';
import { useEnqueueWrite } from '../session/writes/use-enqueue-write';
import { PartyAllergiesBanner, SimilarDishHint } from './dish-hints';
import { FormCountField } from './form-count-field';
import { CategoryFields, UnitFields } from './item-form-fields';

interface ItemFormSheetProps {
  detail: EventDetail;
  /** An unclaimed item to edit; without one the form adds an item. */
  item?: Item;
  onClose: () => void;
}

/** A list without food continues in the category of its latest item, so it shows no courses. */
function createBlankItem(items: Item[]): CreateItemInput {
  const category = hasFood(items) ? 'food' : (items.at(-1)?.category ?? 'food');
  return {
    id: generateId(),
    name: '',
    category,
    quantityNeeded: 1,
    course: null,
    unit: '',
    servingCountPerUnit: null,
  };
}

export function ItemFormSheet({ detail, item, onClose }: ItemFormSheetProps) {
  const enqueueWrite = useEnqueueWrite();
  const showToast = useToast();
  const [shouldClaim, setShouldClaim] = useState(false);
  const [defaultValues] = useState(() =>
    item ? createItemSchema.cast(item, { stripUnknown: true }) : createBlankItem(detail.items),
  );
  const { control, handleSubmit, formState } = useForm<CreateItemInput>({
    resolver: yupResolver(createItemSchema),
    defaultValues,
  });
  const [name, category, quantityNeeded] = useWatch({
    control,
    name: ['name', 'category', 'quantityNeeded'],
  });
  const eventId = detail.event.id;

  const submitItem = handleSubmit(async ({ id, ...fields }) => {
    const isStored = item
      ? await enqueueWrite('updateItem', { params: { eventId, itemId: id }, body: fields })
      : await enqueueWrite('createItem', {
          params: { eventId },
          body: { id, ...fields, claimQuantity: shouldClaim ? fields.quantityNeeded : 0 },
        });
    if (!isStored) return;
    onClose();
    // The new row can be outside the visible part of the list.
    if (!item) showToast('Added to the pot');
  });

  return (
    <Sheet
      title={item ? 'Edit item' : 'Add item'}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <PermissionGate action="contributeItems">
          {shouldClaim && isConsumable({ category }) && <PartyAllergiesBanner detail={detail} />}
          {!item && (
            <Checkbox
              label="I'm bringing this"
              description={quantityNeeded > 1 ? `All ${quantityNeeded}` : undefined}
              isChecked={shouldClaim}
              onChange={setShouldClaim}
            />
          )}
          <Button
            label={item ? 'Save' : 'Add to the pot'}
            isLoading={formState.isSubmitting}
            onPress={submitItem}
          />
        </PermissionGate>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Lasagna, lemonade, chairs"
        autoFocus={!item}
        characterLimit={MAX_TEXT_LENGTH.itemName}
        errorMessages={{ required: 'Give the item a name' }}
        returnKeyType="done"
        onSubmitEditing={() => submitItem()}
      />
      <SimilarDishHint detail={detail} name={name} itemId={defaultValues.id} />
      <CategoryFields control={control} />
      <FormCountField
        control={control}
        name="quantityNeeded"
        label="Quantity"
        maximum={MAX_ITEM_QUANTITY}
        onSubmitEditing={submitItem}
      />
      <UnitFields control={control} onSubmit={submitItem} />
    </Sheet>
  );
}
