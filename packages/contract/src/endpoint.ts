import type { AnySchema, InferType } from 'yup';

export const API_PREFIX = '/api';

/** A write with a key that the same principal has used returns the first response. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/**
 * Holds `getPrincipalKey` of the principal that the client acts for. The server returns 401 when
 * the credentials name another one, as they do after a second browser tab changes the account.
 */
export const EXPECTED_PRINCIPAL_HEADER = 'x-expected-principal';

/** Carries the type of a JSON response; it has no runtime content. */
export interface JsonResponse<Body> {
  format: 'json';
  bodyType?: Body;
}

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `API_PREFIX`. Every parameter is a UUID; `:participantId` also accepts `me`. */
  path: string;
  /** `participant` admits a session or a personal link of `:eventId`. */
  access: 'public' | 'session' | 'participant';
  bodySchema?: AnySchema;
  querySchema?: AnySchema;
  /** The request body is multipart, with one field named `file`. */
  isUpload?: true;
  response: JsonResponse<unknown> | { format: 'file' };
}

export type EndpointTable = Record<string, Endpoint>;

export function declareJsonResponse<Body = EmptyResponse>(): JsonResponse<Body> {
  return { format: 'json' };
}

export const FILE_RESPONSE = { format: 'file' } as const;

export type EmptyResponse = Record<string, never>;

export interface Versioned {
  eventVersion: number;
}

type PathParameterName<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Declaration extends Endpoint> = Record<
  PathParameterName<Declaration['path']>,
  string
>;
export type BodyOf<Declaration extends Endpoint> = Declaration extends {
  bodySchema: infer Schema extends AnySchema;
}
  ? InferType<Schema>
  : undefined;
export type QueryOf<Declaration extends Endpoint> = Declaration extends {
  querySchema: infer Schema extends AnySchema;
}
  ? InferType<Schema>
  : undefined;
export type ResponseOf<Declaration extends Endpoint> =
  Declaration['response'] extends JsonResponse<infer Body> ? Body : unknown;

/** Returns the path of `endpoint` from the origin, with its parameters and query string. */
export function buildEndpointPath<Declaration extends Endpoint>(
  endpoint: Declaration,
  params: ParamsOf<Declaration>,
  query: Record<string, string | number | boolean | undefined> = {},
): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: keyof typeof params) =>
    encodeURIComponent(params[name]),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${API_PREFIX}${path}${queryString && `?${queryString}`}`;
}
