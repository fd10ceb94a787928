import { ApiError } from '@potluck/contract/errors';

export function createItemNotFoundError(itemId: string): ApiError {
  return new ApiError('NOT_FOUND', `item ${itemId} is not in this event`);
}

export function createClaimExceedsRemainingError(
  quantity: number,
  remainingQuantity: number,
): ApiError {
  return new ApiError(
    'CLAIM_EXCEEDS_REMAINING',
    `quantity ${quantity} exceeds remainingQuantity ${remainingQuantity}`,
    { remainingQuantity },
  );
}

export function requireQuantityCoversClaims(quantityNeeded: number, claimedQuantity: number): void {
  if (quantityNeeded >= claimedQuantity) return;
  throw new ApiError(
    'QUANTITY_BELOW_CLAIMED',
    `quantityNeeded ${quantityNeeded} is below claimedQuantity ${claimedQuantity}`,
    { claimedQuantity },
  );
}
