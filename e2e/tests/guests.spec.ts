import { randomUUID } from 'node:crypto';
import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
} from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';

function getGuestRow(page, guestName) {
  return page.getByRole('button', { name: new RegExp(`^${guestName}`) });
}

async function pressButtons(page, ...labels) {
  for (const name of labels) await page.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 8: the claims of a guest who declines disappear from Items', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await guest.callApi('createItem', {
    eventId,
    body: {
      id: randomUUID(),
      name: 'Roast turkey',
      category: 'food',
      quantityNeeded: 1,
      claimQuantity: 1,
    },
  });
  const hostPage = await openPage(host, `/events/${eventId}/items`);
  await expect(hostPage.getByText('Noor is bringing it')).toBeVisible();

  const guestPage = await openPage(guest, `/events/${eventId}/guests`);
  await guestPage.getByRole('radio', { name: 'Not going' }).click();
  await expect(guestPage.getByText("You're bringing Roast turkey. Decline anyway?")).toBeVisible();
  await pressButtons(guestPage, 'Decline');

  await expect(hostPage.getByText('Noor is bringing it')).toBeHidden();
  await expect(hostPage.getByText('1 left')).toBeVisible();
  await expect(guestPage.getByRole('radio', { name: 'Not going' })).toBeChecked();
});

test('a party and its needs reach the host live, and are offered for the next event', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const hostPage = await openPage(testEvent.host, `/events/${testEvent.eventId}/guests`);
  const guestPage = await openPage(guest, `/events/${testEvent.eventId}/guests`);

  await guestPage.getByRole('radio', { name: 'Going', exact: true }).click();
  await pressButtons(
    guestPage,
    'Bringing anyone?',
    'Increase Adults',
    'Increase Children',
    'Add a diet or an allergy',
  );
  await guestPage.getByRole('checkbox', { name: 'Vegan' }).click();
  await guestPage.getByRole('checkbox', { name: 'Peanuts' }).click();
  await guestPage.getByRole('textbox', { name: 'Note for the host' }).fill('Mia carries an EpiPen');
  await expectNoAxeViolations(guestPage);
  await pressButtons(guestPage, 'Increase Vegan', 'Save');

  await expect(hostPage.getByRole('heading', { name: '4 people going' })).toBeVisible();
  await expect(hostPage.getByText('2 vegans · 1 peanut allergy')).toBeVisible();
  await expect(getGuestRow(hostPage, 'Noor')).toContainText(
    /2 adults, 1 child.*Vegan × 2.*Peanuts.*EpiPen/,
  );
  await expectNoAxeViolations(hostPage);

  const nextEvent = await createTestEvent(server);
  await addTestGuest(server, nextEvent, { user: guest });
  await guestPage.goto(`/events/${nextEvent.eventId}/guests`);
  await pressButtons(guestPage, 'Bringing anyone?', 'Use again', 'Save');
  await expect(guestPage.getByText('2 vegans · 1 peanut allergy')).toBeVisible();
});

test('a host sends a link, corrects a number, answers for a guest, removes guests and appoints a co-host', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const mistypedPhone = generatePhone();
  await server.setSmsFailure(mistypedPhone, 'permanent');
  const theo = await addLinkGuest(server, testEvent, { displayName: 'Theo', phone: mistypedPhone });
  const iris = await addLinkGuest(server, testEvent, { displayName: 'Iris' });
  await addTestGuest(server, testEvent, { displayName: 'Noor' });
  const page = await openPage(host, `/events/${eventId}/guests`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await expect(getGuestRow(page, 'Theo')).toContainText('Text failed');
  await pressButtons(page, 'Send link to Theo (contact)');
  await expect(page.getByText('Link for Theo (contact) copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/i/${theo.sharedLinkToken}`,
  );

  const correctedPhone = generatePhone();
  await getGuestRow(page, 'Theo').click();
  await pressButtons(page, 'Correct the number');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(correctedPhone);
  await pressButtons(page, 'Send new invitation');
  await expect(getGuestRow(page, 'Theo')).toContainText('Sent');
  expect(await server.listSmsMessages(correctedPhone)).toHaveLength(1);

  await getGuestRow(page, 'Iris').click();
  await page.getByRole('radio', { name: 'Going', exact: true }).click();
  await expectNoAxeViolations(page);
  await pressButtons(page, 'Revoke links', 'Revoke');
  await expect(page.getByText('Links revoked')).toBeVisible();
  await expect(iris.callApi('getEvent', { eventId })).rejects.toThrow('UNAUTHENTICATED');
  await expect(getGuestRow(page, 'Iris')).toContainText('You answered for them');

  await pressButtons(page, 'Remove guests');
  await page.getByRole('checkbox', { name: 'Iris' }).click();
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await pressButtons(page, 'Remove 2 guests', 'Remove');
  await expect(page.getByRole('heading', { name: '2 people going' })).toBeVisible();
  await expect(getGuestRow(page, 'Theo')).toBeHidden();

  await getGuestRow(page, 'Noor').click();
  await pressButtons(page, 'Make co-host', 'Make co-host');
  await expect(getGuestRow(page, 'Noor')).toContainText('Co-host');
});
