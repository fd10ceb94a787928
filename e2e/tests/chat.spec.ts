import { sendTestMessage } from '@potluck/server/testing/test-chat';
import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test('two people chat, the host deletes a message, and declining ends access', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const hostPage = await openPage(host, `/events/${eventId}/items`);
  const guestPage = await openPage(guest, `/events/${eventId}/chat`);
  const hostMessages = hostPage.getByRole('log');
  const composer = guestPage.getByRole('textbox', { name: 'Message' });

  await composer.fill('Mac & cheese');
  await composer.press('Shift+Enter');
  await composer.pressSequentially('<3');
  await composer.press('Enter');
  await expect(composer).toHaveValue('');
  await sendTestMessage(guest, testEvent, 'Recipe: https://example.com/pie or javascript:alert(1)');

  const chatTab = hostPage.getByRole('tab', { name: /Chat/ });
  await expect(chatTab).toContainText('2');
  await chatTab.click();
  const firstMessage = hostMessages.getByRole('button', { name: 'Mac & cheese' });
  expect(await firstMessage.innerText()).toBe('Mac & cheese\n<3');
  await expect(hostMessages.getByRole('link')).toHaveAttribute('href', 'https://example.com/pie');
  await expect
    .poll(async () => (await host.callApi('getEvent', testEvent)).viewer.unreadMessageCount)
    .toBe(0);
  await expectNoAxeViolations(hostPage);

  await firstMessage.click();
  await hostPage.getByRole('button', { name: 'Delete message' }).click();
  await hostPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getVisibleText(guestPage, 'Message deleted')).toBeVisible();

  await hostPage.getByRole('button', { name: 'Event options' }).click();
  await hostPage.getByRole('button', { name: 'Mute chat' }).click();
  await expect
    .poll(async () => (await host.callApi('getEvent', testEvent)).viewer.isChatMuted)
    .toBe(true);

  await guest.callApi('setRsvp', { eventId, body: { rsvp: 'declined' } });
  await expect(getVisibleText(guestPage, 'You are no longer in this chat')).toBeVisible();
  await expect(composer).toBeHidden();
  await guestPage.getByRole('button', { name: 'See the invitation' }).click();
  await expect(guestPage.getByRole('radio', { name: 'Not going' })).toBeChecked();
  await expectNoAxeViolations(guestPage);
});

test('a long chat opens at its end and loads older pages without moving', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  for (let sequenceNumber = 1; sequenceNumber <= 120; sequenceNumber += 1) {
    await sendTestMessage(testEvent.host, testEvent, `Message ${sequenceNumber}.`);
  }
  const page = await openPage(
    await addTestGuest(server, testEvent),
    `/events/${testEvent.eventId}/chat`,
  );
  const messages = page.getByRole('log');
  await expect(messages.getByText('Message 120.')).toBeInViewport();

  const olderPageRoute = new Promise((resolve) => page.route(/beforeSequenceNumber=71/, resolve));
  await messages.hover();
  await page.mouse.wheel(0, -100_000);
  const oldestLoadedMessage = messages.getByText('Message 71.');
  const anchorMessage = messages.getByText('Message 75.');
  await expect(oldestLoadedMessage).toBeInViewport();
  const { y: initialOffset } = await anchorMessage.boundingBox();

  await (await olderPageRoute).continue();
  await expect(messages.getByText('Message 70.')).toBeAttached();
  await expect
    .poll(async () => Math.abs((await anchorMessage.boundingBox()).y - initialOffset))
    .toBeLessThan(2);
  expect(await messages.getByText(/^Message \d+/).count()).toBeLessThan(50);

  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await expect(messages.getByText('Message 120.')).toBeInViewport();

  async function sendTallMessages(firstSequenceNumber: number) {
    for (let offset = 0; offset < 10; offset += 1) {
      const body = `${'A line\n'.repeat(12)}Message ${firstSequenceNumber + offset}.`;
      await sendTestMessage(testEvent.host, testEvent, body);
    }
  }

  await test.step('the chat follows a burst of tall messages', async () => {
    await sendTallMessages(121);
    await expect(messages.getByText('Message 130.')).toBeInViewport({ ratio: 1 });
  });

  await test.step('a message does not move a reader who has scrolled back', async () => {
    await messages.hover();
    await page.mouse.wheel(0, -400);
    await expect(messages.getByText('Message 130.')).not.toBeInViewport();
    await sendTestMessage(testEvent.host, testEvent, 'Message 131.');
    await expect(page.getByRole('status').filter({ hasText: 'Message 131.' })).toBeAttached();
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(messages.getByText('Message 130.')).not.toBeInViewport();
  });

  await test.step('messages that arrive in another tab leave the chat at its end', async () => {
    await page.getByRole('tab', { name: 'Items' }).click();
    await expect(page).toHaveURL(/items$/);
    await sendTallMessages(132);
    await page.getByRole('tab', { name: /Chat.*10/ }).click();
    await expect(messages.getByText('Message 141.')).toBeInViewport({ ratio: 1 });
  });
});
