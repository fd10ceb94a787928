import type { NotifiedClaim } from '@potluck/domain/notification';
import type { RsvpChoice } from '@potluck/domain/participant';
import { sql } from 'kysely';
import { defineBatchedStatement } from '../../../database/batching/batched-statement';
import type { EventCommand } from '../../../infrastructure/event-command/run-event-command';
import { INITIAL_PUSH_OUTCOME_SQL } from './recipient-expressions';

interface RsvpChange {
  participantId: string;
  rsvp: RsvpChoice;
  releasedClaims?: NotifiedClaim[];
}

const NOTIFICATION_INSERT = defineBatchedStatement<{
  eventId: string;
  callerId: string;
  guestId: string;
  details: object;
  now: Date;
}>(
  { eventId: 'uuid', callerId: 'uuid', guestId: 'uuid', details: 'jsonb', now: 'timestamptz' },
  sql`
    insert into notification (type, participant_id, actor_id, details, created_at, next_attempt_at, outcome)
    select 'rsvp-received', id, guest_id, details, now, now, ${INITIAL_PUSH_OUTCOME_SQL}
    from input join participant using (event_id)
    where role <> 'guest' and removed_at is null and rsvp <> 'declined' and id not in (caller_id, guest_id)`,
);

/** Notifies the host and the co-hosts, except the caller. Call it only if `rsvp` has changed. */
export function notifyRsvpReceived(
  { transaction, event, actor, now }: EventCommand,
  { participantId, rsvp, releasedClaims = [] }: RsvpChange,
): void {
  transaction.queueRow(NOTIFICATION_INSERT, {
    eventId: event.id,
    callerId: actor.id,
    guestId: participantId,
    details: { rsvp, releasedClaims },
    now,
  });
}
