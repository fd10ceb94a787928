import { ApiError } from '@potluck/contract/errors';
import { checkSchedule, type ScheduleViolation } from '@potluck/domain/event-schedule';

const VIOLATION_MESSAGES: Record<ScheduleViolation, string> = {
  START_NOT_IN_FUTURE: 'startsAt must be later than the current time',
  END_NOT_AFTER_START: 'endsAt must be later than startsAt',
};

export function requireValidSchedule(...parameters: Parameters<typeof checkSchedule>): void {
  const violation = checkSchedule(...parameters);
  if (violation) throw new ApiError(violation, VIOLATION_MESSAGES[violation]);
}
