import type { Versioned } from '@potluck/contract/endpoint';
import type { ErrorResponse } from '@potluck/contract/errors';
import type { ResourceType } from '@potluck/contract/socket';
import type { ApiClient } from '../api-client';

export interface OutboxEntry<Write> {
  /** Also the idempotency key. */
  id: string;
  eventId: string;
  write: Write;
  createdAt: string;
  status: 'pending' | 'acknowledged' | 'rejected';
  failedAttemptCount: number;
  /** The version that the write produced, once acknowledged. */
  eventVersion?: number;
  /** The server's response, once rejected. */
  error?: ErrorResponse;
}

/** One queue of writes. `Write` must survive `JSON.stringify`. */
export interface OutboxDefinition<Write> {
  name: string;
  /** The reads to refetch after an acknowledgement or a rejection. */
  listChangedResourceTypes(write: Write): ResourceType[];
  sendEntry(entry: OutboxEntry<Write>, apiClient: ApiClient): Promise<Versioned>;
  /** Frees what the write holds outside the outbox, such as a file, once its entry is removed. */
  releaseWrite?(write: Write): Promise<void> | void;
}

/** Whether a read at `cachedEventVersion` may lack the effect of `entry`. */
export function isEntryApplicable(
  entry: OutboxEntry<unknown>,
  cachedEventVersion: number,
): boolean {
  return entry.status !== 'rejected' && (entry.eventVersion ?? Infinity) > cachedEventVersion;
}
