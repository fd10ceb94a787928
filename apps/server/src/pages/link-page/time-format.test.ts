import { expect, test } from 'vitest';
import { createTimeView } from './time-format';

function getTimeText({ locale = 'en-US', now = '2027-01-01T05:00:00Z', ...eventFields }) {
  const event = { startsAt: '2027-03-06T23:00:00Z', timeZone: 'America/New_York', ...eventFields };
  return createTimeView({ headers: { 'accept-language': locale } }, event, new Date(now)).timeText;
}

test.each([
  [{ startsAt: '2027-03-06T22:00:00Z' }, '5:00 PM EST'],
  [{ endsAt: '2027-03-07T02:00:00Z' }, '6:00 PM – 9:00 PM EST'],
  [{ timeZone: 'America/Chicago' }, '5:00 PM CST'],
  [{ locale: 'de' }, '6. März'],
  [{ now: '2027-01-01T04:59:00Z' }, 'March 6, 2027'],
])('a cached time text is not used for %j', (overrides, expectedText) => {
  expect(getTimeText({})).toBe('Saturday, March 6 · 6:00 PM EST');
  expect(getTimeText(overrides)).toContain(expectedText);
});
