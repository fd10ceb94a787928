import {
  ApiError,
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
} from '@potluck/contract/errors';
import type { HttpRequest, NetworkAdapter } from '../device/network/network-adapter';
import { ConnectionError } from './api-errors';

/** On a weak signal, a large album or guest list takes much longer to arrive than its headers. */
const BODY_TIMEOUT_MS = 60_000;

export interface RawRequest extends Omit<HttpRequest, 'signal'> {
  url: string;
}

export interface RawResponse {
  status: number;
  body: string;
}

/** For a code that a newer server added. */
function getFallbackErrorCode(status: number): ErrorCode {
  if (status >= 500) return 'SERVICE_UNAVAILABLE';
  if (status === 401) return 'UNAUTHENTICATED';
  return status === 429 ? 'RATE_LIMITED' : 'FORBIDDEN';
}

/** Returns the JSON body of a successful response, or throws `ApiError` or `ConnectionError`. */
export function parseApiResponse<Body>({ status, body: text }: RawResponse): Body {
  let body: (Body & Partial<ErrorResponse>) | null = null;
  try {
    body = JSON.parse(text);
  } catch {
    // A proxy or a captive portal responded in place of the server.
  }
  if (body && status < 300) return body;
  if (body?.code) {
    const code = body.code in ERROR_STATUSES ? body.code : getFallbackErrorCode(status);
    throw new ApiError(code, body.message ?? body.code, body.details);
  }
  if (status === 413) throw new ApiError('PAYLOAD_TOO_LARGE', 'a proxy refused the request body');
  throw new ConnectionError(`response with status ${status} did not come from the API`);
}

/** Throws `ConnectionError` unless the response starts within `timeoutMs` and then completes. */
export async function sendRequest(
  network: NetworkAdapter,
  { url, ...request }: RawRequest,
  timeoutMs: number,
): Promise<RawResponse> {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  let timeoutTimer = setTimeout(abortRequest, timeoutMs);
  try {
    const response = await network.fetch(url, { ...request, signal: abortController.signal });
    clearTimeout(timeoutTimer);
    timeoutTimer = setTimeout(abortRequest, BODY_TIMEOUT_MS);
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw new ConnectionError(`${request.method} ${url} received no response`, { cause });
  } finally {
    clearTimeout(timeoutTimer);
  }
}
