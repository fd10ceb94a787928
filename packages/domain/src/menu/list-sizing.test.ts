import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createClaim, createItem, menuArbitrary, PROPERTY_OPTIONS } from '../../testing/menu-data';
import { MAX_ITEM_QUANTITY } from '../limits';
import { MENU_TEMPLATE_IDS, MENU_TEMPLATES } from './menu-templates';
import { suggestQuantities } from './quantity-suggestions';
import { createItemForNeed } from './requested-need';
import { getExpectedHeadcount, sizeTemplate } from './size-template';

describe('templates', () => {
  test.each(MENU_TEMPLATE_IDS)('%s serves the headcount that it is sized to', (templateId) => {
    for (const personCount of [1, 5, 8, 9, 24, 25, 120, 300]) {
      const items = sizeTemplate(MENU_TEMPLATES[templateId], personCount).map(createItem);
      expect(suggestQuantities(items, personCount)).toEqual([]);
    }
  });

  test.each([
    [1, 1],
    [24, 3],
    [25, 4],
    [20_000, MAX_ITEM_QUANTITY],
  ])('%i people get %i pies', (personCount, quantityNeeded) => {
    expect(sizeTemplate(MENU_TEMPLATES.holidayFeast, personCount)).toContainEqual(
      expect.objectContaining({
        name: 'Pies',
        category: 'food',
        course: 'dessert',
        quantityNeeded,
      }),
    );
  });

  test.each([
    [['going'], 8],
    [['going', 'declined'], 3],
    [['going', 'maybe', 'pending', 'declined'], 9],
  ])(
    'parties of three with RSVPs %j give an expected headcount of %i',
    (rsvps, expectedHeadcount) => {
      const participants = rsvps.map((rsvp) => ({ rsvp, adultCount: 2, childCount: 1 }));
      expect(getExpectedHeadcount(participants)).toBe(expectedHeadcount);
    },
  );
});

describe('suggestQuantities', () => {
  const pies = { name: 'Pies', course: 'dessert', quantityNeeded: 2 };
  const supplies = { category: 'supplies', servingCountPerUnit: 20 };

  test.each([
    ['a sufficient course', [{ ...pies, quantityNeeded: 3 }], 24, {}],
    ['a short course', [pies], 25, { Pies: 4 }],
    [
      'larger claimed dishes',
      [{ ...pies, claims: [createClaim({ servingCountPerUnit: 16 })] }],
      24,
      {},
    ],
    [
      'two items of a course',
      [pies, { name: 'Cake', course: 'dessert' }],
      48,
      { Pies: 4, Cake: 2 },
    ],
    [
      'a requested main',
      [{ name: 'Stew', course: 'main' }, createItemForNeed('vegan')],
      32,
      { Stew: 3 },
    ],
    [
      'supplies',
      [
        { ...supplies, name: 'Plates' },
        { ...supplies, name: 'Cups' },
      ],
      24,
      { Plates: 2, Cups: 2 },
    ],
    ['items without servings or course', [{ category: 'drink' }, { category: 'food' }], 24, {}],
    ['a headcount beyond the limit', [pies], 5000, { Pies: MAX_ITEM_QUANTITY }],
  ])('%s', (_title, items, personCount, expectedQuantities) => {
    const suggestions = suggestQuantities(items.map(createItem), personCount);
    const entries = suggestions.map(({ item, quantityNeeded }) => [item.name, quantityNeeded]);
    expect(Object.fromEntries(entries)).toEqual(expectedQuantities);
  });

  test('only increases quantities, and suggests nothing more once applied', () => {
    const property = fastCheck.property(
      menuArbitrary,
      fastCheck.integer({ min: 1, max: 400 }),
      ({ items }, personCount) => {
        const suggestions = suggestQuantities(items, personCount);
        const resizedItems = items.map((item) => {
          const suggestion = suggestions.find((candidate) => candidate.item === item);
          if (!suggestion) return item;
          expect(suggestion.quantityNeeded).toBeGreaterThan(item.quantityNeeded);
          return {
            ...item,
            quantityNeeded: suggestion.quantityNeeded,
            remainingQuantity:
              item.remainingQuantity + suggestion.quantityNeeded - item.quantityNeeded,
          };
        });
        expect(suggestQuantities(resizedItems, personCount)).toEqual([]);
      },
    );
    fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
