import { randomUUID } from 'node:crypto';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';
import { addLinkGuest, createTestEvent } from '../../../testing/test-data';
import { createTestItem } from '../../../testing/test-items';
import { submitForm } from '../../../testing/test-links';
import { listGuests } from '../../../testing/test-participants';
import { createTestServer } from '../../../testing/test-server';
import { FORM_NAMES } from './invitation-forms';

const server = await createTestServer();

async function createInvitation() {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  const itemId = await createTestItem(testEvent.host, testEvent, {
    course: 'dessert',
    quantityNeeded: 2,
  });
  const pagePath = `/i/${guest.smsLinkToken}`;
  return {
    testEvent,
    guest,
    itemId,
    listItems: async () => (await guest.callApi('getEvent', testEvent)).items,
    /** Follows the redirect of an accepted form. */
    async submitFields(fields) {
      const response = await submitForm(server, pagePath, fields);
      return response.statusCode === 303 ? server.app.inject(response.headers.location) : response;
    },
  };
}

test('a guest gives a party and its needs, and one tap adds the missing main', async () => {
  const { testEvent, submitFields, listItems } = await createInvitation();
  await submitFields({ form: 'partySize', rsvp: 'going', adultCount: ' 2 ', childCount: '' });
  const { body } = await submitFields({
    form: 'dietaryNeeds',
    rsvp: 'going',
    vegan: '2',
    egg: '',
    dietaryNote: 'No honey',
  });
  expect(await listGuests(testEvent)).toMatchObject([
    { adultCount: 2, childCount: 0, dietaryNeedCounts: { vegan: 2 }, dietaryNote: 'No honey' },
  ]);
  expect(body).toContain('2 vegans, no vegan main yet');

  const id = randomUUID();
  await submitFields({ form: 'neededItem', id, need: 'vegan' });
  expect((await submitFields({ form: 'claim', itemId: id, quantity: 1, vegan: 1 })).body).toContain(
    'marked vegan',
  );
  expect((await listItems()).map(({ name }) => name)).toEqual(['Pies', 'A vegan main']);
});

test("a cook is asked about the guests' allergies until the dish declares them", async () => {
  const { itemId, submitFields } = await createInvitation();
  await submitFields({ form: 'dietaryNeeds', rsvp: 'going', peanut: '1', treeNut: '1' });
  const claimFields = { itemId, quantity: 1 };

  const claimedPage = await submitFields({ form: 'claim', ...claimFields });
  expect(claimedPage.body).toContain('Does it have peanuts or tree nuts?');
  const declaredPage = await submitFields({
    form: 'dish',
    ...claimFields,
    peanut: 'madeWithout',
    treeNut: 'contains',
  });
  expect(declaredPage.body).not.toContain('Does it have');
});

test('a lost race for an item is explained', async () => {
  const { testEvent, itemId, submitFields } = await createInvitation();
  await testEvent.host.callApi('setItemClaim', { ...testEvent, itemId, body: { quantity: 2 } });
  const { statusCode, body } = await submitFields({ form: 'claim', itemId, quantity: 1 });
  expect(statusCode).toBe(409);
  expect(body).toContain('Someone just took that — 0 left');
});

test('a refused dish keeps what was typed and says why', async () => {
  const { itemId, submitFields, listItems } = await createInvitation();
  await submitFields({ form: 'claim', itemId, quantity: 1 });
  const { statusCode, body } = await submitFields({
    form: 'dish',
    itemId,
    quantity: 2,
    dishName: 'Custard pie',
    vegan: 1,
    egg: 'contains',
  });
  expect(statusCode).toBe(400);
  expect(body).toContain("A vegan dish can't contain eggs");
  expect(body).toContain('value="Custard pie"');
  expect(await listItems()).toMatchObject([{ claims: [{ quantity: 1, dishName: '' }] }]);
});

test('a name is accepted at 40 characters, and kept in the form at 41', async () => {
  const { testEvent, submitFields } = await createInvitation();
  await submitFields({ form: 'name', displayName: 'é'.repeat(40) });
  const { statusCode, body } = await submitFields({ form: 'name', displayName: 'é'.repeat(41) });
  expect(statusCode).toBe(400);
  expect(body).toContain('Enter your name, in up to 40 characters.');
  expect(body).toContain(`value="${'é'.repeat(41)}"`);
  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'é'.repeat(40) }]);
});

test('an item form that is submitted twice adds one item, with a hint about a similar one', async () => {
  const { submitFields, listItems } = await createInvitation();
  const fields = {
    form: 'item',
    id: randomUUID(),
    name: 'pie',
    category: 'food',
    quantityNeeded: 2,
    shouldClaim: 1,
  };
  await submitFields(fields);
  expect((await submitFields(fields)).body).toContain('Similar to Pies');
  expect(await listItems()).toMatchObject([
    { name: 'Pies' },
    { name: 'pie', remainingQuantity: 0 },
  ]);
});

test('a change of location is shown until the guest confirms it', async () => {
  const { testEvent, guest, submitFields } = await createInvitation();
  await testEvent.host.callApi('updateEvent', {
    ...testEvent,
    body: { locationText: '80 Canal Street' },
  });
  expect((await server.app.inject(`/i/${guest.smsLinkToken}`)).body).toContain(
    'Was: 14 Alder Lane',
  );
  expect((await submitFields({ form: 'scheduleChange', scheduleRevision: 1 })).body).not.toContain(
    'Got it',
  );
  expect(await listGuests(testEvent)).toMatchObject([{ confirmedScheduleRevision: 1 }]);
});

test('only the SMS link stops texts, for every host, and sign-in codes still arrive', async () => {
  const { testEvent, guest, submitFields } = await createInvitation();
  const { phone } = guest;
  async function countSmsAfterInvitation() {
    await addLinkGuest(server, await createTestEvent(server), { phone });
    await server.runPendingJobs();
    return server.smsSender.listEventSmsBodies(phone).length;
  }
  const sharedLinkResponse = await submitForm(server, `/i/${guest.sharedLinkToken}`, {
    form: 'smsOptOut',
  });
  expect(sharedLinkResponse.statusCode).toBe(403);
  expect(sharedLinkResponse.body).not.toContain('Stop texting me');
  const initialSmsCount = await countSmsAfterInvitation();

  expect((await submitFields({ form: 'smsOptOut' })).body).toContain('Text me again');
  expect(await listGuests(testEvent)).toMatchObject([{ deliveryStatus: 'optedOut' }]);
  expect(await countSmsAfterInvitation()).toBe(initialSmsCount);
  await server.anonymous.callApi('requestCode', { body: { phone } });
  expect(server.smsSender.findLatestSignInCode(phone)).toMatch(/^\d{6}$/);

  await submitFields({ form: 'smsOptIn' });
  expect(await countSmsAfterInvitation()).toBe(initialSmsCount + 1);
});

test('no combination of field values gives a server error', async () => {
  const { guest, itemId, submitFields } = await createInvitation();
  const fieldNames =
    'rsvp adultCount vegan dietaryNote displayName itemId quantity dishName id name category course quantityNeeded need scheduleRevision constructor __proto__'.split(
      ' ',
    );
  const values = [
    '',
    '\0',
    '-1',
    '1',
    '1e99',
    'NaN',
    'going',
    'food',
    'vegan',
    itemId,
    randomUUID(),
    'x'.repeat(3000),
  ];
  const fieldsArbitrary = fastCheck.dictionary(
    fastCheck.constantFrom(...fieldNames),
    fastCheck.constantFrom(...values),
    { minKeys: 8 },
  );
  await fastCheck.assert(
    fastCheck.asyncProperty(
      fastCheck.constantFrom(...FORM_NAMES, 'toString'),
      fieldsArbitrary,
      async (form, fields) => {
        expect((await submitFields({ ...fields, form })).statusCode).toBeLessThan(500);
      },
    ),
    { seed: 5, numRuns: 80 },
  );
  for (const payload of [undefined, { form: ['rsvp'] }]) {
    expect(
      (await server.app.inject({ method: 'POST', url: `/i/${guest.smsLinkToken}`, payload }))
        .statusCode,
    ).toBe(400);
  }
});
