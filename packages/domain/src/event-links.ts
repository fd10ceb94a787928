import type { EventTime } from './event-time-format';
import { MILLISECONDS_PER_MINUTE, type Instant } from './event-time';

const DEFAULT_CALENDAR_DURATION_MINUTES = 180;
// Google refuses URLs beyond about 8 kB, and one character can take 12 bytes when encoded.
const MAX_URL_DESCRIPTION_LENGTH = 300;

interface CalendarEvent extends EventTime {
  name: string;
  description: string;
  locationText: string;
}

/** A calendar entry needs an end, also when the event has none. */
export function getCalendarEnd({ startsAt, endsAt }: EventTime): Date {
  const defaultDurationMs = DEFAULT_CALENDAR_DURATION_MINUTES * MILLISECONDS_PER_MINUTE;
  return new Date(endsAt ?? new Date(startsAt).getTime() + defaultDurationMs);
}

function formatCompactInstant(instant: Instant): string {
  return new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');
}

export function buildGoogleCalendarUrl(event: CalendarEvent): string {
  const characters = Array.from(event.description);
  const query = new URLSearchParams({
    action: 'TEMPLATE',
    text: event.name,
    dates: [event.startsAt, getCalendarEnd(event)].map(formatCompactInstant).join('/'),
    ctz: event.timeZone,
    location: event.locationText,
    // Google Calendar renders `details` as HTML.
    details: (characters.length > MAX_URL_DESCRIPTION_LENGTH
      ? `${characters.slice(0, MAX_URL_DESCRIPTION_LENGTH).join('')}…`
      : event.description
    ).replace(/</g, '&lt;'),
  });
  return `https://calendar.google.com/calendar/render?${query.toString()}`;
}

export function buildDirectionsUrl(
  locationText: string,
  mapProvider: 'google' | 'apple' = 'google',
): string {
  const destination = encodeURIComponent(locationText);
  return mapProvider === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
