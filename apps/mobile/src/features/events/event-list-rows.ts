import { getEventPhase } from '@potluck/domain/event-phase';
import type { EventSummaryView } from '../../sync/outbox/views';

export type EventListRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'invitation' | 'event'; key: string; event: EventSummaryView };

function buildSection(title: string, events: EventSummaryView[]): EventListRow[] {
  if (events.length === 0) return [];
  return [
    { type: 'heading', key: title, title },
    ...events.map((event) => ({ type: 'event' as const, key: event.id, event })),
  ];
}

/** Invitations that can still be answered come first. Each section keeps the order of `events`. */
export function buildEventListRows(events: EventSummaryView[], now: Date): EventListRow[] {
  const invitations = new Set(
    events.filter(
      (event) =>
        event.viewerRsvp === 'pending' &&
        event.status === 'active' &&
        getEventPhase(event, now) === 'upcoming',
    ),
  );
  const otherEvents = events.filter((event) => !invitations.has(event));
  return [
    ...Array.from(invitations, (event) => ({
      type: 'invitation' as const,
      key: `invitation-${event.id}`,
      event,
    })),
    ...buildSection(
      'Hosting',
      otherEvents.filter(({ viewerRole }) => viewerRole !== 'guest'),
    ),
    ...buildSection(
      'Invited',
      otherEvents.filter(({ viewerRole }) => viewerRole === 'guest'),
    ),
  ];
}
