import { convertToLocalDateTime, parseAsUtc, type LocalDateTime } from '@potluck/domain/event-time';
import { formatDate, formatTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { Field } from '../../../ui/forms/field';
import { SelectField } from '../../../ui/forms/select-field';
import { useTheme } from '../../../ui/theme';
import { useNow } from '../../session/use-now';

export interface DateTimeFieldProps {
  label: string;
  value: LocalDateTime;
  error?: string;
  onChange: (value: LocalDateTime) => void;
  /** Called when Enter is pressed in a browser. */
  onSubmit: () => void;
}

export function DateTimeField({ label, value, error, onChange }: DateTimeFieldProps) {
  const { colors, colorScheme } = useTheme();
  const formatOptions = { timeZone: 'UTC', now: useNow() };
  // In UTC the picker edits the wall-clock time alone, whatever zone the device is in.
  const pickerProps = {
    value: new Date(parseAsUtc(value)),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) => onChange(convertToLocalDateTime(date, 'UTC')),
  };

  return (
    <Field label={label} error={error}>
      <View style={styles.controls}>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...pickerProps}
            accessibilityLabel={label}
            mode="datetime"
            display="compact"
            accentColor={colors.accent}
            themeVariant={colorScheme}
          />
        ) : (
          (['date', 'time'] as const).map((mode) => (
            <SelectField
              key={mode}
              label={`${label} ${mode}`}
              isLabelHidden
              value={(mode === 'date' ? formatDate : formatTime)(pickerProps.value, formatOptions)}
              onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode })}
              containerStyle={styles[mode]}
            />
          ))
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  date: { flex: 4 },
  time: { flex: 3 },
});
