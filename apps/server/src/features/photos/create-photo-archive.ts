import type { Readable } from 'node:stream';
import { buildFileName } from '@potluck/domain/file-name';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { createEventNotFoundError, requireEventAccess, type EventCaller } from '../../infrastructure/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { createZipStream } from './create-zip-stream';
import { selectVisiblePhotos } from './photo-query';
import { readImage } from './stored-images';

export async function createPhotoArchive(
  context: ServerContext,
  caller: EventCaller,
): Promise<{ fileName: string; stream: Readable }> {
  const { eventId } = caller;
  const { actor } = await requireEventAccess(context, caller, 'viewPhotos');
  const event = await context.database
    .selectFrom('event')
    .select('name')
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => createEventNotFoundError(eventId));
  const photos = await selectVisiblePhotos(context.database, actor)
    .select('photo.storageId')
    .orderBy('photo.sequenceNumber')
    .execute();
  const entries = photos.map(({ storageId, uploaderName, createdAt }, index) => ({
    name: buildFileName(`${String(index + 1).padStart(3, '0')} ${uploaderName ?? FORMER_MEMBER_NAME}`, 'jpg'),
    modifiedAt: new Date(createdAt),
    readContent: () => readImage(context, { eventId, storageId }, 'full'),
  }));
  return { fileName: buildFileName(event.name, 'zip'), stream: createZipStream(entries) };
}
