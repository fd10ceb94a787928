import type { ResourceType } from '@potluck/contract/socket';
import type { EventAction } from '@potluck/domain/permissions';
import type { EventRow, ParticipantRow } from '../../database/tables/events';
import {
  createEventNotFoundError,
  getPermissionSubject,
  requirePermission,
  type EventAccess,
  type EventCaller,
} from '../access/event-access';
import type { TransactionScope } from '../run-transaction';
import { copyProfileToParticipant } from './copy-profile';
import { storeResponse } from './idempotency-records';
import type { LockedState } from './lock-command-events';

export interface EventCommand extends TransactionScope, EventAccess {
  /** The locked row, with the version that this command commits. */
  event: EventRow;
}

export interface EventCommandOptions {
  /** A function chooses the action by the caller, for example by ownership. */
  action: EventAction | ((actor: ParticipantRow) => EventAction);
  changedResourceTypes: ResourceType[];
  /** Set it only if the operation never throws after its first write, so it needs no rollback. */
  canShareTransaction?: true;
}

export interface PendingCommand {
  caller: EventCaller;
  options: EventCommandOptions;
  runOperation(command: EventCommand): Promise<object | void>;
}

/** Thrown for a used idempotency key, so that the version increment is undone. */
export class RepeatedCommandError extends Error {
  constructor(readonly firstResponse: object) {
    super('idempotency key was used before');
  }
}

/** Runs the steps of a command that follow the lock, and returns its response. */
export async function executeCommand(
  scope: TransactionScope,
  { caller, options, runOperation }: PendingCommand,
  { event, participant, firstResponse }: LockedState,
): Promise<object> {
  const { transaction, now } = scope;
  const { principal } = caller;
  const { action, changedResourceTypes, canShareTransaction } = options;
  if (firstResponse) throw new RepeatedCommandError(firstResponse);
  if (!participant) throw createEventNotFoundError(event.id);

  const subject = getPermissionSubject(participant, principal);
  requirePermission(typeof action === 'function' ? action(participant) : action, {
    subject,
    event,
    now,
  });

  // The copy is a write, so without a rollback it has to wait until the operation has succeeded.
  const isFirstAction = principal.type === 'session' && !participant.hasAccountActed;
  const actor =
    isFirstAction && !canShareTransaction
      ? await copyProfileToParticipant(transaction, participant.id)
      : participant;
  const result = await runOperation({ ...scope, event, actor, subject });
  if (isFirstAction && canShareTransaction) await copyProfileToParticipant(transaction, actor.id);

  const response = { ...result, eventVersion: event.version };
  storeResponse(transaction, caller, response);
  scope.publishAfterCommit({
    type: 'eventChanged',
    eventId: event.id,
    eventVersion: event.version,
    changedResourceTypes: isFirstAction
      ? [...changedResourceTypes, 'participants']
      : changedResourceTypes,
  });
  return response;
}
