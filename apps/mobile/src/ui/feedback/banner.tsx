import { MIN_TOUCH_TARGET, RADII, SPACING } from '@potluck/theme/tokens';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon, type IconComponent } from '../images/icon';
import { Text } from '../text';
import { useTheme } from '../theme';
import { TONE_COLORS, type Tone } from '../tone';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  onDismiss?: () => void;
  /** A centred strip from edge to edge, instead of a rounded box. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  action,
  onDismiss,
  isFullWidth = false,
  style,
  children,
}: PropsWithChildren<BannerProps>) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={[styles.content, isFullWidth && styles.centered]}>
        {icon && <Icon icon={icon} size={18} color={foreground} />}
        <View style={styles.texts}>
          {title ? (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
          {children}
        </View>
      </View>
      {/* Two controls side by side would leave `children` too little width. */}
      <View style={[styles.controls, Boolean(children) && styles.stackedControls]}>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
            style={styles.action}
          >
            <Text variant="captionStrong" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {onDismiss && (
          <IconButton icon={X} label="Dismiss" color={foreground} onPress={onDismiss} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center' },
  rounded: { borderRadius: RADII.medium },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  centered: { justifyContent: 'center' },
  texts: { flexShrink: 1 },
  controls: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center' },
  stackedControls: { flexDirection: 'column-reverse' },
  action: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.medium,
  },
});
