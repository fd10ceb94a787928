import { SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../controls/chip';
import type { IconComponent } from '../images/icon';
import { Field } from './field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}

interface CommonProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

interface ChipGroupProps<Value> extends CommonProps<Value> {
  chipRole: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null | undefined)[];
  onPress: (value: Value) => void;
}

function ChipGroup<Value>({
  options,
  chipRole,
  selectedValues,
  isDisabled,
  onPress,
  ...fieldProps
}: ChipGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={chipRole}
            label={option.label}
            icon={option.icon}
            isSelected={selectedValues.includes(option.value)}
            isDisabled={isDisabled}
            onPress={() => onPress(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export function ChoiceGroup<Value>({
  value,
  onChange,
  ...commonProps
}: CommonProps<Value> & {
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}) {
  return (
    <ChipGroup chipRole="radio" selectedValues={[value]} onPress={onChange} {...commonProps} />
  );
}

export function MultipleChoiceGroup<Value>({
  values,
  onChange,
  ...commonProps
}: CommonProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => void }) {
  function toggleValue(pressedValue: Value) {
    onChange(
      values.includes(pressedValue)
        ? values.filter((value) => value !== pressedValue)
        : [...values, pressedValue],
    );
  }
  return (
    <ChipGroup chipRole="checkbox" selectedValues={values} onPress={toggleValue} {...commonProps} />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
