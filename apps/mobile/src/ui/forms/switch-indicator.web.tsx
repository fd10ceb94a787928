import { LIGHT_COLORS, RADII } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** react-native-web's `Switch` contains an input, which must not be nested in the row's control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: LIGHT_COLORS.surface },
}));
