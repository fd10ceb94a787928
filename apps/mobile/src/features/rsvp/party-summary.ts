import type { Participant } from '@potluck/contract/event-detail';
import { formatNeedCounts } from '@potluck/domain/menu/labels';
import { formatPartySize } from '@potluck/domain/participant-text';
import type { Party } from '@potluck/domain/party';

/** Needs that the viewer may not see count as none. */
export function getParty({
  adultCount,
  childCount,
  dietaryNeedCounts = {},
  dietaryNote = '',
}: Participant): Party {
  return { adultCount, childCount, dietaryNeedCounts, dietaryNote };
}

export function hasDietaryDetails({ dietaryNeedCounts, dietaryNote }: Party): boolean {
  return Object.keys(dietaryNeedCounts).length > 0 || dietaryNote !== '';
}

export function isSingleAdult({ adultCount, childCount }: Party): boolean {
  return adultCount === 1 && childCount === 0;
}

export function isDefaultParty(party: Party): boolean {
  return isSingleAdult(party) && !hasDietaryDetails(party);
}

/** "2 adults, 1 child · 1 peanut allergy · No cilantro" */
export function formatParty(party: Party): string {
  return [
    formatPartySize(party),
    formatNeedCounts(party.dietaryNeedCounts).join(', '),
    party.dietaryNote,
  ]
    .filter(Boolean)
    .join(' · ');
}
