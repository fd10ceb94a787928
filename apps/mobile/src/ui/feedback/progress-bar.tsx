import { RADII, type ColorName } from '@potluck/theme/tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'accent', style }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = fraction > 0 ? Math.round(Math.min(fraction, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.pill } });
