import { getEventPhase } from '@potluck/domain/event-phase';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/feedback/banner';
import { useEventList } from '../session/reads/use-event-list';
import { useNow } from '../session/use-now';

const VISIBLE_DURATION_MS = 24 * 3_600_000;

/** An event leaves the Events tab at the time when its guests look for it to add photos. */
export function RecentMemoryBanner() {
  // The sync layer fetches this list whenever an event ends, so the cached response suffices.
  const pastEvents = useEventList('past', { enabled: false }).data;
  const cutoff = new Date(useNow().getTime() - VISIBLE_DURATION_MS);
  const recentEvent = pastEvents?.find((event) => getEventPhase(event, cutoff) !== 'past');
  if (!recentEvent) return null;
  return (
    <Banner
      tone="neutral"
      icon={Images}
      message="Your last gathering is now in Memories."
      action={{
        label: 'Open album',
        onPress: () => router.push(`/events/${recentEvent.id}/photos`),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
