import { yupResolver } from '@hookform/resolvers/yup';
import { ApiError } from '@potluck/contract/errors';
import { claimFormSchema, type Item, type SetItemClaimInput } from '@potluck/contract/items';
import { findClaim } from '@potluck/domain/item';
import {
  createTagsForNeed,
  findTagContradiction,
  formatTagContradiction,
} from '@potluck/domain/menu/dish-tags';
import { findRequestedNeed } from '@potluck/domain/menu/requested-need';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { getErrorMessage } from '../../session/errors/error-messages';

export function useClaimForm(item: Item, participantId: string) {
  const claim = findClaim(item, participantId);
  const initialTags = claim ?? createTagsForNeed(findRequestedNeed(item));
  return useForm<SetItemClaimInput>({
    resolver: yupResolver(claimFormSchema),
    defaultValues: {
      quantity: claim?.quantity ?? 1,
      dishName: claim?.dishName ?? '',
      servingCountPerUnit: claim?.servingCountPerUnit ?? null,
      suitableDiets: initialTags.suitableDiets,
      allergenDeclarations: initialTags.allergenDeclarations,
    },
  });
}

/** The quantity's limit, and the two errors that depend on more than one field's value. */
export function useClaimValidation(
  control: Control<SetItemClaimInput>,
  item: Item,
  participantId: string,
) {
  const claim = findClaim(item, participantId);
  const [quantity, suitableDiets = [], allergenDeclarations = {}] = useWatch({
    control,
    name: ['quantity', 'suitableDiets', 'allergenDeclarations'],
  });

  const { remainingQuantity } = item;
  const availableQuantity = remainingQuantity + (claim?.quantity ?? 0);
  const [initialAvailableQuantity] = useState(availableQuantity);

  function getQuantityError(): string | undefined {
    if (quantity <= availableQuantity) return undefined;
    if (availableQuantity >= initialAvailableQuantity) return `Only ${availableQuantity} needed`;
    const message = `quantity ${quantity} exceeds remainingQuantity ${remainingQuantity}`;
    return getErrorMessage(new ApiError('CLAIM_EXCEEDS_REMAINING', message, { remainingQuantity }));
  }

  const contradiction = findTagContradiction({ suitableDiets, allergenDeclarations });
  return {
    availableQuantity,
    hasQuantityChoice: Math.max(initialAvailableQuantity, availableQuantity, quantity) > 1,
    quantityError: getQuantityError(),
    tagError: contradiction && formatTagContradiction(contradiction),
  };
}
