import { ApiError } from '@potluck/contract/errors';
import {
  checkPermission,
  type EventAction,
  type PermissionInput,
} from '@potluck/domain/permissions';
import type { Principal } from '@potluck/domain/principal';
import type { Database } from '../database/database';
import type { EventRow, ParticipantRow } from '../database/tables/events';
import type { AuthenticatedPrincipal } from './authentication';
import type { ServerContext } from './server-context';

/** Who calls an operation, and on which event. */
export interface EventCaller {
  principal: AuthenticatedPrincipal;
  eventId: string;
  idempotencyKey?: string;
}

/** It is a `PermissionInput`, so `isPermitted(action, access)` answers further questions. */
export interface EventAccess extends PermissionInput {
  event: Pick<EventRow, 'id' | 'status' | 'startsAt' | 'endsAt' | 'version'>;
  /** The caller's participant row. */
  actor: ParticipantRow;
}

/** Selects the caller's participant row, unless it was removed or the link was revoked. */
export function selectActor(database: Database, { principal, eventId }: EventCaller) {
  const query = database
    .selectFrom('participant')
    .selectAll('participant')
    .where('participant.eventId', '=', eventId)
    .where('participant.removedAt', 'is', null);
  if (principal.type === 'session') return query.where('participant.userId', '=', principal.userId);
  return query.where(
    principal.isSmsLink ? 'participant.smsLinkToken' : 'participant.sharedLinkToken',
    '=',
    principal.token,
  );
}

export function createEventNotFoundError(eventId: string): ApiError {
  return new ApiError(
    'EVENT_NOT_FOUND',
    `event ${eventId} does not exist or the caller is not a participant`,
  );
}

export function getPermissionSubject(
  { role, rsvp, hasAccountActed }: Pick<ParticipantRow, 'role' | 'rsvp' | 'hasAccountActed'>,
  principal: Pick<Principal, 'type'>,
): PermissionInput['subject'] {
  return { role, rsvp, hasAccountActed, principalType: principal.type };
}

export function requirePermission(action: EventAction, input: PermissionInput): void {
  const denial = checkPermission(action, input);
  if (denial) throw new ApiError(denial, `action ${action} is not permitted: ${denial}`);
}

/** The gate of every read of an event. Writes go through `runEventCommand`. */
export async function requireEventAccess(
  { database, clock }: ServerContext,
  caller: EventCaller,
  action: EventAction,
): Promise<EventAccess> {
  const row = await selectActor(database, caller)
    .innerJoin('event', 'event.id', 'participant.eventId')
    .select(['event.status', 'event.startsAt', 'event.endsAt', 'event.version'])
    .executeTakeFirst();
  if (!row) throw createEventNotFoundError(caller.eventId);

  const { status, startsAt, endsAt, version, ...actor } = row;
  const access = {
    event: { id: actor.eventId, status, startsAt, endsAt, version },
    actor,
    subject: getPermissionSubject(actor, caller.principal),
    now: clock.getNow(),
  };
  requirePermission(action, access);
  return access;
}

/** Resolves the path parameter `participantId`, which may be `me`, within the caller's event. */
export async function requireParticipant(
  database: Database,
  { actor }: Pick<EventAccess, 'actor'>,
  participantId: string,
): Promise<ParticipantRow> {
  if (participantId === 'me' || participantId === actor.id) return actor;
  return database
    .selectFrom('participant')
    .selectAll()
    .where('id', '=', participantId)
    .where('eventId', '=', actor.eventId)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('NOT_FOUND', `participant ${participantId} is not in event ${actor.eventId}`),
    );
}
