import { createSession } from '@potluck/server/features/auth/sessions';
import { addTestGuest, createTestEvent, generatePhone } from '@potluck/server/testing/test-data';
import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

async function submitPhone(page, phone) {
  await page.getByLabel('Phone number').fill(phone);
  await page.keyboard.press('Enter');
}

test('acceptance check 1: a new user signs in, saves a name and sees an empty Events tab', async ({
  server,
  openPage,
}) => {
  const phone = generatePhone();
  const page = await openPage(null);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter your phone number');
  await expectNoAxeViolations(page);

  await page.getByLabel('Phone number').pressSequentially(phone.slice(2));
  await expect(page.getByLabel('Phone number')).toHaveValue(/^\(\d{3}\) 555-\d{4}$/);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  const code = await server.findLatestSignInCode(phone);
  await page.keyboard.type(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await expectNoAxeViolations(page);
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel('Your name').fill('a'.repeat(41));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use 40 characters or fewer');
  await expectNoAxeViolations(page);
  await page.getByLabel('Your name').fill('Noor Haddad');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(getVisibleText(page, 'No events yet')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Create' })).toBeVisible();
});

test('the country picker starts at the device’s region and is searchable', async ({
  server,
  openPage,
}) => {
  const page = await openPage(null, '/sign-in', { locale: 'de-DE' });
  await page.getByRole('button', { name: 'Country: Germany' }).click();
  await page.getByLabel('Search countries').fill('MÉXI');
  await expect(page.getByRole('button', { name: 'Mexico +52' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel('Search countries').fill('canada');
  await page.keyboard.press('Enter');

  await submitPhone(page, '613 555');
  await expect(page.getByRole('alert')).toContainText('Too short');
  await submitPhone(page, '613 555 0142');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  expect(await server.listSmsMessages('+16135550142')).toHaveLength(1);
});

test('sign-in explains each failure, counts down to a resend and returns to the first URL', async ({
  server,
  openPage,
  advanceTime,
}) => {
  const testEvent = await createTestEvent(server);
  const { phone } = await addTestGuest(server, testEvent);
  const eventPath = `/events/${testEvent.eventId}/chat`;
  const page = await openPage(null, eventPath, { shouldControlTimers: true });
  const resendButton = page.getByRole('button', { name: /^(Res|S)end code$/ });
  const countdownButton = page.getByRole('button', { name: /end code in \d+:\d\d/ });

  await page.route('**/api/auth/request-code', (route) => route.abort(), { times: 1 });
  await submitPhone(page, phone);
  await expect(page.getByRole('alert')).toHaveText('No connection, try again');

  await server.setSmsFailure(phone, 'permanent');
  await resendButton.click();
  await expect(page.getByRole('alert')).toContainText("We couldn't send a text");
  await server.setSmsFailure(phone, null);

  for (let requestCount = 1; requestCount <= 5; requestCount += 1) {
    await expect(countdownButton).toBeDisabled();
    await advanceTime({ seconds: 60 });
    await resendButton.click();
  }
  await expect(page.getByRole('alert')).toHaveText('Try again later');
  await expect(countdownButton).toHaveText(/in 5\d:\d\d/);

  await page.getByLabel('6-digit code').fill(await server.findLatestSignInCode(phone));
  await expect(page).toHaveURL(eventPath);
});

test('profile setup leads back to sign-in for a different number', async ({ server, openPage }) => {
  const page = await openPage(await createSession(server.context, generatePhone()));
  await page.getByRole('button', { name: 'Use a different number' }).click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
});
