import {
  countCalendarDays,
  getDateTimeFormatter,
  getLocalYear,
  getUtcOffsetMinutes,
  MILLISECONDS_PER_MINUTE,
  type Instant,
} from './event-time';

export interface EventTime {
  startsAt: Instant;
  endsAt?: Instant | null;
  timeZone: string;
}

export interface TimeFormatOptions {
  /** Defaults to the device's locale. Server code passes one. */
  locale?: string;
  /** The viewer's zone. Defaults to the device's. */
  timeZone?: string;
  /** With `now`, a date in another year shows its year. */
  now?: Date;
  /** Names weekdays and months in full. */
  isLong?: boolean;
}

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
const DAYS_PER_WEEK = 7;

function formatInstant(
  instant: Instant,
  { locale, timeZone }: TimeFormatOptions,
  format: Intl.DateTimeFormatOptions,
): string {
  // ICU versions differ in the kind of space before AM and PM.
  return getDateTimeFormatter(locale, { ...format, timeZone })
    .format(new Date(instant))
    .replace(/\s/g, ' ');
}

function formatZonedTime(instant: Instant, options: TimeFormatOptions): string {
  return formatInstant(instant, options, { ...TIME_FORMAT, timeZoneName: 'short' });
}

function isViewerOffsetEqual({ startsAt, timeZone }: EventTime, options: TimeFormatOptions) {
  return (
    getUtcOffsetMinutes(startsAt, timeZone) === getUtcOffsetMinutes(startsAt, options.timeZone)
  );
}

/** `4:00 PM` */
export function formatTime(instant: Instant, options: TimeFormatOptions = {}): string {
  return formatInstant(instant, options, TIME_FORMAT);
}

/** `Thu, Nov 25`, or `Thursday, November 25` */
export function formatDate(instant: Instant, options: TimeFormatOptions = {}): string {
  const { now, timeZone, isLong } = options;
  const isOtherYear = now && getLocalYear(now, timeZone) !== getLocalYear(instant, timeZone);
  const nameLength = isLong ? 'long' : 'short';
  return formatInstant(instant, options, {
    weekday: nameLength,
    month: nameLength,
    day: 'numeric',
    year: isOtherYear ? 'numeric' : undefined,
  });
}

/** `Thu, Nov 25 · 4:00 PM` */
export function formatDateTime(instant: Instant, options: TimeFormatOptions = {}): string {
  return `${formatDate(instant, options)} · ${formatTime(instant, options)}`;
}

/** `Thu, Nov 25 · 4:00 PM` in the event's zone, which is named when the viewer's clock differs. */
export function formatEventStart(event: EventTime, options: TimeFormatOptions = {}): string {
  return isViewerOffsetEqual(event, options)
    ? formatDateTime(event.startsAt, { ...options, timeZone: event.timeZone })
    : formatEventTimeRange({ ...event, endsAt: null }, options);
}

/** `4:00 PM – 8:00 PM EST` in the event's zone. An end on a later day has its date. */
export function formatEventHours(
  { startsAt, endsAt, timeZone }: EventTime,
  options: TimeFormatOptions = {},
): string {
  const eventOptions = { ...options, timeZone };
  if (!endsAt) return formatZonedTime(startsAt, eventOptions);
  const endText =
    countCalendarDays(startsAt, endsAt, timeZone) === 0
      ? formatZonedTime(endsAt, eventOptions)
      : formatEventTimeRange({ startsAt: endsAt, timeZone }, options);
  return `${formatTime(startsAt, eventOptions)} – ${endText}`;
}

/** `Thu, Nov 25 · 4:00 PM – 8:00 PM EST` in the event's zone. */
export function formatEventTimeRange(event: EventTime, options: TimeFormatOptions = {}): string {
  const dateText = formatDate(event.startsAt, { ...options, timeZone: event.timeZone });
  return `${dateText} · ${formatEventHours(event, options)}`;
}

/** `Friday 6:00 AM your time`, or `null` when the viewer's clock shows the event's own time. */
export function formatViewerTime(event: EventTime, options: TimeFormatOptions = {}): string | null {
  if (isViewerOffsetEqual(event, options)) return null;
  const weekday = formatInstant(event.startsAt, options, { weekday: 'long' });
  return `${weekday} ${formatTime(event.startsAt, options)} your time`;
}

/** `Thu 25 November, 4:00 PM EST` in the event's zone, within GSM-7. */
export function formatEventStartForSms({ startsAt, timeZone }: EventTime): string {
  const options = { locale: 'en-US', timeZone };
  const weekday = formatInstant(startsAt, options, { weekday: 'short' });
  const day = formatInstant(startsAt, options, { day: 'numeric' });
  const month = formatInstant(startsAt, options, { month: 'long' });
  return `${weekday} ${day} ${month}, ${formatZonedTime(startsAt, options)}`;
}

/** `Today`, `Yesterday`, a weekday of the past week, or the date. */
export function formatDayLabel(
  instant: Instant,
  now: Date,
  options: TimeFormatOptions = {},
): string {
  const dayCount = countCalendarDays(instant, now, options.timeZone);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 1 && dayCount < DAYS_PER_WEEK
    ? formatInstant(instant, options, { weekday: 'long' })
    : formatDate(instant, { ...options, now });
}

/** A past instant within a sentence: `just now`, `5 min ago`, `2 h ago`, `yesterday`, `Monday`. */
export function formatRelativeTime(
  instant: Instant,
  now: Date,
  options: TimeFormatOptions = {},
): string {
  const elapsedMs = now.getTime() - new Date(instant).getTime();
  const minuteCount = Math.floor(elapsedMs / MILLISECONDS_PER_MINUTE);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = countCalendarDays(instant, now, options.timeZone);
  if (dayCount === 0 || hourCount < 6) return `${hourCount} h ago`;
  return dayCount === 1 ? 'yesterday' : formatDayLabel(instant, now, options);
}
