import type { Instant } from './event-time';

/** The fields whose change notifies the guests. */
export interface EventSchedule {
  startsAt: string;
  endsAt: string | null;
  timeZone: string;
  locationText: string;
}

export type ScheduleViolation = 'START_NOT_IN_FUTURE' | 'END_NOT_AFTER_START';

interface ScheduleInput {
  startsAt: Instant;
  endsAt?: Instant | null;
  /** When editing: an event in progress may keep its start. */
  currentStartsAt?: Instant;
}

export function isSameInstant(
  first: Instant | null = null,
  second: Instant | null = null,
): boolean {
  if (first === null || second === null) return first === second;
  return new Date(first).getTime() === new Date(second).getTime();
}

/** Returns the rule that the times violate, or `null`. */
export function checkSchedule(
  { startsAt, endsAt, currentStartsAt }: ScheduleInput,
  now: Date,
): ScheduleViolation | null {
  if (new Date(startsAt) <= now && !isSameInstant(startsAt, currentStartsAt)) {
    return 'START_NOT_IN_FUTURE';
  }
  return endsAt && new Date(endsAt) <= new Date(startsAt) ? 'END_NOT_AFTER_START' : null;
}
