import type { EventChangedFrame } from '@potluck/contract/socket';
import type { EventRow, ParticipantRow } from '../../database/tables/events';

export const CHANGE_CHANNEL = 'potluck_changes';

interface ParticipantChange {
  eventId: string;
  eventVersion: number;
  participantId: string;
  userId: string | null;
}

/** What one server process publishes to all of them after a commit. It holds ids, never content. */
export type Change =
  | EventChangedFrame
  | { type: 'messageAdded'; eventId: string; sequenceNumber: number }
  /** State that only this participant sees has changed: read position, mute flag or blocks. */
  | ({ type: 'viewerChanged' } & ParticipantChange)
  /** The participant was removed or the event deleted, so `eventChanged` no longer finds them. */
  | ({ type: 'accessEnded' } & ParticipantChange)
  /** Sessions of `userId`, or the links of `participantId`, were revoked. */
  | { type: 'credentialsRevoked'; userId?: string; participantId?: string };

export function buildParticipantChange(
  type: 'viewerChanged' | 'accessEnded',
  event: Pick<EventRow, 'id' | 'version'>,
  { id: participantId, userId }: Pick<ParticipantRow, 'id' | 'userId'>,
): Change {
  return { type, eventId: event.id, eventVersion: event.version, participantId, userId };
}
