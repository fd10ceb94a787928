import { getButton } from './buttons';
import { expect } from './fixtures';

/** The pressable part of an item's row, whose accessible name starts with the item's name. */
export function getItemRow(page, itemName) {
  return page.getByRole('button', { name: new RegExp(`^${itemName}`) });
}

/** Scrolls the virtualized list until `locator` is mounted. A negative `scrollDelta` scrolls up. */
export async function scrollToLocator(locator, scrollDelta = 400) {
  const { mouse } = locator.page();
  await mouse.move(100, 500);
  await expect
    .poll(
      async () => {
        const matchCount = await locator.count();
        if (matchCount === 0) await mouse.wheel(0, scrollDelta);
        return matchCount;
      },
      { intervals: [150] },
    )
    .toBe(1);
  await locator.scrollIntoViewIfNeeded();
  return locator;
}

export async function openClaimSheet(page, itemName, buttonLabel = "I'll bring") {
  const button = await scrollToLocator(getButton(page, `${buttonLabel} ${itemName}`));
  await button.click();
  return page.getByRole('dialog', { name: itemName });
}
