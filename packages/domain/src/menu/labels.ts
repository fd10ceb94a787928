import { formatCount } from '../count-text';
import {
  DIETARY_NEEDS,
  isDiet,
  type Allergen,
  type AllergenDeclaration,
  type DietaryNeed,
  type DietaryNeedCounts,
} from '../dietary-needs';
import type { Course, ItemCategory } from '../item';

export const CATEGORY_LABELS: Record<ItemCategory, string> = {
  food: 'Food',
  drink: 'Drink',
  supplies: 'Supplies',
  other: 'Other',
};

export const COURSE_LABELS: Record<Course, string> = {
  appetizer: 'Appetizer',
  main: 'Main',
  side: 'Side',
  dessert: 'Dessert',
};

export const COURSE_PLURAL_LABELS: Record<Course, string> = {
  appetizer: 'Appetizers',
  main: 'Mains',
  side: 'Sides',
  dessert: 'Desserts',
};

export const DIETARY_NEED_LABELS: Record<DietaryNeed, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
  gluten: 'Gluten',
  dairy: 'Dairy',
  egg: 'Eggs',
  peanut: 'Peanuts',
  treeNut: 'Tree nuts',
  soy: 'Soy',
  sesame: 'Sesame',
  fish: 'Fish',
  shellfish: 'Shellfish',
};

export const ALLERGEN_DECLARATION_LABELS: Record<AllergenDeclaration, string> = {
  contains: 'Contains',
  madeWithout: 'Made without',
};

/** "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatConjunction(phrases: readonly string[], conjunction = 'and'): string {
  if (phrases.length < 2) return phrases.join('');
  return `${phrases.slice(0, -1).join(', ')} ${conjunction} ${phrases.at(-1)}`;
}

/** "peanuts and tree nuts" */
export function formatAllergens(allergens: readonly Allergen[], conjunction?: string): string {
  return formatConjunction(
    allergens.map((allergen) => DIETARY_NEED_LABELS[allergen].toLowerCase()),
    conjunction,
  );
}

/** "2 vegans", "1 person eats halal", "1 peanut allergy" */
export function formatNeedCount(need: DietaryNeed, personCount: number): string {
  if (need === 'halal' || need === 'kosher') {
    return `${personCount} ${personCount === 1 ? 'person eats' : 'people eat'} ${need}`;
  }
  if (isDiet(need)) return formatCount(personCount, need);
  const allergenName = formatAllergens([need]).replace(/s$/, '');
  return formatCount(personCount, `${allergenName} allergy`, `${allergenName} allergies`);
}

/** One `formatNeedCount` phrase for each of `needs` that somebody has. */
export function formatNeedCounts(
  needCounts: DietaryNeedCounts,
  needs: readonly DietaryNeed[] = DIETARY_NEEDS,
): string[] {
  return needs.flatMap((need) => {
    const personCount = needCounts[need];
    return personCount ? formatNeedCount(need, personCount) : [];
  });
}
