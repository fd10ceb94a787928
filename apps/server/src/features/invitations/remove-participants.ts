import { ApiError } from '@potluck/contract/errors';
import { sql } from 'kysely';
import type { ParticipantRow } from '../../database/tables/events';
import {
  requireParticipant,
  requirePermission,
  type EventCaller,
} from '../../infrastructure/access/event-access';
import { buildParticipantChange } from '../../infrastructure/changes/change';
import {
  runEventCommand,
  type EventCommand,
  type EventCommandOptions,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';

const REMOVAL_OPTIONS: EventCommandOptions = {
  action: 'manageGuests',
  changedResourceTypes: ['participants', 'items'],
};

/** Releases claims, revokes links and ends access. The rows stay as authors of messages and photos. */
export async function markParticipantsRemoved(
  command: EventCommand,
  participants: Pick<ParticipantRow, 'id' | 'role' | 'userId'>[],
): Promise<void> {
  const { transaction, event, now } = command;
  if (participants.some(({ role }) => role === 'host')) {
    throw new ApiError('FORBIDDEN', 'a participant with role host cannot be removed');
  }
  if (participants.some(({ role }) => role === 'cohost')) requirePermission('manageRoles', command);

  const participantIds = participants.map(({ id }) => id);
  await sql`
    with released_claim as (
      delete from item_claim where participant_id = any(${participantIds}::uuid[])
    )
    update participant
    set removed_at = ${now}, role = 'guest', sms_link_token = null, shared_link_token = null,
      dietary_need_counts = '{}', dietary_note = ''
    where id = any(${participantIds}::uuid[])
  `.execute(transaction);

  for (const participant of participants) {
    command.publishAfterCommit(buildParticipantChange('accessEnded', event, participant));
  }
}

export function removeParticipant(
  context: ServerContext,
  caller: EventCaller,
  participantId: string,
) {
  return runEventCommand(context, caller, REMOVAL_OPTIONS, async (command) => {
    const participant = await requireParticipant(command.transaction, command, participantId);
    await markParticipantsRemoved(command, [participant]);
  });
}

/** A participant whom another host has just removed is accepted; an id of another event is not. */
export function removeParticipants(
  context: ServerContext,
  caller: EventCaller,
  participantIds: string[],
) {
  return runEventCommand(context, caller, REMOVAL_OPTIONS, async (command) => {
    const participants = await command.transaction
      .selectFrom('participant')
      .select(['id', 'role', 'userId', 'removedAt'])
      .where('eventId', '=', command.event.id)
      .where('id', '=', sql<string>`any(${participantIds})`)
      .execute();
    if (participants.length < new Set(participantIds).size) {
      throw new ApiError(
        'NOT_FOUND',
        `participantIds has an id that is not in event ${command.event.id}`,
      );
    }
    await markParticipantsRemoved(
      command,
      participants.filter(({ removedAt }) => !removedAt),
    );
  });
}
