import { expect, onTestFinished, test, vi } from 'vitest';
import { ConnectionError } from '../../../sync/api-errors';
import { createFileSender } from './create-file-sender';

test('a slow upload continues, and a stalled one becomes a connection error', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const uploadStoredImage = vi.fn(
    (_fileId, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const response = createFileSender({ uploadStoredImage }, 'file-1')({});
  const { signal, onProgress } = uploadStoredImage.mock.calls[0][1];

  for (let percentage = 0; percentage < 50; percentage += 1) {
    onProgress(percentage / 100);
    vi.advanceTimersByTime(20_000);
  }
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(10_000);
  await expect(response).rejects.toThrow(ConnectionError);
});
