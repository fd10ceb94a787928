import { createTestEvent } from '@potluck/server/testing/test-data';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test("a message sent in one window leaves the other window's composer, unless text was typed there", async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server);
  const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });
  const firstPage = await openPage(host, `/events/${eventId}/chat`);
  await getComposer(firstPage).fill('On my way');
  const secondPage = await firstPage.context().newPage();
  await secondPage.goto(firstPage.url());
  await expect(getComposer(secondPage)).toHaveValue('On my way');

  await clickButton(firstPage, 'Send');
  await expect(getComposer(secondPage)).toHaveValue('');

  await getComposer(firstPage).fill('Parking now');
  await expect(getComposer(secondPage)).toHaveValue('Parking now');
  await getComposer(secondPage).fill('Half a sentence');
  await clickButton(firstPage, 'Send');
  await expect(secondPage.getByRole('button', { name: 'Parking now' })).toBeVisible();
  await expect(getComposer(secondPage)).toHaveValue('Half a sentence');
});
