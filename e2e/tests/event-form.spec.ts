import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  signInUser,
} from '@potluck/server/testing/test-data';
import { claimNewItem } from '@potluck/server/testing/test-items';
import { expectNoAxeViolations } from '../support/accessibility';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

// Far enough ahead to be in the future on any date. US clocks go forward on 8 March 2099.
const FUTURE_YEAR = 2099;

async function listEvents(user) {
  return (await user.callApi('listEvents')).events;
}

async function fillUpToTimeStep(page, eventName) {
  await page.getByLabel('Event name').fill(eventName);
  await page.getByLabel('Description').fill('Bring a chair');
  await clickButton(page, 'Next');
  await page.getByLabel('Location').fill('22 Birch Street');
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, 'Step 3 of 4')).toBeVisible();
  return page.getByLabel('Start', { exact: true });
}

test('acceptance check 2: a draft resumes at step 3 after a force-quit', async ({
  server,
  openPage,
}) => {
  const host = await signInUser(server);
  const firstPage = await openPage(host);
  await clickButton(firstPage, 'Create');
  const startInput = await fillUpToTimeStep(firstPage, 'Friendsgiving');
  await startInput.fill(`${FUTURE_YEAR}-11-26T16:00`);
  await expectNoAxeViolations(firstPage);
  await firstPage.close();

  const page = await firstPage.context().newPage();
  await page.goto('/');
  await expect(getVisibleText(page, 'Step 3 of 4')).toBeVisible();
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue(`${FUTURE_YEAR}-11-26T16:00`);
  await clickButton(page, 'What');
  await expect(page.getByRole('radio', { name: 'Harvest' })).toBeChecked();
  await expectNoAxeViolations(page);

  await clickButton(page, 'Close');
  await page.getByRole('button', { name: /Friendsgiving Draft/ }).click();
  await clickButton(page, 'Review');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Save');
  await expect(page).toHaveURL(/\/invite$/);

  const [{ id: eventId }] = await listEvents(host);
  expect((await host.callApi('getEvent', { eventId })).event).toMatchObject({
    name: 'Friendsgiving',
    description: 'Bring a chair',
    locationText: '22 Birch Street',
    startsAt: `${FUTURE_YEAR}-11-26T21:00:00.000Z`,
    coverTheme: 'harvest',
  });
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Hosting' })).toBeVisible();
  await expect(getVisibleText(page, 'Draft')).toBeHidden();
  await expectNoAxeViolations(page);
});

test('acceptance check 3: a start in the past is refused and nothing is saved', async ({
  server,
  openPage,
}) => {
  const host = await signInUser(server);
  const page = await openPage(host, '/events/new');
  await clickButton(page, 'Next');
  await expect(page.getByRole('alert')).toHaveText('Give your event a name');

  const startInput = await fillUpToTimeStep(page, 'Supper');
  await startInput.fill(`${FUTURE_YEAR}-03-08T02:30`);
  await expect(page.getByRole('alert')).toContainText("That time doesn't exist");
  await startInput.fill('2020-01-01T18:00');
  await clickButton(page, 'Next');
  await expect(page.getByRole('alert')).toHaveText('Start must be in the future');
  await expect(getVisibleText(page, 'Step 3 of 4')).toBeVisible();
  expect(await listEvents(host)).toEqual([]);
});

test('five invitations go out twelve taps after the Events tab', async ({ server, openPage }) => {
  const host = await signInUser(server);
  const page = await openPage(host);
  await page.addInitScript(() => (globalThis.fakeContactsOptions = { contactCount: 6 }));
  await page.reload();
  await clickButton(page, 'New event');
  await expect(page.getByLabel('Event name')).toBeFocused();
  await page.keyboard.type('Friday drinks');
  for (const stepNumber of [2, 3, 4]) {
    await clickButton(page, 'Next');
    await expect(getVisibleText(page, `Step ${stepNumber} of 4`)).toBeVisible();
  }
  await clickButton(page, 'Save');
  for (const name of ['Noor Haddad', 'Mei Lin', 'Iris Novak', 'Theo Park', 'José García']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Review and send' }).click();
  await clickButton(page, 'Send');

  await expect(
    getVisibleText(page, /^Fri, .*\s7:00\u00A0PM\u00A0E[SD]T$/).filter({ visible: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, '5 Pending')).toBeVisible();
});

test('saving again after a lost response gives one event with the latest values', async ({
  server,
  openPage,
}) => {
  const host = await signInUser(server);
  const page = await openPage(host, '/events/new');
  await (await fillUpToTimeStep(page, 'Drinks')).fill(`${FUTURE_YEAR}-06-05T19:00`);
  await clickButton(page, 'Next');
  await page.route(
    '**/api/events',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('No connection, try again');

  await clickButton(page, 'When');
  await clickButton(page, 'Time zone: New York');
  await page.getByLabel('Search by city or country').fill('amsterdam');
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, 'Friday 1:00 PM your time')).toBeVisible();
  await clickButton(page, 'Next');
  await clickButton(page, 'Save');
  await expect(page).toHaveURL(/\/invite$/);
  expect(await listEvents(host)).toMatchObject([
    { timeZone: 'Europe/Amsterdam', startsAt: `${FUTURE_YEAR}-06-05T17:00:00.000Z` },
  ]);
});

test('moving the start keeps the duration, and a guest confirms the change', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server, {
    startsAt: `${FUTURE_YEAR}-11-26T16:00-05:00`,
    endsAt: `${FUTURE_YEAR}-11-26T20:30-05:00`,
  });
  const eventPath = `/events/${testEvent.eventId}`;
  const guest = await addTestGuest(server, testEvent);
  await addLinkGuest(server, testEvent, { displayName: 'June', rsvp: 'going' });
  const guestPage = await openPage(guest, eventPath, { timezoneId: 'Asia/Tokyo' });
  await expect(getVisibleText(guestPage, '4:00 PM – 8:30 PM EST')).toBeVisible();
  await expect(getVisibleText(guestPage, 'Friday 6:00 AM your time')).toBeVisible();

  const hostPage = await openPage(testEvent.host, eventPath);
  await clickButton(hostPage, 'Event options');
  await clickButton(hostPage, 'Edit');
  await clickButton(hostPage, 'When');
  await hostPage.getByLabel('Start', { exact: true }).clear();
  await hostPage.getByLabel('Start', { exact: true }).fill(`${FUTURE_YEAR}-11-27T14:00`);
  await expect(hostPage.getByLabel('End', { exact: true })).toHaveValue(
    `${FUTURE_YEAR}-11-27T18:30`,
  );
  await expect(getVisibleText(hostPage, 'Guests will be told about the new time.')).toBeVisible();
  await clickButton(hostPage, 'Save');
  await clickButton(hostPage, 'See who');
  await expect(hostPage.getByRole('dialog')).toContainText('Noor');
  await hostPage.getByRole('button', { name: 'I told them: June' }).click();
  const unconfirmedBanner = getVisibleText(hostPage, 'confirmed the change');
  await expect(unconfirmedBanner).toHaveText("1 guest hasn't confirmed the change");

  await expect(
    getVisibleText(guestPage, /Now: Fri, Nov 27.*2:00\u00A0PM.*Was: Thu, Nov 26.*4:00\u00A0PM/s),
  ).toBeVisible();
  await expectNoAxeViolations(guestPage);
  await guestPage.context().setOffline(true);
  await clickButton(guestPage, 'Got it');
  await expect(getVisibleText(guestPage, 'The time changed')).toBeHidden();
  await guestPage.context().setOffline(false);
  await expect(unconfirmedBanner).toBeHidden();
});

test('"Host again" copies the details, the list and the chosen guests', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await addLinkGuest(server, testEvent);
  await claimNewItem(guest, eventId, 'Pies', 2);

  const page = await openPage(host, `/events/${eventId}`);
  await clickButton(page, 'Event options');
  await clickButton(page, 'Host again');
  await clickButton(page, 'Next');
  await page.getByRole('button', { name: 'Choose guests' }).click();
  await page.getByRole('checkbox', { name: 'Noor' }).click();
  await clickButton(page, 'Done');
  await expect(
    getVisibleText(page, /You're invited to Saturday Supper on .* by Alex/),
  ).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page).toHaveURL(/\/guests$/);

  const [, copy] = await listEvents(host);
  await expect(page).toHaveURL(`/events/${copy.id}/guests`);
  await expect(page.getByRole('button', { name: 'Remind Noor' })).toBeVisible();
  expect(await host.callApi('getEvent', { eventId: copy.id })).toMatchObject({
    event: { name: 'Saturday Supper', locationText: '14 Alder Lane' },
    participants: [{ role: 'host' }, { displayName: 'Noor', rsvp: 'pending' }],
    items: [{ name: 'Pies', remainingQuantity: 2 }],
  });
});
