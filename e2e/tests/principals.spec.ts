import { getLinkCookieName } from '@potluck/server/infrastructure/http/credential-cookies';
import { addLinkGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test("a browser acts as its cookie's link guest, and says so when the link is revoked", async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const chatPath = `/events/${eventId}/chat`;
  const page = await openPage(null, chatPath);
  await expect(page).toHaveURL(`/sign-in?returnTo=${encodeURIComponent(chatPath)}`);

  let guest;
  for (const displayName of ['Iris', 'Theo']) {
    guest = await addLinkGuest(server, testEvent, { displayName });
    const cookie = { name: getLinkCookieName(eventId), value: guest.smsLinkToken, url: server.url };
    await page.context().addCookies([cookie]);
    const ownRead = page.waitForRequest(
      (request) => request.headers()['x-expected-principal'] === `link:${guest.participantId}`,
    );
    await page.goto(chatPath);
    await ownRead;
    await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
    await page.keyboard.press('Enter');
    await expect
      .poll(
        async () => (await host.callApi('listMessages', { eventId })).messages.at(-1)?.authorName,
      )
      .toBe(displayName);
  }

  await host.callApi('revokePersonalLinks', { eventId, participantId: guest.participantId });
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a session that is revoked elsewhere leads to sign-in, which remembers the screen', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host);
  await getVisibleText(page, 'Saturday Supper').click();
  await page.getByRole('tab', { name: 'Items' }).click();
  await expect(getVisibleText(page, 'Nothing in the pot yet')).toBeVisible();

  await host.callApi('signOutEverywhere');
  await expect(page).toHaveURL(
    `/sign-in?returnTo=${encodeURIComponent(`/events/${eventId}/items`)}`,
  );
  await expect(getVisibleText(page, 'Saturday Supper')).toHaveCount(0);
});
