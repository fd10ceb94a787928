import { getEventPhase } from '@potluck/domain/event-phase';
import type { LinkPageView } from './send-link-page';

export function isEventClosed({ event, now }: LinkPageView): boolean {
  return event.status === 'cancelled' || getEventPhase(event, now) === 'past';
}

export function ClosedEventNotice({ view: { event } }: { view: LinkPageView }) {
  return event.status === 'cancelled' ? (
    <section class="card danger">
      <h2>This event was cancelled</h2>
      <p>
        <bdi>{event.hostName}</bdi> called it off. There's no need to answer or bring anything.
      </p>
    </section>
  ) : (
    <section class="card">
      <h2>This event has ended</h2>
      <p class="muted">Answers and the list are closed.</p>
    </section>
  );
}
