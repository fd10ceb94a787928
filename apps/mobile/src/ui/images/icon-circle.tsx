import { RADII } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { TONE_COLORS, type Tone } from '../tone';
import { Icon, type IconComponent } from './icon';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'accent', size = 40 }: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
