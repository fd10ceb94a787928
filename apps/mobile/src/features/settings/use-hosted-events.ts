import { useEventList } from '../session/reads/use-event-list';

/** The upcoming and past events whose host is the signed-in user. */
export function useHostedEvents(): ReturnType<typeof useEventList> {
  const upcomingQuery = useEventList('upcoming');
  const pastQuery = useEventList('past');
  const events = upcomingQuery.data && pastQuery.data && [...upcomingQuery.data, ...pastQuery.data];
  return {
    data: events?.filter((event) => event.viewerRole === 'host'),
    error: upcomingQuery.error ?? pastQuery.error,
    refetch: () => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()]),
  };
}
