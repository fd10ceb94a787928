import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { MAX_FONT_SCALE } from '../text';
import { useTheme } from '../theme';
import { Field, type FieldProps } from './field';
import { useInputStyles } from './input-styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  containerStyle,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);

  return (
    <Field {...{ label, isLabelHidden, hint, error, containerStyle }}>
      <View
        style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          // In a browser, Enter keeps the focus, so that an error can be corrected at once.
          blurOnSubmit={Platform.OS === 'web' ? false : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={colorScheme}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
