import type { Versioned } from '@potluck/contract/endpoint';
import type { ResourceType } from '@potluck/contract/socket';
import type { EventAction } from '@potluck/domain/permissions';
import { getPrincipalKey } from '@potluck/domain/principal';
import { sql } from 'kysely';
import type { Transaction } from '../database/database';
import type { EventRow, ParticipantRow } from '../database/tables/events';
import {
  createEventNotFoundError,
  getPermissionSubject,
  requirePermission,
  selectActor,
  type EventAccess,
  type EventCaller,
} from './event-access';
import { runTransaction, type TransactionScope } from './run-transaction';
import type { ServerContext } from './server-context';

export interface EventCommand extends TransactionScope, EventAccess {
  /** The locked row, with the version that this command commits. */
  event: EventRow;
}

export interface EventCommandOptions {
  /** A function chooses the action by the caller, for example by ownership. */
  action: EventAction | ((actor: ParticipantRow) => EventAction);
  changedResourceTypes: ResourceType[];
}

/** Rolls back the version increment of a command whose idempotency key was used before. */
class RepeatedCommandError extends Error {
  constructor(readonly firstResponse: object) {
    super('idempotency key was used before');
  }
}

/**
 * The write path of an event. The event's row lock serializes all of its writes, so
 * `runOperation` may read, decide and write without further locks. A thrown error rolls
 * everything back. With an idempotency key the result is stored for the life of the event.
 */
export function runEventCommand(
  context: ServerContext,
  caller: EventCaller,
  options: EventCommandOptions,
  runOperation: (command: EventCommand) => Promise<void>,
): Promise<Versioned>;
export function runEventCommand<Result extends object>(
  context: ServerContext,
  caller: EventCaller,
  options: EventCommandOptions,
  runOperation: (command: EventCommand) => Promise<Result>,
): Promise<Result & Versioned>;
export function runEventCommand(
  context: ServerContext,
  caller: EventCaller,
  { action, changedResourceTypes }: EventCommandOptions,
  runOperation: (command: EventCommand) => Promise<object | void>,
): Promise<object> {
  return runTransaction(context, async (scope) => {
    const { transaction } = scope;
    const event = await transaction
      .updateTable('event')
      .set({ version: sql`version + 1` })
      .where('id', '=', caller.eventId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createEventNotFoundError(caller.eventId));

    const firstResponse = await findFirstResponse(transaction, caller);
    if (firstResponse) throw new RepeatedCommandError(firstResponse);

    // A statement that waited for the lock still reads other tables as they were before the
    // wait, so the participant needs a statement of its own.
    const participant = await selectActor(transaction, caller).executeTakeFirstOrThrow(() =>
      createEventNotFoundError(caller.eventId),
    );
    const subject = getPermissionSubject(participant, caller.principal);
    requirePermission(typeof action === 'function' ? action(participant) : action, {
      subject,
      event,
      now: scope.now,
    });

    const isFirstAction = caller.principal.type === 'session' && !participant.hasAccountActed;
    const actor = isFirstAction
      ? await copyProfileToParticipant(transaction, participant.id)
      : participant;
    const result = await runOperation({ ...scope, event, actor, subject });

    const response = { ...result, eventVersion: event.version };
    await storeFirstResponse(transaction, caller, response);
    scope.publishAfterCommit({
      type: 'eventChanged',
      eventId: event.id,
      eventVersion: event.version,
      changedResourceTypes: isFirstAction
        ? [...changedResourceTypes, 'participants']
        : changedResourceTypes,
    });
    return response;
  }).catch((error: unknown) => {
    if (error instanceof RepeatedCommandError) return error.firstResponse;
    throw error;
  });
}

/** An invitation reveals nothing about a number's owner until that account acts in the event. */
export function copyProfileToParticipant(
  transaction: Transaction,
  participantId: string,
): Promise<ParticipantRow> {
  return transaction
    .updateTable('participant')
    .from('profile')
    .set((builder) => ({
      hasAccountActed: true,
      displayName: builder.fn.coalesce('profile.displayName', 'participant.displayName'),
      avatarId: builder.ref('profile.avatarId'),
    }))
    .whereRef('profile.id', '=', 'participant.userId')
    .where('participant.id', '=', participantId)
    .returningAll('participant')
    .executeTakeFirstOrThrow();
}

async function findFirstResponse(
  transaction: Transaction,
  { eventId, principal, idempotencyKey }: EventCaller,
): Promise<object | undefined> {
  if (!idempotencyKey) return undefined;
  const record = await transaction
    .selectFrom('idempotencyRecord')
    .select('response')
    .where('eventId', '=', eventId)
    .where('principalKey', '=', getPrincipalKey(principal))
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return record?.response;
}

async function storeFirstResponse(
  transaction: Transaction,
  { eventId, principal, idempotencyKey }: EventCaller,
  response: object,
): Promise<void> {
  if (!idempotencyKey) return;
  // Selecting from `event` inserts nothing when the command deleted the event.
  await sql`
    insert into idempotency_record (event_id, principal_key, idempotency_key, response)
    select id, ${getPrincipalKey(principal)}, ${idempotencyKey}, ${response} from event where id = ${eventId}
  `.execute(transaction);
}
