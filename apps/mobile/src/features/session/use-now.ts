import { startTransition, useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

const listeners = new Set<() => void>();
let now = new Date();
let tickTimer: ReturnType<typeof setTimeout> | undefined;

function getTickIndex(timestamp: number): number {
  return Math.floor(timestamp / TICK_INTERVAL_MS);
}

function getNow(): Date {
  if (getTickIndex(Date.now()) !== getTickIndex(now.getTime())) now = new Date();
  return now;
}

/** Ticks align with the minute, which is when an event starts or ends. */
function scheduleTick(): void {
  tickTimer = setTimeout(
    () => {
      scheduleTick();
      for (const listener of listeners) listener();
    },
    TICK_INTERVAL_MS - (Date.now() % TICK_INTERVAL_MS),
  );
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) scheduleTick();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(tickTimer);
  };
}

/** The device's time, at most 15 seconds old. All components share one timer and one value. */
export function useNow(): Date {
  // `useSyncExternalStore` would render every mounted tab in one task, which stalls a scroll.
  const [, setTickTime] = useState(getNow);
  useEffect(() => subscribeToTicks(() => startTransition(() => setTickTime(getNow()))), []);
  return getNow();
}
