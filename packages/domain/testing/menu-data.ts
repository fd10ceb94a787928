import fc from 'fast-check';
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
const servingCountArbitrary = fc.option(fc.integer({ min: 1, max: 20 }));

function createParticipantArbitrary(id) {
  return fc.record({
    id: fc.constant(id),
    rsvp: fc.constantFrom('going', 'going', 'maybe', 'pending', 'declined'),
    adultCount: fc.integer({ min: 1, max: 10 }),
    childCount: fc.nat(10),
  });
}

const claimArbitrary = fc
  .record({
    participantId: fc.constantFrom(...PARTICIPANT_IDS),
    quantity: fc.integer({ min: 1, max: 2 }),
    servingCountPerUnit: servingCountArbitrary,
    suitableDiets: fc.subarray([...DIETS]),
    allergenDeclarations: fc.dictionary(
      fc.constantFrom(...ALLERGENS),
      fc.constantFrom(...ALLERGEN_DECLARATION_VALUES),
    ),
  })
  .map(createClaim);

const itemArbitrary = fc
  .record({
    group: fc.constantFrom(
      ...COURSES.map((course) => ({ course })),
      ...ITEM_CATEGORIES.map((category) => ({ category })),
    ),
    quantityNeeded: fc.integer({ min: 1, max: 5 }),
    servingCountPerUnit: servingCountArbitrary,
    claims: fc.uniqueArray(claimArbitrary, {
      selector: (claim) => claim.participantId,
      maxLength: 3,
    }),
  })
  .map(({ group, ...fields }) => createItem({ ...group, ...fields }));

export const menuArbitrary = fc.record({
  participants: fc.tuple(...PARTICIPANT_IDS.map(createParticipantArbitrary)),
  items: fc.array(itemArbitrary),
  dietaryNeedTotals: fc.dictionary(fc.constantFrom(...DIETARY_NEEDS), fc.nat(3)),
});
