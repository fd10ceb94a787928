import { exportEndpoints } from '@potluck/contract/exports';
import type { Feature } from '../../infrastructure/feature';
import { defineRoute } from '../../infrastructure/http/define-route';
import { buildCsvExport } from './build-csv-export';
import { getHostReport } from './get-host-report';

export const exportsFeature: Feature = {
  routes: [
    defineRoute(exportEndpoints.getCsvExport, async ({ context, caller, reply }) => {
      const csv = buildCsvExport(await getHostReport(context, caller));
      // Without a `filename` parameter, the browser uses the name that the app gives the download.
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment')
        .send(csv);
    }),
  ],
};
