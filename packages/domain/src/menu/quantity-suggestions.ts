import { getClaimServingCount, getServingCountPerUnit, type ItemWithClaims } from '../item';
import { MAX_ITEM_QUANTITY } from '../limits';
import { groupItems } from './item-groups';
import { findRequestedNeed } from './requested-need';

export interface QuantitySuggestion {
  item: ItemWithClaims;
  /** Always above the item's current value, and therefore above its claimed sum. */
  quantityNeeded: number;
}

/** The servings of an item once it is fully claimed at `quantityNeeded`. */
function getPlannedServingCount({ item, quantityNeeded }: QuantitySuggestion): number {
  const unclaimedQuantity = item.remainingQuantity + quantityNeeded - item.quantityNeeded;
  return item.claims.reduce(
    (sum, claim) => sum + getClaimServingCount(item, claim),
    unclaimedQuantity * getServingCountPerUnit(item),
  );
}

/**
 * Sets of items whose servings add up: each course, and the drinks. Plates do not replace cups,
 * so every other item that states its servings is a set of its own. Food without a course is
 * not planned.
 */
function listInterchangeableSets(items: readonly ItemWithClaims[]): ItemWithClaims[][] {
  const sizedItems = items.filter((item) => getServingCountPerUnit(item) > 0);
  return groupItems(sizedItems).flatMap((group) => {
    if (group.key === 'food') return [];
    const isAdditive = group.key !== 'supplies' && group.key !== 'other';
    return isAdditive ? [group.items] : group.items.map((item) => [item]);
  });
}

function getGrowthRatio({ item, quantityNeeded }: QuantitySuggestion): number {
  return quantityNeeded / item.quantityNeeded;
}

/** Adds units to the item that has grown least, which keeps the host's proportions. */
function growQuantities(items: ItemWithClaims[], personCount: number): QuantitySuggestion[] {
  const suggestions = items.map((item) => ({ item, quantityNeeded: item.quantityNeeded }));
  let missingServingCount = suggestions.reduce(
    (difference, suggestion) => difference - getPlannedServingCount(suggestion),
    personCount,
  );
  // A main that was requested for one need is not meant to feed everyone.
  const resizable = suggestions.filter(({ item }) => !findRequestedNeed(item));
  while (missingServingCount > 0) {
    const [leastGrown] = resizable
      .filter(({ quantityNeeded }) => quantityNeeded < MAX_ITEM_QUANTITY)
      .sort((left, right) => getGrowthRatio(left) - getGrowthRatio(right));
    if (!leastGrown) break;
    leastGrown.quantityNeeded += 1;
    missingServingCount -= getServingCountPerUnit(leastGrown.item);
  }
  return suggestions.filter(({ item, quantityNeeded }) => quantityNeeded > item.quantityNeeded);
}

/** The increases after which the fully claimed list serves `personCount` people. */
export function suggestQuantities(
  items: readonly ItemWithClaims[],
  personCount: number,
): QuantitySuggestion[] {
  return listInterchangeableSets(items).flatMap((itemSet) => growQuantities(itemSet, personCount));
}
