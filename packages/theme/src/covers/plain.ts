import * as svg from './svg-elements';

const CLAY = '#B9502E';
const SAND = '#F7DDB8';

/** Glazed tiles, which suit any occasion. */
export function drawPlainCover(): string[] {
  return [
    svg.drawBackground(CLAY),
    svg.defineShape('petal', svg.drawPath('M0-20C-24-42-18-70 0-88 18-70 24-42 0-20z')),
    svg.defineShape('petals', svg.drawRadialShapes('petal', 4)),
    svg.defineShape(
      'tile',
      svg.drawCircle(122, '#A54225'),
      svg.drawRing(122, '#DE8A5A', 3),
      svg.drawDottedRing(106, SAND, 6, 36),
      svg.drawShapes('petals', [[0, 0]], SAND),
      svg.drawShapes('petals', [[0, 0, 45, 0.86]], '#EDA64A'),
      svg.drawCircle(10, SAND),
    ),
    svg.drawShapes('tile', [
      [134, 200],
      [400, 200],
      [666, 200],
    ]),
    ...[62, 338].map((offsetY) =>
      svg.drawGroup(
        [0, offsetY],
        svg.drawShapes(
          'petals',
          [1, 267, 533, 799].map((offsetX) => [offsetX, 0, 0, 0.56]),
          '#E79B6B',
        ),
      ),
    ),
    svg.drawShapes(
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
