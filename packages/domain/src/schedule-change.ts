import { isSameInstant } from './event-schedule';
import { formatEventTimeRange, type EventTime, type TimeFormatOptions } from './event-time-format';
import type { Rsvp } from './participant';

interface Schedule extends EventTime {
  locationText: string;
}

interface ScheduleDifference {
  field: 'time' | 'location';
  /** Empty for a location that was not set. */
  previousText: string;
  currentText: string;
}

export function listScheduleDifferences(
  previous: Schedule,
  current: Schedule,
  options?: TimeFormatOptions,
): ScheduleDifference[] {
  const differences: ScheduleDifference[] = [];
  if (
    !isSameInstant(previous.startsAt, current.startsAt) ||
    !isSameInstant(previous.endsAt, current.endsAt)
  ) {
    differences.push({
      field: 'time',
      previousText: formatEventTimeRange(previous, options),
      currentText: formatEventTimeRange(current, options),
    });
  }
  if (previous.locationText !== current.locationText) {
    differences.push({
      field: 'location',
      previousText: previous.locationText,
      currentText: current.locationText,
    });
  }
  return differences;
}

/** `confirmedScheduleRevision` is absent for a participant whose state the viewer may not see. */
export function isConfirmationDue(
  { rsvp, confirmedScheduleRevision }: { rsvp: Rsvp; confirmedScheduleRevision?: number },
  { scheduleRevision }: { scheduleRevision: number },
): boolean {
  return rsvp !== 'declined' && (confirmedScheduleRevision ?? scheduleRevision) < scheduleRevision;
}
