import { buildEndpointPath } from '@potluck/contract/endpoint';
import { endpoints } from '@potluck/contract/endpoints';

/**
 * Calls endpoints by name. Options other than `body`, `query`, `headers` and `remoteAddress` are
 * path parameters.
 */
export function createTestClient(app, credentialHeaders = {}) {
  async function sendRequest(
    endpointName,
    { body, query, headers, remoteAddress, ...params } = {},
  ) {
    const endpoint = endpoints[endpointName];
    const response = await app.inject({
      method: endpoint.method,
      url: buildEndpointPath(endpoint, { participantId: 'me', ...params }, query),
      headers: { ...credentialHeaders, ...headers },
      payload: body,
      remoteAddress,
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  return {
    credentialHeaders,
    sendRequest,
    /** Returns the body of a successful response, and throws on any other. */
    async callApi(endpointName, options) {
      const { statusCode, body } = await sendRequest(endpointName, options);
      if (statusCode >= 300)
        throw new Error(`${endpointName} returned ${statusCode} ${body.code}: ${body.message}`);
      return body;
    },
    /** Returns the error code, or `OK`. */
    async getOutcome(endpointName, options) {
      const { statusCode, body } = await sendRequest(endpointName, options);
      return statusCode < 300 ? 'OK' : body.code;
    },
  };
}
