import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { parseReturnPath } from '../app-shell/auth-redirect';
import { useSyncClient } from '../session/sync-client-context';
import { useSyncRuntime } from '../session/sync-runtime-context';

/**
 * The user's name in the event that sign-in returns to. A link that belongs to another phone
 * number or account gives no name.
 */
export function useGuestName(): string | undefined {
  const { links } = useSyncRuntime();
  const { apiClient } = useSyncClient();
  const returnEventId = /^\/events\/([\w-]{36})/.exec(parseReturnPath(useLocalSearchParams()))?.[1];

  async function fetchGuest(eventId: string) {
    const token = await links.getLinkToken(eventId);
    const { participants } = await apiClient.callApi('listLinkableParticipants', {
      body: { tokens: token ? [token] : [] },
    });
    const linkGuest = participants.find((participant) => participant.eventId === eventId);
    if (linkGuest) return linkGuest;
    const detail = await apiClient.callApi('getEvent', { params: { eventId } });
    return detail.participants.find(({ id }) => id === detail.viewerParticipantId) ?? null;
  }

  const { data: guest } = useQuery({
    queryKey: ['returnEventGuest', returnEventId],
    queryFn: returnEventId ? () => fetchGuest(returnEventId) : skipToken,
    gcTime: 0,
  });
  return guest?.displayName === DEFAULT_GUEST_NAME ? undefined : guest?.displayName;
}
