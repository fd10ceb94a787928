import type { UpdateEventInput } from '@potluck/contract/events';
import type { EventSchedule } from '@potluck/domain/event-schedule';
import { listScheduleDifferences } from '@potluck/domain/schedule-change';
import type { EventRow } from '../../database/tables/events';
import type { EventCaller } from '../../infrastructure/access/event-access';
import { runEventCommand } from '../../infrastructure/event-command/run-event-command';
import type { ServerContext } from '../../infrastructure/server-context';
import { notifyEventChanged } from '../notifications/queueing/notify-guests';
import { setConfirmedRevision } from './confirm-schedule-change';
import { requireValidSchedule } from './require-valid-schedule';

function buildSchedule(event: EventRow, changes: UpdateEventInput = {}): EventSchedule {
  const endsAt = changes.endsAt === undefined ? event.endsAt : changes.endsAt;
  return {
    startsAt: new Date(changes.startsAt ?? event.startsAt).toISOString(),
    endsAt: endsAt && new Date(endsAt).toISOString(),
    timeZone: changes.timeZone ?? event.timeZone,
    locationText: changes.locationText ?? event.locationText,
  };
}

/** RSVPs and claims remain. A change of time or location asks the guests to confirm it. */
export function updateEvent(context: ServerContext, caller: EventCaller, input: UpdateEventInput) {
  return runEventCommand(
    context,
    caller,
    { action: 'editEvent', changedResourceTypes: ['event'] },
    async (command) => {
      const { transaction, event, now } = command;
      const previousSchedule = buildSchedule(event);
      const schedule = buildSchedule(event, input);
      requireValidSchedule({ ...schedule, currentStartsAt: event.startsAt }, now);

      const isRescheduled = listScheduleDifferences(previousSchedule, schedule).length > 0;
      const scheduleRevision = event.scheduleRevision + 1;
      await transaction
        .updateTable('event')
        .set({
          ...schedule,
          name: input.name ?? event.name,
          description: input.description ?? event.description,
          coverTheme: input.coverTheme ?? event.coverTheme,
          startsAt: new Date(schedule.startsAt),
          endsAt: schedule.endsAt ? new Date(schedule.endsAt) : null,
          updatedAt: now,
          ...(isRescheduled && { scheduleRevision, previousSchedule }),
        })
        .where('id', '=', event.id)
        .execute();
      if (!isRescheduled) return;

      await setConfirmedRevision(command, scheduleRevision);
      await notifyEventChanged(command, { previousSchedule, schedule });
    },
  );
}
