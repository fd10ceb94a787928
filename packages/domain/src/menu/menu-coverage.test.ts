import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createClaim, createItem, menuArbitrary, PROPERTY_OPTIONS } from '../../testing/menu-data';
import { formatCourseCoverage, formatNeedCoverage, formatUndeclaredMains } from './coverage-text';
import { computeMenuCoverage } from './menu-coverage';
import { createItemForNeed } from './requested-need';

const PARTICIPANTS = [
  { id: 'going', rsvp: 'going', adultCount: 10, childCount: 2 },
  { id: 'alsoGoing', rsvp: 'going', adultCount: 7, childCount: 5 },
  { id: 'maybe', rsvp: 'maybe', adultCount: 2, childCount: 1 },
  { id: 'pending', rsvp: 'pending', adultCount: 1, childCount: 0 },
  { id: 'declined', rsvp: 'declined', adultCount: 4, childCount: 0 },
];

function computeCoverage(items, dietaryNeedTotals = {}) {
  return computeMenuCoverage({ participants: PARTICIPANTS, items, dietaryNeedTotals });
}

describe('courses', () => {
  test.each([
    ['no claim', {}, [], 'No desserts yet', 0],
    ['two pies of the default size', {}, [{ quantity: 2 }], 'Desserts for 16', 0],
    ['exactly the headcount', {}, [{ quantity: 3 }], 'Enough desserts', 0],
    ['one serving short', { servingCountPerUnit: 23 }, [{}], 'Desserts for 23', 0],
    [
      'an override',
      { servingCountPerUnit: 6 },
      [{ servingCountPerUnit: 10 }, { participantId: 'alsoGoing' }],
      'Desserts for 16',
      0,
    ],
    ['a maybe claimant', {}, [{}, { participantId: 'maybe', quantity: 2 }], 'Desserts for 8', 16],
    ['a pending claimant', {}, [{ participantId: 'pending', quantity: 3 }], 'No desserts yet', 24],
    ['a declined claimant', {}, [{ participantId: 'declined' }], 'No desserts yet', 0],
  ])(
    '17 adults and 7 children with %s',
    (_title, itemFields, claims, expectedText, expectedTentativeCount) => {
      const pies = createItem({
        course: 'dessert',
        quantityNeeded: 3,
        ...itemFields,
        claims: claims.map(createClaim),
      });
      const { goingCount, maybeCount, courses } = computeCoverage([pies]);

      expect([goingCount, maybeCount]).toEqual([24, 3]);
      expect(courses.map(formatCourseCoverage)).toEqual([expectedText]);
      expect(courses[0].tentativeServingCount).toBe(expectedTentativeCount);
    },
  );

  test('lists only the courses on the list, in menu order', () => {
    const items = ['dessert', null, 'appetizer'].map((course) => createItem({ course }));
    expect(computeCoverage(items).courses.map(({ course }) => course)).toEqual([
      'appetizer',
      'dessert',
    ]);
  });

  test('reports nothing for a list without food', () => {
    const coverage = computeCoverage([createItem({ category: 'drink' })], { vegan: 2 });
    expect(coverage).toMatchObject({ courses: [], needs: [] });
  });
});

describe('needs', () => {
  const vegan = { suitableDiets: ['vegan'] };

  test.each([
    ['vegan', vegan, true],
    ['vegetarian', vegan, true],
    ['dairy', vegan, true],
    ['egg', vegan, true],
    ['fish', vegan, true],
    ['shellfish', vegan, true],
    ['peanut', vegan, false],
    ['halal', vegan, false],
    ['kosher', vegan, false],
    ['vegan', { suitableDiets: ['vegetarian'] }, false],
    ['fish', { suitableDiets: ['vegetarian'] }, false],
    ['peanut', {}, false],
    ['peanut', { allergenDeclarations: { peanut: 'contains' } }, false],
    ['peanut', { allergenDeclarations: { treeNut: 'madeWithout' } }, false],
    ['peanut', { allergenDeclarations: { peanut: 'madeWithout' } }, true],
    ['vegan', { ...vegan, participantId: 'maybe' }, false],
  ])('%s with a main claimed as %j has isCovered %s', (need, claim, isCovered) => {
    const main = createItem({ course: 'main', claims: [createClaim(claim)] });
    expect(computeCoverage([main], { [need]: 1 }).needs).toMatchObject([{ need, isCovered }]);
  });

  test.each([
    [[undefined], 'Not stated for Turkey. Ask the cook.'],
    [[undefined, undefined, 'contains'], 'Not stated for 2 mains. Ask the cooks.'],
    [['contains'], null],
    [[undefined, 'madeWithout'], null],
  ])('mains with the peanut declarations %j give the hint %j', (declarations, expectedHint) => {
    const mains = declarations.map((peanut) =>
      createItem({
        name: 'Turkey',
        course: 'main',
        claims: [createClaim({ allergenDeclarations: { peanut } })],
      }),
    );
    expect(computeCoverage(mains, { peanut: 1 }).needs.map(formatUndeclaredMains)).toEqual([
      expectedHint,
    ]);
  });

  test('a suitable side does not close a gap', () => {
    const side = createItem({ course: 'side', claims: [createClaim(vegan)] });
    const { needs } = computeCoverage([side], {
      vegan: 2,
      halal: 1,
      peanut: 1,
      treeNut: 2,
      soy: 0,
    });
    expect(needs.map(formatNeedCoverage)).toEqual([
      '2 vegans, no vegan main yet',
      '1 person eats halal, no halal main yet',
      '1 peanut allergy, no main made without peanuts yet',
      '2 tree nut allergies, no main made without tree nuts yet',
    ]);
  });

  test('a requested main closes the gap only when it is claimed and declared', () => {
    function computeVeganCoverage(claims) {
      const item = createItem({ ...createItemForNeed('vegan'), claims: claims.map(createClaim) });
      return computeCoverage([item], { vegan: 2 }).needs[0];
    }
    expect(computeVeganCoverage([])).toMatchObject({ isCovered: false, isRequested: true });
    expect(computeVeganCoverage([{}])).toMatchObject({ isCovered: false, isRequested: false });
    expect(formatNeedCoverage(computeVeganCoverage([{ ...vegan, dishName: 'Dal' }]))).toBe(
      '2 vegans: Dal, marked vegan',
    );
  });
});

describe('properties', () => {
  function assertProperty(checkMenu) {
    fastCheck.assert(fastCheck.property(menuArbitrary, checkMenu), PROPERTY_OPTIONS);
  }

  function computeVerdicts(menu) {
    const { courses, needs } = computeMenuCoverage(menu);
    return {
      courses: courses.map(({ course, servingCount, isEnough }) => ({
        course,
        servingCount,
        isEnough,
      })),
      needs: needs.map(({ need, isCovered }) => ({ need, isCovered })),
    };
  }

  function mapClaims(menu, transformClaims) {
    return {
      ...menu,
      items: menu.items.map((item) => ({ ...item, claims: transformClaims(item.claims) })),
    };
  }

  test('participants who are not going never change a verdict', () => {
    assertProperty((menu) => {
      const participants = menu.participants.filter(({ rsvp }) => rsvp === 'going');
      expect(computeVerdicts({ ...menu, participants })).toEqual(computeVerdicts(menu));
    });
  });

  test('the order of participants and items is irrelevant', () => {
    assertProperty((menu) => {
      const reversed = {
        participants: menu.participants.toReversed(),
        items: menu.items.toReversed(),
      };
      expect(computeVerdicts({ ...menu, ...reversed })).toEqual(computeVerdicts(menu));
    });
  });

  test('a child counts as much as an adult', () => {
    assertProperty((menu) => {
      const participants = menu.participants.map((participant) => ({
        ...participant,
        adultCount: participant.childCount,
        childCount: participant.adultCount,
      }));
      expect(computeMenuCoverage({ ...menu, participants })).toEqual(computeMenuCoverage(menu));
    });
  });

  test('no need is covered without a declaration', () => {
    assertProperty((menu) => {
      const undeclaredMenu = mapClaims(menu, (claims) =>
        claims.map((claim) => ({ ...claim, suitableDiets: [], allergenDeclarations: {} })),
      );
      expect(computeMenuCoverage(undeclaredMenu).needs.filter((need) => need.isCovered)).toEqual(
        [],
      );
    });
  });

  test('releasing claims never improves the coverage', () => {
    assertProperty((menu) => {
      const before = computeVerdicts(menu);
      const after = computeVerdicts(mapClaims(menu, (claims) => claims.slice(1)));
      after.courses.forEach(({ servingCount }, index) =>
        expect(servingCount).toBeLessThanOrEqual(before.courses[index].servingCount),
      );
      expect(before.needs).toEqual(
        expect.arrayContaining(after.needs.filter((need) => need.isCovered)),
      );
    });
  });
});
