import { getEventPhase } from '@potluck/domain/event-phase';
import { formatConjunction } from '@potluck/domain/menu/labels';
import { SPACING } from '@potluck/theme/tokens';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import type { EventDetailView } from '../../sync/outbox/views';
import { IconButton } from '../../ui/controls/icon-button';
import { Badge } from '../../ui/feedback/badge';
import { Banner } from '../../ui/feedback/banner';
import { EventCover } from '../../ui/images/event-cover';
import { Text } from '../../ui/text';
import { LinkGuestBanner } from '../links/link-guest-banner';
import { ViewerRsvp } from '../rsvp/viewer-rsvp';
import { useEventPermissions } from '../session/reads/use-event-permissions';
import { useNow } from '../session/use-now';
import { EventActions } from './event-actions';
import { EventDescription } from './event-description';
import { EventFacts } from './event-facts';
import { useEventHeader } from './event-header-context';
import { leaveEvent } from './leave-event';
import { ScheduleChangeBanner } from './schedule-change-banner';
import { UnconfirmedGuestsBanner } from './unconfirmed-guests-banner';

const MAX_LARGE_TITLE_LENGTH = 40;

export function EventOverview({ detail }: { detail: EventDetailView }) {
  const { headerState, isDescriptionExpanded, setIsDescriptionExpanded } = useEventHeader();
  // The pinned title bar then has the heading and the buttons.
  const isTitlePinned = headerState !== 'expanded';
  const { event } = detail;
  const phase = getEventPhase(event, useNow());
  const { isPermitted } = useEventPermissions();
  const isCancelled = event.status === 'cancelled';
  const cohostNames = detail.participants.flatMap(({ role, displayName }) =>
    role === 'cohost' ? displayName : [],
  );
  const hostAgainAction = {
    label: 'Host again',
    onPress: () => router.push(`/events/${event.id}/host-again`),
  };

  return (
    <>
      <EventCover
        theme={event.coverTheme}
        style={isCancelled ? [styles.cover, styles.fadedCover] : styles.cover}
      />
      {!isTitlePinned && (
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="secondary"
            onPress={() => leaveEvent(detail.viewer.principalType)}
            style={styles.backButton}
          />
          <EventActions variant="secondary" />
        </View>
      )}
      <View style={styles.content}>
        {phase === 'inProgress' && !isCancelled && <Badge label="Happening now" tone="accent" />}
        <View style={styles.summary}>
          <Text
            variant={event.name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'display'}
            headingLevel={isTitlePinned ? undefined : 1}
          >
            {event.name}
          </Text>
          <EventFacts
            event={event}
            hostNames={formatConjunction([event.hostName, ...cohostNames])}
            hasActions={!isCancelled && phase !== 'past'}
          />
        </View>
        {isCancelled || phase === 'past' ? (
          <Banner
            tone={isCancelled ? 'danger' : 'neutral'}
            icon={isCancelled ? CalendarX : CalendarCheck}
            message={isCancelled ? 'This event was cancelled' : 'This event has ended'}
            action={isPermitted('viewPrivateGuestData') ? hostAgainAction : undefined}
          />
        ) : (
          <>
            <ScheduleChangeBanner detail={detail} />
            <UnconfirmedGuestsBanner detail={detail} />
          </>
        )}
        <EventDescription
          description={event.description}
          isExpanded={isDescriptionExpanded}
          onExpandedChange={setIsDescriptionExpanded}
        />
        <ViewerRsvp detail={detail} />
        {!isPermitted('viewGuestsAndItems') && (
          <Text variant="caption" color="textMuted" align="center" style={styles.declinedNotice}>
            {"You said you're not going, so the guests, list, chat and photos are hidden."}
          </Text>
        )}
        <LinkGuestBanner detail={detail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 3, maxHeight: 160 },
  fadedCover: { opacity: 0.4 },
  buttons: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  backButton: { marginRight: 'auto' },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  declinedNotice: { marginBottom: SPACING.md },
  summary: { gap: SPACING.xs },
});
