import type { CopyEventInput } from '@potluck/contract/events';
import { sql } from 'kysely';
import type { AuthenticatedSession } from '../../infrastructure/access/authentication';
import { requireEventAccess } from '../../infrastructure/access/event-access';
import type { EventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { insertInvitations } from '../invitations/insert-invitations';
import { notifyInvited } from '../notifications/queueing/notify-guests';
import { createEvent } from './create-event';

/** Creates an event with the items and chosen guests of another, without RSVPs or claims. */
export async function copyEvent(
  context: ServerContext,
  session: AuthenticatedSession,
  sourceEventId: string,
  {
    participantIds = [],
    shouldCopyItems = true,
    shouldSendSms = true,
    ...eventInput
  }: CopyEventInput,
) {
  const caller = { principal: session, eventId: sourceEventId };
  const { actor } = await requireEventAccess(context, caller, 'viewPrivateGuestData');
  const guestIds = participantIds.filter((participantId) => participantId !== actor.id);
  return createEvent(context, session, eventInput, async (command) => {
    if (shouldCopyItems) await copyItems(command, sourceEventId);
    await copyGuests(command, sourceEventId, guestIds, { shouldSendSms });
  });
}

async function copyItems({ transaction, event, actor, now }: EventCommand, sourceEventId: string) {
  await sql`
    insert into item (
      id, event_id, created_by, created_at,
      name, category, quantity_needed, course, unit, serving_count_per_unit
    )
    select gen_random_uuid(), ${event.id}, ${actor.id}, ${now},
      name, category, quantity_needed, course, unit, serving_count_per_unit
    from item where event_id = ${sourceEventId} order by sort_index
  `.execute(transaction);
}

async function copyGuests(
  command: EventCommand,
  sourceEventId: string,
  participantIds: string[],
  deliveryOptions: { shouldSendSms: boolean },
) {
  const guests = await command.transaction
    .selectFrom('participant')
    .select(['phone', 'userId', 'contactName', 'displayName'])
    .where('eventId', '=', sourceEventId)
    .where('id', '=', sql<string>`any(${participantIds}::uuid[])`)
    .where('removedAt', 'is', null)
    .execute();
  const outcomes = await insertInvitations(command, guests, deliveryOptions);

  // An account that joined by a link is invited by its id, so the host never learns its number.
  const accountLinks = guests.flatMap(({ phone, userId }, index) => {
    const participantId = outcomes[index]?.participantId;
    return !phone && userId && participantId ? { participantId, userId } : [];
  });
  if (accountLinks.length === 0) return;
  await sql`
    update participant set user_id = link."userId"
    from json_to_recordset(${JSON.stringify(accountLinks)}) as link ("participantId" uuid, "userId" uuid)
    where id = link."participantId"
      and exists (select from profile where profile.id = link."userId" for key share)
  `.execute(command.transaction);
  await notifyInvited(
    command,
    accountLinks.map(({ participantId }) => participantId),
    deliveryOptions,
  );
}
