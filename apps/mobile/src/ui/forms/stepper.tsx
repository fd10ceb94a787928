import { SPACING } from '@potluck/theme/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { allowRepeatedTap } from '../controls/double-tap';
import { IconButton } from '../controls/icon-button';
import { Text } from '../text';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  minimum?: number;
  maximum: number;
  onChange: (value: number) => void;
  /** Replaces the displayed value. */
  children?: ReactNode;
}

export function Stepper({
  label,
  description,
  value,
  minimum = 0,
  maximum,
  onChange,
  children,
}: StepperProps) {
  // On phones, `Text` ignores `aria-live`.
  function changeValue(nextValue: number) {
    allowRepeatedTap();
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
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
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      {children ?? (
        <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
      )}
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="secondary"
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, paddingRight: SPACING.sm },
  value: { minWidth: 36 },
});
