import { buildPhotoUrls, type Photo } from '@potluck/contract/photos';
import { FORMER_MEMBER_NAME } from '@potluck/domain/participant';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { formatInstantSql } from '../../database/expressions/format-instant';
import { getBlockerUserId } from '../../infrastructure/access/authentication';
import type { EventCaller } from '../../infrastructure/access/event-access';

export const PHOTO_COLUMNS = [
  'photo.id',
  'photo.sequenceNumber',
  'photo.width',
  'photo.height',
  'photo.thumbhash',
  'photo.uploaderId as uploaderParticipantId',
  formatInstantSql('photo.createdAt').as('createdAt'),
] as const;

/** Selects the album as `viewer` sees it, without the photos of people whom they blocked. */
export function selectVisiblePhotos(database: Database, viewer: EventCaller) {
  return database
    .selectFrom('photo')
    .innerJoin('participant as uploader', 'uploader.id', 'photo.uploaderId')
    .select([...PHOTO_COLUMNS, 'uploader.displayName as uploaderName'])
    .where('photo.eventId', '=', viewer.eventId)
    .where(
      sql<boolean>`photo.uploader_id not in (
        select participant_id from blocked_participant where blocker_user_id = ${getBlockerUserId(viewer.principal)}
      )`,
    );
}

export function serializePhoto(
  eventId: string,
  row: Omit<Photo, 'url' | 'thumbnailUrl' | 'uploaderName'> & { uploaderName?: string | null },
): Photo {
  return {
    ...row,
    ...buildPhotoUrls(eventId, row.id),
    uploaderName: row.uploaderName ?? FORMER_MEMBER_NAME,
  };
}
