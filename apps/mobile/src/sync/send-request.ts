import {
  ApiError,
  ERROR_STATUSES,
  type ErrorCode,
  type ErrorResponse,
} from '@potluck/contract/errors';
import type { HttpRequest, NetworkAdapter } from '../device/network/network-adapter';
import { ConnectionError } from './api-errors';

/** For a code that a newer server added. */
function getFallbackErrorCode(status: number): ErrorCode {
  if (status >= 500) return 'SERVICE_UNAVAILABLE';
  if (status === 401) return 'UNAUTHENTICATED';
  return status === 429 ? 'RATE_LIMITED' : 'FORBIDDEN';
}

/** Returns the JSON body of a successful response, or throws `ApiError` or `ConnectionError`. */
export function parseApiResponse<Body>(status: number, text: string): Body {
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

export async function sendRequest<Body>(
  network: NetworkAdapter,
  path: string,
  request: Omit<HttpRequest, 'signal'>,
  timeoutMs: number,
): Promise<Body> {
  const abortController = new AbortController();
  const timeoutTimer = setTimeout(() => abortController.abort(), timeoutMs);
  const { status, text } = await network
    .fetch(network.serverUrl + path, { ...request, signal: abortController.signal })
    .then(async (response) => ({ status: response.status, text: await response.text() }))
    .catch((cause: unknown) => {
      throw new ConnectionError(`${request.method} ${path} received no response`, { cause });
    })
    .finally(() => clearTimeout(timeoutTimer));
  return parseApiResponse(status, text);
}
