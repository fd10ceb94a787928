import { ApiError } from '@potluck/contract/errors';
import { MAX_REMINDERS_PER_PARTICIPANT, REMINDER_INTERVAL_HOURS } from '@potluck/domain/limits';
import { getReminderDenial, type ReminderDenial } from '@potluck/domain/reminders';
import { sql } from 'kysely';
import { requireParticipant, type EventCaller } from '../../infrastructure/access/event-access';
import {
  runEventCommand,
  type EventCommand,
} from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { queueGuestNotifications } from '../notifications/queueing/queue-guest-notifications';
import { IS_REACHABLE_SQL } from '../notifications/queueing/recipient-expressions';

async function listPendingGuests(command: EventCommand, participantId?: string) {
  const query = command.transaction
    .selectFrom('participant')
    .select(['id', 'lastRemindedAt', 'reminderCount'])
    .where('eventId', '=', command.event.id)
    .where('rsvp', '=', 'pending')
    .where('id', '<>', command.actor.id)
    .where(IS_REACHABLE_SQL);
  if (!participantId) return query.execute();
  const { id } = await requireParticipant(command.transaction, command, participantId);
  return query.where('id', '=', id).execute();
}

function createDenialError(denials: (ReminderDenial | null)[]): ApiError {
  return denials.includes('ALREADY_REMINDED')
    ? new ApiError(
        'ALREADY_REMINDED',
        `lastRemindedAt is less than ${REMINDER_INTERVAL_HOURS} hours ago`,
      )
    : new ApiError(
        'REMINDER_LIMIT_REACHED',
        `reminderCount is limited to ${MAX_REMINDERS_PER_PARTICIPANT}`,
        { limit: MAX_REMINDERS_PER_PARTICIPANT },
      );
}

/**
 * Reminds the guest `participantId`, or else every pending guest who is due. It fails only if there
 * are pending guests with a number or an account, and none of them is due.
 */
export function sendReminders(context: ServerContext, caller: EventCaller, participantId?: string) {
  return runEventCommand(
    context,
    caller,
    { action: 'remindGuests', changedResourceTypes: ['participants'] },
    async (command) => {
      const { transaction, actor, now } = command;
      const guests = await listPendingGuests(command, participantId);
      if (guests.length === 0) return { remindedCount: 0 };

      const denials = guests.map((guest) => getReminderDenial(guest, now));
      const dueIds = guests.filter((_guest, index) => !denials[index]).map(({ id }) => id);
      if (dueIds.length === 0) throw createDenialError(denials);

      const recipientCondition = sql`participant.id = any(${dueIds}::uuid[])`;
      // The notification stores the previous `lastRemindedAt`, so it precedes the update.
      await queueGuestNotifications(command, {
        type: 'invite-reminder',
        recipientCondition,
        actorId: actor.id,
      });
      await sql`
        update participant set last_reminded_at = ${now}, reminder_count = reminder_count + 1
        where ${recipientCondition}
      `.execute(transaction);
      return { remindedCount: dueIds.length };
    },
  );
}
