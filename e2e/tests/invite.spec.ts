import { addLinkGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { listGuests } from '@potluck/server/testing/test-participants';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

async function openInviteScreen(openPage, { eventId, host }, contactsOptions) {
  const page = await openPage(host, '/api/health');
  await page.addInitScript((options) => {
    globalThis.fakeContactsOptions = options;
  }, contactsOptions);
  await page.goto(`/events/${eventId}/invite`);
  return page;
}

async function listGuestSummaries(testEvent) {
  return (await listGuests(testEvent))
    .map(({ displayName, phone, rsvp }) => [displayName, phone, rsvp])
    .sort();
}

test('acceptance check 4: without contacts permission, a typed number becomes a pending invitation', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const page = await openInviteScreen(openPage, testEvent, { permission: 'denied' });
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  const phoneField = page.getByRole('textbox', { name: 'Phone number' });
  await phoneField.fill('555-0171');
  await phoneField.press('Enter');
  await expect(getVisibleText(page, 'Too short. Include the area code.')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.reload();
  await expect(phoneField).toHaveValue('555-0171');
  await phoneField.fill('(202) 555-0171');
  await page.getByRole('button', { name: 'Review and send' }).click();

  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.route('**/invitations', (route) => route.abort(), { times: 1 });
  await sendButton.click();
  await expect(page.getByRole('dialog').getByText('No connection, try again')).toBeVisible();
  await sendButton.click();

  await expect(getVisibleText(page, '1 Pending')).toBeVisible();
  expect(await listGuestSummaries(testEvent)).toEqual([['Guest', '+12025550171', 'pending']]);
  await expect.poll(() => server.listSmsMessages('+12025550171')).toHaveLength(1);

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(phoneField).toBeEmpty();
});

test('only the chosen ones of 5,000 contacts leave the device', async ({ server, openPage }) => {
  const testEvent = await createTestEvent(server);
  await addLinkGuest(server, testEvent, { displayName: 'Mei', phone: '+12025550103' });
  const page = await openInviteScreen(openPage, testEvent, { contactCount: 5000 });
  const contactRows = page.getByRole('checkbox');
  await expect(contactRows.first()).toBeVisible();
  expect(await contactRows.count()).toBeLessThan(50);

  const searchField = page.getByRole('textbox', { name: 'Search contacts' });
  await searchField.fill('ortiz');
  await expect(contactRows.first()).toContainText('Ortiz');
  expect(await contactRows.count()).toBeLessThan(15);
  await contactRows.last().focus();
  await expect.poll(() => contactRows.count()).toBeGreaterThan(15);

  async function findContact(searchText) {
    await searchField.fill(searchText);
    await expect(contactRows).toHaveCount(1);
    return contactRows;
  }
  await expect(await findContact('202-555-0103')).toBeChecked();
  await expect(contactRows).toBeDisabled();
  await (await findContact('garcia jose 2025550106')).click();
  await (await findContact('(202) 555-0102')).click();
  await page.getByRole('button', { name: '(503) 555-0102' }).click();
  await expect(contactRows).toBeChecked();

  await page.reload();
  await page.getByRole('button', { name: 'Review and send' }).click();
  await expect(
    getVisibleText(page, /You're invited to Saturday Supper on .* by Alex/),
  ).toBeVisible();
  await expect(getVisibleText(page, '+1 503 555 0102')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name that guests see for Sam Ortiz' }).fill('Sammy');
  await expectNoAxeViolations(page);
  const invitationRequest = page.waitForRequest('**/invitations');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  expect((await invitationRequest).postDataJSON().invitees).toEqual([
    { phone: '+12025550106', contactName: 'José García', displayName: 'José' },
    { phone: '+15035550102', contactName: 'Sam Ortiz', displayName: 'Sammy' },
  ]);
  await expect(getVisibleText(page, '3 Pending')).toBeVisible();
});

test('a host imports a pasted list and a CSV file, and fixes a skipped row', async ({
  server,
  openPage,
}) => {
  const testEvent = await createTestEvent(server);
  const page = await openPage(testEvent.host, `/events/${testEvent.eventId}/guests`);
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  const preview = page.getByRole('dialog', { name: 'Ready to send?' });

  await page.getByRole('button', { name: 'Import a list' }).click();
  await page
    .getByRole('textbox', { name: 'Paste names and numbers' })
    .fill('- Noor Haddad: 202.555.0172\n\n- Grandma June');
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(preview.getByText('No number, no text')).toBeVisible();
  await preview.getByRole('button', { name: 'Close' }).click();

  const csvText = [
    'Hall members',
    '',
    'NAME;MOBILE',
    'Zoë Müller;2025550173',
    'Noor H;(202) 555-0172',
    'Theo Park;555-0174',
  ].join('\r\n');
  await page.getByRole('button', { name: 'Import a list' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) });
  await expect(preview.getByRole('heading', { name: '2 skipped' })).toBeVisible();
  await expect(preview.getByText('This number is already on the list')).toBeVisible();
  await expect(preview.getByText('Too short. Include the area code.')).toBeVisible();

  await preview.getByRole('button', { name: 'Fix Theo Park' }).click();
  await preview.getByRole('textbox', { name: 'Phone number' }).fill('202-555-0174');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await preview.getByRole('textbox', { name: 'Phone number' }).press('Enter');
  await expect(preview.getByText('4 guests · 1 without a number · 1 skipped')).toBeVisible();
  await preview.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(getVisibleText(page, '4 Pending')).toBeVisible();
  expect(await listGuestSummaries(testEvent)).toEqual([
    ['Grandma June', null, 'pending'],
    ['Noor', '+12025550172', 'pending'],
    ['Theo', '+12025550174', 'pending'],
    ['Zoë', '+12025550173', 'pending'],
  ]);
});
