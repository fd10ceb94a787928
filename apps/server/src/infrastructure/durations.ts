export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;

export function getSecondsUntil(instant: Date, now: Date): number {
  return Math.max(0, Math.ceil((instant.getTime() - now.getTime()) / 1000));
}

/** A day is 24 hours here; dayjs's days follow the daylight saving time of the server's zone. */
export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * SECONDS_PER_DAY * 1000);
}
