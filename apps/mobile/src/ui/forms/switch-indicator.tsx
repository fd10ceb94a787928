import { LIGHT_COLORS } from '@potluck/theme/tokens';
import { Switch, View } from 'react-native';
import { useTheme } from '../theme';

/** The platform's switch, for a row that has the switch role and handles the press itself. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.accent, false: colors.borderStrong }}
        thumbColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}
