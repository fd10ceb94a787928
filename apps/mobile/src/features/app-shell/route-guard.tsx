import type { PropsWithChildren } from 'react';
import { SyncClientProvider } from '../session/sync-client-context';
import { useSyncRuntime } from '../session/sync-runtime-context';
import { useProfile } from '../session/reads/use-profile';
import { useSession } from '../session/use-session';
import { AuthRedirect, parseReturnPath, ReturnRedirect } from './auth-redirect';
import { EventPathRestorer } from './event-path-restorer';
import { LoadingScreen } from './loading-screen';

/** `EventLayout` guards an event itself, because a personal link opens it without an account. */
const EVENT_ROUTE_NAME = '[eventId]';
const PUBLIC_ROUTE_NAMES = ['sign-in', 'i/[token]', 'j/[token]', EVENT_ROUTE_NAME, '+not-found'];

type RouteGuardProps = PropsWithChildren<{ route: { name: string; params?: object } }>;

function ProfileGuard({ route, children }: RouteGuardProps) {
  const isNameMissing = useProfile()?.displayName === null;
  const isAuthRoute = route.name === 'sign-in' || route.name === 'profile-setup';
  const returnPath = isAuthRoute ? parseReturnPath(route.params) : undefined;

  if (isNameMissing && route.name !== 'profile-setup') {
    return <AuthRedirect pathname="/profile-setup" returnPath={returnPath} />;
  }
  return returnPath && !isNameMissing ? <ReturnRedirect returnPath={returnPath} /> : children;
}

/** A route needs an account with a name unless it is listed as public. */
export function RouteGuard({ route, children }: RouteGuardProps) {
  const { anonymousClient } = useSyncRuntime();
  const { state } = useSession();

  if (state.status === 'loading') return <LoadingScreen />;
  if (state.status === 'signedOut' && !PUBLIC_ROUTE_NAMES.includes(route.name)) {
    return (
      <AuthRedirect pathname="/sign-in" returnPath={state.isRequestedByUser ? '/' : undefined} />
    );
  }
  const syncClient = state.status === 'signedIn' ? state.syncClient : anonymousClient;
  return (
    <>
      {route.name === EVENT_ROUTE_NAME && <EventPathRestorer accountClientId={syncClient.id} />}
      <SyncClientProvider syncClient={syncClient}>
        {syncClient.principal ? <ProfileGuard route={route}>{children}</ProfileGuard> : children}
      </SyncClientProvider>
    </>
  );
}
