import type { EventSummary } from '@potluck/contract/events';
import { formatDate } from '@potluck/domain/event-time-format';
import { router } from 'expo-router';
import { Touchable } from '../../ui/controls/touchable';
import type { TouchableProps } from '../../ui/controls/touchable-props';

export function formatMemoryDate({ startsAt, timeZone }: EventSummary): string {
  return formatDate(startsAt, { timeZone });
}

/** Opens the past event at its album. */
export function MemoryLink({ event, ...touchableProps }: TouchableProps & { event: EventSummary }) {
  return (
    <Touchable onPress={() => router.push(`/events/${event.id}/photos`)} {...touchableProps} />
  );
}
