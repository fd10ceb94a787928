import { createTestEvent } from '@potluck/server/testing/test-data';
import { uploadTestPhoto } from '@potluck/server/testing/test-images';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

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

test('saving a reloaded Edit screen returns to the previous history entry', async ({
  server,
  openPage,
}) => {
  const page = await openPage((await createTestEvent(server)).host);
  await getVisibleText(page, 'Saturday Supper').click();
  await clickButton(page, 'Event options');
  await clickButton(page, 'Edit');
  await expect(page).toHaveURL(/edit$/);
  await page.reload();
  await page.getByLabel('Event name').fill('Sunday Supper');
  await clickButton(page, 'Save');
  await expect(page).toHaveTitle('Sunday Supper · Potluck');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('saving an Edit screen that was opened by its URL leads to the event', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host, `/events/${eventId}/invite`);
  await expect(page.getByRole('heading', { name: 'Invite', exact: true })).toBeVisible();
  await page.goto(`/events/${eventId}/edit`);
  await page.getByLabel('Event name').fill('Sunday Supper');
  await clickButton(page, 'Save');
  await expect(page).toHaveURL(`/events/${eventId}/guests`);
});

test('Back and a reload ask before they drop the text in a sheet', async ({ server, openPage }) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host);
  await getVisibleText(page, 'Saturday Supper').click();
  await page.getByRole('tab', { name: 'Items' }).click();
  await clickButton(page, 'Add item');
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Lasagna');

  await page.goBack();
  await clickButton(page, 'Keep editing');
  await expect(page).toHaveURL(`/events/${eventId}/items`);

  const unloadDialogPromise = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await unloadDialogPromise).dismiss();
  await expect(nameField).toHaveValue('Lasagna');

  await page.goBack();
  await clickButton(page, 'Discard');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('tab', { name: 'Items', selected: true })).toBeVisible();
});

test('Back closes the photo viewer, which leaves no history entry', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  await uploadTestPhoto(host, eventId);
  const page = await openPage(host);
  await getVisibleText(page, 'Saturday Supper').click();
  await page.getByRole('tab', { name: /^Photos/ }).click();
  const tile = page.getByRole('button', { name: /^Photo by/ });
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });

  for (const closeViewer of [() => page.goBack(), () => page.keyboard.press('Escape')]) {
    await tile.click();
    await expect(viewer).toBeVisible();
    await closeViewer();
    await expect(tile).toBeFocused();
    await expect(page).toHaveURL(`/events/${eventId}/photos`);
    await page.waitForFunction(() => !history.state.isModalEntry);
  }
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});
