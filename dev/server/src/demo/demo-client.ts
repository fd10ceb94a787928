import {
  buildEndpointPath,
  type BodyOf,
  type Endpoint,
  type ResponseOf,
} from '@potluck/contract/endpoint';
import { endpoints, type EndpointName, type Endpoints } from '@potluck/contract/endpoints';
import type { Server } from '@potluck/server/build-server';

/** Calls the API as one person, so that the demo data passes every rule that real data does. */
export function createDemoClient({ app }: Server, authorization: string, eventId = '') {
  return {
    async callApi<Name extends EndpointName>(
      endpointName: Name,
      body?: BodyOf<Endpoints[Name]> | FormData,
      params: Record<string, string> = {},
    ): Promise<ResponseOf<Endpoints[Name]>> {
      const endpoint: Endpoint = endpoints[endpointName];
      const response = await app.inject({
        method: endpoint.method,
        url: buildEndpointPath(endpoint, { eventId, participantId: 'me', ...params }),
        headers: { authorization },
        payload: body as object | undefined,
      });
      if (response.statusCode >= 300)
        throw new Error(`demo request ${endpointName} failed: ${response.body}`);
      return response.json();
    },
  };
}

export type DemoClient = ReturnType<typeof createDemoClient>;
