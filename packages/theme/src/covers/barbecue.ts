import { CREAM, drawPlate, drawShadow, LEAF_SHAPE } from './shared-shapes';
import * as svg from './svg-elements';

const GRATE_RADIUS = 152;

function drawGrill(): string[] {
  const bars = Array.from({ length: 13 }, (_value, index) => {
    const offset = (index - 6) * 22;
    const extent = Math.round(Math.sqrt(GRATE_RADIUS ** 2 - offset ** 2));
    return `M${-extent} ${offset}H${extent}`;
  });
  return [
    drawShadow(168, 0.22),
    svg.drawStroke('M-160-30h-28v60h28M160-30h28v60h-28', '#2B2527', 10),
    svg.drawCircle(168, '#2B2527'),
    svg.drawCircle(122, '#382422'),
    svg.drawDottedRing(112, '#F0682B', 7, 17),
    svg.drawDottedRing(62, '#F0682B', 7, 11),
    svg.drawStroke(bars.join(''), '#6F6C72', 4),
    svg.drawRing(GRATE_RADIUS, '#B9B6BA', 6),
    svg.defineShape(
      'sausage',
      svg.drawStroke('M-40 0Q0-16 40 0', '#E5794A', 29),
      svg.drawStroke('M-28-11l7 14M-9-15l7 14M10-15l7 14M28-11l6 13', '#7A2E18', 4),
    ),
    svg.defineShape(
      'skewer',
      svg.drawStroke('M0-118V126', '#EFD3A0', 5),
      svg.drawStripes('M0-98V100', '#D58A47', 36, '28 56'),
      svg.drawStripes('M0-67V60', '#6DB04F', 40, '13 71'),
      svg.drawStripes('M0-25V90', '#B777B8', 38, '9 75'),
      svg.drawDots('0,-40', '#EF4438', 29),
      svg.drawDots('0,44', '#FDC737', 29),
      svg.drawStroke('M-10-88h20M-10-79h20M-10-4h20M-10 5h20M-10 80h20M-10 89h20', '#6B2F16', 3),
    ),
    svg.drawShapes('skewer', [
      [-88, 0, 0, 0.86],
      [-36, 0],
    ]),
    svg.drawShapes('sausage', [
      [58, -74],
      [66, -34],
    ]),
    svg.drawGroup(
      [62, 52],
      svg.drawCircle(50, '#A55D35'),
      svg.drawStroke('M-32-26H32M-42 0H42M-32 26H32', '#552812', 5),
      svg.drawPath('M-8-44 44-8 8 44-44 8z', '#FDC737'),
      svg.drawShapes('tomato', [[0, 0, 0, 0.72]]),
    ),
  ];
}

function drawCornPlate(): string[] {
  return [
    drawPlate(104, '#E2622B'),
    svg.defineShape(
      'corn',
      svg.drawStroke('M0-50V44', '#EDA818', 44),
      svg.drawStroke('M-13-52V52M0-62V56M13-52V52', '#FFDA55', 11, {
        'stroke-dasharray': '0.1 12.4',
      }),
      svg.drawShapes(
        'leaf',
        [
          [2, 78, -112, 0.72],
          [-2, 78, -68, 0.72],
        ],
        '#5FA45C',
      ),
    ),
    svg.drawShapes('corn', [
      [-32, -6],
      [32, 0],
    ]),
  ];
}

function drawSpatula(): string[] {
  return [
    svg.drawStroke('M0-40V40', '#DDE1E4', 11),
    svg.drawPath('M-32-126h64v70L6-30H-6L-32-56z', '#EEF1F2'),
    svg.drawStroke('M-16-110v44M0-110v44M16-110v44', '#2C8482', 6),
    svg.drawStroke('M0 36V126', '#8B4A2B', 23),
    svg.drawDots('0,50 0,112', CREAM, 6),
  ];
}

export function drawBarbecueCover(): string[] {
  return [
    svg.drawBackground('#369693'),
    svg.drawStripes('M400 62V400', '#277876', 800, '4 64'),
    LEAF_SHAPE,
    svg.defineShape(
      'tomato',
      svg.drawCircle(34, '#E5372F'),
      svg.drawCircle(28, '#F7705A'),
      svg.drawDottedRing(16, '#CC2A26', 16, 5),
      svg.drawDottedRing(17, '#FFD98A', 4, 5),
    ),
    svg.drawGroup([100, 168, 24], drawCornPlate()),
    svg.drawGroup([400, 200, -22], drawGrill()),
    svg.drawGroup([654, 214, 14], drawSpatula()),
    svg.drawShapes(
      'leaf',
      [
        [744, 130, -100, 0.7],
        [160, 340, 170, 0.7],
        [730, 320, 50, 0.6],
      ],
      '#A9D66F',
    ),
    svg.drawShapes('tomato', [
      [752, 150],
      [770, 200, 30],
      [180, 336, 10],
      [722, 306, 0, 0.8],
    ]),
    svg.drawDots('220,40 40,330 590,36 580,366 250,378 700,40', '#FDC737', 8),
  ];
}
