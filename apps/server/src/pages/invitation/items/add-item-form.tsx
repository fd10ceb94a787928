import { randomUUID } from 'node:crypto';
import { MAX_ITEM_QUANTITY } from '@potluck/domain/limits';
import { CATEGORY_LABELS, COURSE_LABELS } from '@potluck/domain/menu/labels';
import { memoizeMarkup } from '../../document/memoize-markup';
import { CheckboxField, NumberField, SelectField, TextField } from '../../link-page/form-controls';
import type { FormFields } from '../../link-page/form-submission';
import { findFormFailure, type ViewProps } from '../invitation-view';
import { CollapsibleForm } from '../page-form';

const DEFAULT_VALUES: FormFields = { quantityNeeded: '1', shouldClaim: '1' };
const COURSE_OPTION_LABELS = { '': 'None', ...COURSE_LABELS };

const ItemFields = memoizeMarkup(
  ({ values, hasCourses }: { values: FormFields; hasCourses: boolean }) => (
    <div class="fields">
      <TextField label="Item" name="name" value={values.name} placeholder="Potato salad" required />
      <fieldset>
        <SelectField
          label="Category"
          name="category"
          value={values.category}
          optionLabels={CATEGORY_LABELS}
        />
        <NumberField
          label="Quantity"
          name="quantityNeeded"
          value={values.quantityNeeded}
          min={1}
          max={MAX_ITEM_QUANTITY}
          required
        />
      </fieldset>
      {hasCourses && (
        <SelectField
          label="Course, if it's food"
          name="course"
          value={values.course}
          optionLabels={COURSE_OPTION_LABELS}
        />
      )}
      <CheckboxField label="I'm bringing this" name="shouldClaim" value={values.shouldClaim} />
    </div>
  ),
);

export function AddItemForm({ view }: ViewProps) {
  const values = findFormFailure(view, 'item')?.fields ?? DEFAULT_VALUES;
  return (
    <CollapsibleForm
      view={view}
      formName="item"
      scrollTargetId="items"
      title={view.items.length > 0 ? 'Add something else' : 'Want to bring something?'}
      submitLabel="Add item"
      hiddenFields={{ id: randomUUID() }}
    >
      <ItemFields values={values} hasCourses={view.items.some(({ course }) => course)} />
    </CollapsibleForm>
  );
}
