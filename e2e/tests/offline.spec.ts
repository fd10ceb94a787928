import { sendTestMessage } from '@potluck/server/testing/test-chat';
import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { openClaimSheet } from '../support/items-tab';
import { getVisibleText } from '../support/visible-text';

async function createFixture(server) {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await createTestItem(host, { eventId });
  await sendTestMessage(host, { eventId }, 'Welcome!');
  return { eventId, host, guest };
}

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Returns every value in the app's IndexedDB store as one string. */
function readStoredText(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('potluck'));
    const values = await waitForResult(
      database.transaction('storage').objectStore('storage').getAll(),
    );
    database.close();
    return values.join();
  });
}

function waitUntilStored(page, text) {
  return expect.poll(() => readStoredText(page)).toContain(text);
}

test('acceptance check 9: a message sent offline is greyed, and delivered after reconnecting', async ({
  server,
  openPage,
}) => {
  const { eventId, host, guest } = await createFixture(server);
  const hostPage = await openPage(host, `/events/${eventId}/chat`);
  const guestPage = await openPage(guest, `/events/${eventId}/chat`);
  await expect(getVisibleText(guestPage, 'Welcome!', { exact: true })).toBeVisible();

  await guestPage.context().setOffline(true);
  await expect(getVisibleText(guestPage, 'Waiting for connection')).toBeVisible();
  await sendMessage(guestPage, 'Please bring the chairs!');
  const ownMessage = getVisibleText(guestPage, 'Please bring the chairs!');
  const waitingLabel = getVisibleText(guestPage, 'Waiting to send');
  const mutedColor = await waitingLabel.evaluate((label) => getComputedStyle(label).color);
  await expect(ownMessage).toHaveCSS('color', mutedColor);
  await expectNoAxeViolations(guestPage);

  await guestPage.context().setOffline(false);
  await expect(getVisibleText(hostPage, 'Please bring the chairs!', { exact: true })).toBeVisible();
  await expect(ownMessage).not.toHaveCSS('color', mutedColor);
  await expect(getVisibleText(guestPage, 'Waiting for connection')).toBeHidden();
});

test('reopens offline days later with an unvisited event, and explains a rejected claim', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const { eventId, host, guest } = await createFixture(server);
  const firstPage = await openPage(guest, '/', { serviceWorkers: 'allow' });
  const context = firstPage.context();
  await expect(getVisibleText(firstPage, 'Saturday Supper')).toBeVisible();
  await firstPage.waitForFunction(() => navigator.serviceWorker.controller);
  await waitUntilStored(firstPage, 'Welcome!');
  await firstPage.close();

  await context.setOffline(true);
  await advanceTime({ days: 3 });
  const page = await context.newPage();
  await page.goto('/');
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await getVisibleText(page, 'Saturday Supper').click();
  await page.getByRole('tab', { name: 'Guests' }).click();
  await expect(getVisibleText(page, '2 people going')).toBeVisible();
  await page.getByRole('radio', { name: 'Maybe' }).click();
  await expect(getVisibleText(page, 'Your answer will be sent')).toBeVisible();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(getVisibleText(page, 'Welcome!', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Items' }).click();
  await page.getByRole('button', { name: "I'll bring Pies" }).click();
  await page
    .getByRole('dialog')
    .getByRole('textbox', { name: /dish|making/i })
    .fill('Pecan pie');
  await page.getByRole('dialog').getByRole('button', { name: "I'll bring" }).click();
  await waitUntilStored(page, 'Pecan pie');
  await page.reload();
  await expect(getVisibleText(page, 'Not confirmed yet')).toBeVisible();

  await host.callApi('cancelEvent', { eventId });
  await context.setOffline(false);
  const rejection = page.getByRole('alert').filter({ hasText: "Bringing Pies didn't go through" });
  await expect(rejection).toContainText('This event was cancelled.');
  await expect(rejection).toContainText('Pecan pie');
  await expect(getVisibleText(page, 'Not confirmed yet')).toBeHidden();
  await expectNoAxeViolations(page);
  await rejection.getByRole('button', { name: 'Dismiss' }).click();
  await expect(rejection).toBeHidden();
});

test('two tabs share one outbox, and signing out in one clears both', async ({
  server,
  openPage,
}) => {
  const { eventId, host, guest } = await createFixture(server);
  const listMessageBodies = async () =>
    (await host.callApi('listMessages', { eventId })).messages.map(({ body }) => body);
  const firstTab = await openPage(guest, `/events/${eventId}/chat`, { serviceWorkers: 'allow' });
  const context = firstTab.context();
  await firstTab.waitForFunction(() => navigator.serviceWorker.controller);
  const secondTab = await context.newPage();
  await secondTab.goto(`/events/${eventId}/chat`);
  for (const tab of [firstTab, secondTab])
    await expect(getVisibleText(tab, 'Welcome!', { exact: true })).toBeVisible();

  await context.setOffline(true);
  await sendMessage(firstTab, 'From the first tab');
  await sendMessage(secondTab, 'From the second tab');
  await expect(getVisibleText(firstTab, 'From the second tab')).toBeVisible();
  await context.setOffline(false);
  const expectedBodies = ['Welcome!', 'From the first tab', 'From the second tab'];
  await expect.poll(listMessageBodies).toEqual(expectedBodies);
  await expect.poll(() => readStoredText(firstTab)).not.toContain('"status":"pending"');

  await context.setOffline(true);
  await sendMessage(secondTab, 'Never sent');
  await firstTab.goto('/settings');
  await firstTab.getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(getVisibleText(firstTab, "1 change hasn't been sent yet")).toBeVisible();
  await firstTab.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(firstTab).toHaveURL('/sign-in');
  await expect(getVisibleText(secondTab, 'Never sent')).toHaveCount(0);
  await expect.poll(() => readStoredText(firstTab)).toBe(guest.userId);

  await context.setOffline(false);
  await expect.poll(() => guest.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
  await expect(secondTab).toHaveURL(/\/sign-in/);
  expect(await listMessageBodies()).toEqual(expectedBodies);
});

test('a claim that the device cannot store returns to its sheet with its values', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  await createTestItem(testEvent.host, testEvent);
  const page = await openPage(testEvent.host, `/events/${testEvent.eventId}/items`);
  const sheet = await openClaimSheet(page, 'Pies');
  await sheet.getByLabel('Dish name').fill('Pecan');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('injected fault', 'QuotaExceededError');
    };
  });

  await sheet.getByRole('button', { name: "I'll bring it" }).click();
  await expect(getVisibleText(page, "That wasn't saved")).toBeVisible();
  await expect(sheet.getByLabel('Dish name')).toHaveValue('Pecan');
});
