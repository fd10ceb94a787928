import { useMemo } from 'react';
import type { ApiRequest, ApiResponse } from '../../sync/api-client';
import type { SyncRuntime } from '../../sync/sync-runtime';
import { useSyncRuntime } from './sync-runtime-context';
import { useObservableValue } from './use-observable-value';

function createSessionCommands(runtime: SyncRuntime) {
  const { account, links } = runtime;
  return {
    signIn: (response: ApiResponse<'verifyCode'>) => account.signIn(response),
    signOut: () => account.signOut(),
    signOutEverywhere: () =>
      account.endSession((apiClient) => apiClient.callApi('signOutEverywhere')),
    deleteAccount: (body: ApiRequest<'deleteProfile'>['body']) =>
      account.endSession((apiClient) => apiClient.callApi('deleteProfile', { body })),
    openPersonalLink: (token: string) => runtime.openPersonalLink(token),
    getLinkToken: (eventId: string) => links.getLinkToken(eventId),
    listLinkTokens: () => links.listLinkTokens(),
    replaceLinkWithAccount: (eventId: string) => runtime.replaceLinkWithAccount(eventId),
  };
}

/** The commands keep their identity. `RouteGuard` navigates when `state` changes. */
export function useSession() {
  const runtime = useSyncRuntime();
  const commands = useMemo(() => createSessionCommands(runtime), [runtime]);
  return { state: useObservableValue(runtime.account.state), ...commands };
}
