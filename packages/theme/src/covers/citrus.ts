import { BLOSSOM_SHAPE, CREAM, drawShadow, LEAF_SHAPE } from './shared-shapes';
import * as svg from './svg-elements';

function drawLemon(): string[] {
  return [
    svg.drawPath('M-78-8C-56-66 50-68 74-12q14 10 0 22C52 66-54 66-78 10q-10-9 0-18z', '#FBC81E'),
    svg.drawPath('M-78 10C-40 46 40 46 74 10 52 66-54 66-78 10z', '#EFA912'),
    svg.drawStroke('M-44-22q16-16 40-16', '#FFF0A6', 7),
    svg.drawDots('30,-14 44,-2 28,4 12,14', '#EFA912', 4),
  ];
}

export function drawCitrusCover(): string[] {
  return [
    svg.drawBackground('#FFE2A0'),
    LEAF_SHAPE,
    BLOSSOM_SHAPE,
    svg.defineShape(
      'segment',
      svg.drawPath('M-2-14-20-70q-2-8 6-10 14-3 28 0 8 2 6 10L2-14q-2 4-4 0z'),
      svg.drawStroke('M-7-68l2 14M6-62l-2 16', '#FFF', 3, { opacity: 0.4 }),
    ),
    svg.defineShape(
      'slice',
      drawShadow(100, 0.1),
      svg.drawCircle(100),
      svg.drawRing(96, '#B33A00', 8, { opacity: 0.18 }),
      svg.drawCircle(91, CREAM),
      svg.drawRadialShapes('segment', 10),
    ),
    svg.drawShapes(
      'leaf',
      [
        [236, 150, -140, 1.1],
        [440, 270, 50, 1.15],
        [620, 120, -20, 1.05],
        [130, 290, 170],
        [400, 90, -100, 0.9],
      ],
      '#2F7D53',
    ),
    svg.drawShapes(
      'leaf',
      [
        [262, 124, -98, 0.95],
        [590, 300, 175, 0.9],
        [300, 320, 70, 0.85],
        [730, 200, -50, 0.9],
        [110, 190, 110, 0.8],
      ],
      '#5FA45C',
    ),
    svg.drawShapes(
      'slice',
      [
        [338, 208, 8, 1.32],
        [778, 20, 0, 0.78],
      ],
      '#FB9224',
    ),
    svg.drawShapes(
      'slice',
      [
        [676, 286, 20, 1.2],
        [68, 96, 0, 1.02],
      ],
      '#F5675A',
    ),
    svg.drawShapes('slice', [[540, 112, 14, 0.84]], '#F9CB28'),
    svg.drawShapes(
      'slice',
      [
        [426, 392, 0, 0.56],
        [20, 372, 12, 0.6],
      ],
      '#92C145',
    ),
    svg.drawGroup([164, 322, -28, 0.92], drawLemon()),
    svg.drawShapes('blossom', [
      [504, 236, 0, 1.2],
      [202, 52, 20],
      [668, 58, 40, 0.9],
      [40, 244, 10],
      [548, 366, 30, 0.9],
      [272, 376, 0, 0.7],
    ]),
    svg.drawDots('176,214 330,36 444,24 546,216 782,190 690,142', '#F7B24A', 8),
  ];
}
