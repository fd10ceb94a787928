import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from './field';
import { Stepper } from './stepper';
import { TextField } from './text-field';

const INPUT_WIDTH = 56;

export interface CountFieldProps {
  label: string;
  description?: string;
  /** `null` while the input is empty. */
  value: number | null;
  /** What an empty input stands for; it is shown as the placeholder. */
  defaultValue?: number;
  maximum: number;
  error?: string;
  onChange: (value: number | null) => void;
  onSubmitEditing?: () => void;
}

/** A `Stepper` for a positive integer that can also be typed. */
export function CountField({
  label,
  description,
  value,
  defaultValue = 0,
  maximum,
  error,
  onChange,
  onSubmitEditing,
}: CountFieldProps) {
  const { fontScale } = useWindowDimensions();

  function parseText(text: string) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) onChange(digits ? Number(digits) : null);
  }

  return (
    <View style={styles.field}>
      <Stepper
        {...{ label, description, maximum, onChange }}
        value={value ?? defaultValue}
        minimum={1}
      >
        <TextField
          isLabelHidden
          selectTextOnFocus
          label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={3}
          value={value === null ? '' : String(value)}
          placeholder={defaultValue ? String(defaultValue) : '–'}
          onChangeText={parseText}
          onSubmitEditing={onSubmitEditing}
          frameStyle={[styles.frame, { width: INPUT_WIDTH * fontScale }]}
          style={styles.input}
        />
      </Stepper>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  input: { paddingVertical: 0, textAlign: 'center', fontWeight: '600' },
});
