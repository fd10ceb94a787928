import { SIGN_IN_CODE_LENGTH } from '@potluck/domain/limits';
import { FONT_SIZES, SPACING } from '@potluck/theme/tokens';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../ui/forms/field';
import { useInputStyles } from '../../ui/forms/input-styles';
import { Text } from '../../ui/text';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;

interface CodeInputProps {
  code: string;
  error: string | null | undefined;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One transparent input covers the digit cells, so paste and one-time-code autofill work. */
export function CodeInput({ code, error, onChange, onSubmit }: CodeInputProps) {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = isFocused ? Math.min(code.length, SIGN_IN_CODE_LENGTH - 1) : null;

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_element, index) => (
            <View
              key={index}
              style={[
                inputStyles.frame,
                styles.cell,
                index === cursorIndex && (error ? inputStyles.invalid : inputStyles.focused),
              ]}
            >
              <Text variant="display" maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(error)}
          value={code}
          // `maxLength` would truncate a pasted "123 456" before the space is removed.
          onChangeText={(text) =>
            onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          blurOnSubmit={false}
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: 64, paddingHorizontal: 0 },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: FONT_SIZES.body },
});
