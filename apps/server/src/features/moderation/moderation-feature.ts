import { moderationEndpoints } from '@potluck/contract/moderation';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { blockParticipant, deleteBlock, listBlocks } from './blocks';
import { createReport } from './reports/create-report';

export const moderationFeature: Feature = {
  routes: [
    defineRoute(moderationEndpoints.blockParticipant, async ({ context, session, params }) => {
      await blockParticipant(context, session, params);
      return {};
    }),
    defineRoute(moderationEndpoints.listBlocks, async ({ context, session }) => ({
      blocks: await listBlocks(context, session.userId),
    })),
    defineRoute(moderationEndpoints.deleteBlock, async ({ context, session, params }) => {
      await deleteBlock(context, session.userId, params.blockId);
      return {};
    }),
    defineRoute(moderationEndpoints.createReport, async ({ context, caller, body }) => {
      await createReport(context, caller, body);
      return {};
    }),
  ],
};
