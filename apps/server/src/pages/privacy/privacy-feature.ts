import { PRIVACY_PAGE_PATH } from '@potluck/contract/profile';
import type { Feature } from '../../infrastructure/feature';
import { sendPage } from '../document/send-page';
import { buildPrivacyPage } from './privacy-page';

export const privacyFeature: Feature = {
  async registerHttp(app, { config }) {
    app.get(PRIVACY_PAGE_PATH, (_request, reply) =>
      sendPage(reply, buildPrivacyPage(config.supportEmail)),
    );
  },
};
