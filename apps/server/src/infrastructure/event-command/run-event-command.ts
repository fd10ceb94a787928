import type { Versioned } from '@potluck/contract/endpoint';
import pg from 'pg';
import { batchCalls } from '../../database/batching/batch-calls';
import {
  createEventNotFoundError,
  retryAfterMerge,
  type EventCaller,
} from '../access/event-access';
import { runTransaction } from '../run-transaction';
import type { ServerContext } from '../server-context';
import {
  executeCommand,
  RepeatedCommandError,
  type EventCommand,
  type EventCommandOptions,
  type PendingCommand,
} from './execute-command';
import { replayFirstResponse, storeRefusal } from './idempotency-records';
import { lockCommandEvents, undoVersionIncrement } from './lock-command-events';

export type { EventCommand, EventCommandOptions };

/**
 * The write path of an event. The event's row lock serializes all of its writes, so
 * `runOperation` may read, decide and write without further locks. A thrown error leaves no
 * effect. With an idempotency key the outcome is stored for the life of the event.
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
export async function runEventCommand(
  context: ServerContext,
  caller: EventCaller,
  options: EventCommandOptions,
  runOperation: PendingCommand['runOperation'],
): Promise<object> {
  try {
    return await retryAfterMerge(context.database, caller, (currentCaller) =>
      runPendingCommand(context, { caller: currentCaller, options, runOperation }),
    );
  } catch (error) {
    if (error instanceof RepeatedCommandError) return replayFirstResponse(error.firstResponse);
    return storeRefusal(context.database, caller, error);
  }
}

async function runPendingCommand(context: ServerContext, command: PendingCommand): Promise<object> {
  const outcome = command.options.canShareTransaction
    ? await joinSharedTransaction(context, command)
    : undefined;
  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value ?? runInOwnTransaction(context, command);
}

function runInOwnTransaction(context: ServerContext, command: PendingCommand): Promise<object> {
  return runTransaction(context, async (scope) => {
    const [lockedState] = await lockCommandEvents(scope.transaction, [command.caller], 'wait');
    if (!lockedState) throw createEventNotFoundError(command.caller.eventId);
    return executeCommand(scope, command, lockedState);
  });
}

/** Without a response or an error, the command has not run and needs a transaction of its own. */
type SharedOutcome = PromiseSettledResult<object | undefined> | undefined;

/**
 * Group commit: simultaneous commands on different events share their statements. The transaction
 * skips events that are locked, so one busy event delays no other.
 */
async function runInSharedTransaction(
  context: ServerContext,
  commands: readonly PendingCommand[],
): Promise<SharedOutcome[]> {
  if (commands.length === 1) return [undefined];
  return runTransaction(context, async (scope) => {
    const lockedStates = await lockCommandEvents(
      scope.transaction,
      commands.map(({ caller }) => caller),
      'skip',
    );
    return Promise.allSettled(
      commands.map(async (command, index) => {
        const lockedState = lockedStates[index];
        if (!lockedState) return undefined;
        return executeCommand(scope, command, lockedState).catch((error: unknown) => {
          undoVersionIncrement(scope.transaction, lockedState.event.id);
          throw error;
        });
      }),
    );
  }).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError)) throw error;
    // Running each command alone confines the error to the one that caused it.
    context.logger.warn({ err: error }, 'shared transaction was rolled back');
    return commands.map(() => undefined);
  });
}

const joinSharedTransaction = batchCalls(runInSharedTransaction);
