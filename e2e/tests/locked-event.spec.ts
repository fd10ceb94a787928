import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { clickButton, clickButtons, getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test('a chat draft can be copied after the event ends', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const page = await openPage(host, `/events/${eventId}/chat`, {
    shouldControlTimers: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('textbox', { name: 'Message' }).fill('Who has my blue dish?');
  await advanceTime({ days: 8 });

  await clickButton(page, 'Copy');
  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Who has my blue dish?');
  await clickButton(page, 'Dismiss');
  await expect(getVisibleText(page, 'Who has my blue dish?')).toBeHidden();
  await expect(getVisibleText(page, 'its chat is read-only')).toBeVisible();
});

for (const [tabName, openLabel, fieldLabel, submitLabel] of [
  ['items', "I'll bring Pies", 'Dish name', "I'll bring it"],
  ['items', 'Add item', 'Name', 'Add to the pot'],
  ['guests', 'Add your family, diets or allergies', 'Note for the host', 'Save'],
]) {
  test(`cancellation replaces "${submitLabel}" in an open sheet, which keeps its text`, async ({
    server,
    openPage,
  }) => {
    const testEvent = await createTestEvent(server);
    const { eventId, host } = testEvent;
    await createTestItem(host, testEvent);
    const page = await openPage(
      await addTestGuest(server, testEvent),
      `/events/${eventId}/${tabName}`,
    );
    await clickButton(page, openLabel);
    const sheet = page.getByRole('dialog');
    const field = sheet.getByRole('textbox', { name: fieldLabel });
    await field.fill('Pecans');

    await host.callApi('cancelEvent', { eventId });
    await expect(sheet.getByRole('alert')).toHaveText('This event was cancelled.');
    await expect(getButton(sheet, submitLabel)).toBeHidden();
    await expect(field).toHaveValue('Pecans');
  });
}

test('the host corrects their own party after the start', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const { eventId, host } = await createTestEvent(server);
  await advanceTime({ days: 7, hours: 1 });
  const page = await openPage(host, `/events/${eventId}/guests`);
  await page.getByRole('button', { name: /^Alex/ }).click();
  await page.getByRole('button', { name: /^Who's coming/ }).click();
  await clickButtons(page, 'Increase Adults', 'Save');
  await expect
    .poll(async () => (await host.callApi('getEvent', { eventId })).participants)
    .toMatchObject([{ adultCount: 2 }]);
});
