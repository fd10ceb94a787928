import { expect, test } from 'vitest';
import { suggestCoverTheme } from './cover-theme';

test.each([
  ['Friendsgiving', 'harvest'],
  ['Saturday Supper', 'citrus'],
  ['Pie Swap', 'gingham'],
  ['Rooftop New Year', 'stringLights'],
  ['Mei’s BIRTHDAY dinner', 'birthday'],
  ['Memorial Day cookout', 'barbecue'],
  ['Memorial lunch for June', 'plain'],
  ['Team meeting', 'plain'],
])('the name "%s" preselects the cover %s', (eventName, expectedTheme) => {
  expect(suggestCoverTheme(eventName)).toBe(expectedTheme);
});
