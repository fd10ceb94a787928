import type { EventHeader } from '@potluck/contract/event-detail';
import { suggestCoverTheme, type CoverTheme } from '@potluck/domain/cover-theme';
import type { EventSchedule } from '@potluck/domain/event-schedule';
import {
  convertToInstant,
  convertToLocalDateTime,
  getDeviceTimeZone,
} from '@potluck/domain/event-time';
import type { EventFormValues } from './event-form-schema';

export function createEmptyFormValues(): EventFormValues {
  return {
    name: '',
    description: '',
    locationText: '',
    localStart: '',
    localEnd: null,
    timeZone: getDeviceTimeZone(),
  };
}

export function convertToFormValues(event: EventHeader): EventFormValues {
  const { name, description, locationText, coverTheme, startsAt, endsAt, timeZone } = event;
  const localStart = convertToLocalDateTime(startsAt, timeZone);
  const localEnd = endsAt && convertToLocalDateTime(endsAt, timeZone);
  return { name, description, locationText, coverTheme, localStart, localEnd, timeZone };
}

export function getCoverTheme({ coverTheme, name }: EventFormValues): CoverTheme {
  return coverTheme ?? suggestCoverTheme(name);
}

/** Returns `null` while the start is incomplete or does not exist. */
export function buildSchedule(values: EventFormValues): EventSchedule | null {
  const { localStart, localEnd, timeZone, locationText = '' } = values;
  const startsAt = convertToInstant(localStart, timeZone)?.toISOString();
  const endsAt = convertToInstant(localEnd ?? '', timeZone)?.toISOString() ?? null;
  return startsAt ? { startsAt, endsAt, timeZone, locationText: locationText.trim() } : null;
}

/** `values` must have passed `eventFormSchema`. */
export function buildEventFields(values: EventFormValues) {
  const schedule = buildSchedule(values);
  if (!schedule)
    throw new Error(`localStart ${values.localStart} does not exist in ${values.timeZone}`);
  const { name, description } = values;
  return { ...schedule, name, description, coverTheme: getCoverTheme(values) };
}

export function pickChangedFields<Fields extends object>(
  fields: Fields,
  initialFields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (JSON.stringify(fields[key]) !== JSON.stringify(initialFields[key]))
      changedFields[key] = fields[key];
  }
  return changedFields;
}

/** Returns the end that keeps the duration when the start moves to `nextLocalStart`. */
export function shiftEnd(
  { localStart, localEnd, timeZone }: EventFormValues,
  nextLocalStart: string,
): string | null {
  const [start, end, nextStart] = [localStart, localEnd ?? '', nextLocalStart].map(
    (localDateTime) => convertToInstant(localDateTime, timeZone)?.getTime(),
  );
  if (!start || !end || !nextStart || end <= start) return localEnd;
  return convertToLocalDateTime(new Date(nextStart + end - start), timeZone);
}
