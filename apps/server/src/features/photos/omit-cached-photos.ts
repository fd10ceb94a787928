import { createHash } from 'node:crypto';
import type { Photo, PhotoList, PhotoListUpdate } from '@potluck/contract/photos';

/** `uploaderName` and `uploaderParticipantId` are the only fields of a photo that can change. */
function buildSyncToken(photos: Photo[]): string {
  const content = photos
    .map((photo) => photo.id + photo.uploaderParticipantId + photo.uploaderName)
    .join('\n');
  return `${photos.length}.${createHash('sha256').update(content).digest('base64url')}`;
}

/** Every viewer refetches the album after each upload, so the whole list would cost quadratic traffic. */
export function omitCachedPhotos(
  { eventVersion, photos }: PhotoList,
  syncToken = '',
): PhotoListUpdate {
  const cachedPhotoCount = Number.parseInt(syncToken, 10);
  const isIncremental =
    cachedPhotoCount > 0 && buildSyncToken(photos.slice(-cachedPhotoCount)) === syncToken;
  return {
    eventVersion,
    photos: isIncremental ? photos.slice(0, -cachedPhotoCount) : photos,
    syncToken: buildSyncToken(photos),
    isIncremental,
  };
}
