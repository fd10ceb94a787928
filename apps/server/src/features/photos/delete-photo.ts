import type { Versioned } from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import { requirePermission, type EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

/** A database trigger passes the files to `deleteUnreferencedImages`. */
export function deletePhoto(
  context: ServerContext,
  caller: EventCaller,
  photoId: string,
): Promise<Versioned> {
  return runEventCommand(
    context,
    caller,
    { action: 'deleteOwnContent', changedResourceTypes: ['photos'] },
    async (command) => {
      const { uploaderId } = await command.transaction
        .deleteFrom('photo')
        .where('id', '=', photoId)
        .where('eventId', '=', caller.eventId)
        .returning('uploaderId')
        .executeTakeFirstOrThrow(
          () => new ApiError('NOT_FOUND', `photo ${photoId} is not in event ${caller.eventId}`),
        );
      if (uploaderId !== command.actor.id) requirePermission('moderateContent', command);
    },
  );
}
