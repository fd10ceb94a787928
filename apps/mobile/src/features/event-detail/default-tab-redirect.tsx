import { getEventPhase } from '@potluck/domain/event-phase';
import { Redirect } from 'expo-router';
import { useEventDetail } from '../session/reads/use-event-detail';
import { useEventId } from '../session/reads/use-event-id';
import { useNow } from '../session/use-now';

export function DefaultTabRedirect() {
  const eventId = useEventId();
  const event = useEventDetail().data?.event;
  const now = useNow();
  const isPast = event && getEventPhase(event, now) === 'past';
  return <Redirect href={`/events/${eventId}/${isPast ? 'photos' : 'guests'}`} />;
}
