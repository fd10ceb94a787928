import { randomUUID } from 'node:crypto';
import { ApiError } from '@potluck/contract/errors';
import type { InvitationResult } from '@potluck/contract/invitations';
import { MAX_PARTICIPANTS_PER_EVENT, MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { DEFAULT_GUEST_NAME } from '@potluck/domain/participant';
import { truncateText } from '@potluck/domain/truncate-text';
import { sql } from 'kysely';
import { generatePersonalLinkTokens } from '../../infrastructure/access/link-token';
import type { EventCommand } from '../../infrastructure/event-command/run-event-command';
import { findUserIdsByPhone } from '../auth/account-linking';
import { notifyInvited } from '../notifications/queueing/notify-guests';

export interface NormalizedInvitee {
  /** E.164, or `null` for a guest added by name alone. */
  phone: string | null;
  contactName?: string | null;
  displayName?: string | null;
}

/** It has no name or number, because a command's result is stored with its idempotency key. */
export type InvitationOutcome = Pick<InvitationResult, 'invitationStatus' | 'participantId'>;

export function requireParticipantCapacity(participantCount: number): void {
  if (participantCount <= MAX_PARTICIPANTS_PER_EVENT) return;
  throw new ApiError(
    'PARTICIPANT_LIMIT_REACHED',
    `participantCount ${participantCount} exceeds the limit of ${MAX_PARTICIPANTS_PER_EVENT}`,
    { limit: MAX_PARTICIPANTS_PER_EVENT },
  );
}

function buildParticipant({ phone, contactName, displayName }: NormalizedInvitee, userId?: string) {
  // `contactName` is private to hosts, unless it is all that identifies the guest.
  const fallbackName = phone ? '' : truncateText(contactName ?? '', MAX_TEXT_LENGTH.displayName);
  return {
    id: randomUUID(),
    userId,
    phone,
    contactName: contactName || null,
    displayName: displayName || fallbackName || DEFAULT_GUEST_NAME,
    ...generatePersonalLinkTokens(),
  };
}

async function insertParticipants(
  { transaction, event, now }: EventCommand,
  participants: ReturnType<typeof buildParticipant>[],
): Promise<void> {
  await sql`
    insert into participant (
      id, user_id, phone, contact_name, display_name, sms_link_token, shared_link_token,
      event_id, confirmed_schedule_revision, created_at
    )
    select invitee.*, ${event.id}, ${event.scheduleRevision}, ${now}
    from json_to_recordset(${JSON.stringify(participants)}) as invitee (
      id uuid, "userId" uuid, phone text, "contactName" text, "displayName" text,
      "smsLinkToken" text, "sharedLinkToken" text
    )
  `.execute(transaction);
}

/** Returns one outcome per invitee, in order. A `null` invitee stands for an invalid number. */
export async function insertInvitations(
  command: EventCommand,
  invitees: (NormalizedInvitee | null)[],
  { shouldSendSms = true } = {},
): Promise<InvitationOutcome[]> {
  const { transaction, event, actor } = command;
  const userIdsByPhone = await findUserIdsByPhone(
    transaction,
    invitees.flatMap((invitee) => invitee?.phone ?? []),
  );
  const participants = await transaction
    .selectFrom('participant')
    .select(['id', 'phone', 'userId'])
    .where('eventId', '=', event.id)
    .where('removedAt', 'is', null)
    .execute();
  const participantIdsByPhone = new Map(participants.map(({ id, phone }) => [phone, id]));
  const participantIdsByUserId = new Map(participants.map(({ id, userId }) => [userId, id]));

  const newParticipants: ReturnType<typeof buildParticipant>[] = [];
  const outcomes = invitees.map((invitee): InvitationOutcome => {
    if (!invitee) return { invitationStatus: 'invalidNumber', participantId: null };
    const userId = invitee.phone ? userIdsByPhone.get(invitee.phone) : undefined;
    const existingId =
      (invitee.phone && participantIdsByPhone.get(invitee.phone)) ??
      (userId && participantIdsByUserId.get(userId));
    if (existingId === actor.id) return { invitationStatus: 'ownNumber', participantId: null };
    if (existingId) return { invitationStatus: 'alreadyInvited', participantId: existingId };

    const participant = buildParticipant(invitee, userId);
    newParticipants.push(participant);
    participantIdsByPhone.set(participant.phone, participant.id);
    return { invitationStatus: 'invited', participantId: participant.id };
  });
  if (newParticipants.length === 0) return outcomes;

  requireParticipantCapacity(participants.length + newParticipants.length);
  await insertParticipants(command, newParticipants);
  await notifyInvited(
    command,
    newParticipants.map(({ id }) => id),
    { shouldSendSms },
  );
  return outcomes;
}
