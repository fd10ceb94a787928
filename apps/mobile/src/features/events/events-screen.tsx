import { SPACING } from '@potluck/theme/tokens';
import { router, useIsFocused } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { EventSummaryView } from '../../sync/outbox/views';
import { IconButton } from '../../ui/controls/icon-button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { SectionHeading } from '../../ui/layout/section-heading';
import { useDeferredChunkPreload } from '../app-shell/deferred-chunk';
import { RecentMemoryBanner } from '../memories/recent-memory-banner';
import { ActivityButton } from '../notifications/activity-button';
import { UploadStatus } from '../photos/upload/upload-status';
import { ConnectionBanner } from '../session/connection-banner';
import type { QueryState } from '../session/reads/query-state';
import { QueryStateView } from '../session/reads/query-state-view';
import { RejectedWrites } from '../session/writes/rejected-writes';
import { useEventList } from '../session/reads/use-event-list';
import { useNow } from '../session/use-now';
import { AcceptedInvitationBanner } from './accepted-invitation-banner';
import { CoverCollage } from './cover-collage';
import { DraftCard } from './draft-card';
import { buildEventListRows, type EventListRow } from './event-list-rows';
import { EventRow } from './event-row';
import { InvitationCard } from './invitation-card';

function openEventForm() {
  router.push('/events/new');
}

function renderRow(row: EventListRow, onAccepted: (eventId: string) => void) {
  if (row.type === 'heading') return <SectionHeading title={row.title} style={styles.heading} />;
  return row.type === 'invitation' ? (
    <InvitationCard event={row.event} onAccepted={onAccepted} />
  ) : (
    <EventRow event={row.event} />
  );
}

const EventsView = memo(function EventsView({ query }: { query: QueryState<EventSummaryView[]> }) {
  useDeferredChunkPreload(query.data !== undefined);
  const now = useNow();
  const isFocused = useIsFocused();
  const [acceptedEventId, setAcceptedEventId] = useState<string | null>(null);
  if (acceptedEventId && !isFocused) setAcceptedEventId(null);
  const acceptedEvent = query.data?.find(({ id }) => id === acceptedEventId);
  const actions = (
    <>
      <ActivityButton />
      <IconButton icon={Plus} label="New event" variant="primary" onPress={openEventForm} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Events" actions={actions} />
      <ConnectionBanner />
      <RejectedWrites />
      <UploadStatus />
      <RecentMemoryBanner />
      {acceptedEvent?.viewerRsvp === 'going' && (
        <AcceptedInvitationBanner
          event={acceptedEvent}
          onDismiss={() => setAcceptedEventId(null)}
        />
      )}
      <DraftCard onResume={openEventForm} />
      <QueryStateView query={query}>
        {(events) =>
          events.length === 0 ? (
            <ScreenScrollView contentContainerStyle={styles.emptyContent}>
              <EmptyState
                illustration={<CoverCollage />}
                title="No events yet"
                message="Get a few people together. Invitations from friends show up here too."
                action={{ label: 'Create', icon: Plus, onPress: openEventForm }}
              />
            </ScreenScrollView>
          ) : (
            // FlashList would add 20 kB to the browser's first screen.
            <FlatList
              scrollsToTop={isFocused}
              data={buildEventListRows(events, now)}
              keyExtractor={(row) => row.key}
              renderItem={({ item }) => renderRow(item, setAcceptedEventId)}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryStateView>
    </Screen>
  );
});

/** Renders nothing itself, because every write to an open event renders it before the next frame. */
export function EventsScreen() {
  return <EventsView query={useEventList('upcoming')} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.sm },
  emptyContent: { flexGrow: 1 },
});
