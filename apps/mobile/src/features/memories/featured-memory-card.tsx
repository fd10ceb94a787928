import type { EventSummary } from '@potluck/contract/events';
import { SPACING } from '@potluck/theme/tokens';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { EventCover } from '../../ui/event-cover';
import { Text } from '../../ui/text';
import { PhotoImage } from '../photos/photo-image';
import { formatMemoryDate, MemoryLink } from './memory-link';
import { PhotoCountBadge } from './photo-count-badge';
import { PhotoPrint } from './photo-print';

const LOWER_PRINT_ROTATIONS = [5, -8];

function formatAttendance({ viewerRole, hostName, goingPersonCount }: EventSummary): string {
  const hostText = `${viewerRole === 'host' ? 'You' : hostName} hosted`;
  return goingPersonCount > 1 ? `${hostText} · ${goingPersonCount} people` : hostText;
}

/** The album as a stack of prints on the event's cover artwork. */
export function FeaturedMemoryCard({ event }: { event: EventSummary }) {
  const { coverPhoto, photoCount } = event;
  return (
    <MemoryLink event={event}>
      <Card isPadded={false}>
        <View style={[styles.artwork, { aspectRatio: coverPhoto ? 1.2 : 2.2 }]}>
          <EventCover theme={event.coverTheme} style={StyleSheet.absoluteFill} />
          {coverPhoto && (
            <>
              {LOWER_PRINT_ROTATIONS.slice(0, photoCount - 1).map((rotationDegrees) => (
                <PhotoPrint
                  key={rotationDegrees}
                  rotationDegrees={rotationDegrees}
                  style={styles.print}
                >
                  <Image
                    source={{ thumbhash: coverPhoto.thumbhash }}
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                  />
                </PhotoPrint>
              ))}
              <PhotoPrint rotationDegrees={-2} style={styles.print}>
                <PhotoImage path={coverPhoto.url} thumbhash={coverPhoto.thumbhash} />
              </PhotoPrint>
            </>
          )}
        </View>
        <View style={styles.caption}>
          <View style={styles.titleRow}>
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {event.name}
            </Text>
            <PhotoCountBadge photoCount={photoCount} style={styles.badge} />
          </View>
          <Text variant="caption" color="textMuted">
            {formatMemoryDate(event)} · {formatAttendance(event)}
          </Text>
        </View>
      </Card>
    </MemoryLink>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  print: { width: '80%', height: '76%' },
  caption: { gap: SPACING.xs, padding: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  badge: { alignSelf: 'center' },
});
