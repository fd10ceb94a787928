import { createTestEvent } from '@potluck/server/testing/test-data';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/visible-text';

function countLines(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return new Set([...range.getClientRects()].map(({ top }) => top)).size;
  });
}

test('a pending guest and the checklist keep short texts on one line at 320 px', async ({
  server,
  openPage,
}) => {
  const { eventId, host } = await createTestEvent(server, { timeZone: 'Asia/Kolkata' });
  const invitees = [{ contactName: 'Grandma June' }];
  await host.callApi('createInvitations', { eventId, body: { invitees } });

  const page = await openPage(host, `/events/${eventId}/guests`, {
    viewport: { width: 320, height: 844 },
  });
  for (const text of ['Grandma June', 'No phone number'])
    expect.soft(await countLines(getVisibleText(page, text)), text).toBe(1);

  await page.goto(`/api/events/${eventId}/checklist.html`);
  for (const text of ['Grandma June', /\d:\d\d [AP]M GMT\+5:30/])
    expect.soft(await countLines(page.getByText(text)), String(text)).toBe(1);
});
