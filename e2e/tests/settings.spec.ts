import { randomUUID } from 'node:crypto';
import { sendTestMessage } from '@potluck/server/testing/test-chat';
import { addTestGuest, createTestEvent, signInUser } from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test('a user edits the profile by keyboard, reads the privacy page and signs out everywhere', async ({
  server,
  openPage,
}) => {
  const user = await signInUser(server, 'Alex');
  const otherSession = await signInUser(server, 'Alex', user.phone);
  const { supportEmail } = await user.callApi('getServiceInfo');
  const page = await openPage(user);
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  await expect(getVisibleText(page, supportEmail)).toBeVisible();

  const editButton = page.getByRole('button', { name: 'Edit profile' });
  await editButton.press('Enter');
  await page.getByRole('button', { name: 'Save' }).press('Tab');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.getByLabel('Your name').fill('Alex Rivera');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeFocused();
  await expectNoAxeViolations(page);
  await page.keyboard.press('Escape');
  await page.getByLabel('Your name').press('Enter');
  await expect(editButton).toBeFocused();
  await expect(getVisibleText(page, 'Alex Rivera')).toBeVisible();

  const [privacyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    clickButton(page, 'Privacy'),
  ]);
  await expect(privacyPage.getByRole('link', { name: supportEmail })).toBeVisible();
  await privacyPage.close();

  await clickButton(page, 'Sign out everywhere');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await otherSession.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
});

test('a guest reports a message, blocks its author and undoes the block in Settings', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId } = testEvent;
  const author = await addTestGuest(server, testEvent, { displayName: 'Sam' });
  const messageId = randomUUID();
  await author.callApi('sendMessage', { eventId, body: { id: messageId, body: 'Buy my knives' } });
  const page = await openPage(await addTestGuest(server, testEvent), `/events/${eventId}/chat`);
  const messageText = getVisibleText(page, 'Buy my knives', { exact: true });

  await messageText.click();
  await clickButton(page, 'Report message');
  await page.getByLabel("What's wrong?").fill('Advertising');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Send report');
  await expect(page.getByRole('dialog')).toBeHidden();
  // `toBeVisible` also accepts a toast that the screen covers.
  const isToastTopmost = await getVisibleText(page, 'Report sent').evaluate((element) => {
    element.style.setProperty('pointer-events', 'auto', 'important');
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2) === element;
  });
  expect(isToastTopmost).toBe(true);
  expect(
    await server.database.selectFrom('report').selectAll().where('eventId', '=', eventId).execute(),
  ).toMatchObject([{ targetId: messageId, reason: 'Advertising' }]);

  await messageText.click();
  await clickButton(page, 'Block Sam');
  await clickButton(page, 'Block');
  await expect(messageText).toBeHidden();

  await page.goto('/settings/blocked');
  await expect(getVisibleText(page, 'Blocked just now')).toBeVisible();
  await clickButton(page, 'Unblock Sam');
  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await page.goto(`/events/${eventId}/chat`);
  await expect(messageText).toBeVisible();
});

test('a host hands one event over and deletes the account with its content', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server, { name: 'Friendsgiving' });
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent, { displayName: 'Noor' });
  const secondEvent = await createTestEvent(server, { host, name: 'Pie Swap' });
  await addTestGuest(server, secondEvent, { user: guest, rsvp: 'pending' });
  await sendTestMessage(host, { eventId }, 'Welcome');
  const page = await openPage(host, '/settings');

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Hand over Pie Swap');
  await expect(getVisibleText(page, 'Nobody can take over yet')).toBeVisible();
  await clickButton(page, 'Close');
  await clickButton(page, 'Hand over Friendsgiving');
  await clickButton(page, 'Noor');
  await clickButton(page, 'Hand over');
  await expect(page.getByRole('button', { name: 'Hand over Friendsgiving' })).toBeHidden();

  await page.getByRole('checkbox', { name: 'Also delete my messages and photos' }).check();
  await clickButton(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('Pie Swap');
  await clickButton(page.getByRole('dialog'), 'Delete account');

  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await host.getOutcome('getProfile')).toBe('UNAUTHENTICATED');
  const { events } = await guest.callApi('listEvents', { query: { period: 'upcoming' } });
  expect(events).toMatchObject([{ name: 'Friendsgiving', viewerRole: 'host' }]);
  expect((await guest.callApi('listMessages', { eventId })).messages).toMatchObject([
    { visibility: 'deleted' },
  ]);
});
