import fastCheck from 'fast-check';
import { ALLERGEN_DECLARATION_VALUES, ALLERGENS, DIETARY_NEEDS, DIETS } from '../src/dietary-needs';
import { COURSES, ITEM_CATEGORIES } from '../src/item';

export const PROPERTY_OPTIONS = { seed: 24, numRuns: 100 };

let createdItemCount = 0;

export function createClaim(fields = {}) {
  return {
    participantId: 'going',
    quantity: 1,
    dishName: '',
    servingCountPerUnit: null,
    suitableDiets: [],
    allergenDeclarations: {},
    ...fields,
  };
}

/** `quantityNeeded` is raised to the claimed sum. */
export function createItem({ claims = [], quantityNeeded = 1, ...fields } = {}) {
  const claimedQuantity = claims.reduce((sum, claim) => sum + claim.quantity, 0);
  return {
    id: `item-${createdItemCount++}`,
    name: 'Casserole',
    category: 'food',
    course: null,
    unit: '',
    servingCountPerUnit: null,
    quantityNeeded: Math.max(quantityNeeded, claimedQuantity),
    remainingQuantity: Math.max(quantityNeeded - claimedQuantity, 0),
    claims,
    ...fields,
  };
}

const PARTICIPANT_IDS = ['first', 'second', 'third', 'fourth'];
const servingCountArbitrary = fastCheck.option(fastCheck.integer({ min: 1, max: 20 }));

function createParticipantArbitrary(id) {
  return fastCheck.record({
    id: fastCheck.constant(id),
    rsvp: fastCheck.constantFrom('going', 'going', 'maybe', 'pending', 'declined'),
    adultCount: fastCheck.integer({ min: 1, max: 10 }),
    childCount: fastCheck.nat(10),
  });
}

const claimArbitrary = fastCheck
  .record({
    participantId: fastCheck.constantFrom(...PARTICIPANT_IDS),
    quantity: fastCheck.integer({ min: 1, max: 2 }),
    servingCountPerUnit: servingCountArbitrary,
    suitableDiets: fastCheck.subarray([...DIETS]),
    allergenDeclarations: fastCheck.dictionary(
      fastCheck.constantFrom(...ALLERGENS),
      fastCheck.constantFrom(...ALLERGEN_DECLARATION_VALUES),
    ),
  })
  .map(createClaim);

const itemArbitrary = fastCheck
  .record({
    group: fastCheck.constantFrom(
      ...COURSES.map((course) => ({ course })),
      ...ITEM_CATEGORIES.map((category) => ({ category })),
    ),
    quantityNeeded: fastCheck.integer({ min: 1, max: 5 }),
    servingCountPerUnit: servingCountArbitrary,
    claims: fastCheck.uniqueArray(claimArbitrary, {
      selector: (claim) => claim.participantId,
      maxLength: 3,
    }),
  })
  .map(({ group, ...fields }) => createItem({ ...group, ...fields }));

export const menuArbitrary = fastCheck.record({
  participants: fastCheck.tuple(...PARTICIPANT_IDS.map(createParticipantArbitrary)),
  items: fastCheck.array(itemArbitrary),
  dietaryNeedTotals: fastCheck.dictionary(
    fastCheck.constantFrom(...DIETARY_NEEDS),
    fastCheck.nat(3),
  ),
});
