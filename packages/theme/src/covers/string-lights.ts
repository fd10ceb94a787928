import * as svg from './svg-elements';

const BULB_COLORS = ['#FFD166', '#FF8B6B', '#FFF1C9', '#7FDDBB'];
const WIRE_START_X = -20;
const WIRE_SPAN = 840;

/** Quadratic curves across the cover. */
const WIRES = [
  { startY: 20, controlY: 170, endY: 50, bulbCount: 9, bulbScale: 0.82 },
  { startY: 150, controlY: 270, endY: 120, bulbCount: 7, bulbScale: 1.2 },
];

function computeBulbTransforms(wire: (typeof WIRES)[number]): svg.Transform[] {
  return Array.from({ length: wire.bulbCount }, (_value, index) => {
    const progress = (index + 0.5) / wire.bulbCount;
    const remainder = 1 - progress;
    const offsetY =
      remainder ** 2 * wire.startY +
      2 * remainder * progress * wire.controlY +
      progress ** 2 * wire.endY;
    const offsetX = WIRE_START_X + WIRE_SPAN * progress;
    return [Math.round(offsetX), Math.round(offsetY), index % 2 ? 7 : -6, wire.bulbScale];
  });
}

function drawSkyline(): string[] {
  return [
    svg.drawPath(
      'M0 400V300h50v-26h56v50h60v-30h70v40h60v-24h64v20h80v-34h50v30h70v-44h22v-22h14v22h22v36h64v-50h60v30h58v102z',
      '#4A3272',
    ),
    svg.drawPath(
      'M0 400V340h84v-28h62v48h70v-22h84v30h56v-40h76v34h84v-24h76v28h56v-52h72v36h80v50z',
      '#1D1940',
    ),
    svg.drawStripes(
      'M96 332h40M96 354h24M230 356h60M370 346h54M386 368h38M530 356h54M662 332h44M662 354h28M16 360h44M738 370h44',
      '#FFD166',
      10,
      '7 9',
      0.85,
    ),
  ];
}

export function drawStringLightsCover(): string[] {
  const bulbTransforms = WIRES.flatMap(computeBulbTransforms);
  const wirePaths = WIRES.map(
    ({ startY, controlY, endY }) =>
      `M${WIRE_START_X} ${startY}Q400 ${controlY} ${WIRE_START_X + WIRE_SPAN} ${endY}`,
  );
  return [
    svg.drawGradientBackground('dusk', '#1A1B4B', '#753F83'),
    svg.drawDots(
      '60,110 150,22 250,50 300,170 390,30 470,70 560,24 610,160 700,30 770,110 110,260 330,290 470,280 690,240',
      '#C9BDF0',
      3,
    ),
    svg.defineShape('star', svg.drawPath('M0-12Q2-2 12 0 2 2 0 12-2 2-12 0-2-2 0-12z', '#FFF1C9')),
    svg.drawShapes('star', [
      [330, 52],
      [520, 48, 0, 0.7],
      [214, 270, 0, 0.7],
      [588, 250, 0, 0.6],
    ]),
    ...drawSkyline(),
    svg.drawStroke(wirePaths.join(''), '#A79BD0', 3),
    svg.defineShape(
      'bulb',
      [46, 37, 28].map((radius) => svg.drawCircle(radius, undefined, { cy: 34, opacity: 0.11 })),
      svg.drawPath('M-7 12C-8 20-18 24-18 36a18 18 0 0 0 36 0C18 24 8 20 7 12z'),
      svg.drawPath('M-8-3H8V14H-8z', '#A79BD0'),
      svg.drawStroke('M-10 36q0 8 7 11', '#FFF', 3.5, { opacity: 0.8 }),
    ),
    ...BULB_COLORS.map((color, colorIndex) =>
      svg.drawShapes(
        'bulb',
        bulbTransforms.filter((_transform, index) => index % BULB_COLORS.length === colorIndex),
        color,
      ),
    ),
  ];
}
