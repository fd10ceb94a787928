import { expect, onTestFinished, test, vi } from 'vitest';
import { ConnectionError, isRejection } from './api-errors';
import { parseApiResponse, sendRequest } from './send-request';

function classifyResponse(status, body) {
  try {
    parseApiResponse({ status, body: typeof body === 'string' ? body : JSON.stringify(body) });
    return 'success';
  } catch (error) {
    if (error instanceof ConnectionError) return 'offline';
    return isRejection(error) ? 'rejection' : 'retryable';
  }
}

test.each([
  ['a JSON body', 200, {}, 'success'],
  ['a captive portal', 200, '<html>Sign in to Wi-Fi</html>', 'offline'],
  ['a truncated body', 200, '{"eventVer', 'offline'],
  ["a proxy's 502", 502, 'Bad Gateway', 'offline'],
  ["a proxy's 403", 403, 'Blocked', 'offline'],
  ["a proxy's 413", 413, 'Too large', 'rejection'],
  ['a conflict', 409, { code: 'EVENT_CANCELLED' }, 'rejection'],
  ['an expired session', 401, { code: 'UNAUTHENTICATED' }, 'retryable'],
  ['a rate limit', 429, { code: 'RATE_LIMITED' }, 'retryable'],
  ["a newer server's 4xx code", 409, { code: 'NEW_CODE' }, 'rejection'],
  ["a newer server's 5xx code", 507, { code: 'NEW_CODE' }, 'retryable'],
])('classifies %s', (_description, status, body, expectedClass) => {
  expect(classifyResponse(status, body)).toBe(expectedClass);
});

test.each([
  [9_999, 59_999, 'success'],
  [10_001, 0, 'timeout'],
  [0, 60_001, 'timeout'],
])(
  'headers after %i ms and a body %i ms later give a %s',
  async (headerDelayMs, bodyDelayMs, expectedOutcome) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const waitUnlessAborted = (delayMs, signal) =>
      new Promise((resolve, reject) => {
        setTimeout(resolve, delayMs);
        signal.addEventListener('abort', reject);
      });
    const network = {
      async fetch(_url, { signal }) {
        await waitUnlessAborted(headerDelayMs, signal);
        return { status: 200, text: () => waitUnlessAborted(bodyDelayMs, signal) };
      },
    };

    const outcome = sendRequest(network, { url: '/', method: 'GET', headers: {} }, 10_000).then(
      () => 'success',
      (error) => error instanceof ConnectionError && 'timeout',
    );
    await vi.runAllTimersAsync();
    expect(await outcome).toBe(expectedOutcome);
  },
);
