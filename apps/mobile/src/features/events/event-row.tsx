import { getEventPhase } from '@potluck/domain/event-phase';
import { formatEventStart } from '@potluck/domain/event-time-format';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { RSVP_LABELS } from '@potluck/domain/participant-text';
import { RADII, SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventSummaryView } from '../../sync/outbox/views';
import { Touchable } from '../../ui/controls/touchable';
import { Badge, CountBadge } from '../../ui/feedback/badge';
import { EventCover } from '../../ui/images/event-cover';
import { Card } from '../../ui/layout/card';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { RSVP_TONES } from '../rsvp/rsvp-tones';
import { useNow } from '../session/use-now';

function StatusBadge({
  event: { status, viewerRsvp, viewerRole, goingPersonCount, isUnconfirmed },
}: {
  event: EventSummaryView;
}) {
  if (status === 'cancelled') return <Badge label="Cancelled" tone="danger" />;
  if (isUnconfirmed) return <Badge label={RSVP_LABELS[viewerRsvp]} icon={Clock} />;
  const showsHeadcount = viewerRole === 'host' && goingPersonCount > 1;
  return (
    <Badge
      label={showsHeadcount ? `${goingPersonCount} going` : RSVP_LABELS[viewerRsvp]}
      tone={RSVP_TONES[viewerRsvp]}
    />
  );
}

export const EventRow = memo(function EventRow({ event }: { event: EventSummaryView }) {
  const { unreadMessageCount } = event;
  const now = useNow();
  const isCancelled = event.status === 'cancelled';
  const isInProgress = !isCancelled && getEventPhase(event, now) === 'inProgress';
  const claimTexts = event.viewerClaims.map(({ itemName, quantity }) =>
    quantity > 1 ? `${itemName} (${quantity})` : itemName,
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        feedback="highlight"
        onPress={() => router.push(`/events/${event.id}/guests`)}
        style={styles.row}
      >
        <EventCover
          theme={event.coverTheme}
          style={[styles.cover, isCancelled && styles.fadedCover]}
        />
        <View style={styles.flexible}>
          <View style={styles.line}>
            <Text variant="heading" numberOfLines={2} style={styles.flexible}>
              {event.name}
            </Text>
            <CountBadge count={unreadMessageCount} label={`${unreadMessageCount} unread`} />
          </View>
          <Text
            variant={isInProgress ? 'captionStrong' : 'caption'}
            color={isInProgress ? 'accent' : 'textMuted'}
          >
            {isInProgress ? 'Happening now' : preventTimeWrapping(formatEventStart(event, { now }))}
          </Text>
          <View style={styles.line}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.flexible}>
              {event.locationText || 'No location yet'}
            </Text>
            <StatusBadge event={event} />
          </View>
          {claimTexts.length > 0 && !isCancelled && (
            <Text
              variant="caption"
              numberOfLines={2}
            >{`You're bringing ${formatConjunction(claimTexts)}`}</Text>
          )}
        </View>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, outlineOffset: -3 },
  cover: { width: 68, height: 68, borderRadius: RADII.medium },
  fadedCover: { opacity: 0.4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  flexible: { flex: 1 },
});
