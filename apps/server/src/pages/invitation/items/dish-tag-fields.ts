import { ALLERGEN_DECLARATION_VALUES, ALLERGENS, DIETS } from '@potluck/domain/dietary-needs';
import type { DishTags } from '@potluck/domain/item';
import type { FormFields } from '../../link-page/form-submission';

// A form has one field per diet and per allergen, named after it.

export function formatDishTagFields({ suitableDiets, allergenDeclarations }: DishTags): FormFields {
  return {
    ...Object.fromEntries(suitableDiets.map((diet) => [diet, '1'])),
    ...allergenDeclarations,
  };
}

export function parseDishTagFields(fields: FormFields): DishTags {
  const tags: DishTags = {
    suitableDiets: DIETS.filter((diet) => fields[diet]),
    allergenDeclarations: {},
  };
  for (const allergen of ALLERGENS) {
    const declaration = ALLERGEN_DECLARATION_VALUES.find((value) => value === fields[allergen]);
    if (declaration) tags.allergenDeclarations[allergen] = declaration;
  }
  return tags;
}
