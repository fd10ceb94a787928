import { useEffect, useState } from 'react';
import { computeRetryDelay, DEFAULT_SYNC_TIMING } from '../../sync/sync-timing';
import { useIsOnline } from '../session/use-is-online';

/** expo-image never repeats a failed request. As the image's `key`, `retryCount` makes it do so. */
export function useImageRetry(path: string) {
  const isOnline = useIsOnline();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const shouldRetry = isOnline && failedPath === path;

  useEffect(() => {
    if (!shouldRetry) return undefined;
    const timer = setTimeout(
      () => {
        setFailedPath(null);
        setRetryCount(retryCount + 1);
      },
      computeRetryDelay(DEFAULT_SYNC_TIMING, retryCount + 1),
    );
    return () => clearTimeout(timer);
  }, [shouldRetry, retryCount]);

  return { retryCount, reportFailure: () => setFailedPath(path) };
}
