import { buildOwnAvatarUrl } from '@potluck/contract/photos';
import type { Profile } from '@potluck/contract/profile';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/database';

export function serializeProfile(row: Selectable<Tables['profile']>): Profile {
  return {
    id: row.id,
    phone: row.phone,
    displayName: row.displayName,
    avatarUrl: buildOwnAvatarUrl(row.avatarId),
    isRsvpNotificationEnabled: row.isRsvpNotificationEnabled,
    isChatNotificationEnabled: row.isChatNotificationEnabled,
    isReminderNotificationEnabled: row.isReminderNotificationEnabled,
    savedParty: row.savedParty,
  };
}
