import { profileEndpoints } from '@potluck/contract/profile';
import type { Feature } from '../../infrastructure/feature';
import { clearSessionCookie } from '../../infrastructure/http/credential-cookies';
import { defineRoute } from '../../infrastructure/http/define-route';
import { deleteProfile } from './delete-profile';
import { getProfile } from './get-profile';
import { updateProfile } from './update-profile';

export const profileFeature: Feature = {
  routes: [
    defineRoute(profileEndpoints.getProfile, async ({ context, session }) => ({
      profile: await getProfile(context.database, session.userId),
    })),
    defineRoute(profileEndpoints.updateProfile, async ({ context, session, body }) => ({
      profile: await updateProfile(context, session.userId, body),
    })),
    defineRoute(profileEndpoints.deleteProfile, async ({ context, session, body, reply }) => {
      await deleteProfile(context, session.userId, body);
      clearSessionCookie(reply, context.config);
      return {};
    }),
  ],
};
