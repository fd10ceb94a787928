import { NOTIFICATION_PAGE_SIZE } from '@potluck/contract/notifications';
import { sendTestMessage } from '@potluck/server/testing/test-chat';
import { addLinkGuest, addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { claimNewItem } from '@potluck/server/testing/test-items';
import { listNotifications } from '@potluck/server/testing/test-notifications';
import { getGuestRow } from '@potluck/server/testing/test-participants';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test('acceptance check 5: an invitee signs in and accepts the pinned invitation, and the host is notified', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const { phone } = await addLinkGuest(server, testEvent);
  const hostPage = await openPage(host, '/activity');
  await expect(getVisibleText(hostPage, 'Nothing yet')).toBeVisible();
  const hostRegistration = hostPage.waitForResponse('**/api/push-devices');
  await hostPage.getByRole('button', { name: 'Turn on notifications' }).click();
  const { token } = (await hostRegistration).request().postDataJSON();
  await hostPage.getByRole('button', { name: 'Back' }).click();

  const guestPage = await openPage(null);
  await guestPage.getByLabel('Phone number').fill(phone);
  await guestPage.keyboard.press('Enter');
  await expect.poll(() => server.findLatestSignInCode(phone)).toBeDefined();
  await guestPage
    .getByRole('textbox', { name: /code/i })
    .fill(await server.findLatestSignInCode(phone));
  await guestPage.getByLabel('Your name').fill('Iris Novak');
  await guestPage.keyboard.press('Enter');
  await expect(getVisibleText(guestPage, 'Alex invited you')).toBeVisible();
  const guestRegistration = guestPage.waitForResponse('**/api/push-devices');
  await getVisibleText(guestPage, 'Accept', { exact: true }).click();
  await expect(getVisibleText(guestPage, 'Going', { exact: true })).toBeVisible();
  await guestRegistration;
  await expect(getVisibleText(guestPage, 'Bringing anyone?')).toBeVisible();
  await guestPage.getByRole('button', { name: 'Add them to Saturday Supper' }).click();
  await expect(guestPage).toHaveURL(`/events/${eventId}/guests`);

  await expect
    .poll(async () => (await server.listPushMessages()).filter((push) => push.token === token))
    .toMatchObject([{ title: 'Saturday Supper', body: 'Iris Novak is going.', data: { eventId } }]);
  await hostPage.getByRole('button', { name: 'Activity, 1 new' }).click();
  await hostPage.getByRole('button', { name: 'Iris Novak is going' }).click();
  await expect(hostPage).toHaveURL(`/events/${eventId}/guests`);
});

test('acceptance check 6: a second "Remind pending" within 12 hours reports "Already reminded" and sends no text', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const testEvent = await createTestEvent(server);
  const { phone } = await addLinkGuest(server, testEvent);
  const countReminders = async () =>
    (await server.listSmsMessages(phone)).filter(({ body }) => body.startsWith('Reminder')).length;
  const page = await openPage(testEvent.host, `/events/${testEvent.eventId}/guests`);

  await page.getByRole('button', { name: 'Remind pending' }).click();
  await expect(getVisibleText(page, /Reminded (just now|\d+ min ago)/)).toBeVisible();
  await expect.poll(countReminders).toBe(1);

  await advanceTime({ hours: 11 });
  await page.getByRole('button', { name: 'Remind pending' }).click();
  await expect(getVisibleText(page, 'Already reminded')).toBeVisible();
  await server.runPendingJobs();
  expect(await countReminders()).toBe(1);
});

test('Activity updates live, loads older rows, opens the right tab and clears its count', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const firstGuest = await addTestGuest(server, testEvent, { displayName: 'Mei' });
  const guest = await addTestGuest(server, testEvent);
  for (let index = 0; index < NOTIFICATION_PAGE_SIZE; index += 1) {
    await guest.callApi('setRsvp', { eventId, body: { rsvp: index % 2 ? 'going' : 'maybe' } });
  }
  await claimNewItem(guest, eventId, 'Stuffing');
  const page = await openPage(host);
  await page.getByRole('button', { name: /^Activity, \d+ new/ }).click();

  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  const declineRow = page.getByRole('button', { name: 'No longer bringing Stuffing' });
  await expect(declineRow.getByRole('img', { name: 'New' })).toBeInViewport();
  await declineRow.hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 10_000);
      return getVisibleText(page, 'Mei is going').isVisible();
    })
    .toBe(true);
  await page.getByRole('button', { name: 'Back' }).click();

  await sendTestMessage(firstGuest, { eventId }, 'Is there oven space?');
  await expect.poll(() => listNotifications(host, 'chat-message')).toHaveLength(1);
  await page.getByRole('button', { name: 'Activity', exact: true }).click();
  await page.getByRole('button', { name: 'Mei wrote in the chat' }).click();
  await expect(page).toHaveURL(`/events/${eventId}/chat`);
});

test('a notification toggle is stored on the server and stops the text', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const page = await openPage(guest, '/settings');
  const update = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await update;

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await expect(getVisibleText(page, 'No connection, try again')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();

  await testEvent.host.callApi('sendReminders', { eventId: testEvent.eventId, body: {} });
  await expect.poll(() => getGuestRow(testEvent, guest)).toMatchObject({ deliveryStatus: 'sent' });
  expect(await server.listSmsMessages(guest.phone)).toMatchObject([
    { body: expect.stringContaining("You're invited") },
  ]);
});
