import {
  defineShape,
  drawBackground,
  drawCircle,
  drawDottedRing,
  drawGroup,
  drawPath,
  drawRadialShapes,
  drawRing,
  drawShapes,
} from './svg-elements';

const CLAY = '#B9502E';
const SAND = '#F7DDB8';

/** Glazed tiles, which suit any occasion. */
export function drawPlainCover(): string[] {
  return [
    drawBackground(CLAY),
    defineShape('petal', drawPath('M0-20C-24-42-18-70 0-88 18-70 24-42 0-20z')),
    defineShape('petals', drawRadialShapes('petal', 4)),
    defineShape(
      'tile',
      drawCircle(122, '#A54225'),
      drawRing(122, '#DE8A5A', 3),
      drawDottedRing(106, SAND, 6, 36),
      drawShapes('petals', [[0, 0]], SAND),
      drawShapes('petals', [[0, 0, 45, 0.86]], '#EDA64A'),
      drawCircle(10, SAND),
    ),
    drawShapes('tile', [
      [134, 200],
      [400, 200],
      [666, 200],
    ]),
    ...[62, 338].map((offsetY) =>
      drawGroup(
        [0, offsetY],
        drawShapes(
          'petals',
          [1, 267, 533, 799].map((offsetX) => [offsetX, 0, 0, 0.56]),
          '#E79B6B',
        ),
      ),
    ),
    drawShapes(
      'tile',
      [134, 400, 666].flatMap(
        (offsetX) =>
          [
            [offsetX, -76],
            [offsetX, 476],
          ] as const,
      ),
    ),
  ];
}
