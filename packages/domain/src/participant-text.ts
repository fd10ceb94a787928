import { formatCount } from './count-text';
import type { PartySize } from './headcount';
import type { Rsvp } from './participant';

export const RSVP_LABELS: Record<Rsvp, string> = {
  going: 'Going',
  maybe: 'Maybe',
  pending: 'Pending',
  declined: 'Not going',
};

/** "1 person", "24 people" */
export function formatPersonCount(personCount: number): string {
  return formatCount(personCount, 'person', 'people');
}

/** "2 adults, 3 children". A count of zero is left out. */
export function formatPartySize({ adultCount, childCount }: PartySize, separator = ', '): string {
  return [
    adultCount > 0 && formatCount(adultCount, 'adult'),
    childCount > 0 && formatCount(childCount, 'child', 'children'),
  ]
    .filter(Boolean)
    .join(separator);
}

/** "1 guest", "3 guests" */
export function formatGuestCount(guestCount: number): string {
  return formatCount(guestCount, 'guest');
}
