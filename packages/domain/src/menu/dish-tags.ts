import {
  ALLERGEN_DECLARATION_VALUES,
  ALLERGENS,
  DIETS,
  isDiet,
  type Allergen,
  type AllergenDeclaration,
  type Diet,
  type DietaryNeed,
} from '../dietary-needs';
import { isConsumable, type DishTags, type ItemCategory } from '../item';
import { ALLERGEN_DECLARATION_LABELS, DIETARY_NEED_LABELS, formatAllergens } from './labels';

/** A dish cannot both suit the diet and contain one of its allergens. */
const EXCLUDED_ALLERGENS: Record<Diet, readonly Allergen[]> = {
  vegan: ['dairy', 'egg', 'fish', 'shellfish'],
  vegetarian: ['fish', 'shellfish'],
  halal: [],
  kosher: ['shellfish'],
};

export interface TagContradiction {
  diet: Diet;
  allergen: Allergen;
}

export function findTagContradiction(tags: DishTags): TagContradiction | undefined {
  for (const diet of tags.suitableDiets) {
    const allergen = EXCLUDED_ALLERGENS[diet].find(
      (excludedAllergen) => tags.allergenDeclarations[excludedAllergen] === 'contains',
    );
    if (allergen) return { diet, allergen };
  }
  return undefined;
}

export function formatTagContradiction({ diet, allergen }: TagContradiction): string {
  return `A ${diet} dish can't contain ${formatAllergens([allergen])}. Change one of the two.`;
}

/** Only "vegan" implies other tags. Whatever else the cook did not state is unknown. */
export function isDeclaredToSuit(tags: DishTags, need: DietaryNeed): boolean {
  const isVegan = tags.suitableDiets.includes('vegan');
  if (isDiet(need)) return tags.suitableDiets.includes(need) || (isVegan && need === 'vegetarian');
  const declaration = tags.allergenDeclarations[need];
  if (declaration) return declaration === 'madeWithout';
  return isVegan && EXCLUDED_ALLERGENS.vegan.includes(need);
}

/** The tags that declare a dish to suit `need` and state nothing else. */
export function createTagsForNeed(need: DietaryNeed | undefined): DishTags {
  return {
    suitableDiets: need && isDiet(need) ? [need] : [],
    allergenDeclarations: need && !isDiet(need) ? { [need]: 'madeWithout' } : {},
  };
}

/** The allergens about which `tags` neither state nor imply anything. */
export function listUnknownAllergens(tags: DishTags): Allergen[] {
  return ALLERGENS.filter(
    (allergen) => !tags.allergenDeclarations[allergen] && !isDeclaredToSuit(tags, allergen),
  );
}

/** "Not stated: gluten and soy. Ask the cook.", or `null` when every allergen is declared. */
export function formatUnknownAllergens(tags: DishTags): string | null {
  const allergens = listUnknownAllergens(tags);
  if (allergens.length === 0) return null;
  return allergens.length === ALLERGENS.length
    ? 'Allergens not stated. Ask the cook.'
    : `Not stated: ${formatAllergens(allergens)}. Ask the cook.`;
}

export interface DishTagLabel {
  type: 'diet' | AllergenDeclaration;
  text: string;
}

/** "Vegan", "Contains tree nuts", "Made without peanuts and soy" */
export function listDishTagLabels(tags: DishTags): DishTagLabel[] {
  const isVegan = tags.suitableDiets.includes('vegan');
  const labels = DIETS.filter(
    (diet) => tags.suitableDiets.includes(diet) && !(isVegan && diet === 'vegetarian'),
  ).map((diet): DishTagLabel => ({ type: 'diet', text: DIETARY_NEED_LABELS[diet] }));

  for (const type of ALLERGEN_DECLARATION_VALUES) {
    const allergens = ALLERGENS.filter((allergen) => tags.allergenDeclarations[allergen] === type);
    if (allergens.length === 0) continue;
    labels.push({
      type,
      text: `${ALLERGEN_DECLARATION_LABELS[type]} ${formatAllergens(allergens)}`,
    });
  }
  return labels;
}

/** For a table, where an empty cell beside a dish would read as "no allergens". */
export function formatDeclarationCell(item: { category: ItemCategory }, tags: DishTags): string {
  const labels = listDishTagLabels(tags).map(({ text }) => text);
  return labels.join('. ') || (isConsumable(item) ? 'Not stated' : '');
}
