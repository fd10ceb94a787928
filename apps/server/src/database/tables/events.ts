import type { CoverTheme } from '@potluck/domain/cover-theme';
import type { DietaryNeedCounts } from '@potluck/domain/dietary-needs';
import type { EventStatus } from '@potluck/domain/event-phase';
import type { EventSchedule } from '@potluck/domain/event-schedule';
import type { DeliveryStatus, ParticipantRole, Rsvp } from '@potluck/domain/participant';
import type { Generated, Selectable } from 'kysely';

export interface EventTables {
  event: {
    id: string;
    hostId: string;
    name: string;
    description: Generated<string>;
    locationText: Generated<string>;
    startsAt: Date;
    endsAt: Date | null;
    timeZone: string;
    coverTheme: CoverTheme;
    status: Generated<EventStatus>;
    /** Advances with every write that changes what participants read. */
    version: Generated<number>;
    lastMessageSequenceNumber: Generated<number>;
    scheduleRevision: Generated<number>;
    previousSchedule: EventSchedule | null;
    groupLinkToken: string | null;
    createdAt: Date;
    updatedAt: Date;
  };
  participant: {
    id: Generated<string>;
    eventId: string;
    role: Generated<ParticipantRole>;
    userId: string | null;
    /** Once true, `displayName` and `avatarId` are copies of the profile's. */
    hasAccountActed: Generated<boolean>;
    phone: string | null;
    contactName: string | null;
    /** `null` only in the tombstone of a deleted account. */
    displayName: string | null;
    avatarId: string | null;
    rsvp: Generated<Rsvp>;
    respondedAt: Date | null;
    isRsvpEnteredByHost: Generated<boolean>;
    adultCount: Generated<number>;
    childCount: Generated<number>;
    dietaryNeedCounts: Generated<DietaryNeedCounts>;
    dietaryNote: Generated<string>;
    lastRemindedAt: Date | null;
    reminderCount: Generated<number>;
    deliveryStatus: Generated<DeliveryStatus>;
    smsLinkToken: string | null;
    sharedLinkToken: string | null;
    confirmedScheduleRevision: Generated<number>;
    lastReadSequenceNumber: Generated<number>;
    isChatMuted: Generated<boolean>;
    removedAt: Date | null;
    createdAt: Date;
  };
  /** A participant that was merged into `targetId` and deleted. */
  mergedParticipant: {
    id: string;
    targetId: string;
    /** Its `sharedLinkToken`, for as long as that acts as the target. */
    linkToken: string | null;
  };
  idempotencyRecord: {
    eventId: string;
    principalKey: string;
    idempotencyKey: string;
    response: object;
  };
}

export type EventRow = Selectable<EventTables['event']>;
export type ParticipantRow = Selectable<EventTables['participant']>;
