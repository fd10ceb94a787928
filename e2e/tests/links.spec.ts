import {
  addLinkGuest,
  createTestEvent,
  generatePhone,
  signInUser,
} from '@potluck/server/testing/test-data';
import { createTestImage } from '@potluck/server/testing/test-images';
import { createTestItem } from '@potluck/server/testing/test-items';
import { listGuests } from '@potluck/server/testing/test-participants';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

async function waitForSmsLink(server, phone) {
  await expect.poll(() => server.listSmsMessages(phone)).toHaveLength(1);
  const [{ body }] = await server.listSmsMessages(phone);
  return body.match(/http\S+\/i\/[\w-]{22}/)[0];
}

test('a guest answers in one tap, claims and adds items with JavaScript off', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server, {
    name: 'The annual harvest supper of the Alder Lane and Birch Street neighbours, year 12',
    locationText: 'The old village hall, '.repeat(9),
    description: 'Bring a dish to share.\n'.repeat(40),
  });
  await createTestItem(testEvent.host, testEvent);
  const linkUrl = await waitForSmsLink(server, (await addLinkGuest(server, testEvent)).phone);
  const page = await openPage(null, linkUrl, { javaScriptEnabled: false });

  await expect(getButton(page, 'Going')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Going').click();
  await expect(page.getByRole('heading', { name: "You're going" })).toBeVisible();
  await getVisibleText(page, 'Your name', { exact: true }).click();
  await page.getByLabel('Name that other guests see').fill('Iris Novak');
  await page.keyboard.press('Enter');
  await page.waitForURL(/saved=name/);
  await getButton(page, "I'll bring Pies").click();
  await expect(getButton(page, 'Release Pies')).toBeInViewport();
  await getVisibleText(page, 'Add something else').click();
  await page.getByLabel('Item', { exact: true }).fill('Mac & cheese');
  await getButton(page, 'Add item').click();
  await expect(getButton(page, 'Release Mac & cheese')).toBeVisible();
  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'Iris Novak', rsvp: 'going' }]);

  const secondPage = await openPage(null, linkUrl, { javaScriptEnabled: false });
  await expect(getButton(secondPage, 'Going')).toHaveAttribute('aria-pressed', 'true');
  await getButton(secondPage, 'Release Pies').click();
  await expect(getButton(secondPage, "I'll bring Pies")).toBeVisible();
  await getButton(secondPage, 'Not going').click();
  await expect(
    getVisibleText(secondPage, "You're bringing Mac & cheese. Decline anyway?"),
  ).toBeVisible();
  await getButton(secondPage, 'Decline').click();
  await expect(secondPage.getByRole('heading', { name: "You're not going" })).toBeVisible();
  await expect(getVisibleText(secondPage, 'Pies')).toBeHidden();
  const { items } = await testEvent.host.callApi('getEvent', testEvent);
  expect(items).toMatchObject([{ claims: [] }, { claims: [] }]);
});

test('a link guest chats and uploads without sign-in, until the link is revoked', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { host } = testEvent;
  const guest = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  const page = await openPage(null, `/i/${guest.smsLinkToken}`, { timezoneId: 'Asia/Tokyo' });
  await expect(getVisibleText(page, /day.* your time/)).toBeVisible();

  await page.getByRole('link', { name: 'Chat' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is there oven space?');
  await getButton(page, 'Send').click();
  await expect
    .poll(async () => (await host.callApi('listMessages', testEvent)).messages)
    .toMatchObject([{ body: 'Is there oven space?', isViaLink: true }]);

  await page.getByRole('tab', { name: 'Photos' }).click();
  await getButton(page, 'Add photos').first().click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'pie.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() });
  await expect(page.getByLabel('Photo by Iris')).toBeVisible();

  await host.callApi('revokePersonalLinks', { ...testEvent, participantId: guest.participantId });
  await expect(getVisibleText(page, 'This link no longer works')).toBeVisible();
  expect((await page.goto(`/i/${guest.smsLinkToken}`)).status()).toBe(404);
});

test('two guests who share a browser each act as themselves, and in no other event', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const page = await openPage(null, '/privacy');
  for (const displayName of ['Iris', 'Theo']) {
    const { smsLinkToken } = await addLinkGuest(server, testEvent, { displayName });
    await page.goto(`/i/${smsLinkToken}`);
    await page.getByRole('link', { name: 'Photos' }).click();
    await expect(getVisibleText(page, `You're here as ${displayName}`)).toBeVisible();
  }

  const otherEvent = await createTestEvent(server, { host: testEvent.host });
  await page.goto(`/events/${otherEvent.eventId}`);
  await expect(page.getByLabel('Phone number')).toBeVisible();
});

test('a visitor joins from the group link, signs in and is counted once', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  await createTestItem(testEvent.host, testEvent);
  const phone = generatePhone();
  await addLinkGuest(server, testEvent, { displayName: 'Samuel', phone });
  const hostPage = await openPage(testEvent.host, `/events/${testEvent.eventId}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(hostPage, 'Share').click();
  await getButton(hostPage, 'Turn on group link').click();
  await expect(hostPage.getByRole('img', { name: 'QR code' })).toBeVisible();
  await hostPage.getByRole('button', { name: "Share what's still needed" }).click();
  await expect(getVisibleText(hostPage, 'Copied.').first()).toBeVisible();
  const sharedText = await hostPage.evaluate(() => navigator.clipboard.readText());
  expect(sharedText).toContain('Pies (3)');
  const [groupLinkUrl] = sharedText.match(/http\S+/);

  const page = await openPage(null, groupLinkUrl);
  await page.getByLabel('Your name').fill('Sam');
  await getButton(page, 'Going').click();
  await getButton(page, "I'll bring Pies").click();
  await page.waitForURL(/saved=claim/);
  await page.goto(groupLinkUrl);
  await expect(getButton(page, 'Release Pies')).toBeVisible();

  await page.getByRole('link', { name: 'Sign in to Potluck' }).click();
  await page.getByLabel('Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await server.findLatestSignInCode(phone));
  await expect(page.getByLabel('Your name')).toHaveValue('Sam');
  await page.getByLabel('Your name').fill('Sam Ortiz');
  await page.keyboard.press('Enter');
  await getButton(page, "Yes, that's me").click();
  await expect(page.getByRole('radio', { name: 'Going', exact: true })).toBeChecked();
  const guests = await listGuests(testEvent);
  expect(guests).toMatchObject([{ displayName: 'Sam Ortiz', rsvp: 'going', phone }]);
  const { items } = await testEvent.host.callApi('getEvent', testEvent);
  expect(items).toMatchObject([{ claims: [{ participantId: guests[0].id }] }]);

  await getButton(hostPage, 'Replace the link').click();
  await getButton(hostPage, 'Replace link').click();
  await expect(getVisibleText(hostPage, groupLinkUrl)).toBeHidden();
  await page.goto(groupLinkUrl);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});

test('a signed-in user keeps the invitation of a guest who was added by name', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const guest = await addLinkGuest(server, testEvent, { displayName: 'June', phone: null });
  const page = await openPage(
    await signInUser(server, 'June Park'),
    `/i/${guest.sharedLinkToken}/photos`,
  );
  await getButton(page, 'Not me').click();
  expect(await listGuests(testEvent)).toMatchObject([{ hasAccountActed: false }]);

  await getButton(page, 'Keep it').click();
  await getButton(page, "Yes, that's me").click();
  await expect(getVisibleText(page, "You're here as June")).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Photos', selected: true })).toBeVisible();
  expect(await listGuests(testEvent)).toMatchObject([{ displayName: 'June Park' }]);
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
});

test("a link guest's queued message, photo and draft follow them into their account", async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const { host, eventId } = testEvent;
  const { smsLinkToken, phone } = await addLinkGuest(server, testEvent, { rsvp: 'going' });
  const page = await openPage(null, `/i/${smsLinkToken}/photos`);
  await page.route(/\/(messages|photos)$/, (route) => {
    const request = route.request();
    const isLinkWrite =
      request.method() === 'POST' && request.headers()['x-expected-principal'].startsWith('link:');
    const json = { code: 'SERVICE_UNAVAILABLE', message: 'injected fault', details: {} };
    return isLinkWrite ? route.fulfill({ status: 503, json }) : route.fallback();
  });
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (
    await fileChooser
  ).setFiles({ name: 'pie.jpg', mimeType: 'image/jpeg', buffer: await createTestImage() });
  await page.getByRole('tab', { name: 'Chat' }).click();
  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('On my way');
  await composer.press('Enter');
  await expect(composer).toHaveValue('');
  await composer.fill('Half a sentence');

  await page.getByRole('tab', { name: 'Guests' }).click();
  await getButton(page, 'Sign in').click();
  await page.getByLabel('Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await server.findLatestSignInCode(phone));
  await expect(page.getByLabel('Your name')).toHaveValue('Iris');
  await page.getByLabel('Your name').fill('Iris Lee');
  await page.keyboard.press('Enter');

  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(composer).toHaveValue('Half a sentence');
  await expect
    .poll(() => host.callApi('listMessages', { eventId }))
    .toMatchObject({ messages: [{ body: 'On my way', authorName: 'Iris Lee' }] });
  await expect
    .poll(() => host.callApi('listPhotos', { eventId }))
    .toMatchObject({ photos: [{ uploaderName: 'Iris Lee' }] });

  // Sign-in has not left a second copy of the event in the stack.
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Invited' })).toBeVisible();
});
