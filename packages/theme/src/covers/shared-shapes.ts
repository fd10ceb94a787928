import * as svg from './svg-elements';

export const CREAM = '#FFF8EA';

export function drawShadow(radius: number, opacity = 0.16): string {
  return svg.drawCircle(radius, '#2A1208', { cx: 7, cy: 9, opacity });
}

export function drawPlate(radius: number, rimColor: string): string {
  return drawShadow(radius) + svg.drawCircle(radius, CREAM) + svg.drawRing(radius - 8, rimColor, 3);
}

export const LEAF_SHAPE = svg.defineShape(
  'leaf',
  svg.drawPath('M0 0C18-30 62-30 96 0 62 30 18 30 0 0z'),
  svg.drawPath('M0 0H96C62 30 18 30 0 0z', '#000', 0.14),
  svg.drawStroke('M6 0H80M22 0l14-12M42 0l13-11M22 0l14 12M42 0l13 11', CREAM, 2, {
    opacity: 0.45,
  }),
);

export const BLOSSOM_SHAPE = svg.defineShape(
  'blossom',
  svg.drawDottedRing(13, '#FFF', 18, 5),
  svg.drawCircle(7, '#F5A623'),
);

export const STRAWBERRY_SHAPE = svg.defineShape(
  'strawberry',
  svg.drawPath('M0-22C34-34 34 8 7 30q-7 5-14 0C-34 8-34-34 0-22z', '#DB2B39'),
  svg.drawDots('-14,-5 0,-3 14,-5 -8,8 8,8 0,20', '#FFE3A3', 3.5),
  svg.drawPath('M0-12l-7-7-14 1 8-9-5-8 13 3 5-10 5 10 13-3-5 8 8 9-14-1z', '#3E8E55'),
);

export const BLUEBERRY_SHAPE = svg.defineShape(
  'blueberry',
  svg.drawCircle(11, '#454A96'),
  svg.drawRing(3, '#9BA3E0', 2, { cx: -2, cy: -2 }),
);
