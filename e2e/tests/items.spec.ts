import { addLinkGuest } from '@potluck/server/testing/test-data';
import { createItemScenario } from '@potluck/server/testing/test-items';
import { expectNoAxeViolations } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getItemRow, openClaimSheet } from '../support/items-tab';
import { getVisibleText } from '../support/visible-text';

test('acceptance check 7: of two simultaneous claims of 2 on a quantity of 2, one succeeds and the other sees "0 left"', async ({
  server,
  openPage,
}) => {
  const { eventId, host, guest, listItems } = await createItemScenario(server, {
    quantityNeeded: 2,
  });
  const heldRoutes = [];
  const pages = await Promise.all(
    [host, guest].map(async (user) => {
      const page = await openPage(user, `/events/${eventId}/items`);
      await page.route('**/claims/*', (route) => heldRoutes.push(route), { times: 1 });
      const sheet = await openClaimSheet(page, 'Pies');
      await getButton(sheet, 'Increase Quantity').click();
      return page;
    }),
  );
  await Promise.all(pages.map((page) => getButton(page, "I'll bring it").click()));
  await expect(getItemRow(pages[0], 'Pies')).toContainText('Not confirmed yet');
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  await expect.poll(listItems).toMatchObject([{ claims: [{ quantity: 2 }] }]);
  const [{ claims }] = await listItems();
  const [acceptedPage, rejectedPage] =
    claims[0].participantId === host.participantId ? pages : pages.toReversed();
  await expect(getVisibleText(rejectedPage, 'Someone just took that — 0 left')).toBeVisible();
  await expect(getItemRow(rejectedPage, 'Pies')).toContainText('Covered');
  await expect(getItemRow(acceptedPage, 'Pies')).toHaveAccessibleName("Pies You're bringing 2");
  expect((await listItems())[0].claims).toHaveLength(1);
});

test('participants add, claim, reduce, release, edit and delete items, and see each other live', async ({
  server,
  openPage,
}) => {
  const scenario = await createItemScenario(server, {
    name: 'Cider',
    category: 'drink',
    unit: 'bottles',
  });
  await addLinkGuest(server, scenario, { displayName: 'June', rsvp: 'going' });
  const [hostPage, guestPage] = await Promise.all(
    [scenario.host, scenario.guest].map((user) =>
      openPage(user, `/events/${scenario.eventId}/items`),
    ),
  );
  const hostCiderRow = getItemRow(hostPage, 'Cider');

  await test.step('claim, reduce and release', async () => {
    const sheet = await openClaimSheet(guestPage, 'Cider');
    await getButton(sheet, 'Increase Quantity').click();
    await getButton(sheet, "I'll bring it").click();
    await expect(hostCiderRow).toHaveAccessibleName('Cider 1 of 3 bottles left Noor: 2 bottles');
    await expect(getVisibleText(hostPage, /Is there enough|dish cards/)).toBeHidden();

    await openClaimSheet(guestPage, 'Cider', 'Change');
    await getButton(sheet, 'Decrease Quantity').click();
    await getButton(sheet, 'Save').click();
    await expect(hostCiderRow).toContainText('2 of 3 bottles left');

    await openClaimSheet(guestPage, 'Cider', 'Change');
    await getButton(sheet, "I can't bring this").click();
    await getButton(guestPage, 'Put it back').click();
    await expect(hostCiderRow).toHaveAccessibleName('Cider 3 bottles left');
  });

  await test.step('add and claim in one step', async () => {
    await getButton(guestPage, 'Add item').click();
    await getButton(guestPage, 'Add to the pot').click();
    await expect(getVisibleText(guestPage, 'Give the item a name')).toBeVisible();
    await expectNoAxeViolations(guestPage);
    await guestPage.getByRole('radio', { name: 'Supplies' }).click();
    await guestPage.getByRole('checkbox', { name: "I'm bringing this" }).click();
    await guestPage.getByLabel('Name').fill('Ice');
    await guestPage.keyboard.press('Enter');
    await expect(getItemRow(hostPage, 'Ice')).toContainText('Noor is bringing it');
    await expect(hostPage.getByRole('heading', { name: 'Supplies' })).toBeVisible();
  });

  await test.step('edit, then enter and remove a claim for a guest, then delete', async () => {
    await hostCiderRow.click();
    await getButton(hostPage, 'Edit item').click();
    await hostPage.getByLabel('Name').fill('Cider, dry');
    await getButton(hostPage, 'Save').click();

    await hostCiderRow.click();
    await hostPage.getByRole('button', { name: 'Sign up a guest' }).click();
    await hostPage.getByRole('button', { name: 'June' }).click();
    await getButton(hostPage, 'Sign up June').click();
    await expect(getItemRow(guestPage, 'Cider, dry')).toContainText(
      'June: 1 bottle · entered by the host',
    );

    await hostCiderRow.click();
    await getButton(hostPage, 'Change quantity needed').click();
    await getButton(hostPage, 'Increase Quantity needed').click();
    await getButton(hostPage, 'Save').click();
    await hostPage.getByRole('tab', { name: 'Guests' }).click();
    await hostPage.getByRole('button', { name: /^June/ }).click();
    await getButton(hostPage, 'Sign them up for an item').click();
    await hostPage.getByRole('button', { name: 'Already bringing Cider, dry' }).click();
    await getButton(hostPage, 'Increase Quantity').click();
    await getButton(hostPage, 'Save').click();
    await expect(getItemRow(guestPage, 'Cider, dry')).toContainText('2 of 4 bottles left');

    await hostPage.getByRole('tab', { name: 'Items' }).click();
    await hostCiderRow.click();
    await expect(getButton(hostPage, 'Delete item')).toBeHidden();
    await hostPage.getByRole('dialog').getByRole('button', { name: 'June' }).click();
    await getButton(hostPage, "They can't bring this").click();
    await getButton(hostPage, 'Put it back').click();

    await hostCiderRow.click();
    await getButton(hostPage, 'Delete item').click();
    await getButton(hostPage, 'Delete').click();
    await expect(getItemRow(guestPage, 'Cider')).toBeHidden();
  });
});
