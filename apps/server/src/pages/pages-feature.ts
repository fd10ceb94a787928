import type { Feature } from '../infrastructure/feature';
import { registerWebAppRoutes } from './web-app/web-app-routes';

export const pagesFeature: Feature = {
  async registerHttp(app, context) {
    await app.register((scope) => registerWebAppRoutes(scope, context.config));
  },
};
