import type { EventSummary } from '@potluck/contract/events';
import { formatEventStart, formatViewerTime } from '@potluck/domain/event-time-format';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { CountBadge } from '../../ui/feedback/badge';
import { EventCover } from '../../ui/images/event-cover';
import { Card } from '../../ui/layout/card';
import { preventTimeWrapping } from '../../ui/prevent-time-wrapping';
import { Text } from '../../ui/text';
import { RsvpButtons } from '../rsvp/rsvp-buttons';
import { useNow } from '../session/use-now';

interface InvitationCardProps {
  event: EventSummary;
  onAccepted: (eventId: string) => void;
}

export function InvitationCard({ event, onAccepted }: InvitationCardProps) {
  const { id, unreadMessageCount } = event;
  const details = [
    preventTimeWrapping(formatEventStart(event, { now: useNow() })),
    formatViewerTime(event),
    event.locationText,
  ];
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        feedback="highlight"
        onPress={() => router.push(`/events/${id}/guests`)}
        style={styles.link}
      >
        <EventCover theme={event.coverTheme} style={styles.cover} />
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="caption" color="textMuted">
              {event.hostName} invited you
            </Text>
            <Text variant="title">{event.name}</Text>
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
          <CountBadge count={unreadMessageCount} label={`${unreadMessageCount} unread`} />
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <RsvpButtons
          variant="invitation"
          eventId={id}
          rsvp={event.viewerRsvp}
          claimedItemNames={event.viewerClaims.map(({ itemName }) => itemName)}
          onAccepted={onAccepted}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  link: { outlineOffset: -3 },
  cover: { aspectRatio: 2.6 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  buttons: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
