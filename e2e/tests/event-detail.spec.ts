import { readFile } from 'node:fs/promises';
import { addLinkGuest, addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { registerTestDevice } from '@potluck/server/testing/test-notifications';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

async function confirmMenuAction(page, name) {
  await page.getByRole('button', { name: 'Event options' }).click();
  await page.getByRole('button', { name, exact: true }).click();
  await expect(getVisibleText(page, "This can't be undone.")).toBeVisible();
  await page.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 12: cancelling notifies the participants and disables RSVP and claims', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  const linkGuest = await addLinkGuest(server, testEvent);
  const pushToken = await registerTestDevice(guest);
  await createTestItem(host, { eventId }, { quantityNeeded: 2 });

  const guestPage = await openPage(guest, `/events/${eventId}/items`);
  const claimButton = guestPage.getByRole('button', { name: "I'll bring" });
  const declineButton = guestPage.getByRole('radio', { name: 'Not going' });
  await expect(claimButton).toBeEnabled();
  await expect(declineButton).toBeEnabled();

  const hostPage = await openPage(host);
  await hostPage.getByRole('button', { name: 'Saturday Supper' }).click();
  await confirmMenuAction(hostPage, 'Cancel event');

  await expect(
    getVisibleText(guestPage, 'This event was cancelled', { exact: true }),
  ).toBeVisible();
  await expect(claimButton).toBeDisabled();
  await expect(declineButton).toBeDisabled();
  await expectNoAxeViolations(guestPage);
  await expect
    .poll(async () => JSON.stringify(await server.listSmsMessages(linkGuest.phone)))
    .toContain('cancelled');
  await expect
    .poll(async () =>
      (await server.listPushMessages())
        .map((message) => JSON.stringify(message))
        .filter((text) => text.includes(pushToken)),
    )
    .toContainEqual(expect.stringContaining('cancelled'));

  await confirmMenuAction(hostPage, 'Delete');
  await expect(getVisibleText(hostPage, 'No events yet')).toBeVisible();
  await expect(getVisibleText(guestPage, 'This event was deleted')).toBeVisible();
});

test('the header collapses on scroll, stays so across tabs, and offers a calendar file', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server, {
    description: 'Bring a chair.\nPark on Elm Street.\nSee example.com/menu',
  });
  const page = await openPage(host, `/events/${eventId}/items`);
  const hostLine = getVisibleText(page, 'Hosted by Alex');
  await expect(getVisibleText(page, 'Nothing in the pot yet')).toBeVisible();
  await expect(page.getByRole('link', { name: 'example.com/menu' })).toHaveAttribute(
    'href',
    'https://example.com/menu',
  );
  await hostLine.hover();
  await page.mouse.wheel(0, 2000);
  await expect(hostLine).not.toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Saturday Supper' })).toBeInViewport();
  await expectNoAxeViolations(page);

  const guestsTab = page.getByRole('tab', { name: 'Guests' });
  await guestsTab.press('Enter');
  await expect(page.getByRole('button', { name: 'Invite' }).first()).toBeVisible();
  await expect(guestsTab).toBeFocused();
  await expect(hostLine).not.toBeInViewport();
  await guestsTab.press('Enter');
  await expect(hostLine).toBeInViewport();

  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Calendar file' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:Saturday Supper',
  );
});
