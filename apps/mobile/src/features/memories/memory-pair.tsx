import type { EventSummary } from '@potluck/contract/events';
import { DARK_COLORS, RADII, SPACING } from '@potluck/theme/tokens';
import { StyleSheet, View } from 'react-native';
import { EventCover } from '../../ui/images/event-cover';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { PhotoImage } from '../photos/photo-image';
import { formatMemoryDate, MemoryLink } from './memory-link';
import { PhotoCountBadge } from './photo-count-badge';
import { PRINT_SHADOW } from './photo-print';

/** Two events side by side, as instant photos taped into an album. */
export function MemoryPair({ events }: { events: EventSummary[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {events.map((event, index) => (
        <MemoryLink key={index} event={event} style={styles.link}>
          <View
            style={[styles.paper, { transform: [{ rotate: index === 0 ? '-2deg' : '1.5deg' }] }]}
          >
            <View style={styles.picture}>
              {event.coverPhoto ? (
                <PhotoImage
                  path={event.coverPhoto.thumbnailUrl}
                  thumbhash={event.coverPhoto.thumbhash}
                />
              ) : (
                <EventCover theme={event.coverTheme} style={StyleSheet.absoluteFill} />
              )}
            </View>
            <View style={styles.caption}>
              <Text variant="heading" numberOfLines={2}>
                {event.name}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatMemoryDate(event)}
              </Text>
            </View>
            <PhotoCountBadge photoCount={event.photoCount} />
            <View style={styles.tape} />
          </View>
        </MemoryLink>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  link: { flex: 1 },
  paper: {
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
    boxShadow: PRINT_SHADOW,
  },
  picture: { aspectRatio: 1, overflow: 'hidden', borderRadius: SPACING.xs },
  caption: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tape: {
    position: 'absolute',
    top: -SPACING.sm,
    alignSelf: 'center',
    width: 56,
    height: 20,
    opacity: 0.85,
    backgroundColor: DARK_COLORS.warning,
    transform: [{ rotate: '-4deg' }],
  },
}));
