import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { hasErrorCode } from '../../sync/api-errors';
import { useApiClient } from '../session/use-api-client';
import { useSession } from '../session/use-session';
import { JoinForm } from './join-form';
import { LINK_QUERY_OPTIONS, LinkStatusScreen } from './link-status-screen';

/** Opens `/j/:token` in the installed app, and in a browser on return from sign-in. */
export function JoinScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const apiClient = useApiClient();
  const { getLinkToken, openPersonalLink } = useSession();

  async function openStoredLink(eventId: string): Promise<boolean> {
    const personalLinkToken = await getLinkToken(eventId);
    try {
      return Boolean(personalLinkToken && (await openPersonalLink(personalLinkToken)));
    } catch (error) {
      if (hasErrorCode(error, 'LINK_NOT_FOUND')) return false;
      throw error;
    }
  }

  const query = useQuery({
    ...LINK_QUERY_OPTIONS,
    queryKey: ['groupLink', { token }],
    async queryFn() {
      const { event, isParticipant } = await apiClient.callApi('resolveGroupLink', {
        body: { token },
      });
      return { event, hasJoined: isParticipant || (await openStoredLink(event.id)) };
    },
  });

  if (!query.data) return <LinkStatusScreen query={query} />;
  const { event, hasJoined } = query.data;
  return hasJoined ? (
    <Redirect href={`/events/${event.id}`} />
  ) : (
    <JoinForm event={event} token={token} />
  );
}
