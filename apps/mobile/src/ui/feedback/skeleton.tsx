import { RADII, SPACING } from '@potluck/theme/tokens';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ListCard } from '../layout/card';
import { useTheme } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = RADII.small,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }, style]}
    />
  );
}

/** The loading state of a list. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_element, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={RADII.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
