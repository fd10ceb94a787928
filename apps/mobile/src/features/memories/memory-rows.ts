import type { EventSummary } from '@potluck/contract/events';
import { getLocalYear } from '@potluck/domain/event-time';
import { groupByKey } from '@potluck/domain/group-by-key';

export interface YearRow {
  type: 'year';
  key: string;
  year: number;
  eventCount: number;
  photoCount: number;
}

export type MemoryRow =
  | YearRow
  | { type: 'featured'; key: string; event: EventSummary }
  | { type: 'pair'; key: string; events: EventSummary[] };

const EVENTS_PER_PATTERN = 3;

/** Alternates one wide card with a pair of small ones, and never leaves half a row empty. */
function buildEventRows(events: EventSummary[]): MemoryRow[] {
  const rows: MemoryRow[] = [];
  for (let index = 0; index < events.length; index += EVENTS_PER_PATTERN) {
    const [firstEvent, secondEvent, thirdEvent] = events.slice(index, index + EVENTS_PER_PATTERN);
    if (firstEvent) rows.push({ type: 'featured', key: firstEvent.id, event: firstEvent });
    if (!secondEvent) break;
    rows.push(
      thirdEvent
        ? { type: 'pair', key: secondEvent.id, events: [secondEvent, thirdEvent] }
        : { type: 'featured', key: secondEvent.id, event: secondEvent },
    );
  }
  return rows;
}

/** Groups `events`, which are sorted latest first, by the year in each event's own time zone. */
export function buildMemoryRows(events: EventSummary[]): MemoryRow[] {
  const eventsByYear = groupByKey(events, (event) => getLocalYear(event.startsAt, event.timeZone));
  return [...eventsByYear]
    .sort(([leftYear], [rightYear]) => rightYear - leftYear)
    .flatMap(([year, yearEvents]): MemoryRow[] => [
      {
        type: 'year',
        key: String(year),
        year,
        eventCount: yearEvents.length,
        photoCount: yearEvents.reduce((sum, event) => sum + event.photoCount, 0),
      },
      ...buildEventRows(yearEvents),
    ]);
}
