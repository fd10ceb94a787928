export const DIETS = ['vegetarian', 'vegan', 'halal', 'kosher'] as const;
export type Diet = (typeof DIETS)[number];

export const ALLERGENS = [
  'gluten',
  'dairy',
  'egg',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'fish',
  'shellfish',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const DIETARY_NEEDS = [...DIETS, ...ALLERGENS] as const;
export type DietaryNeed = (typeof DIETARY_NEEDS)[number];

/** Number of people per need. An absent key means zero. */
export type DietaryNeedCounts = Partial<Record<DietaryNeed, number>>;

export const ALLERGEN_DECLARATION_VALUES = ['contains', 'madeWithout'] as const;
export type AllergenDeclaration = (typeof ALLERGEN_DECLARATION_VALUES)[number];

/** What a cook stated per allergen. An absent key means unknown. */
export type AllergenDeclarations = Partial<Record<Allergen, AllergenDeclaration>>;

export function isDiet(need: DietaryNeed): need is Diet {
  return DIETS.some((diet) => diet === need);
}
