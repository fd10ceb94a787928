import { DIETARY_NEEDS, type DietaryNeedCounts } from './dietary-needs';
import { countPeople, type PartySize } from './headcount';

/** The people that one RSVP stands for. */
export interface Party extends PartySize {
  dietaryNeedCounts: DietaryNeedCounts;
  dietaryNote: string;
}

/** Limits each count to `maxCount` and drops the counts of zero. */
export function clampDietaryNeedCounts(
  needCounts: DietaryNeedCounts,
  maxCount: number,
): DietaryNeedCounts {
  const clampedCounts: DietaryNeedCounts = {};
  for (const need of DIETARY_NEEDS) {
    const personCount = Math.min(needCounts[need] ?? 0, maxCount);
    if (personCount > 0) clampedCounts[need] = personCount;
  }
  return clampedCounts;
}

/**
 * An absent field keeps its stored value. Stored need counts shrink with the party; given ones are
 * left for validation to refuse.
 */
export function mergeParty(storedParty: Party, changes: Partial<Party>): Party {
  const partySize = {
    adultCount: changes.adultCount ?? storedParty.adultCount,
    childCount: changes.childCount ?? storedParty.childCount,
  };
  return {
    ...partySize,
    dietaryNeedCounts: changes.dietaryNeedCounts
      ? clampDietaryNeedCounts(changes.dietaryNeedCounts, Infinity)
      : clampDietaryNeedCounts(storedParty.dietaryNeedCounts, countPeople(partySize)),
    dietaryNote: changes.dietaryNote ?? storedParty.dietaryNote,
  };
}
