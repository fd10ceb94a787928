import { createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { openClaimSheet } from '../support/items-tab';
import { getVisibleText } from '../support/visible-text';

test('a tap selects a tab, a drag does not, and Send keeps the composer focused', async ({
  server,
  openPage,
}) => {
  const { host, eventId } = await createTestEvent(server);
  const page = await openPage(host, `/events/${eventId}/guests`, { hasTouch: true });
  const chatTab = page.getByRole('tab', { name: 'Chat' });
  const itemsTab = page.getByRole('tab', { name: 'Items' });

  await chatTab.tap();
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await expect(chatTab).toBeFocused();
  await expect(page.locator(':focus-visible')).toHaveCount(0);

  const { x, y } = await itemsTab.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', [{ x: x + 10, y: y + 10 }]],
    ['touchMove', [{ x: x + 10, y: y + 100 }]],
    ['touchEnd', []],
  ]) {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect(chatTab).toHaveAttribute('aria-selected', 'true');

  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('On our way');
  await page.getByRole('button', { name: 'Send' }).tap();
  await expect(page.getByRole('button', { name: 'On our way' })).toHaveCount(1);
  await expect(composer).toBeFocused();

  await itemsTab.tap();
  await expect(page).toHaveURL(/items$/);
  await expect(itemsTab).toBeFocused();
});

test('a tap saves a claim with the text of its focused field, and presses nothing under the sheet', async ({
  server,
  openPage,
}) => {
  const { host, eventId } = await createTestEvent(server);
  await createTestItem(host, { eventId });
  const page = await openPage(host, `/events/${eventId}/items`, { hasTouch: true });
  const sheet = await openClaimSheet(page, 'Pies');
  await sheet.getByLabel('Dish name').fill('Pecan pie');
  await getButton(sheet, "I'll bring it").tap();

  await expect
    .poll(() => host.callApi('getEvent', { eventId }))
    .toMatchObject({ items: [{ claims: [{ dishName: 'Pecan pie', quantity: 1 }] }] });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(page, 'Change Pies')).toBeFocused();
});
