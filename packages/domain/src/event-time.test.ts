import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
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

test("around New Year, the year is that of the event's zone", () => {
  const event = { ...THANKSGIVING, startsAt: '2028-01-01T02:00Z' };
  expect(formatEventStart(event, { ...NEW_YORK, now: new Date('2027-12-01T00:00Z') })).toBe(
    'Fri, Dec 31 · 9:00 PM',
  );
});
