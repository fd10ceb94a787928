import {
  buildEndpointPath,
  EXPECTED_PRINCIPAL_HEADER,
  IDEMPOTENCY_KEY_HEADER,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ResponseOf,
} from '@potluck/contract/endpoint';
import { endpoints, type EndpointName, type Endpoints } from '@potluck/contract/endpoints';
import { getPrincipalKey, type Principal } from '@potluck/domain/principal';
import { ConnectionError, hasErrorCode } from './api-errors';
import { parseApiResponse, sendRequest, type RawRequest, type RawResponse } from './send-request';
import type { SyncEnvironment } from './sync-environment';

/** Sends a multipart upload, which `fetch` cannot do with progress. Throws `ConnectionError`. */
export type FileSender = (request: Omit<RawRequest, 'body'>) => Promise<RawResponse>;

export interface UntypedApiRequest {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  sendFile?: FileSender;
  idempotencyKey?: string;
}

type RequestOf<Declaration extends Endpoint> = (keyof ParamsOf<Declaration> extends never
  ? { params?: undefined }
  : { params: ParamsOf<Declaration> }) &
  (Declaration extends { bodySchema: object } ? { body: BodyOf<Declaration> } : unknown) &
  (Declaration extends { isUpload: true } ? { sendFile: FileSender } : unknown) & {
    query?: Partial<QueryOf<Declaration>>;
    idempotencyKey?: string;
  };

export type ApiRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]>;
export type ApiResponse<Name extends EndpointName> = ResponseOf<Endpoints[Name]>;

/** The request argument is optional when the endpoint requires none of its fields. */
export type ApiArguments<Name extends EndpointName, Options = never> =
  object extends ApiRequest<Name>
    ? [request?: ApiRequest<Name>, options?: Options]
    : [request: ApiRequest<Name>, options?: Options];

export interface ApiCredentials {
  /** The server refuses the request when the credentials name another principal. */
  principal?: Principal;
  /** Absent in a browser, which sends cookies. */
  authorization?: string;
  onUnauthenticated?(endpoint: Endpoint): void;
}

export class ApiClient {
  constructor(
    private readonly environment: SyncEnvironment,
    private readonly credentials: ApiCredentials = {},
  ) {}

  buildUrl(path: string): string {
    return this.environment.network.serverUrl + path;
  }

  /** The credentials for a request that does not go through `callApi`. */
  getHeaders(): Record<string, string> {
    const { authorization } = this.credentials;
    return authorization ? { authorization } : {};
  }

  /** Throws `ApiError` for an error response and `ConnectionError` for no response. */
  callApi<Name extends EndpointName>(
    endpointName: Name,
    ...[request]: ApiArguments<Name>
  ): Promise<ApiResponse<Name>> {
    return this.callEndpoint(endpointName, request as UntypedApiRequest | undefined);
  }

  /** For callers that are generic over the endpoint and have checked `request` themselves. */
  async callEndpoint<Name extends EndpointName>(
    endpointName: Name,
    { params = {}, query, body, sendFile, idempotencyKey }: UntypedApiRequest = {},
  ): Promise<ApiResponse<Name>> {
    const { network, timing, connectionMonitor } = this.environment;
    const { principal, onUnauthenticated } = this.credentials;
    const endpoint: Endpoint = endpoints[endpointName];
    const headers = {
      ...this.getHeaders(),
      ...(principal && { [EXPECTED_PRINCIPAL_HEADER]: getPrincipalKey(principal) }),
      ...(idempotencyKey && { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    const request = {
      url: this.buildUrl(buildEndpointPath(endpoint, params, query)),
      method: endpoint.method,
      headers,
    };
    try {
      const rawResponse = sendFile
        ? await sendFile(request)
        : await sendRequest(
            network,
            { ...request, body: JSON.stringify(body) },
            timing.requestTimeoutMs,
          );
      const response = parseApiResponse<ApiResponse<Name>>(rawResponse);
      connectionMonitor.reportSuccess();
      return response;
    } catch (error) {
      if (error instanceof ConnectionError) connectionMonitor.reportFailure();
      if (hasErrorCode(error, 'UNAUTHENTICATED')) onUnauthenticated?.(endpoint);
      throw error;
    }
  }
}
