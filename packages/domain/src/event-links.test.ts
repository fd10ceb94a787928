import { expect, test } from 'vitest';
import { buildDirectionsUrl, buildGoogleCalendarUrl } from './event-links';

test('calendar and directions URLs keep user text inside its parameter', () => {
  const event = {
    startsAt: '2027-11-25T21:00:00Z',
    timeZone: 'America/New_York',
    name: 'Mac & cheese #1',
    description: `<b>${'🥧'.repeat(1997)}`,
    locationText: '1 Main St&x=1',
  };
  const calendarUrl = buildGoogleCalendarUrl(event);
  expect(Object.fromEntries(new URL(calendarUrl).searchParams)).toMatchObject({
    text: event.name,
    location: event.locationText,
    dates: '20271125T210000Z/20271126T000000Z',
    details: expect.stringMatching(/^&lt;b>🥧/u),
  });
  expect(calendarUrl.length).toBeLessThan(8000);
  const directionsUrl = new URL(buildDirectionsUrl(event.locationText));
  expect(directionsUrl.searchParams.get('destination')).toBe(event.locationText);
});
