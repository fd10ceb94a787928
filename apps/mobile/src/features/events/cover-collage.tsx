import { RADII } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { EventCover } from '../../ui/images/event-cover';
import { createThemedStyles } from '../../ui/theme';

export function CoverCollage() {
  const styles = useStyles();
  return (
    <View style={styles.collage}>
      <EventCover theme="stringLights" style={[styles.cover, styles.leftCover]} />
      <EventCover theme="citrus" style={[styles.cover, styles.rightCover]} />
      <EventCover theme="harvest" style={styles.cover} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  collage: { width: 280, height: 156, alignItems: 'center', justifyContent: 'center' },
  cover: {
    position: 'absolute',
    width: 140,
    height: 148,
    borderRadius: RADII.sheet,
    borderWidth: 4,
    borderColor: colors.background,
  },
  leftCover: { transform: [{ translateX: -78 }, { rotate: '-10deg' }, { scale: 0.82 }] },
  rightCover: { transform: [{ translateX: 78 }, { rotate: '10deg' }, { scale: 0.82 }] },
}));
