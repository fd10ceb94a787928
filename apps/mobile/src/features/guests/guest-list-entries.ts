import { getGuestName } from '@potluck/domain/guest-name';
import type { Rsvp } from '@potluck/domain/participant';
import { createSearchMatcher, normalizeSearchText } from '@potluck/domain/search-text';
import type { ParticipantView } from '../../sync/outbox/views';
import { getSegmentPosition, type SegmentPosition } from '../../ui/layout/card';

/** Hosts act on pending guests; other viewers look for who is going. */
export const HOST_SECTION_ORDER: Rsvp[] = ['pending', 'going', 'maybe', 'declined'];
export const GUEST_SECTION_ORDER: Rsvp[] = ['going', 'maybe', 'pending', 'declined'];

const ROLE_SORT_PREFIXES = { host: 0, cohost: 1, guest: 2 };

export type GuestListEntry =
  | { type: 'heading'; key: Rsvp }
  | { type: 'guest'; key: string; participant: ParticipantView; position: SegmentPosition };

/** Hosts first, then by name. */
export function sortGuests(participants: ParticipantView[]): ParticipantView[] {
  return participants
    .map((participant) => ({
      participant,
      sortKey: `${ROLE_SORT_PREFIXES[participant.role]}${normalizeSearchText(getGuestName(participant))}\n${participant.id}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ participant }) => participant);
}

export function filterGuests(
  participants: ParticipantView[],
  searchText: string,
): ParticipantView[] {
  if (!searchText) return participants;
  const isMatch = createSearchMatcher(searchText);
  return participants.filter(({ displayName, contactName, phone }) =>
    isMatch(normalizeSearchText([displayName, contactName, phone].join(' '))),
  );
}

export function buildGuestListEntries(
  participants: ParticipantView[],
  sectionOrder: Rsvp[],
): GuestListEntry[] {
  return sectionOrder.flatMap((rsvp): GuestListEntry[] => {
    const guestEntries = participants
      .filter((participant) => participant.rsvp === rsvp)
      .map((participant, index, { length }): GuestListEntry => ({
        type: 'guest',
        key: participant.id,
        participant,
        position: getSegmentPosition(index, length),
      }));
    return guestEntries.length > 0 ? [{ type: 'heading', key: rsvp }, ...guestEntries] : [];
  });
}
