import { RADII, SPACING } from '@potluck/theme/tokens';
import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme';

export function Card({ isPadded = true, style, ...viewProps }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.base, styles.only, isPadded && styles.padded, style]} {...viewProps} />
  );
}

/** A card with a divider between its children, which are usually `ListRow`s. */
export function ListCard({ children, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

export type SegmentPosition = 'only' | 'first' | 'middle' | 'last';

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function CardSegment({
  position,
  style,
  ...viewProps
}: ViewProps & { position: SegmentPosition }) {
  const styles = useStyles();
  return <View style={[styles.base, styles[position], style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  only: { borderRadius: RADII.card },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  // FlashList ignores a height change of 1 px, so padding takes the place of the top border.
  middle: { borderTopWidth: 0, paddingTop: 1 },
  last: {
    borderTopWidth: 0,
    paddingTop: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
