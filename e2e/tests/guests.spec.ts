import {
  addLinkGuest,
  addTestGuest,
  createTestEvent,
  generatePhone,
} from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { expectNoAxeViolations } from '../support/accessibility';
import { clickButtons } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

function getGuestRow(page, guestName) {
  return page.getByRole('button', { name: new RegExp(`^${guestName}`) });
}

test('acceptance check 8: the claims of a guest who declines disappear from Items', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const guest = await addTestGuest(server, testEvent);
  await createTestItem(
    guest,
    { eventId },
    { name: 'Roast turkey', quantityNeeded: 1, claimQuantity: 1 },
  );
  const hostPage = await openPage(host, `/events/${eventId}/items`);
  await expect(getVisibleText(hostPage, 'Noor is bringing it')).toBeVisible();

  const guestPage = await openPage(guest, `/events/${eventId}/guests`);
  await guestPage.getByRole('radio', { name: 'Not going' }).click();
  await expect(
    getVisibleText(guestPage, "You're bringing Roast turkey. Decline anyway?"),
  ).toBeVisible();
  await clickButtons(guestPage, 'Decline');

  await expect(getVisibleText(hostPage, 'Noor is bringing it')).toBeHidden();
  await expect(getVisibleText(hostPage, '1 left')).toBeVisible();
  await expect(guestPage.getByRole('radio', { name: 'Not going' })).toBeChecked();
});

test('a party and its needs reach the host live, and are offered for the next event', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const guest = await addTestGuest(server, testEvent, { rsvp: 'pending' });
  const hostPage = await openPage(testEvent.host, `/events/${testEvent.eventId}/guests`);
  const guestPage = await openPage(guest, `/events/${testEvent.eventId}/guests`);

  await guestPage.getByRole('radio', { name: 'Going', exact: true }).click();
  await clickButtons(guestPage, 'Bringing anyone?', 'Increase Adults', 'Increase Children');
  await expect(guestPage.getByRole('checkbox', { name: 'Vegan' })).toBeHidden();
  await clickButtons(guestPage, 'Add a diet or an allergy');
  await expect(guestPage.getByRole('checkbox', { name: 'Vegan' })).toBeVisible();
  await clickButtons(guestPage, 'Save');

  await createTestItem(testEvent.host, testEvent);
  await clickButtons(guestPage, 'You: 2 adults, 1 child · Any allergies?');
  await guestPage.getByRole('checkbox', { name: 'Vegan' }).click();
  await guestPage.getByRole('checkbox', { name: 'Peanuts' }).click();
  await guestPage.getByRole('textbox', { name: 'Note for the host' }).fill('Mia carries an EpiPen');
  await expectNoAxeViolations(guestPage);
  await clickButtons(guestPage, 'Increase Vegan', 'Save');

  await expect(hostPage.getByRole('heading', { name: '4 people going' })).toBeVisible();
  await expect(getVisibleText(hostPage, '2 vegans · 1 peanut allergy')).toBeVisible();
  await expect(getGuestRow(hostPage, 'Noor')).toContainText(
    /2 adults, 1 child.*Vegan × 2.*Peanuts.*EpiPen/,
  );
  await expectNoAxeViolations(hostPage);

  const nextEvent = await createTestEvent(server);
  await addTestGuest(server, nextEvent, { user: guest });
  await guestPage.goto(`/events/${nextEvent.eventId}/guests`);
  await clickButtons(guestPage, 'Bringing anyone?', 'Use again', 'Save');
  await expect(getVisibleText(guestPage, '2 vegans · 1 peanut allergy')).toBeVisible();
});

test('a host sends a link, corrects a number, answers for a guest, removes guests and appoints a co-host', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { eventId, host } = testEvent;
  const mistypedPhone = generatePhone();
  await server.setSmsFailure(mistypedPhone, 'permanent');
  const theo = await addLinkGuest(server, testEvent, { displayName: 'Theo', phone: mistypedPhone });
  const iris = await addLinkGuest(server, testEvent, { displayName: 'Iris' });
  await addTestGuest(server, testEvent, { displayName: 'Noor' });
  const page = await openPage(host, `/events/${eventId}/guests`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await expect(getGuestRow(page, 'Theo')).toContainText('Text failed');
  await clickButtons(page, 'Send link to Theo (contact)');
  await expect(getVisibleText(page, 'Link for Theo (contact) copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `/i/${theo.sharedLinkToken}`,
  );

  const correctedPhone = generatePhone();
  await getGuestRow(page, 'Theo').click();
  await clickButtons(page, 'Correct the number');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(correctedPhone);
  await clickButtons(page, 'Send new invitation');
  await expect(getGuestRow(page, 'Theo')).toContainText('Sent');
  expect(await server.listSmsMessages(correctedPhone)).toHaveLength(1);

  await getGuestRow(page, 'Iris').click();
  await page.getByRole('radio', { name: 'Going', exact: true }).click();
  await expectNoAxeViolations(page);
  await clickButtons(page, 'Revoke links', 'Revoke');
  await expect(getVisibleText(page, 'Links revoked')).toBeVisible();
  await expect(iris.callApi('getEvent', { eventId })).rejects.toThrow('UNAUTHENTICATED');
  await expect(getGuestRow(page, 'Iris')).toContainText('You answered for them');

  await clickButtons(page, 'Remove guests');
  await page.getByRole('checkbox', { name: 'Iris' }).click();
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await clickButtons(page, 'Remove 2 guests', 'Remove');
  await expect(page.getByRole('heading', { name: '2 people going' })).toBeVisible();
  await expect(getGuestRow(page, 'Theo')).toBeHidden();

  await getGuestRow(page, 'Noor').click();
  await clickButtons(page, 'Make co-host', 'Make co-host');
  await expect(getGuestRow(page, 'Noor')).toContainText('Co-host');
});

test('a host on a laptop enters a paper sheet from the keyboard, and merges a duplicate', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const memberNames = Array.from({ length: 40 }, (_value, index) => `Member ${index + 10}`);
  const invitees = [...memberNames, 'Harold Whitfield'].map((contactName) => ({ contactName }));
  await host.callApi('createInvitations', { eventId, body: { invitees } });
  await createTestItem(host, { eventId });
  const { url: groupLinkUrl } = await host.callApi('enableGroupLink', { eventId });
  for (const displayName of ['whitfield, harold', 'Member 49', 'Harry']) {
    await fetch(groupLinkUrl, {
      method: 'POST',
      body: new URLSearchParams({ displayName, rsvp: 'going' }),
    });
  }
  const page = await openPage(host, `/events/${eventId}/guests`, {
    viewport: { width: 1280, height: 720 },
  });
  const searchField = page.getByRole('textbox', { name: 'Search guests' });
  async function pressKeys(...keys) {
    for (const key of keys) await page.keyboard.press(key);
  }

  await test.step('the wheel scrolls from the margin, and recycled rows stay in order', async () => {
    await expect(page).toHaveTitle('Saturday Supper · Potluck');
    await expect(getGuestRow(page, 'Member 12')).toBeVisible();
    await page.mouse.move(20, 400);
    await page.mouse.wheel(0, 2000);
    await expect(getGuestRow(page, 'Member 12')).toBeHidden();
    const renderedNames = await getVisibleText(page, /^Member \d+$/).allTextContents();
    expect(renderedNames).toEqual(renderedNames.toSorted());
  });

  await test.step('a new name is added, answered for and signed up', async () => {
    await searchField.fill('Walter Finch');
    await pressKeys('Enter');
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
    await pressKeys('Tab', 'Enter');
    await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
    await pressKeys('Tab', 'ArrowRight', 'Space');
    await expect(page.getByRole('radio', { name: 'Maybe' })).toBeChecked();
    await pressKeys('Tab', 'Tab', 'Enter');
    await expect(page.getByRole('textbox', { name: 'Search items' })).toBeFocused();
    await pressKeys('Enter');
    await page.getByRole('button', { name: 'Sign up Walter Finch' }).press('Enter');
    await expect(searchField).toBeFocused();
    await expect(getGuestRow(page, 'Walter Finch')).toBeInViewport();
    await expect
      .poll(async () => (await host.callApi('getEvent', { eventId })).items)
      .toMatchObject([{ claims: [{ isEnteredByHost: true }] }]);
  });

  await test.step('a suggested duplicate is merged or dismissed, and another is picked', async () => {
    await expect(getVisibleText(page, '2 guests may be listed twice')).toBeVisible();
    await clickButtons(page, 'Review');
    await expectNoAxeViolations(page);
    await clickButtons(page, 'Merge');
    await expect(getVisibleText(page, 'Member 49 may be listed twice')).toBeVisible();
    await clickButtons(page, 'Review', "They're different people");
    await expect(getVisibleText(page, 'may be listed twice')).toBeHidden();

    await searchField.fill('Harry');
    await pressKeys('Enter');
    await page.getByRole('button', { name: 'Merge with another guest' }).click();
    await expect(page.getByRole('dialog', { name: 'Who is the same person' })).toBeVisible();
    await expectNoAxeViolations(page);
    await page.getByRole('textbox', { name: 'Search by name or number' }).fill('Harold');
    await pressKeys('Enter');
    await expect(page.getByRole('dialog', { name: 'Same person?' })).toContainText(
      /Harry.*will be merged into.*Harold.*can't be undone.*see the other's diets/i,
    );
    await clickButtons(page, 'Merge');
    await expect(page.getByRole('heading', { name: '3 people going' })).toBeVisible();
  });

  await test.step('removing a guest offers to replace the group link', async () => {
    await searchField.fill('Whitfield, Harold');
    await getGuestRow(page, 'Harold').press('Enter');
    await clickButtons(page, 'Remove from event', 'Remove', 'Replace link');
    await expect(getVisibleText(page, 'Group link replaced')).toBeVisible();
    expect((await fetch(groupLinkUrl)).status).toBe(404);
  });

  await test.step('"Host again" leaves out the guest whom nothing can reach', async () => {
    await clickButtons(page, 'Event options', 'Host again', 'Next');
    await expect(getVisibleText(page, '1 guest used the group link')).toBeVisible();
    await page.getByRole('button', { name: 'Choose guests' }).click();
    await expect(getVisibleText(page, '0 of 41 chosen')).toBeVisible();
  });
});
