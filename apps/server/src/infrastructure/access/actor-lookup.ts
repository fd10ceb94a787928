import { sql, type RawBuilder } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import type { Database } from '../../database/database';
import { getEffectiveLink, type AuthenticatedPrincipal } from './authentication';

interface ActorIdentity {
  principal: AuthenticatedPrincipal;
  eventId: string;
}

export interface ActorKey {
  eventId: string;
  userId?: string;
  linkToken?: string;
}

export const ACTOR_KEY_TYPES = { eventId: 'uuid', userId: 'uuid', linkToken: 'text' };

/** The `participant` row of `input`, unless it was removed or the link was revoked. */
export const ACTOR_SQL = sql`lateral (
  select * from participant
  where user_id = input.user_id and event_id = input.event_id and removed_at is null
  union all
  select * from participant
  where input.link_token in (sms_link_token, shared_link_token) and event_id = input.event_id and removed_at is null
  limit 1
)`;

export function getActorKey({ principal, eventId }: ActorIdentity): ActorKey {
  return principal.type === 'session'
    ? { eventId, userId: principal.userId }
    : { eventId, linkToken: getEffectiveLink(principal).token };
}

/** Defines a read of `columns` from the caller's `participant` row and its `event`. */
export function defineActorLookup<Row>(columns: RawBuilder<unknown>) {
  const findRow = defineBatchedLookup<ActorKey, Row>(
    ACTOR_KEY_TYPES,
    sql`select ${columns} from ${ACTOR_SQL} as participant join event on event.id = participant.event_id`,
  );
  return (database: Database, identity: ActorIdentity) => findRow(database, getActorKey(identity));
}
