import type { EventSummary } from '@potluck/contract/events';
import { getEventPhase } from '@potluck/domain/event-phase';

// No write marks the end of an event, so the device's clock moves it between the cached lists.

export function selectUpcomingEvents(upcomingEvents: EventSummary[], now: Date): EventSummary[] {
  return upcomingEvents.filter((event) => getEventPhase(event, now) !== 'past');
}

/** Both lists are in the server's order: `upcomingEvents` ascending by start, `pastEvents` descending. */
export function selectPastEvents(
  pastEvents: EventSummary[],
  upcomingEvents: EventSummary[],
  now: Date,
): EventSummary[] {
  const pastEventIds = new Set(pastEvents.map(({ id }) => id));
  const newlyEndedEvents = upcomingEvents.filter(
    (event) =>
      getEventPhase(event, now) === 'past' &&
      event.status === 'active' &&
      event.viewerRsvp === 'going' &&
      !pastEventIds.has(event.id),
  );
  return [...newlyEndedEvents.reverse(), ...pastEvents];
}
