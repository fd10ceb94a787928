import dayjs from 'dayjs';

export type EventStatus = 'active' | 'cancelled';
export type EventPhase = 'upcoming' | 'inProgress' | 'past';

/** An event without `endsAt` counts as past this long after `startsAt`. */
export const DEFAULT_EVENT_DURATION_HOURS = 6;

export interface EventTimeRange {
  startsAt: Date | string;
  endsAt: Date | string | null;
}

function getEffectiveEnd({ startsAt, endsAt }: EventTimeRange): Date {
  return endsAt
    ? new Date(endsAt)
    : dayjs(startsAt).add(DEFAULT_EVENT_DURATION_HOURS, 'hour').toDate();
}

export function getEventPhase(event: EventTimeRange, now: Date): EventPhase {
  if (now < new Date(event.startsAt)) return 'upcoming';
  return now < getEffectiveEnd(event) ? 'inProgress' : 'past';
}
