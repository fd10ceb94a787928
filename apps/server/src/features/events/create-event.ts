import { ApiError } from '@potluck/contract/errors';
import type { CreateEventInput } from '@potluck/contract/events';
import { suggestCoverTheme } from '@potluck/domain/cover-theme';
import { sql } from 'kysely';
import type { EventRow, ParticipantRow } from '../../database/tables/events';
import { getPermissionSubject } from '../../infrastructure/access/event-access';
import { generatePersonalLinkTokens } from '../../infrastructure/access/link-token';
import type { EventCommand } from '../../infrastructure/event-command/run-event-command';
import { runTransaction, type TransactionScope } from '../../infrastructure/run-transaction';
import type { ServerContext } from '../../infrastructure/server-context';
import { lockProfile } from '../profile/get-profile';
import { requireValidSchedule } from './require-valid-schedule';

/** For an account that has not finished Profile setup. */
const DEFAULT_HOST_NAME = 'Host';

/**
 * The same host repeating an `id` gets the stored event, so a lost response can be retried.
 * `populateEvent` runs as the host, in the transaction that inserts the event.
 */
export function createEvent(
  context: ServerContext,
  { userId }: { userId: string },
  input: CreateEventInput,
  populateEvent?: (command: EventCommand) => Promise<void>,
) {
  return runTransaction(context, async (scope) => {
    const { phone, displayName, avatarId } = await lockProfile(scope.transaction, userId, 'share');
    const existingEvent = await findOwnEvent(scope, userId, input.id);
    if (existingEvent) return existingEvent;

    requireValidSchedule(input, scope.now);
    const event = await insertEvent(scope, userId, input);
    const actor = await insertHost(scope, event, { phone, displayName, avatarId });
    const subject = getPermissionSubject(actor, { type: 'session' });
    await populateEvent?.({ ...scope, event, actor, subject });

    const result = { eventId: event.id, eventVersion: event.version };
    scope.publishAfterCommit({ type: 'eventChanged', ...result, changedResourceTypes: ['event'] });
    return result;
  });
}

async function findOwnEvent({ transaction }: TransactionScope, userId: string, eventId: string) {
  // There is no row to lock yet, and simultaneous requests with one id must not both insert.
  await sql`select pg_advisory_xact_lock(hashtext(${eventId}))`.execute(transaction);
  const event = await transaction
    .selectFrom('event')
    .select(['hostId', 'version'])
    .where('id', '=', eventId)
    .executeTakeFirst();
  if (event && event.hostId !== userId) {
    throw new ApiError('ID_CONFLICT', `event id ${eventId} is in use`);
  }
  return event && { eventId, eventVersion: event.version };
}

function insertEvent(
  { transaction, now }: TransactionScope,
  hostId: string,
  input: CreateEventInput,
): Promise<EventRow> {
  return transaction
    .insertInto('event')
    .values({
      id: input.id,
      hostId,
      name: input.name,
      description: input.description ?? '',
      locationText: input.locationText ?? '',
      startsAt: new Date(input.startsAt),
      endsAt: input.endsAt ? new Date(input.endsAt) : null,
      timeZone: input.timeZone,
      coverTheme: input.coverTheme ?? suggestCoverTheme(input.name),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function insertHost(
  { transaction, now }: TransactionScope,
  event: EventRow,
  profile: Pick<ParticipantRow, 'phone' | 'displayName' | 'avatarId'>,
): Promise<ParticipantRow> {
  return transaction
    .insertInto('participant')
    .values({
      ...profile,
      ...generatePersonalLinkTokens(),
      eventId: event.id,
      userId: event.hostId,
      displayName: profile.displayName ?? DEFAULT_HOST_NAME,
      role: 'host',
      rsvp: 'going',
      hasAccountActed: true,
      respondedAt: now,
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
