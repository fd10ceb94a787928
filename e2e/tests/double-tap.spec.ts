import { addLinkGuest, createTestEvent } from '@potluck/server/testing/test-data';
import { createTestItem } from '@potluck/server/testing/test-items';
import { clickButton, getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

/** The events carry their own timestamps, so the interval does not depend on the machine's speed. */
async function doubleTapElement(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [{ x: x + width / 2, y: y + height / 2 }] : [],
      timestamp: startSeconds + index * 0.06,
    });
  }
}

const DOUBLE_PRESS_FUNCTIONS = { click: (locator) => locator.dblclick(), tap: doubleTapElement };

for (const [gestureName, pressTwice] of Object.entries(DOUBLE_PRESS_FUNCTIONS)) {
  test(`a double ${gestureName} is one press, except on a stepper`, async ({
    server,
    openPage,
  }) => {
    const { eventId, host } = await createTestEvent(server);
    await createTestItem(host, { eventId });
    const page = await openPage(host, `/events/${eventId}/items`, {
      hasTouch: gestureName === 'tap',
    });

    await pressTwice(getButton(page, 'Event options'));
    await clickButton(page.getByRole('dialog'), 'Close');

    await clickButton(page, "I'll bring Pies");
    const increaseButton = page.getByRole('button', { name: /^Increase/ });
    await pressTwice(increaseButton);
    await expect(increaseButton).toBeDisabled();

    await page.goto(`/events/${eventId}/invite`);
    await page.getByRole('checkbox').first().click();
    await pressTwice(getButton(page, 'Review and send'));
    await clickButton(page.getByRole('dialog', { name: 'Ready to send?' }), 'Close');
    await expect(getButton(page, 'Review and send')).toBeEnabled();
    expect((await host.callApi('getEvent', { eventId })).participants).toHaveLength(1);
  });
}

test('the invitation page does not replace "Stop texting me" with its opposite', async ({
  server,
  openPage,
}) => {
  const guest = await addLinkGuest(server, await createTestEvent(server));
  const page = await openPage(null, `/i/${guest.smsLinkToken}`);
  await clickButton(page, 'Stop texting me');
  await expect(page.getByRole('status')).toContainText("We won't text this number");
  await expect(getButton(page, 'Text me again')).toBeHidden();

  await page.getByText('Changed your mind?').click();
  await clickButton(page, 'Text me again');
  await expect(getButton(page, 'Stop texting me')).toBeVisible();
});
