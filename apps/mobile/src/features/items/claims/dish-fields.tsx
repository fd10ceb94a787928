import type { EventDetail } from '@potluck/contract/event-detail';
import type { Item, SetItemClaimInput } from '@potluck/contract/items';
import { ALLERGENS, DIETS } from '@potluck/domain/dietary-needs';
import { getServingCountPerUnit } from '@potluck/domain/item';
import { MAX_SERVING_COUNT_PER_UNIT, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { FormTextField } from '../../../ui/forms/form-text-field';
import { Disclosure } from '../disclosure';
import { SimilarDishHint } from '../dish-hints';
import { FormCountField } from '../form-count-field';
import { AllergenField, DietField } from './dish-tag-fields';

interface DishFieldsProps {
  control: Control<SetItemClaimInput>;
  detail: EventDetail;
  item: Item;
  participantId: string;
  onSubmit: () => void;
}

/**
 * The optional part of a claim. Tags that matter to somebody who is going, or that the claim
 * already has, are visible; the others are behind a toggle.
 */
export function DishFields({ control, detail, item, participantId, onSubmit }: DishFieldsProps) {
  const dishName = useWatch({ control, name: 'dishName' }) ?? '';
  const { errors, defaultValues } = useFormState({ control });
  const isFood = item.category === 'food';
  const needTotals = isFood ? detail.dietaryNeedTotals : {};
  const areDietsVisible = DIETS.some(
    (diet) => needTotals[diet] || defaultValues?.suitableDiets?.includes(diet),
  );
  const visibleAllergens = ALLERGENS.filter(
    (allergen) => needTotals[allergen] || defaultValues?.allergenDeclarations?.[allergen],
  );

  return (
    <>
      <FormTextField
        control={control}
        name="dishName"
        label={isFood ? 'Dish name (optional)' : 'What kind? (optional)'}
        characterLimit={MAX_TEXT_LENGTH.dishName}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <SimilarDishHint
        detail={detail}
        name={dishName}
        itemId={item.id}
        participantId={participantId}
      />
      {areDietsVisible && <DietField control={control} />}
      <AllergenField control={control} label="Allergens" allergens={visibleAllergens} />
      <Disclosure
        label={
          areDietsVisible || visibleAllergens.length > 0 || !isFood
            ? 'More details'
            : 'Servings, diets and allergens'
        }
        hasError={Boolean(errors.servingCountPerUnit)}
      >
        <FormCountField
          control={control}
          name="servingCountPerUnit"
          label="Servings"
          description="In each one"
          defaultValue={getServingCountPerUnit(item)}
          maximum={MAX_SERVING_COUNT_PER_UNIT}
          onSubmitEditing={onSubmit}
        />
        {!areDietsVisible && <DietField control={control} />}
        <AllergenField
          control={control}
          label={visibleAllergens.length > 0 ? 'Other allergens' : 'Allergens'}
          allergens={ALLERGENS.filter((allergen) => !visibleAllergens.includes(allergen))}
        />
      </Disclosure>
    </>
  );
}
