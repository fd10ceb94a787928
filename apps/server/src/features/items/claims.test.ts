import { MAX_TEXT_LENGTH } from '@potluck/domain/limits';
import { expect, test } from 'vitest';
import { addLinkGuest } from '../../../testing/test-data';
import { createItemScenario } from '../../../testing/test-items';
import { createTestServer } from '../../../testing/test-server';

const server = await createTestServer();

test('claiming 2 of 3, reducing to 1 and releasing leaves 1, 2 and 3', async () => {
  const { guest, setClaim, listItems } = await createItemScenario(server);
  const remainingQuantities = [];
  for (const quantity of [2, 1, 0]) {
    await setClaim(guest, { quantity });
    remainingQuantities.push((await listItems())[0].remainingQuantity);
  }
  expect(remainingQuantities).toEqual([1, 2, 3]);
});

test('of 20 simultaneous claims on a quantity of 3, 3 succeed and 17 see 0 remaining', async () => {
  const scenario = await createItemScenario(server);
  const guests = await Promise.all(
    Array.from({ length: 20 }, () => addLinkGuest(server, scenario)),
  );
  const responses = await Promise.all(
    guests.map((guest) => scenario.setClaim(guest, { quantity: 1 })),
  );

  expect(responses.filter(({ statusCode }) => statusCode !== 200)).toMatchObject(
    Array(17).fill({
      statusCode: 409,
      body: { code: 'CLAIM_EXCEEDS_REMAINING', details: { remainingQuantity: 0 } },
    }),
  );
  expect((await scenario.listItems())[0].claims).toHaveLength(3);
});

test('a claim that races with a decline does not survive it', async () => {
  const { eventId, guest, setClaim, listItems } = await createItemScenario(server);
  for (let roundIndex = 0; roundIndex < 10; roundIndex++) {
    await guest.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
    const requests = [
      () => setClaim(guest, { quantity: 1 }),
      () => guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } }),
    ];
    if (roundIndex % 2) requests.reverse();
    await Promise.all(requests.map((sendRequest) => sendRequest()));
    expect((await listItems())[0].claims).toEqual([]);
  }
});

test('a refused increase keeps the existing claim', async () => {
  const { host, guest, setClaim, listItems } = await createItemScenario(server);
  await setClaim(guest, { quantity: 1 });
  await setClaim(host, { quantity: 1 });

  expect((await setClaim(guest, { quantity: 3 })).body.details).toEqual({ remainingQuantity: 1 });
  expect((await listItems())[0].claims).toMatchObject([{ quantity: 1 }, { quantity: 1 }]);
  expect((await setClaim(guest, { quantity: 2 })).statusCode).toBe(200);
});

test('absent dish fields keep their values, and contradictory tags are refused', async () => {
  const { guest, setClaim, listItems } = await createItemScenario(server);
  const dish = {
    dishName: 'x'.repeat(MAX_TEXT_LENGTH.dishName),
    servingCountPerUnit: 10,
    suitableDiets: ['vegan'],
    allergenDeclarations: { treeNut: 'contains' },
  };
  await setClaim(guest, { quantity: 1, ...dish });
  await setClaim(guest, { quantity: 2 });
  for (const invalidFields of [
    { allergenDeclarations: { dairy: 'contains' } },
    { allergenDeclarations: { mustard: 'contains' } },
    { dishName: `${dish.dishName}x` },
  ]) {
    expect((await setClaim(guest, { quantity: 1, ...invalidFields })).statusCode).toBe(400);
  }
  expect((await listItems())[0].claims).toMatchObject([{ quantity: 2, ...dish }]);

  const clearedDish = {
    dishName: '',
    servingCountPerUnit: null,
    suitableDiets: [],
    allergenDeclarations: {},
  };
  await setClaim(guest, { quantity: 2, ...clearedDish });
  expect((await listItems())[0].claims).toEqual([expect.objectContaining(clearedDish)]);
});

test('only a host claims for another participant, marked as entered by the host', async () => {
  const scenario = await createItemScenario(server);
  const { host, guest, setClaim, listItems } = scenario;
  const declinedGuest = await addLinkGuest(server, scenario, { rsvp: 'declined' });

  expect((await setClaim(guest, { quantity: 1 }, host.participantId)).body.code).toBe('FORBIDDEN');
  expect((await setClaim(host, { quantity: 1 }, declinedGuest.participantId)).body.code).toBe(
    'CLAIMANT_DECLINED',
  );
  await setClaim(host, { quantity: 1 }, guest.participantId);
  expect((await listItems())[0].claims).toMatchObject([
    { participantId: guest.participantId, isEnteredByHost: true },
  ]);

  await setClaim(guest, { quantity: 2 }, guest.participantId);
  expect((await listItems())[0].claims).toMatchObject([{ quantity: 2, isEnteredByHost: false }]);
});
