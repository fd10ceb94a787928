import { DIETARY_NEEDS, isDiet, type DietaryNeed } from '../dietary-needs';
import type { ItemFields } from '../item';
import { formatAllergens } from './labels';
import { getDishNameKey } from './similar-dishes';

/** "vegan main", "main made without peanuts" */
export function formatMainForNeed(need: DietaryNeed): string {
  return isDiet(need) ? `${need} main` : `main made without ${formatAllergens([need])}`;
}

/** The item that asks the guests for a main that suits `need`. */
export function createItemForNeed(need: DietaryNeed): ItemFields {
  return {
    name: `A ${formatMainForNeed(need)}`,
    category: 'food',
    course: 'main',
    quantityNeeded: 1,
    unit: '',
    servingCountPerUnit: null,
  };
}

const NEEDS_BY_NAME_KEY = new Map(
  DIETARY_NEEDS.map((need) => [getDishNameKey(formatMainForNeed(need)), need]),
);

/** The inverse of `createItemForNeed`. It also recognizes a typed name such as "Vegan mains". */
export function findRequestedNeed(
  item: Pick<ItemFields, 'name' | 'course'>,
): DietaryNeed | undefined {
  // Every key has this word, and inflecting a name costs far more than the test.
  if (item.course !== 'main' || !/main/i.test(item.name)) return undefined;
  return NEEDS_BY_NAME_KEY.get(getDishNameKey(item.name));
}
