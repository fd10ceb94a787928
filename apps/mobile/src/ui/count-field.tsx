import { MIN_TOUCH_TARGET, SPACING } from '@potluck/theme/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldError } from './field';
import { IconButton } from './icon-button';
import { Text } from './text';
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

/** A positive integer that can be stepped or typed, for ranges too wide for `Stepper`. */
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
  const count = value ?? defaultValue;

  function parseText(text: string) {
    const digits = text.normalize('NFKC').trim();
    if (/^\d*$/.test(digits)) onChange(digits ? Number(digits) : null);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={Minus}
          label={`Decrease ${label}`}
          variant="secondary"
          isDisabled={count <= 1}
          onPress={() => onChange(count - 1)}
        />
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
        <IconButton
          icon={Plus}
          label={`Increase ${label}`}
          variant="secondary"
          isDisabled={count >= maximum}
          onPress={() => onChange(count + 1)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, paddingRight: SPACING.sm },
  frame: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  input: { paddingVertical: 0, textAlign: 'center', fontWeight: '600' },
});
