import { SPACING } from '@potluck/theme/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';
import { Field, type FieldProps } from './field';
import { useInputStyles } from './input-styles';

interface SelectFieldProps extends FieldProps {
  value: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ value, icon, onPress, ...fieldProps }: SelectFieldProps) {
  const inputStyles = useInputStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        feedback="highlight"
        onPress={onPress}
        style={[inputStyles.frame, Boolean(fieldProps.error) && inputStyles.invalid]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <Text style={styles.value}>{value}</Text>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: SPACING.sm } });
