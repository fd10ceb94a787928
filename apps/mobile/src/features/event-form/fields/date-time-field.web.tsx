import { isLocalDateTime, parseAsUtc } from '@potluck/domain/event-time';
import { formatDateTime } from '@potluck/domain/event-time-format';
import { FONT_SIZES } from '@potluck/theme/tokens';
import { useState } from 'react';
import { View } from 'react-native';
import { Field } from '../../../ui/forms/field';
import { useInputStyles } from '../../../ui/forms/input-styles';
import { useTheme } from '../../../ui/theme';
import type { DateTimeFieldProps } from './date-time-field';

const INPUT_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  font: `${FONT_SIZES.body}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif`,
};

export function DateTimeField({ label, value, error, onChange, onSubmit }: DateTimeFieldProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hint = isLocalDateTime(value)
    ? formatDateTime(new Date(parseAsUtc(value)), { timeZone: 'UTC', isLong: true })
    : undefined;

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <input
          type="datetime-local"
          aria-label={label}
          aria-invalid={Boolean(error)}
          // Without a maximum, the year takes six digits before the caret moves on.
          max="2999-12-31T23:59"
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onKeyDown={(event) => event.key === 'Enter' && onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...INPUT_STYLE, color: colors.text, colorScheme }}
        />
      </View>
    </Field>
  );
}
