import { readFile } from 'node:fs/promises';
import { addLinkGuest, addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getItemRow, openClaimSheet, scrollToLocator } from '../support/items-tab';
import { getVisibleText } from '../support/visible-text';

/** With the host, 17 adults and 7 children are going. */
async function createThanksgiving(server) {
  const testEvent = await createTestEvent(server, { name: 'Thanksgiving' });
  async function addHousehold(addGuest, displayName, rsvpFields) {
    const guest = await addGuest(server, testEvent, { displayName });
    await guest.callApi('setRsvp', {
      eventId: testEvent.eventId,
      body: { rsvp: 'going', ...rsvpFields },
    });
    return guest;
  }
  await addHousehold(addLinkGuest, 'Mei', { adultCount: 12, childCount: 4 });
  return {
    ...testEvent,
    appGuest: await addHousehold(addTestGuest, 'Noor', {
      adultCount: 2,
      childCount: 3,
      dietaryNeedCounts: { peanut: 1 },
    }),
    linkGuest: await addHousehold(addLinkGuest, 'Sam', {
      adultCount: 2,
      dietaryNeedCounts: { vegan: 2 },
    }),
    maybeGuest: await addHousehold(addTestGuest, 'Theo', { rsvp: 'maybe', adultCount: 2 }),
  };
}

async function openPrintablePage(page, actionLabel) {
  const action = await scrollToLocator(page.getByRole('button', { name: actionLabel }));
  const [printablePage] = await Promise.all([page.context().waitForEvent('page'), action.click()]);
  await expect(getButton(printablePage, 'Print')).toBeVisible();
  return printablePage;
}

test('a Thanksgiving for 24 with a peanut allergy and two vegans, from template to printed cards', async ({
  server,
  openPage,
}, testInfo) => {
  const { eventId, host, appGuest, linkGuest, maybeGuest } = await createThanksgiving(server);
  const hostPage = await openPage(host, `/events/${eventId}/items`);
  const listItems = async () => (await host.callApi('getEvent', { eventId })).items;

  await test.step('the host edits and adds a template', async () => {
    await getButton(hostPage, 'Start from a template').click();
    await getButton(hostPage, 'Holiday feast').click();
    const headcountInput = hostPage.getByRole('textbox', { name: 'People expected' });
    await expect(headcountInput).toHaveValue('26');
    await headcountInput.fill('24');
    await getButton(hostPage, 'Decrease Cranberry sauce').click();
    await getButton(hostPage, 'Rename Roast turkey').click();
    await hostPage.getByRole('textbox', { name: 'Name' }).fill('Smoked turkey');
    await expectNoAxeViolations(hostPage);
    await getButton(hostPage, 'Add 10 items').click();
    await expect(getVisibleText(hostPage, 'Is there enough for 24?')).toBeVisible();
  });

  await test.step('the host adds a vegan main in one tap, and a link guest claims it', async () => {
    await expect(getVisibleText(hostPage, '2 vegans, no vegan main yet')).toBeVisible();
    await getButton(hostPage, 'Add a vegan main').click();
    await expect(getVisibleText(hostPage, 'On the list, waiting for a cook')).toBeVisible();
    await expect.poll(listItems).toHaveLength(11);

    const linkPage = await openPage(null, `/i/${linkGuest.smsLinkToken}`, {
      javaScriptEnabled: false,
    });
    await getButton(linkPage, "I'll bring A vegan main").click();
    await linkPage.getByRole('link', { name: 'Edit amount and details of A vegan main' }).click();
    await linkPage.getByLabel('What are you bringing? (optional)').fill('Lentil loaf');
    await getButton(linkPage, 'Save details').click();
    await expect(getVisibleText(hostPage, '2 vegans: Lentil loaf, marked vegan')).toBeVisible();
  });

  await test.step('an app guest sees the allergy and declares two dishes', async () => {
    const guestPage = await openPage(appGuest, `/events/${eventId}/items`);
    const turkeySheet = await openClaimSheet(guestPage, 'Smoked turkey');
    await expect(turkeySheet).toContainText('At this party: 1 peanut allergy');
    await turkeySheet.getByLabel('Dish name').fill('Turkey with STUFFINGS');
    await expect(turkeySheet).toContainText('Already on the list: Stuffing');
    await turkeySheet.getByLabel('Dish name').clear();
    await turkeySheet.getByRole('checkbox', { name: 'Made without peanuts' }).click();
    await getButton(turkeySheet, 'More details').click();
    await turkeySheet.getByRole('textbox', { name: 'Servings' }).fill('16');
    await expectNoAxeViolations(guestPage);
    await getButton(turkeySheet, "I'll bring it").click();
    await expect(turkeySheet).toBeHidden();

    const pieSheet = await openClaimSheet(guestPage, 'Pies');
    await getButton(pieSheet, 'Increase Quantity').click();
    await getButton(pieSheet, 'More details').click();
    await pieSheet.getByRole('checkbox', { name: 'Contains tree nuts' }).click();
    await pieSheet.getByLabel('Dish name').fill('Pecan pie');
    await guestPage.keyboard.press('Enter');

    await expect(hostPage.getByRole('progressbar', { name: 'Desserts for 16' })).toBeVisible();
    await expect(hostPage.getByRole('progressbar', { name: 'Enough mains' })).toBeVisible();
    await expect(
      getVisibleText(hostPage, '1 peanut allergy: Smoked turkey, marked made without peanuts'),
    ).toBeVisible();
    await expect(getVisibleText(hostPage, 'Not counting maybes: 2 more people')).toBeVisible();
  });

  await test.step('the headcount outgrows the list, and one tap raises the quantities', async () => {
    await maybeGuest.callApi('setRsvp', { eventId, body: { rsvp: 'going' } });
    await expect(getVisibleText(hostPage, 'Pies 3 → 4')).toBeVisible();
    await expectNoAxeViolations(hostPage);
    await getButton(hostPage, 'Update quantities').click();
    await expect(getVisibleText(hostPage, 'The list is short for 26')).toBeHidden();
    const items = await listItems();
    expect(items.find(({ name }) => name === 'Pies')).toMatchObject({
      quantityNeeded: 4,
      remainingQuantity: 2,
    });
  });

  await test.step('the host prints the cards and the checklist, and exports the spreadsheet', async () => {
    const cardsPage = await openPrintablePage(hostPage, 'Print dish cards');
    await expect(cardsPage.getByRole('article')).toContainText([
      /Smoked turkey.*Noor.*Made without peanuts/,
      /Lentil loaf.*Sam.*Vegan.*Not stated: gluten, peanuts/,
      /Pecan pie.*Noor.*Contains tree nuts/,
    ]);
    for (const format of ['A4', 'Letter']) {
      const pdf = await cardsPage.pdf({
        format,
        path: testInfo.outputPath(`dish-cards-${format}.pdf`),
      });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    }

    const checklistPage = await openPrintablePage(hostPage, 'Print checklist');
    await expect(checklistPage.getByRole('row', { name: /^Noor/ })).toContainText(
      '1 peanut allergy',
    );

    const [download] = await Promise.all([
      hostPage.waitForEvent('download'),
      hostPage.getByRole('button', { name: 'Export spreadsheet' }).click(),
    ]);
    expect(download.suggestedFilename()).toBe('Thanksgiving.csv');
    expect(await readFile(await download.path(), 'utf8')).toContain('Pecan pie');
  });

  await test.step('a dish claimed without a course counts once the host chooses one', async () => {
    await getButton(hostPage, 'Add item').click();
    await hostPage.getByRole('textbox', { name: 'Name' }).fill('Cornbread');
    await hostPage.getByRole('checkbox', { name: "I'm bringing this" }).click();
    await getButton(hostPage, 'Add to the pot').click();
    await (await scrollToLocator(getItemRow(hostPage, 'Cornbread'), -200)).click();
    await getButton(hostPage, 'Change course or quantity').click();
    await hostPage.getByRole('radio', { name: 'Side' }).click();
    await getButton(hostPage, 'Save').click();
    await expect(hostPage.getByRole('progressbar', { name: 'Sides for 8' })).toBeVisible();
  });

  await (
    await scrollToLocator(hostPage.getByRole('button', { name: "Share what's still needed" }))
  ).click();
  await expect(hostPage).toHaveURL(`/events/${eventId}/share`);
});
