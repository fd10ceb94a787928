import type { ListPhotosInput, PhotoList } from '@potluck/contract/photos';
import { MAX_PHOTOS_PER_EVENT } from '@potluck/domain/limits';
import { requireEventAccess, type EventCaller } from '../../infrastructure/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { selectVisiblePhotos, serializePhoto } from './photo-query';
import { requireImage, type ImageVariant } from './stored-images';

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

export async function readPhotoFile(
  context: ServerContext,
  caller: EventCaller,
  photoId: string,
  variant: ImageVariant,
): Promise<Buffer> {
  await requireEventAccess(context, caller, 'viewPhotos');
  const location = await context.database
    .selectFrom('photo')
    .select(['eventId', 'storageId'])
    .where('id', '=', photoId)
    .where('eventId', '=', caller.eventId)
    .executeTakeFirst();
  return requireImage(context, location, variant);
}
