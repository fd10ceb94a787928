import { getCalendarEnd } from '@potluck/domain/event-links';
import type { FastifyReply } from 'fastify';
import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { EventCaller } from '../../infrastructure/access/event-access';
import type { ServerContext } from '../../infrastructure/server-context';
import { getEventDetail } from '../event-detail/get-event-detail';

// RFC 5545 has no escape for control characters other than tab and line feed.
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\n])\p{Cc}/gu, '');
}

/** The file holds no link token, because people share their calendars. */
export async function sendCalendarFile(
  context: ServerContext,
  caller: EventCaller,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { event, eventVersion } = await getEventDetail(context, caller);
  const calendar = new ICalCalendar({
    prodId: { company: 'Potluck', product: 'Potluck', language: 'EN' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    // With the same UID and a higher SEQUENCE, a second import updates the first entry.
    id: event.id,
    sequence: eventVersion,
    stamp: context.clock.getNow(),
    start: new Date(event.startsAt),
    end: getCalendarEnd(event),
    summary: removeControlCharacters(event.name),
    description: removeControlCharacters(event.description) || null,
    location: removeControlCharacters(event.locationText) || null,
    url: `${context.config.publicUrl}/events/${event.id}`,
    status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return reply
    .type('text/calendar; charset=utf-8')
    .header('content-disposition', 'attachment')
    .send(`${calendar.toString()}\r\n`);
}
