import { SPACING } from '@potluck/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Includes the space above and below it, so that it can be a row of a virtualized list. */
export function SectionHeading({ title, trailing, style }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, style]}>
      <Text variant="captionStrong" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
});
