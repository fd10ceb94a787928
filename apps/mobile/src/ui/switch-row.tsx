import { LIGHT_COLORS, SPACING } from '@potluck/theme/tokens';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import type { IconComponent } from './icon';
import { ListRow } from './list-row';
import { useTheme } from './theme';

const THUMB_COLOR = LIGHT_COLORS.surface;
// react-native-web draws a 20-pixel switch, and has a separate prop for the active thumb.
const BROWSER_SWITCH_PROPS =
  Platform.OS === 'web' ? { activeThumbColor: THUMB_COLOR, style: { height: 24 } } : {};

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* Extends the touch target only; keyboards and screen readers use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow title={label} subtitle={description} icon={icon} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.borderStrong }}
        thumbColor={THUMB_COLOR}
        {...BROWSER_SWITCH_PROPS}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  label: { flex: 1 },
});
