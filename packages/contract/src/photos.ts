import { object, type InferType } from 'yup';
import {
  buildEndpointPath,
  declareJsonResponse,
  FILE_RESPONSE,
  type EndpointTable,
  type Versioned,
} from './endpoint';
import { createQueryIntegerSchema, createTextSchema } from './fields';
import type { Profile } from './profile';
import { MAX_PHOTOS_PER_EVENT } from '@potluck/domain/limits';

export const PHOTO_ERROR_STATUSES = {
  /** The format is supported, but the file is truncated or corrupt. */
  IMAGE_CORRUPT: 400,
  /** `details.limit` */
  PHOTO_LIMIT_REACHED: 409,
  /** `details.limitName` is `bytes` or `pixels`; `details.limit` */
  IMAGE_TOO_LARGE: 413,
  UNSUPPORTED_IMAGE: 415,
  PHOTO_STORAGE_UNAVAILABLE: 503,
} as const;

/** URLs are paths from the server's origin, and need the viewer's credentials. */
export interface Photo {
  id: string;
  /** Orders the album and serves as the page cursor. */
  sequenceNumber: number;
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  thumbhash: string;
  uploaderParticipantId: string;
  uploaderName: string;
  createdAt: string;
}

export interface PhotoList extends Versioned {
  photos: Photo[];
}

export interface PhotoListUpdate extends PhotoList {
  /** Identifies the whole list. A later request that sends it may get only the newer photos. */
  syncToken: string;
  /** The list continues with the unchanged list that the request's `syncToken` identifies. */
  isIncremental: boolean;
}

const listPhotosSchema = object({
  beforeSequenceNumber: createQueryIntegerSchema(0),
  pageSize: createQueryIntegerSchema(1, MAX_PHOTOS_PER_EVENT),
  syncToken: createTextSchema(64),
});
export type ListPhotosInput = InferType<typeof listPhotosSchema>;

export const photoEndpoints = {
  listPhotos: {
    method: 'GET',
    path: '/events/:eventId/photos',
    access: 'participant',
    querySchema: listPhotosSchema,
    response: declareJsonResponse<PhotoListUpdate>(),
  },
  uploadPhoto: {
    method: 'POST',
    path: '/events/:eventId/photos',
    access: 'participant',
    isUpload: true,
    response: declareJsonResponse<Versioned & { photo: Photo }>(),
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/events/:eventId/photos/:photoId',
    access: 'participant',
    response: declareJsonResponse<Versioned>(),
  },
  getPhotoFile: {
    method: 'GET',
    path: '/events/:eventId/photos/:photoId/full.jpg',
    access: 'participant',
    response: FILE_RESPONSE,
  },
  getPhotoThumbnail: {
    method: 'GET',
    path: '/events/:eventId/photos/:photoId/thumbnail.jpg',
    access: 'participant',
    response: FILE_RESPONSE,
  },
  getPhotoArchive: {
    method: 'GET',
    path: '/events/:eventId/photos.zip',
    access: 'participant',
    response: FILE_RESPONSE,
  },
  uploadAvatar: {
    method: 'PUT',
    path: '/profile/avatar',
    access: 'session',
    isUpload: true,
    response: declareJsonResponse<{ profile: Profile }>(),
  },
  deleteAvatar: {
    method: 'DELETE',
    path: '/profile/avatar',
    access: 'session',
    response: declareJsonResponse<{ profile: Profile }>(),
  },
  getOwnAvatar: {
    method: 'GET',
    path: '/profile/avatars/:avatarId',
    access: 'session',
    response: FILE_RESPONSE,
  },
  getParticipantAvatar: {
    method: 'GET',
    path: '/events/:eventId/avatars/:avatarId',
    access: 'participant',
    response: FILE_RESPONSE,
  },
} as const satisfies EndpointTable;

export function buildPhotoUrls(
  eventId: string,
  photoId: string,
): Pick<Photo, 'url' | 'thumbnailUrl'> {
  return {
    url: buildEndpointPath(photoEndpoints.getPhotoFile, { eventId, photoId }),
    thumbnailUrl: buildEndpointPath(photoEndpoints.getPhotoThumbnail, { eventId, photoId }),
  };
}

export function buildParticipantAvatarUrl(eventId: string, avatarId: string | null): string | null {
  return avatarId && buildEndpointPath(photoEndpoints.getParticipantAvatar, { eventId, avatarId });
}

export function buildOwnAvatarUrl(avatarId: string | null): string | null {
  return avatarId && buildEndpointPath(photoEndpoints.getOwnAvatar, { avatarId });
}
