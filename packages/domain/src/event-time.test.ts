import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { suggestCoverTheme } from './cover-theme';
import { buildDirectionsUrl, buildGoogleCalendarUrl } from './event-links';
import { suggestRepeatStart, suggestStart } from './event-start-suggestion';
import { convertToInstant, convertToLocalDateTime, isValidTimeZone } from './event-time';
import {
  formatDayLabel,
  formatEventStart,
  formatEventStartForSms,
  formatEventTimeRange,
  formatRelativeTime,
  formatViewerTime,
} from './event-time-format';

const NEW_YORK = { locale: 'en-US', timeZone: 'America/New_York' };
const THANKSGIVING = { startsAt: '2027-11-25T21:00:00Z', timeZone: 'America/New_York' };

test.each([
  ['2027-10-31T18:00', 'America/Los_Angeles', '2027-11-01T01:00:00.000Z'],
  ['2027-06-01T00:00', 'Asia/Kathmandu', '2027-05-31T18:15:00.000Z'],
  ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00:00.000Z'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['2027-03-14T02:30', 'America/New_York', undefined],
  ['2027-10-03T02:15', 'Australia/Lord_Howe', undefined],
  ['2027-02-30T12:00', 'UTC', undefined],
  ['T18:00', 'UTC', undefined],
])('%s in %s converts to %s', (localDateTime, timeZone, expectedInstant) => {
  expect(convertToInstant(localDateTime, timeZone)?.toISOString()).toBe(expectedInstant);
});

test('every instant converts to a local time and back, or to its first occurrence', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.integer({ min: 29_000_000, max: 33_000_000 }),
      fastCheck.constantFrom('America/St_Johns', 'Europe/London', 'Pacific/Chatham', 'Etc/GMT+12'),
      (epochMinutes, timeZone) => {
        const localDateTime = convertToLocalDateTime(new Date(epochMinutes * 60_000), timeZone);
        const actualMinutes = convertToInstant(localDateTime, timeZone).getTime() / 60_000;
        expect([0, 60]).toContain(epochMinutes - actualMinutes);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('only IANA names are time zones', () => {
  const candidates = ['Europe/Paris', 'UTC', '+05:00', 'Mars/Olympus', ''];
  expect(candidates.filter(isValidTimeZone)).toEqual(['Europe/Paris', 'UTC']);
});

test('list, header and SMS use the date in the zone of the event', () => {
  const event = { startsAt: '2027-11-01T01:00:00Z', timeZone: 'America/Los_Angeles' };
  const options = { locale: 'en-GB', timeZone: 'UTC' };
  expect(formatEventStart(event, options)).toContain('31 Oct · 18:00');
  expect(formatEventTimeRange(event, { ...options, isLong: true })).toContain('31 October');
  expect(formatEventStartForSms(event)).toBe('Sun 31 October, 6:00 PM PDT');
});

test('a viewer in another zone gets the zone name and their own time', () => {
  const tokyo = { locale: 'en-US', timeZone: 'Asia/Tokyo' };
  expect(formatEventStart(THANKSGIVING, tokyo)).toBe('Thu, Nov 25 · 4:00 PM EST');
  expect(formatViewerTime(THANKSGIVING, tokyo)).toBe('Friday 6:00 AM your time');

  const toronto = { locale: 'en-US', timeZone: 'America/Toronto' };
  expect(formatEventStart(THANKSGIVING, toronto)).toBe('Thu, Nov 25 · 4:00 PM');
  expect(formatViewerTime(THANKSGIVING, toronto)).toBeNull();
});

test('an event in a zone that the device lacks shows in UTC, with the time of the viewer', () => {
  const event = { ...THANKSGIVING, timeZone: 'America/Future_City' };
  expect(formatEventStart(event, NEW_YORK)).toBe('Thu, Nov 25 · 9:00 PM UTC');
  expect(formatViewerTime(event, NEW_YORK)).toBe('Thursday 4:00 PM your time');
});

test('a range repeats the date only for another day, and the year only for another year', () => {
  expect(formatEventTimeRange({ ...THANKSGIVING, endsAt: '2027-11-26T01:00Z' }, NEW_YORK)).toBe(
    'Thu, Nov 25 · 4:00 PM – 8:00 PM EST',
  );
  expect(formatEventTimeRange({ ...THANKSGIVING, endsAt: '2027-11-26T06:00Z' }, NEW_YORK)).toBe(
    'Thu, Nov 25 · 4:00 PM – Fri, Nov 26 · 1:00 AM EST',
  );
  expect(formatEventStart(THANKSGIVING, { ...NEW_YORK, now: new Date('2026-12-01T00:00Z') })).toBe(
    'Thu, Nov 25, 2027 · 4:00 PM',
  );
});

test.each([
  ['2027-11-25T21:00:30Z', 'just now', 'Today'],
  ['2027-11-25T20:55:00Z', '5 min ago', 'Today'],
  ['2027-11-25T05:00:00Z', '16 h ago', 'Today'],
  ['2027-11-25T04:59:00Z', 'yesterday', 'Yesterday'],
  ['2027-11-22T15:00:00Z', 'Monday', 'Monday'],
  ['2027-11-18T15:00:00Z', 'Thu, Nov 18', 'Thu, Nov 18'],
])('%s reads as "%s" and "%s"', (instant, expectedRelativeTime, expectedDayLabel) => {
  const now = new Date(THANKSGIVING.startsAt);
  expect(formatRelativeTime(instant, now, NEW_YORK)).toBe(expectedRelativeTime);
  expect(formatDayLabel(instant, now, NEW_YORK)).toBe(expectedDayLabel);
});

test('calendar and directions URLs keep user text inside its parameter', () => {
  const event = {
    ...THANKSGIVING,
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

test.each([
  ['Friendsgiving', 'harvest'],
  ['Saturday Supper', 'citrus'],
  ['Pie Swap', 'gingham'],
  ['Rooftop New Year', 'stringLights'],
  ['Mei’s BIRTHDAY dinner', 'birthday'],
  ['Memorial Day cookout', 'barbecue'],
  ['Memorial lunch for June', 'plain'],
  ['Team meeting', 'plain'],
])('the name "%s" preselects the cover %s', (eventName, expectedTheme) => {
  expect(suggestCoverTheme(eventName)).toBe(expectedTheme);
});

test.each([
  ['Friendsgiving', '2027-06-01T12:00', '2027-06-05T18:00'],
  ['Friendsgiving', '2027-06-05T12:00', '2027-06-12T18:00'],
  ['Sunday Brunch', '2027-06-01T12:00', '2027-06-06T11:00'],
  ['Drinks tonight', '2027-06-01T12:00', '2027-06-01T19:00'],
])('"%s", created at %s, is proposed for %s', (eventName, localNow, expectedStart) => {
  expect(suggestStart(eventName, localNow)).toBe(expectedStart);
});

test('a repeated event keeps its weekday and time, after both today and the original', () => {
  expect(suggestRepeatStart('2027-05-06T18:30', '2027-06-01T12:00')).toBe('2027-06-03T18:30');
  expect(suggestRepeatStart('2027-07-01T18:30', '2027-06-01T12:00')).toBe('2027-07-08T18:30');
});

test.each([
  ['2027-01-09T18:00', '2027-01-10T12:00', '2027-02-13T18:00'],
  ['2027-01-09T18:00', '2027-02-20T12:00', '2027-03-13T18:00'],
  ['2027-01-23T18:00', '2027-01-01T12:00', '2027-02-27T18:00'],
  ['2027-01-30T18:00', '2027-01-01T12:00', '2027-02-27T18:00'],
])(
  'a monthly event of %s, repeated on %s, starts at %s',
  (previousStart, localNow, expectedStart) => {
    expect(suggestRepeatStart(previousStart, localNow, 'Monthly hall potluck')).toBe(expectedStart);
  },
);
