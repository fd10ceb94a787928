import type { EventDetail } from '@potluck/contract/event-detail';
import type { ItemFields } from '@potluck/domain/item';
import { MENU_TEMPLATES, type MenuTemplateId } from '@potluck/domain/menu/menu-templates';
import { getDishNameKey } from '@potluck/domain/menu/similar-dishes';
import { getExpectedHeadcount, sizeTemplate } from '@potluck/domain/menu/size-template';
import { useState } from 'react';
import { generateId } from '../../device/generate-id';

export type DraftItemEdit = Partial<Pick<ItemFields, 'name' | 'quantityNeeded'>>;

/** A `quantityNeeded` of 0 leaves the item out. */
export interface DraftItem extends ItemFields {
  id: string;
  templateName: string;
  isAlreadyListed: boolean;
}

/** A template sized to a headcount. A quantity that the host edited no longer follows the headcount. */
export function useTemplateDraft(templateId: MenuTemplateId, detail: EventDetail) {
  const template = MENU_TEMPLATES[templateId];
  const [personCount, setPersonCount] = useState<number | null>(() =>
    getExpectedHeadcount(detail.participants),
  );
  const [listedNameKeys] = useState(
    () => new Set(detail.items.map(({ name }) => getDishNameKey(name))),
  );
  // The ids are constant, so a retry after a lost response adds no item twice.
  const [itemIds] = useState(() => sizeTemplate(template, 1).map(() => generateId()));
  const [editsByItemId, setEditsByItemId] = useState<Record<string, DraftItemEdit>>({});

  const draftItems = sizeTemplate(template, personCount || 1).flatMap(
    (item, index): DraftItem | [] => {
      const id = itemIds[index];
      if (!id) return [];
      const isAlreadyListed = listedNameKeys.has(getDishNameKey(item.name));
      const quantityNeeded = isAlreadyListed ? 0 : item.quantityNeeded;
      return {
        ...item,
        id,
        templateName: item.name,
        isAlreadyListed,
        quantityNeeded,
        ...editsByItemId[id],
      };
    },
  );

  function editItem(itemId: string, edit: DraftItemEdit) {
    setEditsByItemId((edits) => ({ ...edits, [itemId]: { ...edits[itemId], ...edit } }));
  }

  return {
    personCount,
    setPersonCount,
    draftItems,
    editItem,
    isEdited: Object.keys(editsByItemId).length > 0,
  };
}
