// Zones are converted through `Intl.DateTimeFormat`: dayjs's timezone plugin is wrong on Hermes.

export type Instant = Date | string;

/** A wall-clock time without a zone, as `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
const LOCAL_DATE_TIME_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/;
// Some engines also accept offsets such as `+05:00`, which others then cannot display.
const TIME_ZONE_NAME_PATTERN = /^[a-z][\w+/-]*$/i;
const MAX_CACHED_FORMATTER_COUNT = 500;

const WALL_CLOCK_FORMAT = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
} as const;

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** A zone that is newer than this device's zone data formats as UTC, which keeps the instant right. */
export function getDateTimeFormatter(
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const cachedFormatter = formatterCache.get(cacheKey);
  if (cachedFormatter) return cachedFormatter;
  if (formatterCache.size >= MAX_CACHED_FORMATTER_COUNT) formatterCache.clear();
  const timeZone =
    options.timeZone && !isValidTimeZone(options.timeZone) ? 'UTC' : options.timeZone;
  const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isValidTimeZone(timeZone: string): boolean {
  if (!TIME_ZONE_NAME_PATTERN.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the timestamp at which a UTC clock shows `localDateTime`. */
export function parseAsUtc(localDateTime: LocalDateTime): number {
  return Date.parse(`${localDateTime}:00Z`);
}

function formatAsUtc(timestamp: number): LocalDateTime {
  return new Date(timestamp).toISOString().slice(0, 16);
}

/** Checks the form and the calendar, not whether the time exists in a zone. */
export function isLocalDateTime(text: string): boolean {
  if (!LOCAL_DATE_TIME_PATTERN.test(text)) return false;
  const timestamp = parseAsUtc(text);
  return !Number.isNaN(timestamp) && formatAsUtc(timestamp) === text;
}

/** An undefined `timeZone` is the device's. */
export function convertToLocalDateTime(instant: Instant, timeZone?: string): LocalDateTime {
  const formatter = getDateTimeFormatter('en-US', { ...WALL_CLOCK_FORMAT, timeZone });
  const fields = formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute] = fields.map(Number);
  return formatAsUtc(Date.UTC(year, month - 1, day, hour % 24, minute));
}

export function getUtcOffsetMinutes(instant: Instant, timeZone?: string): number {
  const wallClockTimestamp = parseAsUtc(convertToLocalDateTime(instant, timeZone));
  const utcMinutes = Math.floor(new Date(instant).getTime() / MILLISECONDS_PER_MINUTE);
  return wallClockTimestamp / MILLISECONDS_PER_MINUTE - utcMinutes;
}

/**
 * Returns `null` for a malformed time, and for one that the clocks skip in `timeZone`. A time
 * that occurs twice gives its first occurrence.
 */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): Date | null {
  if (!isLocalDateTime(localDateTime)) return null;
  const wallClockTimestamp = parseAsUtc(localDateTime);
  for (const shiftMs of [-MILLISECONDS_PER_DAY, MILLISECONDS_PER_DAY]) {
    const offsetMinutes = getUtcOffsetMinutes(new Date(wallClockTimestamp + shiftMs), timeZone);
    const candidate = new Date(wallClockTimestamp - offsetMinutes * MILLISECONDS_PER_MINUTE);
    if (convertToLocalDateTime(candidate, timeZone) === localDateTime) return candidate;
  }
  return null;
}

/** Wall-clock arithmetic, which ignores changes of the UTC offset. */
export function addLocalMinutes(localDateTime: LocalDateTime, minuteCount: number): LocalDateTime {
  return formatAsUtc(parseAsUtc(localDateTime) + minuteCount * MILLISECONDS_PER_MINUTE);
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, timeZone?: string): string {
  return convertToLocalDateTime(instant, timeZone).slice(0, 10);
}

export function getLocalYear(instant: Instant, timeZone?: string): number {
  const timestamp = new Date(instant).getTime();
  const earliestYear = new Date(timestamp - MILLISECONDS_PER_DAY).getUTCFullYear();
  // Zones disagree only within a day of New Year, and the conversion is slow.
  if (earliestYear === new Date(timestamp + MILLISECONDS_PER_DAY).getUTCFullYear())
    return earliestYear;
  return Number(convertToLocalDateTime(instant, timeZone).slice(0, 4));
}

/** Counts the midnights in `timeZone` between `start` and `end`; negative when `end` is earlier. */
export function countCalendarDays(start: Instant, end: Instant, timeZone?: string): number {
  const differenceMs =
    Date.parse(getLocalDate(end, timeZone)) - Date.parse(getLocalDate(start, timeZone));
  return differenceMs / MILLISECONDS_PER_DAY;
}
