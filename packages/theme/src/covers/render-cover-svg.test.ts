import { COVER_THEMES } from '@potluck/domain/cover-theme';
import { expect, test } from 'vitest';
import { renderCoverSvg } from './render-cover-svg';

test.each(COVER_THEMES)('the %s cover is small, self-contained and free of CSS', (theme) => {
  const svg = renderCoverSvg(theme);
  const definedIds = Array.from(svg.matchAll(/ id="(\w+)"/g), ([, id]) => id);
  const referencedIds = Array.from(svg.matchAll(/(?:href="|url\()#(\w+)/g), ([, id]) => id);

  expect(svg.length).toBeLessThan(6000);
  expect(svg).not.toMatch(/style|NaN|undefined/);
  expect([...new Set(referencedIds)].sort()).toEqual(definedIds.sort());
});
