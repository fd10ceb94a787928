import type { AllergenDeclarations, Diet } from './dietary-needs';

export const ITEM_CATEGORIES = ['food', 'drink', 'supplies', 'other'] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const COURSES = ['appetizer', 'main', 'side', 'dessert'] as const;
export type Course = (typeof COURSES)[number];

export const DEFAULT_FOOD_SERVING_COUNT = 8;

/** What a cook declared about a dish. Anything absent is unknown. */
export interface DishTags {
  suitableDiets: Diet[];
  allergenDeclarations: AllergenDeclarations;
}

export interface ClaimFields extends DishTags {
  participantId: string;
  quantity: number;
  dishName: string;
  /** Overrides the item's value. */
  servingCountPerUnit: number | null;
}

/** The editable fields of an item. */
export interface ItemFields {
  name: string;
  category: ItemCategory;
  quantityNeeded: number;
  /** Only food has a course. */
  course: Course | null;
  unit: string;
  /** `null` means the default of the category. */
  servingCountPerUnit: number | null;
}

export interface ItemWithClaims extends ItemFields {
  id: string;
  remainingQuantity: number;
  claims: ClaimFields[];
}

/** Food and drinks can have a dish name, diets and allergens. */
export function isConsumable({ category }: Pick<ItemFields, 'category'>): boolean {
  return category === 'food' || category === 'drink';
}

/** Only food has a course; that of any other item is dropped. */
export function getItemCourse({
  category,
  course = null,
}: {
  category: ItemCategory;
  course?: Course | null;
}): Course | null {
  return category === 'food' ? course : null;
}

export function hasFood(items: readonly Pick<ItemFields, 'category'>[]): boolean {
  return items.some(({ category }) => category === 'food');
}

/** Returns 0 for an item that is not food and states no serving count. */
export function getServingCountPerUnit(
  item: Pick<ItemFields, 'category' | 'servingCountPerUnit'>,
  claim?: Pick<ClaimFields, 'servingCountPerUnit'>,
): number {
  return (
    claim?.servingCountPerUnit ??
    item.servingCountPerUnit ??
    (item.category === 'food' ? DEFAULT_FOOD_SERVING_COUNT : 0)
  );
}

export function getClaimServingCount(item: ItemFields, claim: ClaimFields): number {
  return claim.quantity * getServingCountPerUnit(item, claim);
}

export function getClaimedQuantity(item: ItemWithClaims): number {
  return item.quantityNeeded - item.remainingQuantity;
}

export function findClaim<Claim extends ClaimFields>(
  item: { claims: readonly Claim[] },
  participantId: string,
): Claim | undefined {
  return item.claims.find((claim) => claim.participantId === participantId);
}

export function listClaimedItemNames(
  items: readonly ItemWithClaims[],
  participantId: string,
): string[] {
  return items.filter((item) => findClaim(item, participantId)).map(({ name }) => name);
}
