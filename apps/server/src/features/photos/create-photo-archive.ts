import type { Readable } from 'node:stream';
import { buildFileName } from '@potluck/domain/file-name';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { requireEventAccess, type EventCaller } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { createZipStream } from './create-zip-stream';
import { readImage } from './images/stored-images';
import { selectVisiblePhotos } from './photo-query';

/** Entries are named by position and uploader, such as `007 Noor.jpg`, so no two collide. */
export async function createPhotoArchive(
  context: ServerContext,
  caller: EventCaller,
): Promise<Readable> {
  await requireEventAccess(context, caller, 'viewPhotos');
  const photos = await selectVisiblePhotos(context.database, caller)
    .select(['photo.eventId', 'photo.storageId'])
    .orderBy('photo.sequenceNumber')
    .execute();
  return createZipStream(
    photos.map((photo, index) => ({
      name: buildFileName(
        `${String(index + 1).padStart(3, '0')} ${photo.uploaderName ?? FORMER_MEMBER_NAME}`,
        'jpg',
      ),
      modifiedAt: new Date(photo.createdAt),
      readContent: () => readImage(context, photo, 'full'),
    })),
  );
}
