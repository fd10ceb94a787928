import type { JoinWithNameInput } from '@potluck/contract/links';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSyncClient } from '../session/sync-client-context';
import { useSession } from '../session/use-session';

/** Joins with the account when signed in, else by name, and then opens the event. */
export function useJoinEvent() {
  const syncClient = useSyncClient();
  const { openPersonalLink } = useSession();
  return useMutation({
    async mutationFn(body: JoinWithNameInput): Promise<{ eventId: string }> {
      if (syncClient.principal) return syncClient.sendMutation('joinEventWithAccount', { body });
      const { personalLinkToken } = await syncClient.sendMutation('joinEventWithName', { body });
      return openPersonalLink(personalLinkToken);
    },
    onSuccess: ({ eventId }) => router.replace(`/events/${eventId}`),
  });
}
