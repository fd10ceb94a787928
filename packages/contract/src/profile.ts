import type { Party } from '@potluck/domain/party';
import { object, type InferType } from 'yup';
import { declareJsonResponse, type EndpointTable } from './endpoint';
import { booleanSchema, displayNameSchema } from './fields';

export const PRIVACY_PAGE_PATH = '/privacy';

export interface Profile {
  id: string;
  phone: string;
  /** `null` until profile setup is complete. */
  displayName: string | null;
  avatarUrl: string | null;
  isRsvpNotificationEnabled: boolean;
  isChatNotificationEnabled: boolean;
  isReminderNotificationEnabled: boolean;
  /** The party of the user's latest RSVP, offered again for the next one. */
  savedParty: Party | null;
}

export const updateProfileSchema = object({
  displayName: displayNameSchema,
  isRsvpNotificationEnabled: booleanSchema,
  isChatNotificationEnabled: booleanSchema,
  isReminderNotificationEnabled: booleanSchema,
});
export type UpdateProfileInput = InferType<typeof updateProfileSchema>;

export const deleteProfileSchema = object({
  /** Also delete the user's messages and photos, instead of anonymizing them. */
  shouldDeleteContent: booleanSchema,
});
export type DeleteProfileInput = InferType<typeof deleteProfileSchema>;

export const profileEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/profile',
    access: 'session',
    response: declareJsonResponse<{ profile: Profile }>(),
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profile',
    access: 'session',
    bodySchema: updateProfileSchema,
    response: declareJsonResponse<{ profile: Profile }>(),
  },
  deleteProfile: {
    method: 'DELETE',
    path: '/profile',
    access: 'session',
    bodySchema: deleteProfileSchema,
    response: declareJsonResponse(),
  },
} as const satisfies EndpointTable;
