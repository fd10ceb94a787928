import type { Versioned } from '@potluck/contract/endpoint';
import { ApiError } from '@potluck/contract/errors';
import type { Photo } from '@potluck/contract/photos';
import { MAX_PHOTOS_PER_EVENT } from '@potluck/domain/limits';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import { findFirstResponse } from '../../infrastructure/event-command/idempotency-records';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import type { UploadedFile, UploadReceiver } from './images/receive-upload';
import { renderPhoto } from './images/render-images';
import { retainImage, writeImage } from './images/stored-images';
import { PHOTO_COLUMNS, serializePhoto } from './photo-query';

/** Returns the album's photo with `contentHash`. Without one, a full album is an error. */
async function findDuplicateOrRequireCapacity(
  database: Database,
  eventId: string,
  contentHash: string,
) {
  const albumQuery = database.selectFrom('photo').where('eventId', '=', eventId);
  const { photoCount } = await albumQuery
    .select(sql<number>`count(*)::integer`.as('photoCount'))
    .executeTakeFirstOrThrow();
  const duplicate = await albumQuery
    .select(PHOTO_COLUMNS)
    .where('contentHash', '=', contentHash)
    .executeTakeFirst();
  if (!duplicate && photoCount >= MAX_PHOTOS_PER_EVENT) {
    throw new ApiError(
      'PHOTO_LIMIT_REACHED',
      `an event holds at most ${MAX_PHOTOS_PER_EVENT} photos`,
      {
        limit: MAX_PHOTOS_PER_EVENT,
      },
    );
  }
  return duplicate;
}

/** The files are written before the row commits, so no row lacks its files. */
async function storePhoto(context: ServerContext, caller: EventCaller, file: UploadedFile) {
  const { eventId } = caller;
  const { contentHash } = file;
  const { variants, ...imageFields } = await renderPhoto(file);
  const storageId = await writeImage(context, eventId, variants);
  return runEventCommand(
    context,
    caller,
    { action: 'uploadPhoto', changedResourceTypes: ['photos'] },
    async ({ transaction, event, actor, now }) => {
      const duplicate = await findDuplicateOrRequireCapacity(transaction, eventId, contentHash);
      if (duplicate) return { row: duplicate };
      await retainImage(transaction, storageId);
      const row = await transaction
        .insertInto('photo')
        .values({
          ...imageFields,
          eventId,
          storageId,
          contentHash,
          sequenceNumber: event.version,
          uploaderId: actor.id,
          createdAt: now,
        })
        .returning(PHOTO_COLUMNS)
        .executeTakeFirstOrThrow();
      return { row };
    },
  );
}

/** The checks here only avoid needless image work; `storePhoto` repeats them under the lock. */
async function receivePhoto(
  context: ServerContext,
  caller: EventCaller,
  receiveUpload: UploadReceiver,
) {
  const { event } = await requireEventAccess(context, caller, 'uploadPhoto');
  return receiveUpload(async (file) => {
    const duplicate = await findDuplicateOrRequireCapacity(
      context.database,
      event.id,
      file.contentHash,
    );
    return duplicate
      ? { row: duplicate, eventVersion: Math.max(event.version, duplicate.sequenceNumber) }
      : storePhoto(context, caller, file);
  });
}

export async function uploadPhoto(
  context: ServerContext,
  caller: EventCaller,
  receiveUpload: UploadReceiver,
): Promise<Versioned & { photo: Photo }> {
  const response =
    (await findFirstResponse<Awaited<ReturnType<typeof storePhoto>>>(context.database, caller)) ??
    (await receivePhoto(context, caller, receiveUpload));
  // An idempotency key that was first used on another endpoint returns that endpoint's response.
  if (!('row' in response)) return response;

  const { row, eventVersion } = response;
  // The name is read outside the command, whose stored result outlives the uploader's account.
  const uploader = await context.database
    .selectFrom('participant')
    .select('displayName as uploaderName')
    .where('id', '=', row.uploaderParticipantId)
    .executeTakeFirst();
  return { eventVersion, photo: serializePhoto(caller.eventId, { ...row, ...uploader }) };
}
