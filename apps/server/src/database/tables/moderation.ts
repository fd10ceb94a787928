import type { ReportTargetType } from '@potluck/contract/moderation';
import type { Generated } from 'kysely';

export interface ModerationTables {
  block: {
    id: Generated<string>;
    blockerUserId: string;
    blockedUserId: string | null;
    blockedParticipantId: string | null;
    /** The name that the blocker saw, so that a block reveals nothing new. */
    displayName: string;
    createdAt: Date;
  };
  /** A view of every participant row that a block covers. */
  blockedParticipant: {
    blockerUserId: string;
    participantId: string;
  };
  /** An open report. Resolving one deletes it. */
  report: {
    id: Generated<number>;
    eventId: string;
    reporterId: string | null;
    targetType: ReportTargetType;
    targetId: string;
    reason: string;
    createdAt: Date;
  };
}
