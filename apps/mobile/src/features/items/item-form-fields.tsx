import type { CreateItemInput } from '@potluck/contract/items';
import {
  COURSES,
  getServingCountPerUnit,
  ITEM_CATEGORIES,
  type Course,
} from '@potluck/domain/item';
import { MAX_SERVING_COUNT_PER_UNIT, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { CATEGORY_LABELS, COURSE_LABELS } from '@potluck/domain/menu/labels';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { ChoiceGroup } from '../../ui/forms/choice-group';
import { FormTextField } from '../../ui/forms/form-text-field';
import { Disclosure } from './disclosure';
import { FormCountField } from './form-count-field';

const CATEGORY_OPTIONS = ITEM_CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
const COURSE_OPTIONS = COURSES.map((value) => ({ value, label: COURSE_LABELS[value] }));

interface ItemFieldProps {
  control: Control<CreateItemInput>;
}

interface CourseFieldProps {
  value: Course | null | undefined;
  onChange: (course: Course | null) => void;
}

export function CourseField({ value, onChange }: CourseFieldProps) {
  return (
    <ChoiceGroup
      label="Course (optional)"
      hint="Lets everyone see whether there is enough."
      options={COURSE_OPTIONS}
      value={value}
      onChange={(course) => onChange(course === value ? null : course)}
    />
  );
}

export function CategoryFields({ control }: ItemFieldProps) {
  const { field: categoryField } = useController({ control, name: 'category' });
  const { field: courseField } = useController({ control, name: 'course' });
  return (
    <>
      <ChoiceGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        value={categoryField.value}
        onChange={(category) => {
          categoryField.onChange(category);
          if (category !== 'food') courseField.onChange(null);
        }}
      />
      {categoryField.value === 'food' && (
        <CourseField value={courseField.value} onChange={courseField.onChange} />
      )}
    </>
  );
}

export function UnitFields({ control, onSubmit }: ItemFieldProps & { onSubmit: () => void }) {
  const category = useWatch({ control, name: 'category' });
  const { errors, defaultValues } = useFormState({ control });
  return (
    <Disclosure
      label="Unit and servings"
      isInitiallyExpanded={Boolean(defaultValues?.unit || defaultValues?.servingCountPerUnit)}
      hasError={Boolean(errors.unit ?? errors.servingCountPerUnit)}
    >
      <FormTextField
        control={control}
        name="unit"
        label="Unit"
        placeholder="bottles, trays, dozen"
        autoCapitalize="none"
        characterLimit={MAX_TEXT_LENGTH.itemUnit}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <FormCountField
        control={control}
        name="servingCountPerUnit"
        label="Servings"
        description="In each one"
        defaultValue={getServingCountPerUnit({ category, servingCountPerUnit: null })}
        maximum={MAX_SERVING_COUNT_PER_UNIT}
        onSubmitEditing={onSubmit}
      />
    </Disclosure>
  );
}
