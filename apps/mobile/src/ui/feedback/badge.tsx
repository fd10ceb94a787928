import { RADII, SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';
import { useTheme } from '../theme';
import { TONE_COLORS, type Tone } from '../tone';

const MAX_DISPLAYED_COUNT = 99;
// A larger count would cover the icon that it marks.
const MAX_COUNT_FONT_SCALE = 1.25;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={12} color={foreground} strokeWidth={2.5} />}
      <Text variant="smallStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a `count` of 0. `label` is the accessible name, such as "3 unread messages". */
export function CountBadge({ count, label }: { count: number; label: string }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.count, { backgroundColor: colors.accent }]}
    >
      <Text variant="smallStrong" color="onAccent" maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
