import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns the time until `endTime` (epoch milliseconds) as `m:ss`, or `null` once it has passed. */
export function useCountdown(endTime = 0): string | null {
  const subscribeToClock = useCallback(
    (notifyChange: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= endTime) clearInterval(timer);
        notifyChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [endTime],
  );
  const remainingSeconds = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
  );
  if (remainingSeconds === 0) return null;
  return `${Math.floor(remainingSeconds / 60)}:${String(remainingSeconds % 60).padStart(2, '0')}`;
}
