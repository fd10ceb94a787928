import { ALLERGENS, DIETS } from '@potluck/domain/dietary-needs';
import { getServingCountPerUnit, isConsumable } from '@potluck/domain/item';
import { MAX_SERVING_COUNT_PER_UNIT } from '@potluck/domain/limits';
import { findTagContradiction, formatTagContradiction } from '@potluck/domain/menu/dish-tags';
import { ALLERGEN_DECLARATION_LABELS, DIETARY_NEED_LABELS } from '@potluck/domain/menu/labels';
import { CheckboxField, NumberField, SelectField, TextField } from '../../link-page/form-controls';
import { FormError } from '../../link-page/form-error';
import type { FormFields } from '../../link-page/form-submission';
import { findFormFailure, type ClaimedItem, type ViewProps } from '../invitation-view';
import { PageForm } from '../page-form';
import { AllergyNotice } from './allergy-notice';
import { formatDishTagFields, parseDishTagFields } from './dish-tag-fields';

const DECLARATION_LABELS = { '': 'Not stated', ...ALLERGEN_DECLARATION_LABELS };

function DishTagFields({ values }: { values: FormFields }) {
  return (
    <>
      <fieldset>
        <legend>It suits</legend>
        {DIETS.map((diet) => (
          <CheckboxField label={DIETARY_NEED_LABELS[diet]} name={diet} value={values[diet]} />
        ))}
      </fieldset>
      <fieldset>
        <legend>Allergens</legend>
        {ALLERGENS.map((allergen) => (
          <SelectField
            label={DIETARY_NEED_LABELS[allergen]}
            name={allergen}
            value={values[allergen]}
            optionLabels={DECLARATION_LABELS}
          />
        ))}
      </fieldset>
      <p class="muted">Not stated means unknown. Say only what you're sure of.</p>
    </>
  );
}

export function DishForm({ view, item, claim }: ViewProps & ClaimedItem) {
  const failure = findFormFailure(view, 'dish');
  const values = failure?.fields ?? claim;
  const contradiction = failure && findTagContradiction(parseDishTagFields(failure.fields));
  return (
    <PageForm formName="dish" scrollTargetId="items" hiddenFields={{ itemId: item.id }}>
      <h3 dir="auto">{item.name}</h3>
      <FormError
        failure={failure}
        message={contradiction && formatTagContradiction(contradiction)}
      />
      {isConsumable(item) && <AllergyNotice view={view} />}
      <TextField
        label="What are you bringing? (optional)"
        name="dishName"
        value={values.dishName}
      />
      <fieldset>
        <NumberField
          label="How many"
          name="quantity"
          value={values.quantity}
          min={1}
          max={claim.quantity + item.remainingQuantity}
          required
        />
        {isConsumable(item) && (
          <NumberField
            label="Each serves"
            name="servingCountPerUnit"
            value={values.servingCountPerUnit}
            placeholder={String(getServingCountPerUnit(item) || '')}
            min={1}
            max={MAX_SERVING_COUNT_PER_UNIT}
          />
        )}
      </fieldset>
      {isConsumable(item) && (
        <DishTagFields values={failure?.fields ?? formatDishTagFields(claim)} />
      )}
      <div class="columns">
        <a class="button" href="?#items">
          Cancel
        </a>
        <button class="primary">Save details</button>
      </div>
    </PageForm>
  );
}
