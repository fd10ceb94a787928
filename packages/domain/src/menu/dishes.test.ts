import { describe, expect, test } from 'vitest';
import { createClaim, createItem } from '../../testing/menu-data';
import { DIETARY_NEEDS } from '../dietary-needs';
import {
  createTagsForNeed,
  findTagContradiction,
  isDeclaredToSuit,
  listDishTagLabels,
  formatUnknownAllergens,
} from './dish-tags';
import { buildStillNeededText, formatClaim, formatRemainingQuantity } from './item-text';
import { createItemForNeed, findRequestedNeed } from './requested-need';
import { findSimilarDishes } from './similar-dishes';

describe('dish tags', () => {
  test.each([
    ['vegan', 'dairy', true],
    ['vegan', 'egg', true],
    ['vegan', 'peanut', false],
    ['vegetarian', 'fish', true],
    ['vegetarian', 'dairy', false],
    ['kosher', 'shellfish', true],
  ])('%s and "contains %s" contradict each other: %s', (diet, allergen, isContradiction) => {
    const tags = { suitableDiets: [diet], allergenDeclarations: { [allergen]: 'contains' } };
    expect(findTagContradiction(tags)).toEqual(isContradiction ? { diet, allergen } : undefined);
  });

  test('labels repeat the declarations, and the other allergens are unknown', () => {
    const tags = {
      suitableDiets: ['vegetarian', 'vegan'],
      allergenDeclarations: { treeNut: 'contains', soy: 'madeWithout', peanut: 'madeWithout' },
    };
    expect(listDishTagLabels(tags).map(({ text }) => text)).toEqual([
      'Vegan',
      'Contains tree nuts',
      'Made without peanuts and soy',
    ]);
    expect(formatUnknownAllergens(tags)).toBe('Not stated: gluten and sesame. Ask the cook.');
  });

  test.each(DIETARY_NEEDS)('the item and tags created for %s map back to it', (need) => {
    expect(findRequestedNeed(createItemForNeed(need))).toBe(need);
    expect(isDeclaredToSuit(createTagsForNeed(need), need)).toBe(true);
  });
});

describe('findSimilarDishes', () => {
  test.each([
    ['LASAGNES', 'Lasagne', 1],
    ['creme brulee', 'Crèmes brûlées', 1],
    ['brownie', 'Brownies', 1],
    ['mashed potato', 'Mashed potatoes', 1],
    ['mac and cheese', 'Mac & Cheese!', 1],
    ['shepherds pie', 'Shepherd’s pie', 1],
    ['spinach lasagne', 'Lasagne', 1],
    ['Борщ', 'борщ', 1],
    ['apple pie', 'Apple cider', 0],
    ['ham', 'Hamburgers', 0],
    ['the', 'The cake', 0],
    ['', 'Cake', 0],
  ])('"%s" against "%s" has %i matches', (typedName, name, matchCount) => {
    expect(findSimilarDishes(typedName, [createItem({ name })])).toHaveLength(matchCount);
  });

  test('ignores the item and claim being edited, but not other claims on that item', () => {
    const claims = ['noor', 'sam'].map((participantId) =>
      createClaim({ participantId, dishName: 'Pecan pie' }),
    );
    const pies = createItem({ name: 'Pies', claims });
    const excluded = { itemId: pies.id, participantId: 'sam' };

    expect(findSimilarDishes('apple pie', [pies], excluded)).toEqual([]);
    expect(findSimilarDishes('pecan pies', [pies], excluded)).toEqual([
      { name: 'Pecan pie', itemId: pies.id, participantIds: ['noor'] },
    ]);
  });
});

describe('item text', () => {
  test.each([
    [4, 4, 'bottle', '4 bottles left'],
    [1, 1, 'loaves', '1 loaf left'],
    [2, 2, 'kg', '2 kg left'],
    [2, 2, 'dozen', '2 dozen left'],
    [1, 3, '', '1 of 3 left'],
    [0, 3, '', 'Covered'],
  ])(
    '%i of %i "%s" remaining reads "%s"',
    (remainingQuantity, quantityNeeded, unit, expectedText) => {
      expect(formatRemainingQuantity({ remainingQuantity, quantityNeeded, unit })).toBe(
        expectedText,
      );
    },
  );

  test.each([
    [{}, {}, 'Sam', 'Sam is bringing it'],
    [{}, {}, null, "You're bringing it"],
    [{ quantityNeeded: 3 }, { quantity: 2 }, 'Noor', 'Noor is bringing 2'],
    [{ quantityNeeded: 3 }, { quantity: 2, dishName: 'pecan pie' }, 'Noor', 'Noor: 2 × pecan pie'],
    [{ quantityNeeded: 4, unit: 'bottles' }, { dishName: 'Rioja' }, null, 'You: 1 bottle of Rioja'],
  ])('item %j with claim %j by %s reads "%s"', (item, claim, claimantName, expectedText) => {
    expect(formatClaim(createItem(item), createClaim(claim), claimantName)).toBe(expectedText);
  });

  test('the still-needed text has the open quantities and the link, and stays short', () => {
    const event = { eventName: 'Picnic', url: 'https://potluck.example/j/token' };
    const items = [
      createItem({ name: 'Cake', claims: [createClaim()] }),
      createItem({ name: 'Cider', unit: 'bottles', quantityNeeded: 4, claims: [createClaim()] }),
    ];
    expect(buildStillNeededText({ ...event, items })).toBe(
      `Still needed for Picnic:\n• Cider (3 bottles)\nPick something to bring: ${event.url}`,
    );
    const manyItems = Array.from({ length: 20 }, () => createItem());
    expect(buildStillNeededText({ ...event, items: manyItems })).toContain('…and 8 more');
  });
});
