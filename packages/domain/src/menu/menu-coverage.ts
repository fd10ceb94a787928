import { DIETARY_NEEDS, type DietaryNeed, type DietaryNeedCounts } from '../dietary-needs';
import { computeHeadcount, type PartySize } from '../headcount';
import {
  COURSES,
  getClaimServingCount,
  type ClaimFields,
  type Course,
  type ItemWithClaims,
} from '../item';
import type { Rsvp } from '../participant';
import { isDeclaredToSuit, listUnknownAllergens } from './dish-tags';
import { findRequestedNeed } from './requested-need';

/** The response of `getEvent` has this shape, for hosts and guests alike. */
export interface MenuCoverageInput {
  participants: readonly (PartySize & { id: string; rsvp: Rsvp })[];
  items: readonly ItemWithClaims[];
  /** Sums over the participants who are going. */
  dietaryNeedTotals: DietaryNeedCounts;
}

export interface CourseCoverage {
  course: Course;
  /** Claimed by participants who are going. */
  servingCount: number;
  /** Claimed by participants whose RSVP is `maybe` or `pending`; never part of `isEnough`. */
  tentativeServingCount: number;
  isEnough: boolean;
}

export interface NeedCoverage {
  need: DietaryNeed;
  personCount: number;
  /** A participant who is going claimed a main and declared it to suit the need. */
  isCovered: boolean;
  /** The names of those mains. */
  dishNames: string[];
  /** The suitable mains of participants whose RSVP is `maybe` or `pending`. */
  tentativeDishNames: string[];
  /** For an allergy, the mains of those going whose cooks have stated nothing about it. */
  undeclaredDishNames: string[];
  /** An item that can still be claimed asks for such a main. */
  isRequested: boolean;
}

export interface MenuCoverage {
  /** People, children included. */
  goingCount: number;
  maybeCount: number;
  /** The courses that are on the list. */
  courses: CourseCoverage[];
  /** The needs of those going. Empty when the list has no food. */
  needs: NeedCoverage[];
}

interface ClaimedDish {
  item: ItemWithClaims;
  claim: ClaimFields;
}

function sumServings(dishes: ClaimedDish[], course: Course): number {
  return dishes
    .filter(({ item }) => item.course === course)
    .reduce((sum, { item, claim }) => sum + getClaimServingCount(item, claim), 0);
}

function listMains(dishes: ClaimedDish[], predicate: (claim: ClaimFields) => boolean): string[] {
  return dishes
    .filter(({ item, claim }) => item.course === 'main' && predicate(claim))
    .map(({ item, claim }) => claim.dishName || item.name);
}

export function computeMenuCoverage({
  participants,
  items,
  dietaryNeedTotals,
}: MenuCoverageInput): MenuCoverage {
  const headcount = computeHeadcount(participants);
  const goingCount = headcount.going.personCount;
  const maybeCount = headcount.maybe.personCount;
  const foodItems = items.filter((item) => item.category === 'food');
  if (foodItems.length === 0) return { goingCount, maybeCount, courses: [], needs: [] };

  const rsvpsByParticipantId = new Map(participants.map(({ id, rsvp }) => [id, rsvp]));
  const confirmedDishes: ClaimedDish[] = [];
  const tentativeDishes: ClaimedDish[] = [];
  for (const item of foodItems) {
    for (const claim of item.claims) {
      const rsvp = rsvpsByParticipantId.get(claim.participantId);
      if (rsvp === 'going') confirmedDishes.push({ item, claim });
      if (rsvp === 'maybe' || rsvp === 'pending') tentativeDishes.push({ item, claim });
    }
  }

  const listedCourses = COURSES.filter((course) =>
    foodItems.some((item) => item.course === course),
  );
  const courses = listedCourses.map((course) => {
    const servingCount = sumServings(confirmedDishes, course);
    const tentativeServingCount = sumServings(tentativeDishes, course);
    return { course, servingCount, tentativeServingCount, isEnough: servingCount >= goingCount };
  });

  const requestedNeeds = new Set(
    foodItems.filter((item) => item.remainingQuantity > 0).map(findRequestedNeed),
  );
  const needs = DIETARY_NEEDS.flatMap((need) => {
    const personCount = dietaryNeedTotals[need];
    if (!personCount) return [];
    const isSuitable = (claim: ClaimFields) => isDeclaredToSuit(claim, need);
    const dishNames = listMains(confirmedDishes, isSuitable);
    return {
      need,
      personCount,
      isCovered: dishNames.length > 0,
      dishNames,
      tentativeDishNames: listMains(tentativeDishes, isSuitable),
      undeclaredDishNames: listMains(confirmedDishes, (claim) =>
        listUnknownAllergens(claim).some((allergen) => allergen === need),
      ),
      isRequested: requestedNeeds.has(need),
    };
  });

  return { goingCount, maybeCount, courses, needs };
}
