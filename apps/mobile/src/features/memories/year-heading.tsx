import { SPACING } from '@potluck/theme/tokens';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { formatPhotoCount } from '../photos/format-photo-count';
import type { YearRow } from './memory-rows';

export function YearHeading({ row: { year, eventCount, photoCount } }: { row: YearRow }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="title" color="accent" headingLevel={2}>
        {year}
      </Text>
      <View style={styles.line} />
      <Text variant="caption" color="textMuted">
        {eventCount === 1 ? '1 gathering' : `${eventCount} gatherings`}
        {photoCount > 0 && ` · ${formatPhotoCount(photoCount)}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
