import { getLocalYear, getUtcOffsetMinutes } from '@potluck/domain/event-time';
import {
  formatEventTimeRange,
  type EventTime,
  type TimeFormatOptions,
} from '@potluck/domain/event-time-format';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { createInlineSource } from '../document/inline-source';

const DEFAULT_LOCALE = 'en-US';
const MAX_CACHED_TIME_COUNT = 5000;
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2})?\b/i;

export function getTimeFormatOptions(request: FastifyRequest, now: Date): TimeFormatOptions {
  const requestedLocale = LOCALE_PATTERN.exec(request.headers['accept-language'] ?? '')?.[0];
  return { locale: requestedLocale ?? DEFAULT_LOCALE, now, isLong: true };
}

interface FormattedEventTime {
  /** The event's date and hours. */
  timeText: string;
  /** The offset of the event's zone at its start. */
  utcOffsetMinutes: number;
}

export interface TimeView extends FormattedEventTime {
  now: Date;
  timeFormatOptions: TimeFormatOptions;
}

// `Intl` is slow, and the guests of an event mostly share a locale.
const formattedTimes = new LRUCache<string, FormattedEventTime>({ max: MAX_CACHED_TIME_COUNT });

export function createTimeView(request: FastifyRequest, event: EventTime, now: Date): TimeView {
  const { startsAt, endsAt, timeZone } = event;
  const timeFormatOptions = getTimeFormatOptions(request, now);
  const currentYear = getLocalYear(now, timeZone);
  const key = JSON.stringify([startsAt, endsAt, timeZone, timeFormatOptions.locale, currentYear]);
  const formattedTime = formattedTimes.get(key) ?? {
    timeText: formatEventTimeRange(event, timeFormatOptions),
    utcOffsetMinutes: getUtcOffsetMinutes(startsAt, timeZone),
  };
  formattedTimes.set(key, formattedTime);
  return { now, timeFormatOptions, ...formattedTime };
}

/**
 * A request does not carry the viewer's time zone, so the browser fills in `#viewer-time`. It
 * compares offsets first, because the first use of `Intl` costs more than the page's layout.
 */
export const VIEWER_TIME_SCRIPT = createInlineSource(`
const element = document.getElementById('viewer-time');
const start = new Date(element.dateTime);
if (-start.getTimezoneOffset() !== Number(element.dataset.utcOffset)) element.textContent = start.toLocaleString([], { weekday: 'long', hour: 'numeric', minute: '2-digit' }) + ' your time';
`);
