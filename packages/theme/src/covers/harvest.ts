import { CREAM, drawPlate, drawShadow, LEAF_SHAPE } from './shared-shapes';
import * as svg from './svg-elements';

const LATTICE_RADIUS = 112;
const LATTICE_OFFSETS = [-80, -40, 0, 40, 80];

function drawCrust(radius: number, crimpCount: number): string {
  return (
    svg.drawRing(radius - 4, '#C9853A', 18) + svg.drawDottedRing(radius, '#EBB262', 27, crimpCount)
  );
}

function drawLatticePie(): string[] {
  const strips = LATTICE_OFFSETS.map((offset) => ({
    offset,
    extent: Math.round(Math.sqrt(LATTICE_RADIUS ** 2 - offset ** 2)),
  }));
  const columns = strips.map(({ offset, extent }) => `M${offset} ${-extent}V${extent}`);
  const rows = strips.map(({ offset, extent }) => `M${-extent} ${offset}H${extent}`);
  return [
    drawPlate(150, '#E9D6B4'),
    svg.drawCircle(LATTICE_RADIUS, '#8E1B2B'),
    svg.drawDots('-20,-20 22,18 60,-22 -58,22 18,-60 -22,60 62,60 -60,-60', '#C4303C', 17),
    svg.drawStroke(columns.join(''), '#E6AC5C', 21),
    svg.drawStroke(rows.join(''), '#F7CD85', 21),
    // The columns pass over the rows at every second crossing.
    svg.drawStripes('M-80-91V91M-40-51V51M0-91V91M40-51V51M80-91V91', '#E6AC5C', 21, '22 58'),
    drawCrust(119, 30),
  ];
}

function drawPumpkinPie(): string[] {
  return [
    drawPlate(112, '#E9D6B4'),
    svg.drawCircle(80, '#D9711F'),
    svg.drawStroke('M-76 0H76M-38-66 38 66M38-66-38 66', '#B95815', 2),
    drawCrust(84, 22),
    svg.drawGroup([0, 0, 30], svg.drawDottedRing(48, CREAM, 19, 6)),
    svg.drawDottedRing(9, CREAM, 17, 7),
    svg.drawCircle(6, '#F1DFC0'),
  ];
}

function drawPumpkin(): string[] {
  return [
    drawShadow(76),
    svg.defineShape(
      'lobe',
      svg.drawPath('M0 0-24-62C-20-86 20-86 24-62z', '#EE8A2B'),
      svg.drawStroke('M0 0Q-20-34-23-62', '#C9641B', 3),
      svg.drawStroke('M6-66q4 9 0 22', '#FBB562', 4),
    ),
    svg.drawRadialShapes('lobe', 9),
    svg.drawDottedRing(7, '#5C6B2F', 14, 5),
    svg.drawStroke('M0 0q4-16 18-19', '#7C8C3F', 11),
  ];
}

export function drawHarvestCover(): string[] {
  return [
    svg.drawBackground('#28553F'),
    LEAF_SHAPE,
    svg.defineShape(
      'maple',
      svg.drawPath(
        'M0-46l10 18 10-4-4 28 14-14 3 9 15-2-5 17 6 5-26 18 2 9-23-5v22h-4V33l-23 5 2-9-26-18 6-5-5-17 15 2 3-9 14 14-4-28 10 4z',
      ),
      svg.drawStroke('M0 28V-26M0 26 30 2M0 26-30 2', CREAM, 2, { opacity: 0.45 }),
    ),
    svg.defineShape(
      'berries',
      svg.drawStroke('M0 38V-12M0 20-15 2M0 24 16 6', '#A9B877', 3),
      svg.drawDots('0,-16 -16,1 17,4', '#E0463F', 19),
      svg.drawDots('-3,-19 -19,-2 14,1', '#FBB0A0', 4),
    ),
    svg.drawShapes(
      'leaf',
      [
        [300, 300, 140],
        [520, 110, -52, 0.9],
        [8, 150, -35, 0.8],
        [716, 262, 20, 0.9],
      ],
      '#8DB074',
    ),
    svg.drawShapes(
      'leaf',
      [
        [305, 95, -140, 0.85],
        [505, 305, 55, 0.9],
        [760, 60, -80, 0.7],
      ],
      '#EDAE3C',
    ),
    svg.drawShapes(
      'maple',
      [
        [168, 112, -24, 1.05],
        [735, 362, 130, 0.8],
      ],
      '#E2622B',
    ),
    svg.drawShapes(
      'maple',
      [
        [630, 292, 28],
        [52, 40, 150, 0.75],
      ],
      '#EDAE3C',
    ),
    svg.drawShapes('berries', [
      [222, 205, 15, 0.75],
      [338, 376, 70, 0.8],
      [474, 24, -70, 0.8],
      [778, 205, 20, 0.8],
      [630, 378, -60, 0.7],
    ]),
    svg.drawDots(
      '100,110 140,28 350,22 578,214 630,34 440,380 694,226 280,392 786,330',
      '#6F9467',
      7,
    ),
    svg.drawGroup([92, 288], drawPumpkinPie()),
    svg.drawGroup([672, 132], drawPumpkin()),
    svg.drawGroup([404, 200, 18], drawLatticePie()),
  ];
}
