import type { MessageAddedFrame } from '@potluck/contract/socket';
import { isPermitted } from '@potluck/domain/permissions';
import { sql } from 'kysely';
import type { ParticipantRow } from '../../database/tables/events';
import { getBlockerUserId } from '../../infrastructure/access/authentication';
import { getPermissionSubject } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { selectMessages, serializeMessage } from '../chat/message-query';
import { sendFrameText, type ConnectionRegistry, type Recipient } from './connection-registry';
import { getCredential } from './revoked-connections';

interface MessageRecipient
  extends Recipient, Pick<ParticipantRow, 'role' | 'rsvp' | 'hasAccountActed'> {
  /** The link tokens and session ids that are still valid. */
  credentials: string[];
}

/** Only the first message of each event in a batch has the list. */
const RECIPIENTS_SQL = sql<MessageRecipient[] | null>`case sequence_number
when min(sequence_number) over (partition by event.id) then (
  select json_agg(json_build_object(
    'participantId', id, 'userId', user_id, 'role', role, 'rsvp', rsvp,
    'hasAccountActed', has_account_acted,
    'credentials', array[sms_link_token, shared_link_token]
      || array(select id::text from session where user_id = participant.user_id)))
  from participant where event_id = event.id and removed_at is null
) end`;

const BLOCKER_USER_IDS_SQL = sql<string[]>`array(
  select blocker_user_id from blocked_participant where participant_id = author.id
)`;

/**
 * Reads the messages together with current membership and credentials. A revocation on another
 * process therefore holds even if this process has not received its change.
 */
export async function deliverMessages(
  { database, clock }: ServerContext,
  registry: ConnectionRegistry,
  messageKeys: { eventId: string; sequenceNumber: number }[],
): Promise<void> {
  const eventIds = messageKeys.map(({ eventId }) => eventId);
  const sequenceNumbers = messageKeys.map(({ sequenceNumber }) => sequenceNumber);
  const rows = await selectMessages(database)
    .innerJoin('event', 'event.id', 'chatMessage.eventId')
    .select([
      'event.status',
      'event.startsAt',
      'event.endsAt',
      RECIPIENTS_SQL.as('recipients'),
      BLOCKER_USER_IDS_SQL.as('blockerUserIds'),
    ])
    .where(
      sql<boolean>`(chat_message.event_id, sequence_number) in (
        select * from unnest(${eventIds}::uuid[], ${sequenceNumbers}::integer[]))`,
    )
    .orderBy('sequenceNumber')
    .execute();

  const now = clock.getNow();
  const recipientsByEventId = new Map<string, MessageRecipient[]>();
  for (const row of rows) {
    if (row.recipients) recipientsByEventId.set(row.eventId, row.recipients);
    const serializeFrame = (isAuthorBlocked: boolean) =>
      JSON.stringify({
        type: 'messageAdded',
        eventId: row.eventId,
        message: serializeMessage(row, isAuthorBlocked),
      } satisfies MessageAddedFrame);
    const frameText = serializeFrame(false);
    for (const recipient of recipientsByEventId.get(row.eventId) ?? []) {
      for (const connection of registry.findConnections(recipient)) {
        const subject = getPermissionSubject(recipient, connection.principal);
        if (!recipient.credentials.includes(getCredential(connection))) continue;
        if (!isPermitted('viewChat', { subject, event: row, now })) continue;
        const blockerUserId = getBlockerUserId(connection.principal);
        const isAuthorBlocked = row.blockerUserIds.some((userId) => userId === blockerUserId);
        sendFrameText(connection, isAuthorBlocked ? serializeFrame(true) : frameText);
      }
    }
  }
}
