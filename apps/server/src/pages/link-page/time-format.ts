import { getUtcOffsetMinutes } from '@potluck/domain/event-time';
import {
  formatEventTimeRange,
  type EventTime,
  type TimeFormatOptions,
} from '@potluck/domain/event-time-format';
import type { FastifyRequest } from 'fastify';
import { createInlineSource } from '../document/inline-source';

const DEFAULT_LOCALE = 'en-US';
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2})?\b/i;

export function getTimeFormatOptions(request: FastifyRequest, now: Date): TimeFormatOptions {
  const requestedLocale = LOCALE_PATTERN.exec(request.headers['accept-language'] ?? '')?.[0];
  return { locale: requestedLocale ?? DEFAULT_LOCALE, now, isLong: true };
}

export interface TimeView {
  now: Date;
  timeFormatOptions: TimeFormatOptions;
  /** The event's date and hours. */
  timeText: string;
  /** The offset of the event's zone at its start. */
  utcOffsetMinutes: number;
}

export function createTimeView(request: FastifyRequest, event: EventTime, now: Date): TimeView {
  const timeFormatOptions = getTimeFormatOptions(request, now);
  return {
    now,
    timeFormatOptions,
    timeText: formatEventTimeRange(event, timeFormatOptions),
    utcOffsetMinutes: getUtcOffsetMinutes(event.startsAt, event.timeZone),
  };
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
