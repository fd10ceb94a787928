import { randomUUID } from 'node:crypto';
import { addTestGuest, createTestEvent } from './test-data';

export function buildItemInput(fields = {}) {
  return { id: randomUUID(), name: 'Pies', category: 'food', quantityNeeded: 3, ...fields };
}

/** Creates an event with one guest who is going and one item that the host added. */
export async function createItemScenario(server, itemFields = {}) {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const item = buildItemInput(itemFields);
  await host.callApi('createItem', { eventId, body: item });
  return {
    ...testEvent,
    itemId: item.id,
    guest: await addTestGuest(server, testEvent),
    listItems: async () => (await host.callApi('getEvent', { eventId })).items,
    setClaim: (client, body, participantId = 'me') =>
      client.sendRequest('setItemClaim', { eventId, itemId: item.id, participantId, body }),
  };
}

export async function claimNewItem(guest, eventId, name, quantity = 1) {
  const itemId = randomUUID();
  await guest.callApi('createItem', {
    eventId,
    body: { id: itemId, name, category: 'food', quantityNeeded: quantity },
  });
  await guest.callApi('setItemClaim', { eventId, itemId, body: { quantity } });
}
