import type { Profile } from '@potluck/contract/profile';
import {
  requireEventAccess,
  requirePermission,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { runAccountTransaction } from '../profile/run-account-transaction';
import { applyVisibleChanges } from '../profile/update-profile';
import type { UploadReceiver } from './images/receive-upload';
import { renderAvatar } from './images/render-images';
import { requireImage, retainImage, writeImage } from './images/stored-images';

/** A database trigger passes the previous avatar to `deleteUnreferencedImages`. */
export async function uploadAvatar(
  context: ServerContext,
  userId: string,
  receiveUpload: UploadReceiver,
): Promise<Profile> {
  const avatarId = await writeImage(context, null, { full: await receiveUpload(renderAvatar) });
  return runAccountTransaction(context, userId, async (scope) => {
    const profile = await applyVisibleChanges(scope, { avatarId });
    await retainImage(scope.transaction, avatarId);
    return profile;
  });
}

export async function readOwnAvatar(
  context: ServerContext,
  userId: string,
  avatarId: string,
): Promise<Buffer> {
  const owner = await context.database
    .selectFrom('profile')
    .select('id')
    .where('id', '=', userId)
    .where('avatarId', '=', avatarId)
    .executeTakeFirst();
  return requireImage(context, owner && { eventId: null, storageId: avatarId }, 'full');
}

export async function readParticipantAvatar(
  context: ServerContext,
  caller: EventCaller,
  avatarId: string,
): Promise<Buffer> {
  const access = await requireEventAccess(context, caller, 'viewHeader');
  if (avatarId !== access.actor.avatarId) requirePermission('viewGuestsAndItems', access);
  const owner = await context.database
    .selectFrom('participant')
    .select('id')
    .where('eventId', '=', caller.eventId)
    .where('avatarId', '=', avatarId)
    .executeTakeFirst();
  return requireImage(context, owner && { eventId: null, storageId: avatarId }, 'full');
}
