import {
  addLocalMinutes,
  isLocalDateTime,
  MINUTES_PER_DAY,
  parseAsUtc,
  type LocalDateTime,
} from './event-time';

const WEEKDAY_NAMES = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
const SATURDAY_INDEX = 6;
const MONTHLY_PATTERN = /\b(monthly|(each|every|once a|of the) month)\b/i;
export const DEFAULT_START_TIME = '18:00';
const NAME_PATTERNS: [startTime: string, RegExp][] = [
  ['09:00', /\b(breakfast|morning)\b/],
  ['11:00', /\bbrunch\b/],
  ['12:30', /\b(lunch|picnic)/],
  ['15:00', /\b(afternoon|tea)\b/],
  ['19:00', /\b(drinks|cocktails?)\b|night\b/],
];

function getWeekdayIndex(localDateTime: LocalDateTime): number {
  return new Date(parseAsUtc(localDateTime)).getUTCDay();
}

/** Returns the first `time` on the given weekday after the day of `reference`. */
function findNextWeekday(reference: LocalDateTime, weekdayIndex: number, time: string) {
  const dayCount = ((weekdayIndex - getWeekdayIndex(reference) + 6) % 7) + 1;
  return addLocalMinutes(`${reference.slice(0, 10)}T${time}`, dayCount * MINUTES_PER_DAY);
}

/** "Sunday brunch" starts next Sunday at 11:00. The default is next Saturday at 18:00. */
export function suggestStart(eventName: string, localNow: LocalDateTime): LocalDateTime {
  const name = eventName.toLowerCase();
  const time = NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? DEFAULT_START_TIME;
  const startToday = `${localNow.slice(0, 10)}T${time}`;
  if (/\b(today|tonight)\b/.test(name) && startToday > localNow) return startToday;
  const weekdayIndex = WEEKDAY_NAMES.findIndex((weekdayName) => name.includes(weekdayName));
  return findNextWeekday(localNow, weekdayIndex < 0 ? SATURDAY_INDEX : weekdayIndex, time);
}

/** Counts from 0. A fifth weekday counts as the fourth, which every month has. */
function getWeekOfMonth(localDateTime: LocalDateTime): number {
  return Math.min(Math.floor((Number(localDateTime.slice(8, 10)) - 1) / 7), 3);
}

/**
 * The same weekday and time as `previousStart`, after both it and today. If `eventText` calls the
 * event monthly, a second Saturday repeats on the second Saturday of a later month.
 */
export function suggestRepeatStart(
  previousStart: LocalDateTime,
  localNow: LocalDateTime,
  eventText = '',
): LocalDateTime {
  const isMonthly = MONTHLY_PATTERN.test(eventText);
  const isMonthlyRepeat = (candidate: LocalDateTime) =>
    candidate.slice(0, 7) !== previousStart.slice(0, 7) &&
    getWeekOfMonth(candidate) === getWeekOfMonth(previousStart);

  let start = previousStart > localNow ? previousStart : localNow;
  do {
    start = findNextWeekday(start, getWeekdayIndex(previousStart), previousStart.slice(11));
  } while (isMonthly && isLocalDateTime(start) && !isMonthlyRepeat(start));
  return start;
}
