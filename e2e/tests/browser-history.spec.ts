import { createTestEvent } from '@potluck/server/testing/test-data';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test("a page's first navigation adds a history entry, and Back restores its URL after a reload", async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host, `/events/${eventId}/items`);
  await clickButton(page, 'Event options');
  await clickButton(page, 'Edit');
  await expect(page).toHaveURL(`/events/${eventId}/edit`);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Edit event' })).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Items', selected: true })).toBeVisible();
  await expect(page).toHaveURL(`/events/${eventId}/items`);
});
