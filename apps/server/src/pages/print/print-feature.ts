import { exportEndpoints } from '@potluck/contract/exports';
import { getHostReport } from '../../features/exports/get-host-report';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { sendPage } from '../document/send-page';
import { buildChecklistPage } from './checklist-page';
import { buildDishCardsPage } from './dish-cards-page';

export const printFeature: Feature = {
  routes: [
    defineRoute(exportEndpoints.getDishCards, async ({ context, caller, reply }) =>
      sendPage(reply, buildDishCardsPage(await getHostReport(context, caller))),
    ),
    defineRoute(exportEndpoints.getHostChecklist, async ({ context, caller, reply }) =>
      sendPage(reply, buildChecklistPage(await getHostReport(context, caller))),
    ),
  ],
};
