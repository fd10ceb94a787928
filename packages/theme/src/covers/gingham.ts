import {
  BLOSSOM_SHAPE,
  BLUEBERRY_SHAPE,
  CREAM,
  drawPlate,
  drawShadow,
  LEAF_SHAPE,
  STRAWBERRY_SHAPE,
} from './shared-shapes';
import * as svg from './svg-elements';

function drawBerryTart(): string[] {
  return [
    drawShadow(146, 0.2),
    svg.drawCircle(146, '#35639F'),
    svg.drawDottedRing(134, CREAM, 6, 44),
    svg.drawDottedRing(108, '#E5A958', 26, 30),
    svg.drawCircle(104, '#FFF1CF'),
    svg.drawRing(103, '#CE8B3E', 6),
    svg.defineShape(
      'topping',
      svg.drawShapes('strawberry', [[0, 66, 0, 0.86]]),
      svg.drawShapes('blueberry', [[33, 80, 0, 0.9]]),
    ),
    svg.drawRadialShapes('topping', 8),
    svg.drawShapes('blueberry', [
      [0, -12],
      [-11, 7],
      [11, 7],
    ]),
  ];
}

function drawWatermelonPlate(): string[] {
  return [
    drawPlate(108, '#8FB4DC'),
    svg.defineShape(
      'wedge',
      svg.drawPath('M0-56 50 40Q0 66-50 40z', '#2F7D53'),
      svg.drawPath('M0-56 46 32Q0 56-46 32z', '#D6EDB0'),
      svg.drawPath('M0-56 42 25Q0 47-42 25z', '#F4515F'),
      svg.drawStroke('M0-18v5M-13 4l-2 5M13 4l2 5M0 18v5', '#3A2320', 5),
    ),
    svg.drawShapes('wedge', [
      [-38, 0, 4],
      [38, -2, 184],
    ]),
  ];
}

function drawCheeseBoard(): string[] {
  const boardOutline =
    'M-64-120h46v-44a18 18 0 0 1 36 0v44h46q24 0 24 24V110q0 24-24 24H-64q-24 0-24-24V-96q0-24 24-24z';
  return [
    svg.drawGroup([5, 10], svg.drawPath(boardOutline, '#2A1208', 0.18)),
    svg.drawPath(boardOutline, '#9A5F35'),
    svg.drawDots('0,-162', '#5F361B', 13),
    svg.drawStroke('M-42-76V90', '#E9B468', 56),
    svg.drawStroke('M-54-56l24-16M-54-14l24-16M-54 28l24-16M-54 70l24-16', '#FFEBC0', 9),
    svg.drawPath('M6-90q38-18 70 6L34-6z', '#FFD45E'),
    svg.drawDots('28,-74 54,-72 37,-44', '#E8A92F', 13),
    svg.drawShapes('leaf', [[40, 34, -50, 0.5]], '#5FA45C'),
    svg.drawDots('18,44 62,44 30,64 40,104 52,85', '#A9CF63', 23),
    svg.drawDots('40,42 53,64 29,85', '#CBE58B', 23),
  ];
}

export function drawGinghamCover(): string[] {
  return [
    svg.drawBackground('#FFF6EC'),
    svg.drawGroup(
      [400, 200, -8],
      svg.drawStripes('M-460 0H460', '#E2483D', 560, '40', 0.45),
      svg.drawStripes('M0-300V300', '#E2483D', 920, '40', 0.45),
    ),
    LEAF_SHAPE,
    BLOSSOM_SHAPE,
    STRAWBERRY_SHAPE,
    BLUEBERRY_SHAPE,
    svg.drawGroup([116, 226, -16], drawCheeseBoard()),
    svg.drawGroup([688, 150, 24], drawWatermelonPlate()),
    svg.drawGroup([400, 200, 10], drawBerryTart()),
    svg.drawShapes(
      'leaf',
      [
        [636, 326, 172, 0.7],
        [650, 330, -12, 0.8],
      ],
      '#2F7D53',
    ),
    svg.drawShapes('blossom', [
      [622, 316, 0, 1.2],
      [666, 340, 30],
    ]),
    svg.drawShapes('strawberry', [
      [764, 322, 30],
      [236, 56, -30, 0.9],
    ]),
  ];
}
