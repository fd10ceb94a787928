import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { ScreenHeader } from '../../ui/layout/screen-header';
import { StackNavigator } from '../navigation/stack-navigator';
import { PhotoUploadResumer } from '../photos/upload/photo-upload-resumer';
import { QueryStateView } from '../session/reads/query-state-view';
import { SyncClientProvider, useSyncClient } from '../session/sync-client-context';
import { useSyncRuntime } from '../session/sync-runtime-context';
import { EventDetailProvider } from '../session/reads/event-detail-provider';
import { EventIdContext } from '../session/reads/use-event-id';
import { useObservableValue } from '../session/use-observable-value';
import { AuthRedirect } from './auth-redirect';
import { LoadingIndicator } from './loading-screen';

function RevokedLinkScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        headingLevel={1}
        title="This link no longer works"
        message="Ask the host for a new one, or sign in with the number that was invited."
        action={{ label: 'Sign in', onPress: () => router.replace('/sign-in') }}
      />
    </Screen>
  );
}

/** Acts as the account if it takes part in the event, and otherwise as the device's personal link. */
function EventPrincipalGuard({ eventId }: { eventId: string }) {
  const runtime = useSyncRuntime();
  const accountClient = useSyncClient();
  const linkRemovalCount = useObservableValue(runtime.links.removalCount);
  const [isAccountEvent] = useState(() => accountClient.cache.hasEvent(eventId));
  const linkQuery = useQuery({
    queryKey: ['linkClient', eventId, linkRemovalCount],
    queryFn: () => runtime.findLinkClient(eventId),
    enabled: !isAccountEvent,
    gcTime: 0,
    staleTime: 0,
  });

  const canUseAccount = accountClient.principal && (isAccountEvent || linkQuery.isFetched);
  const syncClient = linkQuery.data ?? (canUseAccount ? accountClient : null);
  if (syncClient) {
    return (
      <SyncClientProvider syncClient={syncClient}>
        <EventDetailProvider eventId={eventId}>
          <StackNavigator initialRouteName="(tabs)" />
        </EventDetailProvider>
        <PhotoUploadResumer />
      </SyncClientProvider>
    );
  }
  if (linkQuery.data === null && runtime.links.revokedEventIds.has(eventId))
    return <RevokedLinkScreen />;
  return (
    <Screen>
      <ScreenHeader title="Event" backHref="/" />
      <QueryStateView query={linkQuery} loadingView={<LoadingIndicator />}>
        {() => <AuthRedirect pathname="/sign-in" />}
      </QueryStateView>
    </Screen>
  );
}

export function EventLayout() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  return (
    <EventIdContext value={eventId}>
      <EventPrincipalGuard key={eventId} eventId={eventId} />
    </EventIdContext>
  );
}
