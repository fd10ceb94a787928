import * as svg from './svg-elements';

const SNOW = '#F7FBFF';
const WINDOW_LIGHT = '#FFD470';

function drawCabin(): string[] {
  return [
    svg.drawStroke('M52-160c-14-18 18-22 8-42', '#DCEAF7', 10, { opacity: 0.55 }),
    svg.drawPath('M40-142H64V-90H40z', '#7F2A26'),
    svg.drawStroke('M39-143H65', SNOW, 9),
    svg.drawPath('M-84 0V-76L0-142 84-76V0z', '#C43F35'),
    svg.drawStripes('M0-72V0', '#A5312B', 168, '2 14'),
    svg.drawStroke('M-98-68 0-146 98-68', SNOW, 20),
    svg.drawPath('M-18 0V-44a18 18 0 0 1 36 0V0z', '#5A2220'),
    svg.drawRing(8, '#6DB57A', 5, { cy: -38 }),
    svg.drawPath('M-66-56h32v32h-32zM34-56h32v32H34z', WINDOW_LIGHT),
    svg.drawDots('0,-96', WINDOW_LIGHT, 27),
    svg.drawStroke('M-50-56v32M-66-40h32M50-56v32M34-40h32M0-109v26M-13-96h26', '#A5312B', 3),
    svg.drawPath('M-18 0H18L58 70H-58z', WINDOW_LIGHT, 0.35),
  ];
}

export function drawWinterCover(): string[] {
  return [
    svg.drawGradientBackground('sky', '#173463', '#6FA3CF'),
    svg.drawGroup(
      [250, 104],
      svg.drawCircle(54, '#FFF6D8', { opacity: 0.12 }),
      svg.drawCircle(34, '#FFF6D8'),
    ),
    svg.drawPath('M0 250Q120 180 280 246T560 230 800 236V400H0z', '#A9C9E6'),
    svg.defineShape(
      'pine',
      svg.drawPath('M-6 0V-24H6V0z', '#5A3A2C'),
      svg.drawPath('M0-150 32-98H18L44-58H28L56-18H-56L-28-58H-44L-18-98H-32z'),
      svg.drawPath('M0-150 32-98H18L44-58H28L56-18H0z', '#000', 0.16),
      svg.drawPath(
        'M0-152 20-118q-10 8-20-1-10 9-20 1zM-19-98H19l9 14q-14 7-28-3-14 10-28 3zM-29-58H29l10 14q-20 8-39-3-19 11-39 3z',
        SNOW,
      ),
    ),
    svg.drawShapes(
      'pine',
      [
        [130, 236, 0, 0.5],
        [262, 262, 0, 0.55],
        [540, 256, 0, 0.55],
        [672, 226, 0, 0.5],
      ],
      '#4C86A0',
    ),
    svg.drawPath('M0 300Q180 270 400 296T800 280V400H0z', '#DCEAF7'),
    svg.drawPath('M0 350Q200 290 420 304T800 346V400H0z', SNOW),
    svg.drawGroup([400, 308], drawCabin()),
    svg.drawShapes(
      'pine',
      [
        [62, 350, 0, 1.5],
        [186, 328, 0, 1.1],
        [610, 330, 0, 1.2],
        [738, 358, 0, 1.6],
      ],
      '#22665A',
    ),
    svg.defineShape('branch', svg.drawStroke('M0 0V-20M-6-17 0-11 6-17', SNOW, 2.5)),
    svg.defineShape('snowflake', svg.drawRadialShapes('branch', 6)),
    svg.drawShapes('snowflake', [
      [548, 104, 10],
      [140, 96, 20, 0.7],
      [370, 56, 0, 0.7],
      [672, 62, 15, 0.8],
    ]),
    svg.drawDots(
      '30,60 96,30 190,40 320,130 300,190 480,40 610,30 620,140 770,70 510,170 150,150',
      SNOW,
      7,
    ),
    svg.drawDots(
      '60,104 230,180 300,24 420,110 570,60 700,120 740,24 580,180 16,170 340,170',
      '#C8DDF2',
      4,
    ),
  ];
}
