import type { CoverTheme } from '@potluck/domain/cover-theme';
import { drawBarbecueCover } from './barbecue';
import { drawBirthdayCover } from './birthday';
import { drawBrunchCover } from './brunch';
import { drawCitrusCover } from './citrus';
import { drawGinghamCover } from './gingham';
import { drawHarvestCover } from './harvest';
import { drawPlainCover } from './plain';
import { drawStringLightsCover } from './string-lights';
import { COVER_HEIGHT, COVER_WIDTH, renderElement } from './svg-elements';
import { drawWinterCover } from './winter';

const COVER_RENDERERS: Record<CoverTheme, () => string[]> = {
  harvest: drawHarvestCover,
  citrus: drawCitrusCover,
  gingham: drawGinghamCover,
  stringLights: drawStringLightsCover,
  birthday: drawBirthdayCover,
  barbecue: drawBarbecueCover,
  winter: drawWinterCover,
  brunch: drawBrunchCover,
  plain: drawPlainCover,
};

const svgCache: Partial<Record<CoverTheme, string>> = {};

/** The artwork fills any box, and keeps its subject in view from 1:1 to 3.2:1. */
export function renderCoverSvg(theme: CoverTheme): string {
  return (svgCache[theme] ??= renderElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: `0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`,
      preserveAspectRatio: 'xMidYMid slice',
    },
    renderElement(
      'g',
      { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' },
      COVER_RENDERERS[theme](),
    ),
  ));
}
