import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useSession } from '../session/use-session';
import { LINK_QUERY_OPTIONS, LinkStatusScreen } from './link-status-screen';
import { useAccountLinkOffer } from './use-account-link-offer';

/** Opens `/i/:token` in the installed app. A browser gets the server's page instead. */
export function PersonalLinkScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const { openPersonalLink } = useSession();
  const offerAccountLinks = useAccountLinkOffer();
  const query = useQuery({
    ...LINK_QUERY_OPTIONS,
    queryKey: ['personalLink', { token }],
    async queryFn() {
      const { eventId } = await openPersonalLink(token);
      await offerAccountLinks({ tokens: [token] });
      return eventId;
    },
  });
  return query.data ? (
    <Redirect href={`/events/${query.data}`} />
  ) : (
    <LinkStatusScreen query={query} />
  );
}
