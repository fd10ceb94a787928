import type { ListPhotosInput, PhotoList } from '@potluck/contract/photos';
import { MAX_PHOTOS_PER_EVENT } from '@potluck/domain/limits';
import { sql } from 'kysely';
import { defineBatchedLookup } from '../../database/batching/batched-lookup';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { requireImage, type ImageLocation, type ImageVariant } from './images/stored-images';
import { selectVisiblePhotos, serializePhoto } from './photo-query';

/** Returns photos newest first; without `pageSize`, the whole album. */
export async function listPhotos(
  context: ServerContext,
  caller: EventCaller,
  { beforeSequenceNumber, pageSize = MAX_PHOTOS_PER_EVENT }: ListPhotosInput,
): Promise<PhotoList> {
  const { event } = await requireEventAccess(context, caller, 'viewPhotos');
  const rows = await selectVisiblePhotos(context.database, caller)
    .where('photo.sequenceNumber', '<', beforeSequenceNumber ?? event.version + 1)
    .orderBy('photo.sequenceNumber', 'desc')
    .limit(pageSize)
    .execute();
  return { eventVersion: event.version, photos: rows.map((row) => serializePhoto(event.id, row)) };
}

const findPhotoLocation = defineBatchedLookup<{ id: string; eventId: string }, ImageLocation>(
  { id: 'uuid', eventId: 'uuid' },
  sql`select event_id, storage_id from photo where id = input.id and event_id = input.event_id`,
);

export async function readPhotoFile(
  context: ServerContext,
  caller: EventCaller,
  photoId: string,
  variant: ImageVariant,
): Promise<Buffer> {
  await requireEventAccess(context, caller, 'viewPhotos');
  const location = await findPhotoLocation(context.database, {
    id: photoId,
    eventId: caller.eventId,
  });
  return requireImage(context, location, variant);
}
