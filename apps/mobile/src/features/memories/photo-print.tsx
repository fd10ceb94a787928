import { LIGHT_COLORS, SPACING } from '@potluck/theme/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export const PRINT_SHADOW = '0 6px 16px rgba(42, 18, 8, 0.22)';

interface PhotoPrintProps extends PropsWithChildren {
  rotationDegrees: number;
  /** Sets the size and the position. */
  style: StyleProp<ViewStyle>;
}

/** A picture on photographic paper, which is white in both colour schemes. */
export function PhotoPrint({ rotationDegrees, style, children }: PhotoPrintProps) {
  return (
    <View style={[styles.paper, { transform: [{ rotate: `${rotationDegrees}deg` }] }, style]}>
      <View style={styles.picture}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    padding: SPACING.sm,
    borderRadius: SPACING.xs,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: PRINT_SHADOW,
  },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: LIGHT_COLORS.border },
});
