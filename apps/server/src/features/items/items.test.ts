import {
  MAX_ITEM_QUANTITY,
  MAX_ITEMS_PER_EVENT,
  MAX_SERVING_COUNT_PER_UNIT,
  MAX_TEXT_LENGTH,
} from '@potluck/domain/limits';
import { describe, expect, test } from 'vitest';
import { buildItemInput, createItemScenario } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer();

describe('adding', () => {
  test('adds and claims in one step, once per id', async () => {
    const { eventId, guest, listItems } = await createItemScenario(server);
    const body = buildItemInput({
      name: ' Cider ',
      category: 'drink',
      course: 'main',
      claimQuantity: 2,
    });
    await guest.callApi('createItem', { eventId, body });
    await guest.callApi('createItem', { eventId, body });

    expect(await listItems()).toMatchObject([
      { name: 'Pies' },
      {
        name: 'Cider',
        course: null,
        remainingQuantity: 1,
        claims: [{ participantId: guest.participantId, quantity: 2 }],
      },
    ]);
  });

  test.each([
    ['name', '🥧'.repeat(MAX_TEXT_LENGTH.itemName), '🥧'.repeat(MAX_TEXT_LENGTH.itemName + 1)],
    ['name', 'x', ' '],
    ['unit', 'x'.repeat(MAX_TEXT_LENGTH.itemUnit), 'x'.repeat(MAX_TEXT_LENGTH.itemUnit + 1)],
    ['quantityNeeded', MAX_ITEM_QUANTITY, MAX_ITEM_QUANTITY + 1],
    ['quantityNeeded', 1, 0],
    ['servingCountPerUnit', MAX_SERVING_COUNT_PER_UNIT, MAX_SERVING_COUNT_PER_UNIT + 1],
    ['claimQuantity', 3, 4, 'CLAIM_EXCEEDS_REMAINING'],
  ])(
    'accepts %s at its limit and refuses it past the limit',
    async (field, validValue, invalidValue, code = 'INVALID_INPUT') => {
      const { eventId, host } = await createItemScenario(server);
      const outcomes = await Promise.all(
        [validValue, invalidValue].map((value) =>
          host.getOutcome('createItem', { eventId, body: buildItemInput({ [field]: value }) }),
        ),
      );
      expect(outcomes).toEqual(['OK', code]);
    },
  );

  test('a batch keeps its order, has a constant query count and stops at the item limit', async () => {
    const { eventId, host, listItems } = await createItemScenario(server);
    function addBatch(length) {
      const items = Array.from({ length }, (_value, index) => buildItemInput({ name: `${index}` }));
      return host.sendRequest('createItems', { eventId, body: { items } });
    }
    const smallQueryCount = await server.countQueries(() => addBatch(1));
    expect(await server.countQueries(() => addBatch(MAX_ITEMS_PER_EVENT - 3))).toBe(
      smallQueryCount,
    );
    const names = (await listItems()).slice(2).map(({ name }) => name);
    expect(names).toEqual(Object.keys(names));

    expect((await addBatch(2)).body).toMatchObject({
      code: 'ITEM_LIMIT_REACHED',
      details: { limit: MAX_ITEMS_PER_EVENT },
    });
    expect(await host.getOutcome('createItem', { eventId, body: buildItemInput() })).toBe('OK');
    expect(await host.getOutcome('createItem', { eventId, body: buildItemInput() })).toBe(
      'ITEM_LIMIT_REACHED',
    );
    expect(await listItems()).toHaveLength(MAX_ITEMS_PER_EVENT);
  });
});

describe('editing', () => {
  test('the creator or a host edits and deletes an unclaimed item', async () => {
    const {
      eventId,
      itemId: hostItemId,
      host,
      guest,
      listItems,
    } = await createItemScenario(server);
    const guestItem = buildItemInput({ name: 'Soup', course: 'main' });
    const params = { eventId, itemId: guestItem.id };
    await guest.callApi('createItem', { eventId, body: guestItem });

    expect(await guest.getOutcome('updateItem', { eventId, itemId: hostItemId, body: {} })).toBe(
      'FORBIDDEN',
    );
    expect(await guest.getOutcome('deleteItem', { eventId, itemId: hostItemId })).toBe('FORBIDDEN');
    await guest.callApi('updateItem', { ...params, body: { name: 'Broth' } });
    expect((await listItems())[1]).toMatchObject({ name: 'Broth', course: 'main' });
    await host.callApi('updateItem', { ...params, body: { category: 'drink' } });
    expect((await listItems())[1]).toMatchObject({ category: 'drink', course: null });
    await guest.callApi('deleteItem', params);
    expect(await listItems()).toMatchObject([{ id: hostItemId }]);
  });

  test('a claimed item changes only in course and quantity, by a host, and not below the claimed sum', async () => {
    const { eventId, host, guest, listItems } = await createItemScenario(server);
    const item = buildItemInput({ claimQuantity: 2 });
    const params = { eventId, itemId: item.id };
    await guest.callApi('createItem', { eventId, body: item });
    const updateItem = (client, body) => client.getOutcome('updateItem', { ...params, body });

    expect(await host.getOutcome('deleteItem', params)).toBe('ITEM_CLAIMED');
    expect(await updateItem(host, { name: 'Cakes' })).toBe('ITEM_CLAIMED');
    expect(await updateItem(guest, { quantityNeeded: 5 })).toBe('ITEM_CLAIMED');
    expect(await updateItem(host, { quantityNeeded: 1 })).toBe('QUANTITY_BELOW_CLAIMED');
    expect(await updateItem(host, { name: item.name, quantityNeeded: 2 })).toBe('OK');
    expect(await updateItem(guest, { course: 'side' })).toBe('ITEM_CLAIMED');
    expect(await updateItem(host, { course: 'side' })).toBe('OK');
    expect((await listItems())[1]).toMatchObject({
      course: 'side',
      quantityNeeded: 2,
      remainingQuantity: 0,
    });
  });

  test('resizing changes all quantities or none', async () => {
    const { eventId, itemId, host, guest, listItems, setClaim } = await createItemScenario(server);
    const otherItem = buildItemInput();
    await host.callApi('createItem', { eventId, body: otherItem });
    await setClaim(guest, { quantity: 2 });
    function resizeItems(quantityNeeded) {
      const items = [otherItem.id, itemId].map((id) => ({ id, quantityNeeded }));
      return host.getOutcome('resizeItems', { eventId, body: { items } });
    }

    expect(await resizeItems(1)).toBe('QUANTITY_BELOW_CLAIMED');
    expect(await listItems()).toMatchObject([{ quantityNeeded: 3 }, { quantityNeeded: 3 }]);
    expect(await resizeItems(5)).toBe('OK');
    expect(await listItems()).toMatchObject([{ remainingQuantity: 3 }, { remainingQuantity: 5 }]);
  });
});

test('ids of another event are refused and change nothing', async () => {
  const ownScenario = await createItemScenario(server);
  const foreignScenario = await createItemScenario(server);
  const initialItems = await foreignScenario.listItems();
  const params = { eventId: ownScenario.eventId, itemId: foreignScenario.itemId };
  const foreignItem = buildItemInput({
    id: foreignScenario.itemId,
    quantityNeeded: 9,
    claimQuantity: 1,
  });

  expect(await ownScenario.host.getOutcome('createItem', { ...params, body: foreignItem })).toBe(
    'ID_CONFLICT',
  );
  for (const [endpointName, body] of [
    ['updateItem', { name: 'Cakes' }],
    ['deleteItem', undefined],
    ['resizeItems', { items: [foreignItem] }],
    ['setItemClaim', { quantity: 1 }],
    ['setItemClaim', { quantity: 0 }],
  ]) {
    expect(await ownScenario.host.getOutcome(endpointName, { ...params, body })).toBe('NOT_FOUND');
  }
  const response = await ownScenario.setClaim(
    ownScenario.host,
    { quantity: 1 },
    foreignScenario.guest.participantId,
  );
  expect(response.body.code).toBe('NOT_FOUND');
  expect(await foreignScenario.listItems()).toEqual(initialItems);
});
