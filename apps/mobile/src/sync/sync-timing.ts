export const DEFAULT_SYNC_TIMING = {
  /** A request, socket handshake or ping that takes longer counts as a lost connection. */
  requestTimeoutMs: 10_000,
  pingIntervalMs: 20_000,
  minRetryDelayMs: 1000,
  maxRetryDelayMs: 15_000,
  /** Socket frames within this interval cause one refetch per query. */
  frameBatchIntervalMs: 750,
  cacheSaveIntervalMs: 1000,
};

export type SyncTiming = typeof DEFAULT_SYNC_TIMING;

/** Exponential backoff. The jitter spreads the clients of a server that restarts. */
export function computeRetryDelay(timing: SyncTiming, failedAttemptCount: number): number {
  const maxDelayMs = Math.min(
    timing.maxRetryDelayMs,
    timing.minRetryDelayMs * 2 ** (failedAttemptCount - 1),
  );
  return maxDelayMs * (0.5 + Math.random() / 2);
}
