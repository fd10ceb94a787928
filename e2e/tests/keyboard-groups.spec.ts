import { addTestGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

test('arrow keys, Home and End move within tabs and radios, and Tab leaves them', async ({
  server,
  openPage,
}) => {
  const guest = await addTestGuest(server, await createTestEvent(server), { rsvp: 'maybe' });
  const page = await openPage(guest);
  async function expectFocusAfterKey(key, role, name) {
    await page.keyboard.press(key);
    await expect(page.getByRole(role, { name })).toBeFocused();
  }

  await page.getByRole('tab', { name: 'Events' }).focus();
  await expectFocusAfterKey('ArrowLeft', 'tab', 'Settings');
  await expectFocusAfterKey('ArrowRight', 'tab', 'Events');

  await getVisibleText(page, 'Saturday Supper').click();
  await page.getByRole('radio', { name: 'Maybe' }).focus();
  await expectFocusAfterKey('End', 'radio', 'Not going');
  await expectFocusAfterKey('ArrowDown', 'radio', /^Going/);
  await expect(page.getByRole('radio', { name: 'Maybe' })).toBeChecked();

  await page.getByRole('tab', { name: 'Items' }).focus();
  await expectFocusAfterKey('End', 'tab', 'Photos');
  await expectFocusAfterKey('ArrowLeft', 'tab', 'Chat');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Chat', selected: true })).toBeFocused();
  await expectFocusAfterKey('Home', 'tab', 'Guests');
  await expectFocusAfterKey('Tab', 'textbox', 'Message');
  await expectFocusAfterKey('Shift+Tab', 'tab', 'Chat');
});
