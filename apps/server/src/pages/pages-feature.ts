import type { Feature } from '../infrastructure/feature';
import { registerAssociationRoutes } from './app-links/association-routes';
import { registerInvitationRoutes } from './invitation/invitation-routes';
import { registerJoinRoutes } from './join/join-routes';
import { registerPosterRoute } from './join/poster-route';
import { configureLinkPageScope } from './link-page/link-page-scope';
import { registerPreviewImageRoutes } from './link-page/preview-images';
import { registerWebAppRoutes } from './web-app/web-app-routes';

export const pagesFeature: Feature = {
  async registerHttp(app, context) {
    registerAssociationRoutes(app, context.config);
    registerPreviewImageRoutes(app);
    await app.register(async (scope) => {
      await configureLinkPageScope(scope);
      registerInvitationRoutes(scope, context);
      registerJoinRoutes(scope, context);
      registerPosterRoute(scope, context);
    });
    await app.register((scope) => registerWebAppRoutes(scope, context.config));
  },
};
