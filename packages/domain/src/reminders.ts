import dayjs from 'dayjs';
import { convertToLocalDateTime, countCalendarDays, type Instant } from './event-time';
import { MAX_REMINDERS_PER_PARTICIPANT, REMINDER_INTERVAL_HOURS } from './limits';

const EVENT_REMINDER_WINDOW = { startTime: '10:00', endTime: '20:00' };

export type ReminderDenial = 'ALREADY_REMINDED' | 'REMINDER_LIMIT_REACHED';

interface ReminderHistory {
  lastRemindedAt?: Instant | null;
  reminderCount?: number;
}

/** Returns why a pending guest cannot be reminded at `now`, or `null` when they can. */
export function getReminderDenial(
  { lastRemindedAt, reminderCount = 0 }: ReminderHistory,
  now: Date,
): ReminderDenial | null {
  if (lastRemindedAt && dayjs(now).diff(lastRemindedAt, 'hour') < REMINDER_INTERVAL_HOURS) {
    return 'ALREADY_REMINDED';
  }
  return reminderCount >= MAX_REMINDERS_PER_PARTICIPANT ? 'REMINDER_LIMIT_REACHED' : null;
}

/** True in the daytime of the day before `startsAt`, both in the event's zone. */
export function isEventReminderDue(
  { startsAt, timeZone }: { startsAt: Instant; timeZone: string },
  now: Date,
): boolean {
  const localTime = convertToLocalDateTime(now, timeZone).slice(-'HH:mm'.length);
  return (
    countCalendarDays(now, startsAt, timeZone) === 1 &&
    localTime >= EVENT_REMINDER_WINDOW.startTime &&
    localTime < EVENT_REMINDER_WINDOW.endTime
  );
}
