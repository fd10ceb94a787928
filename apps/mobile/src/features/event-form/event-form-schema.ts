import { ApiError } from '@potluck/contract/errors';
import { copyEventSchema } from '@potluck/contract/events';
import { checkSchedule } from '@potluck/domain/event-schedule';
import { convertToInstant, isLocalDateTime, type LocalDateTime } from '@potluck/domain/event-time';
import { string, type InferType, type TestConfig } from 'yup';
import { USER_MESSAGE_ERROR_TYPE } from '../../ui/forms/field-error-message';
import { getErrorMessage } from '../session/errors/error-messages';

interface LocalTimes {
  localStart: LocalDateTime;
  localEnd: LocalDateTime | null;
  timeZone: string;
}

export interface EventFormContext {
  /** The stored start of the event that is being edited. */
  currentStartsAt?: Date;
}

function describeInvalidTime(localDateTime: LocalDateTime): string {
  return isLocalDateTime(localDateTime)
    ? "That time doesn't exist on this day, because the clocks go forward"
    : 'Enter a date and a time';
}

function checkLocalTimes(
  { localStart, localEnd, timeZone }: LocalTimes,
  { currentStartsAt }: EventFormContext = {},
): { localStart?: string; localEnd?: string } {
  const startsAt = convertToInstant(localStart, timeZone);
  if (!startsAt) return { localStart: describeInvalidTime(localStart) };
  const endsAt = localEnd === null ? null : convertToInstant(localEnd, timeZone);
  const violation = checkSchedule({ startsAt, endsAt, currentStartsAt }, new Date());
  if (violation) {
    const message = getErrorMessage(new ApiError(violation, 'the schedule is invalid'));
    return violation === 'START_NOT_IN_FUTURE' ? { localStart: message } : { localEnd: message };
  }
  return localEnd !== null && !endsAt ? { localEnd: describeInvalidTime(localEnd) } : {};
}

function createTimeTest(
  fieldName: 'localStart' | 'localEnd',
): TestConfig<unknown, EventFormContext> {
  return {
    name: USER_MESSAGE_ERROR_TYPE,
    test(_value, { parent, options, createError }) {
      const message = checkLocalTimes(parent, options.context)[fieldName];
      return message ? createError({ message }) : true;
    },
  };
}

/** The request's fields, with wall-clock times in place of instants. */
export const eventFormSchema = copyEventSchema.omit(['id', 'startsAt', 'endsAt']).shape({
  localStart: string().defined().test(createTimeTest('localStart')),
  localEnd: string().nullable().defined().test(createTimeTest('localEnd')),
});

/** Without a `coverTheme`, the cover follows the name. */
export type EventFormValues = InferType<typeof eventFormSchema>;
