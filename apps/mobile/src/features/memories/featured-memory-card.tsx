import type { EventSummary } from '@potluck/contract/events';
import { SPACING } from '@potluck/theme/tokens';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCover } from '../../ui/images/event-cover';
import { Card } from '../../ui/layout/card';
import { useIsWideWindow } from '../../ui/layout/use-is-wide-window';
import { Text } from '../../ui/text';
import { PhotoImage } from '../photos/photo-image';
import { formatMemoryDate, MemoryLink } from './memory-link';
import { PhotoCountBadge } from './photo-count-badge';
import { PhotoPrint, PRINT_SHADOW } from './photo-print';

function formatAttendance({ viewerRole, hostName, goingPersonCount }: EventSummary): string {
  const hostText = `${viewerRole === 'host' ? 'You' : hostName} hosted`;
  return goingPersonCount > 1 ? `${hostText} · ${goingPersonCount} people` : hostText;
}

/** The tab is mounted at every start of the app, so the download waits until the user opens it. */
function FullSizePhoto({ path }: { path: string }) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused ? <PhotoImage path={path} /> : null;
}

/** The album as prints laid out on the event's cover artwork. */
export function FeaturedMemoryCard({ event }: { event: EventSummary }) {
  const { coverPhoto, recentPhotos, photoCount } = event;
  const isCollage = recentPhotos.length > 0;
  // The caption stays above the fold of a laptop window.
  const albumAspectRatio = useIsWideWindow() ? 1.5 : 1.12;
  return (
    <MemoryLink event={event}>
      <Card isPadded={false}>
        <View style={[styles.artwork, { aspectRatio: coverPhoto ? albumAspectRatio : 2.2 }]}>
          <EventCover theme={event.coverTheme} style={StyleSheet.absoluteFill} />
          {coverPhoto && (
            <PhotoPrint
              rotationDegrees={-3}
              style={isCollage ? styles.collagePrint : styles.singlePrint}
            >
              <PhotoImage path={coverPhoto.thumbnailUrl} thumbhash={coverPhoto.thumbhash} />
              <FullSizePhoto path={coverPhoto.url} />
            </PhotoPrint>
          )}
          {recentPhotos.map(({ thumbnailUrl, thumbhash }, index) => (
            <PhotoPrint
              key={index}
              rotationDegrees={index === 0 ? 7 : -6}
              style={[styles.smallPrint, index === 0 ? styles.rightPrint : styles.leftPrint]}
            >
              <PhotoImage path={thumbnailUrl} thumbhash={thumbhash} />
            </PhotoPrint>
          ))}
        </View>
        <View style={styles.caption}>
          <Text variant="title" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatMemoryDate(event)} · {formatAttendance(event)}
          </Text>
          <PhotoCountBadge photoCount={photoCount} style={styles.badge} />
        </View>
      </Card>
    </MemoryLink>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  singlePrint: { width: '80%', height: '70%' },
  collagePrint: { top: '6%', left: '6%', width: '76%', height: '64%' },
  smallPrint: { aspectRatio: 1, padding: 6 },
  rightPrint: { right: '4%', bottom: '8%', height: '38%' },
  leftPrint: { right: '36%', bottom: '4%', height: '32%' },
  caption: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: 20 },
  badge: {
    position: 'absolute',
    left: SPACING.lg,
    top: 0,
    transform: [{ translateY: '-50%' }],
    boxShadow: PRINT_SHADOW,
  },
});
