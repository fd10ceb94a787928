import { serviceEndpoints } from '@potluck/contract/service';
import { sql } from 'kysely';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';

const HEALTHY_RESPONSE = { status: 'ok' } as const;

export const serviceFeature: Feature = {
  routes: [
    defineRoute(serviceEndpoints.getHealth, async () => HEALTHY_RESPONSE),
    defineRoute(serviceEndpoints.getReadiness, async ({ context }) => {
      await sql`select 1`.execute(context.database);
      return HEALTHY_RESPONSE;
    }),
    defineRoute(serviceEndpoints.getServiceInfo, async ({ context: { config } }) => ({
      supportEmail: config.supportEmail,
      publicUrl: config.publicUrl,
    })),
  ],
};
