import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { QueryRefresher } from './query-refresher';

const BATCH_INTERVAL_MS = 1000;
const FETCH_DURATION_MS = 100;

/** Observes one query, whose data is the value of `server.version` when its request started. */
function createFixture() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const server = { version: 0, requestCount: 0 };
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['version'],
    queryFn() {
      server.requestCount += 1;
      return new Promise((resolve) => setTimeout(resolve, FETCH_DURATION_MS, server.version));
    },
  });
  observer.subscribe(() => {});
  return { server, observer, refresher: new QueryRefresher(queryClient, BATCH_INTERVAL_MS) };
}

test('any number of invalidations during the first fetch cause exactly one more', async () => {
  const { server, observer, refresher } = createFixture();
  while (server.version < 20) {
    server.version += 1;
    void refresher.refreshQueries(() => true);
  }
  await vi.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe(20);
  expect(server.requestCount).toBe(2);
});

test('a stream of frames causes one fetch per interval and ends current', async () => {
  const { server, observer, refresher } = createFixture();
  await vi.runAllTimersAsync();
  server.requestCount = 0;
  while (server.version < 50) {
    server.version += 1;
    refresher.scheduleRefresh(() => true);
    await vi.advanceTimersByTimeAsync(BATCH_INTERVAL_MS / 20);
  }
  await vi.runAllTimersAsync();
  expect(observer.getCurrentResult().data).toBe(50);
  expect(server.requestCount).toBe(4);
});
