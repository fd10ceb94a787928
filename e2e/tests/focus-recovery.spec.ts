import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getItemRow } from '../support/items-tab';
import { getVisibleText } from '../support/visible-text';

async function deleteItem(page, itemName) {
  await getItemRow(page, itemName).press('Enter');
  await getButton(page, 'Delete item').press('Enter');
  await getButton(page, 'Delete').press('Enter');
}

test('the nearest control takes the focus of a removed element', async ({ server, openPage }) => {
  const testEvent = await createTestEvent(server, { name: 'Harvest supper' });
  const { eventId } = testEvent;
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const page = await openPage(guest);

  await test.step('an answered invitation', async () => {
    await getButton(page, 'Accept').press('Enter');
    await expect(getVisibleText(page, 'invited you')).toBeHidden();
    await expect(page.getByRole('button', { name: /^Harvest supper/ })).toBeFocused();
  });

  await test.step('a deleted row that opened a sheet', async () => {
    for (const name of ['Apples', 'Bread', 'Cheese'])
      await createTestItem(guest, testEvent, { name });
    await page.keyboard.press('Enter');
    await page.getByRole('tab', { name: 'Items' }).press('Enter');
    await expect(getItemRow(page, 'Cheese')).toBeVisible();
    await deleteItem(page, 'Bread');
    await expect(getItemRow(page, 'Cheese')).toBeFocused();
  });

  await test.step('deleted rows whose cells a long list recycles', async () => {
    const itemIds = [];
    for (let index = 0; index < 40; index += 1)
      itemIds.push(await createTestItem(guest, testEvent, { name: `Dish ${index + 10}` }));
    await page.reload();
    await expect(getItemRow(page, 'Dish 10')).toBeVisible();
    await deleteItem(page, 'Cheese');
    await expect(getItemRow(page, 'Dish 10')).toBeFocused();
    await testEvent.host.callApi('deleteItem', { eventId, itemId: itemIds[0] });
    await expect(getItemRow(page, 'Dish 11')).toBeFocused();
  });

  await test.step('a dismissed banner in a sheet', async () => {
    const otherEvent = await createTestEvent(server);
    await addTestGuest(server, otherEvent, { user: guest });
    await guest.callApi('setRsvp', {
      eventId: otherEvent.eventId,
      participantId: 'me',
      body: { rsvp: 'going', adultCount: 2, childCount: 0 },
    });
    await page.goto(`/events/${eventId}/guests`);
    await getButton(page, 'Add your family, diets or allergies').press('Enter');
    await getButton(page.getByRole('dialog'), 'Dismiss').press('Enter');
    await expect(getButton(page, 'Increase Adults')).toBeFocused();
  });
});
