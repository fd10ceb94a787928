import type { TimeFormatOptions } from '@potluck/domain/event-time-format';
import type { FastifyRequest } from 'fastify';
import { createInlineSource } from '../document/inline-source';

const DEFAULT_LOCALE = 'en-US';
const LOCALE_PATTERN = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2})?\b/i;

export function getTimeFormatOptions(request: FastifyRequest, now: Date): TimeFormatOptions {
  const requestedLocale = LOCALE_PATTERN.exec(request.headers['accept-language'] ?? '')?.[0];
  return { locale: requestedLocale ?? DEFAULT_LOCALE, now, isLong: true };
}

/** A request does not carry the viewer's time zone, so the browser fills in `#viewer-time`. */
export const VIEWER_TIME_SCRIPT = createInlineSource(`
const element = document.getElementById('viewer-time');
const formatStart = (timeZone) => new Date(element.dateTime).toLocaleString([], { weekday: 'long', hour: 'numeric', minute: '2-digit', timeZone });
if (formatStart() !== formatStart(element.dataset.timeZone)) element.textContent = formatStart() + ' your time';
`);
