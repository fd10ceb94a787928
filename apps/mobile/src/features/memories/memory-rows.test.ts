import { expect, test } from 'vitest';
import { buildMemoryRows } from './memory-rows';

function createEvent(id, startsAt, timeZone = 'UTC') {
  return { id, startsAt, timeZone, photoCount: 2 };
}

test("groups by the year in each event's time zone", () => {
  const rows = buildMemoryRows([
    createEvent('losAngeles', '2027-01-01T05:00:00Z', 'America/Los_Angeles'),
    createEvent('auckland', '2026-12-31T23:00:00Z', 'Pacific/Auckland'),
    createEvent('london', '2026-12-31T20:00:00Z', 'Europe/London'),
  ]);
  expect(rows.map(({ key }) => key)).toEqual(['2027', 'auckland', '2026', 'losAngeles', 'london']);
  expect(rows[2]).toMatchObject({ eventCount: 2, photoCount: 4 });
});

test.each([0, 1, 2, 3, 4, 5, 6])('lays out %i events once each and in order', (eventCount) => {
  const events = Array.from({ length: eventCount }, (_element, index) =>
    createEvent(`event-${index}`, '2026-06-01T12:00:00Z'),
  );
  expect(buildMemoryRows(events).flatMap((row) => row.events ?? row.event ?? [])).toEqual(events);
});
