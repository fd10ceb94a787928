import { randomUUID } from 'node:crypto';
import { addTestGuest, createTestEvent } from './test-data';

export function buildItemInput(fields = {}) {
  return { id: randomUUID(), name: 'Pies', category: 'food', quantityNeeded: 3, ...fields };
}

/** Returns the id of the new item. */
export async function createTestItem(client, { eventId }, fields = {}) {
  const body = buildItemInput(fields);
  await client.callApi('createItem', { eventId, body });
  return body.id;
}

/** Creates an event with one guest who is going and one item that the host added. */
export async function createItemScenario(server, itemFields = {}) {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const itemId = await createTestItem(host, testEvent, itemFields);
  return {
    ...testEvent,
    itemId,
    guest: await addTestGuest(server, testEvent),
    listItems: async () => (await host.callApi('getEvent', { eventId })).items,
    setClaim: (client, body, participantId = 'me') =>
      client.sendRequest('setItemClaim', { eventId, itemId, participantId, body }),
  };
}

export function claimNewItem(guest, eventId, name, quantity = 1) {
  return createTestItem(
    guest,
    { eventId },
    { name, quantityNeeded: quantity, claimQuantity: quantity },
  );
}
