import { CREAM } from './shared-shapes';
import * as svg from './svg-elements';

const CORAL = '#EE5253';
const GOLD = '#FDBB30';
const TEAL = '#2BA6A0';
const VIOLET = '#7D67CF';

function drawCake(): string[] {
  return [
    svg.drawPath('M-22 126h44q0 44 44 56v12H-66v-12q44-12 44-56z', '#1F8783'),
    svg.drawPath('M-124 20q0-20 20-20H104q20 0 20 20V122H-124z', '#F0648C'),
    svg.drawPath('M-124 72H124V88H-124z', '#FFC2D1'),
    svg.drawPath('M92 0h12q20 0 20 20V122H92z', '#8E1B4B', 0.14),
    svg.drawPath(
      'M-128 18q0-24 24-24H104q24 0 24 24V40a13 13 0 0 1-26 0 12 12 0 0 0-24 0V52a14 14 0 0 1-28 0V38a12 12 0 0 0-24 0 13 13 0 0 1-26 0 12 12 0 0 0-24 0V56a14 14 0 0 1-28 0V40a12 12 0 0 0-24 0 13 13 0 0 1-26 0q-2-8-6 0v8a10 10 0 0 1-20 0z',
      CREAM,
    ),
    svg.drawStroke('M-98 14l8-4M-20 10l8 4M62 18l7-5', TEAL, 4),
    svg.drawStroke('M-58 12l7 5M20 16l8-4M98 12l7 5M-40 40l3 7', CORAL, 4),
    svg.drawStroke('M-120 116H121', CREAM, 19, { 'stroke-dasharray': '0.1 17' }),
    svg.drawStroke('M-150 128H150', TEAL, 14),
    svg.defineShape(
      'candle',
      svg.drawCircle(21, '#FFF3B8', { cy: -70, opacity: 0.75 }),
      svg.drawPath('M-6 0V-50H6V0z'),
      svg.drawPath('M-6-8 6-15v-7L-6-15zM-6-28 6-35v-7L-6-35z', CREAM),
      svg.drawPath('M0-88C15-68 10-55 0-55S-15-68 0-88z', '#FB9224'),
      svg.drawDots('0,-63', '#FFE680', 8),
    ),
    svg.drawShapes(
      'candle',
      [
        [-84, -5],
        [84, -5],
      ],
      TEAL,
    ),
    svg.drawShapes(
      'candle',
      [
        [-42, -5, 0, 1.1],
        [42, -5, 0, 1.1],
      ],
      VIOLET,
    ),
    svg.drawShapes('candle', [[0, -5, 0, 1.2]], CORAL),
  ];
}

export function drawBirthdayCover(): string[] {
  return [
    svg.drawBackground('#FFC6C4'),
    svg.drawGroup([400, 220], svg.drawCircle(236, '#FFD1CB'), svg.drawCircle(180, '#FFDDD3')),
    svg.defineShape(
      'balloon',
      svg.drawStroke('M0 66c-22 50 22 80 0 130s10 70 0 120', '#FFF', 2.5),
      svg.drawPath('M0-60C62-60 66 30 4 60l6 11h-20l6-11C-66 30-62-60 0-60z'),
      svg.drawStroke('M-31-18q3-20 20-26', '#FFF', 7, { opacity: 0.55 }),
    ),
    svg.drawShapes(
      'balloon',
      [
        [62, 128, -10],
        [642, 118, -4, 1.05],
      ],
      GOLD,
    ),
    svg.drawShapes('balloon', [[160, 124, 6, 1.1]], TEAL),
    svg.drawShapes('balloon', [[742, 150, 10]], VIOLET),
    svg.drawShapes(
      'balloon',
      [
        [100, 226, -4, 1.05],
        [678, 236, 5],
      ],
      CORAL,
    ),
    svg.drawStroke('M250 60l10 12M560 250l12-8M30 330l12 6M470 36l12-6M590 366l6 12', VIOLET, 7),
    svg.drawStroke('M216 270l-8 12M540 76l8 12M770 300l-10 10M330 34l12 4M270 368l12-6', TEAL, 7),
    svg.drawStroke(
      'M226 196q16-2 10-16t12-16M566 176q-4-16 10-16t10-16M176 350q14 6 16-8t18-6M500 376q2-14 14-8t16-8',
      '#FFF',
      5,
    ),
    svg.drawDots('280,110 110,24 590,30 596,310 740,370 222,20', CORAL, 11),
    svg.drawDots('400,36 520,128 232,330 20,250 760,44 130,376', GOLD, 13),
    svg.drawGroup([400, 196], drawCake()),
  ];
}
