import { photoEndpoints } from '@potluck/contract/photos';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { updateProfile } from '../profile/update-profile';
import { readOwnAvatar, readParticipantAvatar, uploadAvatar } from './avatars';
import { createPhotoArchive } from './create-photo-archive';
import { deletePhoto } from './delete-photo';
import { deleteUnreferencedImages } from './images/delete-unreferenced-images';
import { createUploadReceiver } from './images/receive-upload';
import { omitCachedPhotos } from './omit-cached-photos';
import { listPhotos, readPhotoFile } from './read-photos';
import { uploadPhoto } from './upload-photo';

function setImageHeaders(reply: FastifyReply): void {
  reply.headers({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=2592000, immutable',
    // A browser must not show one account's cached photos to the next account.
    vary: 'authorization, cookie',
  });
}

export const photosFeature: Feature = {
  routes: [
    defineRoute(photoEndpoints.listPhotos, async ({ context, caller, query }) =>
      omitCachedPhotos(await listPhotos(context, caller, query), query.syncToken),
    ),
    defineRoute(photoEndpoints.uploadPhoto, ({ context, caller, request }) =>
      uploadPhoto(context, caller, createUploadReceiver(request)),
    ),
    defineRoute(photoEndpoints.deletePhoto, ({ context, caller, params }) =>
      deletePhoto(context, caller, params.photoId),
    ),
    defineRoute(photoEndpoints.getPhotoFile, ({ context, caller, params, reply }) => {
      setImageHeaders(reply);
      return readPhotoFile(context, caller, params.photoId, 'full');
    }),
    defineRoute(photoEndpoints.getPhotoThumbnail, ({ context, caller, params, reply }) => {
      setImageHeaders(reply);
      return readPhotoFile(context, caller, params.photoId, 'thumbnail');
    }),
    defineRoute(photoEndpoints.getPhotoArchive, ({ context, caller, reply }) => {
      // Without a `filename`, a browser uses the name that the app gives the download.
      reply.headers({ 'content-type': 'application/zip', 'content-disposition': 'attachment' });
      return createPhotoArchive(context, caller);
    }),
    defineRoute(photoEndpoints.uploadAvatar, async ({ context, session, request }) => ({
      profile: await uploadAvatar(context, session.userId, createUploadReceiver(request)),
    })),
    defineRoute(photoEndpoints.deleteAvatar, async ({ context, session }) => ({
      profile: await updateProfile(context, session.userId, { avatarId: null }),
    })),
    defineRoute(photoEndpoints.getOwnAvatar, ({ context, session, params, reply }) => {
      setImageHeaders(reply);
      return readOwnAvatar(context, session.userId, params.avatarId);
    }),
    defineRoute(photoEndpoints.getParticipantAvatar, ({ context, caller, params, reply }) => {
      setImageHeaders(reply);
      return readParticipantAvatar(context, caller, params.avatarId);
    }),
  ],
  scheduledTasks: [
    { name: 'delete-unreferenced-images', intervalSeconds: 2, runTask: deleteUnreferencedImages },
  ],
};
