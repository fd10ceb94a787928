import { ApiError } from '@potluck/contract/errors';
import {
  checkPermission,
  type EventAction,
  type PermissionInput,
} from '@potluck/domain/permissions';
import type { Principal } from '@potluck/domain/principal';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { EventRow, ParticipantRow } from '../../database/tables/events';
import type { Clock } from '../clock';
import { defineActorLookup } from './actor-lookup';
import { findRetargetedLink, type AuthenticatedPrincipal } from './authentication';

/** Who calls an operation, and on which event. */
export interface EventCaller {
  principal: AuthenticatedPrincipal;
  eventId: string;
  idempotencyKey?: string;
}

/** It is a `PermissionInput`, so `isPermitted(action, access)` checks further actions. */
export interface EventAccess extends PermissionInput {
  event: Pick<EventRow, 'id' | 'status' | 'startsAt' | 'endsAt' | 'version'>;
  /** The caller's participant row. */
  actor: ParticipantRow;
}

export const findActor = defineActorLookup<ParticipantRow & EventAccess['event']>(
  sql`participant.*, status, starts_at, ends_at, version`,
);

export function createEventNotFoundError(eventId: string): ApiError {
  return new ApiError(
    'EVENT_NOT_FOUND',
    `event ${eventId} does not exist or the caller is not a participant`,
  );
}

/** Repeats `runOperation` if a host has merged the link's row since the link was authenticated. */
export async function retryAfterMerge<Result>(
  database: Database,
  caller: EventCaller,
  runOperation: (currentCaller: EventCaller) => Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation(caller);
  } catch (error) {
    const isNotFound = error instanceof ApiError && error.code === 'EVENT_NOT_FOUND';
    const principal = isNotFound && (await findRetargetedLink(database, caller.principal));
    if (!principal) throw error;
    return retryAfterMerge(database, { ...caller, principal }, runOperation);
  }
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
  { database, clock }: { database: Database; clock: Clock },
  caller: EventCaller,
  action: EventAction,
): Promise<EventAccess> {
  const actor = await retryAfterMerge(database, caller, async (currentCaller) => {
    const row = await findActor(database, currentCaller);
    if (!row) throw createEventNotFoundError(caller.eventId);
    return row;
  });

  const { status, startsAt, endsAt, version } = actor;
  const access = {
    event: { id: actor.eventId, status, startsAt, endsAt, version },
    actor,
    subject: getPermissionSubject(actor, caller.principal),
    now: clock.getNow(),
  };
  requirePermission(action, access);
  return access;
}

export function isOwnParticipantId(actor: ParticipantRow, participantId: string): boolean {
  return participantId === 'me' || participantId === actor.id;
}

/** Resolves the path parameter `participantId`, which may be `me`, within the caller's event. */
export async function requireParticipant(
  database: Database,
  { actor }: Pick<EventAccess, 'actor'>,
  participantId: string,
): Promise<ParticipantRow> {
  if (isOwnParticipantId(actor, participantId)) return actor;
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
